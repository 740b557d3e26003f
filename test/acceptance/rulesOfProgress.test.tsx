import { screen } from '@testing-library/react-native';
import { BADGES } from '../../src/content/badges';
import { finishSession } from '../../src/store/finishSession';
import { finishLesson } from '../../src/store/lessonsSlice';
import {
  createChallengeResult,
  createResult,
  repeatRecord,
} from '../storage/sessionResults';
import { openTab, renderApp } from '../support/app';
import {
  answerProblems,
  listEarnedBadgeIds,
  pressButtons,
  startSession,
} from '../support/sessions';

test('Badges: they are evaluated at the end of a session, not during it', async () => {
  await renderApp({
    actions: [finishSession(createResult({ records: repeatRecord(9) }))],
  });
  await startSession('relax', '5 problems');

  await answerProblems(4);
  expect(screen.queryByText('10 Correct')).toBeNull();

  await answerProblems(1);
  expect(screen.getByText('10 Correct')).toBeOnTheScreen();
});

test('Badges: each is earned once, and keeps its date', async () => {
  const records = repeatRecord(10);
  await renderApp({
    actions: [
      finishSession(createResult({ records, localDate: '2027-01-03' })),
      finishSession(createResult({ records, localDate: '2027-01-08' })),
    ],
  });

  await openTab('badges');

  expect(
    screen.getByLabelText(/^Perfect Ten\..*Earned [34] Jan$/),
  ).toBeOnTheScreen();
});

test('Default badges: the seven are listed with their thresholds', async () => {
  await renderApp();

  await openTab('badges');

  for (const pattern of [
    /^First Steps\..* 0 of 1$/,
    /^Student\..* 0 of 38$/,
    /^10 Correct\..* 0 of 10$/,
    /^100 Correct\..* 0 of 100$/,
    /^1000 Correct\..* 0 of 1,000$/,
    /^Perfect Ten\..* 0 of 10$/,
    /^Mind Eye\..* 0 of 20$/,
  ]) {
    expect(screen.getByLabelText(pattern)).toBeOnTheScreen();
  }
});

test('Empty states: on first launch Home says "Start with the first lesson"', async () => {
  await renderApp();

  expect(screen.getByText('Start with the first lesson')).toBeOnTheScreen();
});

test('Empty states: with no earned badge the grid is all grey', async () => {
  await renderApp();

  await openTab('badges');

  expect(listEarnedBadgeIds()).toEqual([]);
  expect(screen.UNSAFE_getAllByProps({ accent: null })).toHaveLength(
    BADGES.length,
  );
});

test('Reset progress: it deletes every stored key but the settings', async () => {
  const { store } = await renderApp({
    settings: { themeId: 'matcha' },
    actions: [finishLesson('first'), finishSession(createChallengeResult(3))],
  });
  const settingsText = store.entries.get('settings');
  expect([...store.entries.keys()].sort()).toEqual([
    'badges',
    'best',
    'progress',
    'sessions',
    'settings',
  ]);
  await openTab('settings');

  await pressButtons(['Reset progress', 'Reset']);

  expect([...store.entries]).toEqual([['settings', settingsText]]);
});
