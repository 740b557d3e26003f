import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  chooseOptions,
  getButton,
  openCard,
  pressButton,
  readText,
  renderApp,
  toggleSwitch,
} from '../support/app';
import { suspendApp } from '../support/device';
import {
  advanceUntil,
  answerFlashedProblem,
  pressButtons,
  readFlashedTexts,
  startSession,
  startWithMoreOptions,
  typeAnswer,
} from '../support/sessions';

/** With this seed, the first level 1 addition of two numbers is 7 + 7. */
const SEED_OF_TWO_SEVENS = 30;

function startFlash(...optionNames) {
  return startSession('anzan', '0.5 seconds', ...optionNames);
}

function waitForNumber() {
  return advanceUntil(() => screen.queryByTestId('flash-number'));
}

test('five numbers at 0.5 s show exactly five', async () => {
  await renderApp();

  await startFlash('5 numbers');

  expect(await readFlashedTexts()).toHaveLength(5);
});

test('all five numbers come after the countdown', async () => {
  await renderApp();
  await startFlash('5 numbers');
  expect(screen.getByTestId('countdown')).toBeOnTheScreen();

  await advanceUntil(() => screen.queryByTestId('countdown') === null);

  expect(await readFlashedTexts()).toHaveLength(5);
});

test('the sum of the flashed numbers is accepted', async () => {
  await renderApp();
  await startFlash('5 numbers');

  await answerFlashedProblem();

  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
});

test('equal numbers in a row read as separate numbers', async () => {
  await renderApp({ createSeed: () => SEED_OF_TWO_SEVENS });
  await startFlash('2 numbers');

  expect(await readFlashedTexts()).toEqual(['7', '7']);
});

test('an operand that is not added shows its sign', async () => {
  await renderApp();
  await startFlash('2 numbers', 'Subtraction');

  expect((await readFlashedTexts()).join(' ')).toMatch(/^\d −\d$/);
});

test('no number is skipped after a stall', async () => {
  const { clock } = await renderApp();
  await startFlash('5 numbers');
  await waitForNumber();

  clock.simulateStall(10000);

  expect(await readFlashedTexts()).toHaveLength(5);
});

test('an interrupted sequence starts again from the countdown', async () => {
  const services = await renderApp();
  await startFlash();
  await waitForNumber();
  await advanceTime(700);

  await suspendApp(services, 10000);

  expect(screen.getByTestId('countdown')).toBeOnTheScreen();
  expect(await readFlashedTexts()).toHaveLength(3);
});

test('the leave dialog stops the sequence', async () => {
  await renderApp();
  await startFlash();
  await answerFlashedProblem();

  await pressButton('Close');
  await advanceTime(10000);
  await pressButton('Keep going');

  expect(await readFlashedTexts()).toHaveLength(3);
});

test('a miss shows the numbers with their running totals', async () => {
  await renderApp({ createSeed: () => SEED_OF_TWO_SEVENS });
  await startFlash('2 numbers');
  await readFlashedTexts();

  await typeAnswer(15);

  const [firstRow, secondRow] = screen.getAllByTestId('running-total');
  expect(within(firstRow).getAllByText('7')).toHaveLength(2);
  expect(within(secondRow).getByText('14')).toBeOnTheScreen();
});

test('Retry flashes the same numbers again', async () => {
  await renderApp();
  await startFlash();
  const texts = await readFlashedTexts();
  await typeAnswer(99);

  await pressButton('Retry');

  expect(await readFlashedTexts()).toEqual(texts);
  expect(readText('typed-text')).toBe('');
});

test('Check is disabled until a digit is typed', async () => {
  await renderApp();
  await startFlash();

  await readFlashedTexts();

  expect(getButton('Check')).toBeDisabled();
});

test.each([
  ['ignores leading zeros', [...'0042'], '42'],
  ['stops at 9 digits', [...'12345678901'], '123,456,789'],
])('the keypad %s', async (_, keyNames, expected) => {
  await renderApp();
  await startFlash();
  await readFlashedTexts();

  await pressButtons(keyNames);

  expect(readText('typed-text')).toBe(expected);
});

test('Read the beads flashes a pattern and accepts its number', async () => {
  await renderApp();
  await startWithMoreOptions(
    'anzan',
    'Read the beads',
    'Level 3',
    '0.5 seconds',
  );
  await advanceUntil(() => screen.queryByTestId('flash-beads'));
  const [{ props }] = screen.getByTestId('flash-beads').children;

  expect(await readFlashedTexts()).toEqual([]);
  await typeAnswer(props.value);

  expect(screen.getByText(/^\d{3} is right$/)).toBeOnTheScreen();
});

test('at the fastest expert speed every number is shown', async () => {
  await renderApp();
  await openCard('anzan');
  await pressButton('More options');
  await toggleSwitch('Expert speeds');
  await chooseOptions('0.1 seconds', '10 numbers');

  await pressButton('Start');

  expect(await readFlashedTexts()).toHaveLength(10);
});
