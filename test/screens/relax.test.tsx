import { screen } from '@testing-library/react-native';
import { DEBOUNCE_MS } from '../../src/components/PressDebounce';
import { createProblem } from '../../src/domain/problems/operands';
import { advanceTime, getButton, pressButton, readText } from '../support/app';
import { readBeads, setBeads } from '../support/beads';
import { setAppActive } from '../support/device';
import {
  checkValue,
  pressButtons,
  readScore,
  renderRelaxSession,
} from '../support/sessions';

const ADDITION = createProblem('add', [347, 58]);
const SUBTRACTION = createProblem('sub', [52, 17]);
const DIVISION = createProblem('div', [1692, 36]);

test('Check is disabled on a cleared abacus', async () => {
  await renderRelaxSession(ADDITION);
  await advanceTime(DEBOUNCE_MS);
  expect(getButton('Check')).toBeDisabled();

  await setBeads(1);
  expect(getButton('Check')).toBeEnabled();
});

test('the abacus clears between problems', async () => {
  await renderRelaxSession(ADDITION, SUBTRACTION);

  await checkValue(405);

  expect(readText('problem-text')).toBe('52 − 17');
  expect(readBeads()).toBe(0);
});

test('Retry asks the same problem on a cleared abacus', async () => {
  await renderRelaxSession(ADDITION, SUBTRACTION);
  await checkValue(395);

  await pressButton('Retry');

  expect(readText('problem-text')).toBe('347 + 58');
  expect(readBeads()).toBe(0);
});

test('moving a bead after a miss is a retry that keeps the other beads', async () => {
  await renderRelaxSession(ADDITION);
  await checkValue(404);

  await setBeads(405);
  await pressButton('Check');

  expect(readScore()).toBe('1 of 1 correct');
});

test('the confirmation of an answer does not return after a later miss', async () => {
  await renderRelaxSession(ADDITION, SUBTRACTION);
  await checkValue(405);
  expect(screen.getByText('405 is right')).toBeOnTheScreen();

  await checkValue(1);
  await pressButton('Retry');

  expect(screen.queryByText('405 is right')).toBeNull();
});

test.each([
  [47, '47 is right'],
  [47000, '47 is right'],
  [4700, /right digits on the wrong rods/],
])('1,692 ÷ 36 answered with %d shows %s', async (value, expectedText) => {
  await renderRelaxSession(DIVISION, ADDITION);

  await checkValue(value);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the quotient’s unit column is marked during a division only', async () => {
  await renderRelaxSession(DIVISION, ADDITION);
  expect(screen.getByTestId('quotient-marker')).toBeOnTheScreen();

  await pressButton('Skip');

  expect(screen.queryByTestId('quotient-marker')).toBeNull();
});

test('Show me before Check leaves the learner’s beads as they were', async () => {
  await renderRelaxSession(ADDITION);
  await setBeads(12);

  await pressButtons(['Show me', 'Next', 'Close']);

  expect(readBeads()).toBe(12);
});

test('Show me after a miss opens the solution', async () => {
  await renderRelaxSession(ADDITION);
  await checkValue(395);

  await pressButton('Show me');

  expect(screen.getByLabelText(/^Step 1 of/)).toBeOnTheScreen();
});

test('the problem is hidden while the app is inactive', async () => {
  const services = await renderRelaxSession(ADDITION);

  await setAppActive(services, false);

  expect(screen.queryByTestId('problem-text')).toBeNull();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
