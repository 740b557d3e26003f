import { screen } from '@testing-library/react-native';
import { createProblem } from '../../src/domain/problems/operands';
import {
  advanceTime,
  openCard,
  openTab,
  pressButton,
  readText,
  renderApp,
} from '../support/app';
import { pressHardwareBack } from '../support/device';
import {
  checkValue,
  expectScreen,
  pressButtons,
  readScore,
  renderRelaxSession,
  startSession,
} from '../support/sessions';

const ADDITION = createProblem('add', [347, 58]);
const SUBTRACTION = createProblem('sub', [52, 17]);

test.each(['freeform', 'relax', 'progress'])(
  'Back on the %s screen returns to Home',
  async cardName => {
    await renderApp();
    await openCard(cardName);

    await pressHardwareBack();

    expect(screen.getByTestId(`home-card-${cardName}`)).toBeOnTheScreen();
  },
);

test('Back on About returns to Settings', async () => {
  await renderApp();
  await openTab('settings');
  await pressButton('About');

  await pressHardwareBack();

  expectScreen('Settings');
});

test('Back on a typed problem’s solution returns to Work it out, then to Freeform', async () => {
  await renderApp();
  await openCard('freeform');
  await pressButtons(['Work it out', '7', 'Show me']);

  await pressHardwareBack();
  expectScreen('Work it out');

  await pressHardwareBack();
  expectScreen('Freeform');
});

test('Back on the review returns to the Summary, then to the setup', async () => {
  await renderRelaxSession(ADDITION);
  await pressButtons(['Skip', 'Review answers']);

  await pressHardwareBack();
  expect(readScore()).toBe('0 of 1 correct');

  await pressHardwareBack();
  expectScreen('Relax');
});

test('Back during the countdown returns to the setup', async () => {
  await renderApp();
  await startSession('challenge');

  await pressHardwareBack();
  await advanceTime(70000);

  expectScreen('Challenge');
});

test('Back asks before leaving a session with an answer', async () => {
  await renderRelaxSession(ADDITION, SUBTRACTION);
  await checkValue(405);

  await pressHardwareBack();

  expectScreen('Leave this session?');
});

test('Back on the leave dialog stays in the session', async () => {
  await renderRelaxSession(ADDITION, SUBTRACTION);
  await checkValue(405);
  await pressHardwareBack();

  await pressHardwareBack();

  expect(screen.queryByText('Leave this session?')).toBeNull();
  expect(readText('problem-text')).toBe('52 − 17');
});
