import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Circle } from 'react-native-svg';
import { ButtonRow } from '../../src/components/ButtonRow';
import { Abacus } from '../../src/components/abacus/Abacus';
import { APP_VERSION } from '../../src/content/appVersion';
import { finishLesson } from '../../src/store/lessonsSlice';
import {
  advanceTime,
  chooseOptions,
  openTab,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../support/app';
import { readBeads, setBeads, swipeBeam, tapBead } from '../support/beads';
import {
  answerProblems,
  checkValue,
  listEarnedBadgeIds,
  pressButtons,
  startSession,
} from '../support/sessions';

/** Applies `changeSettings` on the Settings tab, then starts a Relax session. */
async function renderSessionAfter(changeSettings) {
  const services = await renderApp();
  await openTab('settings');
  await changeSettings();
  await openTab('home');
  await startSession('relax');
  return services;
}

test('7 columns gives a session 7 rods', async () => {
  await renderSessionAfter(() => chooseOptions('7 columns'));

  expect(screen.getAllByRole('adjustable')).toHaveLength(7);
});

test('Night switches the status bar of a session to light content', async () => {
  await renderSessionAfter(() => chooseOptions('Night'));

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

test.each([
  ['Tap', 1],
  ['Drag', 0],
])('with %s, the value at touch-down is %d', async (styleName, expected) => {
  await renderSessionAfter(() => chooseOptions(styleName));

  await act(async () => createGestureController('bead-0-earth-0-tap').begin());
  await advanceTime(17);

  expect(readBeads()).toBe(expected);
});

test('Show the value off hides the value and the digits', async () => {
  await renderSessionAfter(() => toggleSwitch('Show the value'));

  expect(screen.queryByTestId('abacus-value')).toBeNull();
  expect(screen.queryByText('0', { includeHiddenElements: true })).toBeNull();
});

test.each([
  [true, 3],
  [false, 0],
])('with Unit dots %s, the beam has %d dots', async (isOn, expected) => {
  await renderSessionAfter(() => isOn || toggleSwitch('Unit dots'));

  expect(screen.UNSAFE_getByType(Abacus).findAllByType(Circle)).toHaveLength(
    expected,
  );
});

test.each([
  [true, 0],
  [false, 7],
])(
  'with Swipe to clear %s, a swipe turns 7 into %d',
  async (isOn, expected) => {
    await renderSessionAfter(() => isOn || toggleSwitch('Swipe to clear'));
    await setBeads(7);

    await swipeBeam();

    expect(readBeads()).toBe(expected);
  },
);

test('Left-handed mirrors the buttons, and not the columns', async () => {
  await renderSessionAfter(() => toggleSwitch('Left-handed'));

  await tapBead('bead-0-heaven');

  const row = screen
    .UNSAFE_getByType(ButtonRow)
    .find(({ type }) => type === 'View');
  expect(row).toHaveStyle({ flexDirection: 'row-reverse' });
  expect(readBeads()).toBe(5);
});

test.each([
  ['Sound', 'sound', 'vibration'],
  ['Vibration', 'vibration', 'sound'],
])(
  '%s off silences that channel alone',
  async (switchName, silentChannel, activeChannel) => {
    const services = await renderSessionAfter(() => toggleSwitch(switchName));

    await checkValue(99);
    await pressButton('Retry');
    await answerProblems(1);

    expect(services[silentChannel].counts).toEqual({
      click: 0,
      success: 0,
      error: 0,
    });
    expect(services[activeChannel].counts).toMatchObject({
      success: 1,
      error: 1,
    });
    expect(services[activeChannel].counts.click).toBeGreaterThan(0);
  },
);

test('About shows the version, the privacy statement and the licences', async () => {
  await renderApp();
  await openTab('settings');

  await pressButtons(['About', 'MIT licence']);

  expect(screen.getByText(`Version ${APP_VERSION}`)).toBeOnTheScreen();
  expect(screen.getByText(/^Pachi collects nothing/)).toBeOnTheScreen();
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('Cancel keeps the progress', async () => {
  await renderApp({ actions: [finishLesson('first')] });
  await openTab('settings');

  await pressButtons(['Reset progress', 'Cancel']);

  await openTab('badges');
  expect(listEarnedBadgeIds()).toEqual(['firstSteps']);
});
