import { screen } from '@testing-library/react-native';
import { getSectionName, LESSONS } from '../../src/content/lessons/lessons';
import { finishLesson } from '../../src/store/lessonsSlice';
import { solveProblemText } from '../support/answers';
import {
  advanceTime,
  getButton,
  openCard,
  openTab,
  pressButton,
  readText,
  renderApp,
  restartApp,
} from '../support/app';
import { setBeads } from '../support/beads';
import { suspendApp } from '../support/device';
import {
  answerProblems,
  expectScreen,
  finishCountdown,
  listEarnedBadgeIds,
  playChallenge,
  pressButtons,
  readAnswer,
  readFlashedTexts,
  readScore,
  readTimer,
  solveChallengeProblems,
  startChallenge,
  startSession,
  typeAnswer,
} from '../support/sessions';

test('acceptance 5: Relax feedback', async () => {
  await renderApp();
  await startSession('relax', 'Addition', 'Level 1', '5 problems');
  const answer = readAnswer();

  await setBeads(answer + 1);
  await pressButton('Check');

  expect(screen.getByText(`Not quite. It’s ${answer}`)).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('acceptance 6: Perfect Ten', async () => {
  await renderApp();
  await startSession('relax', '10 problems');

  await answerProblems(10);
  await advanceTime(1000);
  expect(readText('summary-score')).toBe('10 / 10');
  expect(screen.getByText('Perfect Ten')).toBeOnTheScreen();

  await pressButton('Go again');
  await answerProblems(10);
  expect(readScore()).toBe('10 of 10 correct');
  expect(screen.queryByText('Perfect Ten')).toBeNull();
});

test('acceptance 7: Challenge time and best score', async () => {
  const services = await renderApp();
  await startChallenge('60 seconds');
  await solveChallengeProblems(2);
  await advanceTime(60000 - 2 * 300 - 1);
  expect(readTimer()).toBe('1 second left');
  await advanceTime(1);
  expect(readScore()).toBe('2 solved');
  expectScreen('New best!');

  await pressButton('Go again');
  await finishCountdown();
  await playChallenge(1);
  expect(readScore()).toBe('1 solved');
  expect(screen.getByLabelText('Previous best: 2')).toBeOnTheScreen();

  await restartApp(services);
  await openCard('challenge');
  expect(screen.getByText('Your best: 2')).toBeOnTheScreen();
});

test('acceptance 8: Challenge pause', async () => {
  const services = await renderApp();
  await startChallenge();
  await advanceTime(15000);
  expect(readTimer()).toBe('45 seconds left');

  await suspendApp(services, 10000);

  expect(readTimer()).toBe('45 seconds left');
});

test('acceptance 9: Anzan flashing', async () => {
  await renderApp();
  await startSession('anzan', 'Level 1', '0.5 seconds', '5 problems');

  const texts = await readFlashedTexts();
  expect(texts.join(' ')).toMatch(/^\d \d \d$/);
  expect(screen.queryAllByTestId(/^bead-/)).toEqual([]);

  await typeAnswer(solveProblemText(texts.join(' ')));
  for (let problemIndex = 1; problemIndex < 5; problemIndex++) {
    await readFlashedTexts();
    await pressButton('Skip');
  }
  expect(readScore()).toBe('1 of 5 correct');
});

/** Opens each section of the tutorial list. Returns the ids of the lessons that read `status`. */
async function listLessonIdsWithStatus(status) {
  const lessonIds = [];
  for (const { id, sectionId } of LESSONS) {
    if (!screen.queryByTestId(`lesson-${id}`)) {
      await pressButton(getSectionName(sectionId));
    }
    if (readText(`lesson-${id}`).includes(status)) {
      lessonIds.push(id);
    }
  }
  return lessonIds;
}

test('acceptance 12: reset progress', async () => {
  await renderApp({
    settings: { columnCount: 7, themeId: 'sakura', isSoundEnabled: false },
    actions: LESSONS.map(lesson => finishLesson(lesson.id)),
  });
  await openTab('badges');
  expect(listEarnedBadgeIds()).toEqual(['firstSteps', 'student']);
  await openTab('settings');

  await pressButtons(['Reset progress', 'Reset']);

  expect(screen.getByRole('radio', { name: '7 columns' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Sakura' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  await openTab('badges');
  expect(listEarnedBadgeIds()).toEqual([]);
  await openTab('home');
  await openCard('tutorials');
  expect(await listLessonIdsWithStatus('Not started')).toHaveLength(38);
});
