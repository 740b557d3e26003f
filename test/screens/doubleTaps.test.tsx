import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEBOUNCE_MS } from '../../src/components/PressDebounce';
import { createProblem } from '../../src/domain/problems/operands';
import {
  advanceTime,
  getButton,
  openCard,
  openTab,
  pressButton,
  pressButtonImmediately,
  renderApp,
} from '../support/app';
import { adjustBeads } from '../support/device';
import {
  answerProblems,
  expectScreen,
  pressButtons,
  readScore,
  renderRelaxSession,
  startSession,
} from '../support/sessions';

const TAP_INTERVAL_MS = 120;
const PROBLEMS = [1, 2, 3].map(operand => createProblem('add', [operand, 4]));

/** The second tap lands on `secondName`, which has taken the first's position. */
async function tapTwice(firstName, secondName = firstName) {
  await pressButton(firstName);
  await advanceTime(TAP_INTERVAL_MS);
  await pressButtonImmediately(secondName);
}

/** Delivers two presses before React renders, as after a stall. */
async function pressTwiceInOneBatch(name) {
  await advanceTime(DEBOUNCE_MS);
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

function expectProblemNumber(problemNumber) {
  expect(
    screen.getByLabelText(new RegExp(`^Problem ${problemNumber} of`)),
  ).toBeOnTheScreen();
}

describe('the second tap of a double tap', () => {
  test('on Start does not skip the first problem', async () => {
    await renderApp();
    await openCard('relax');

    await tapTwice('Start', 'Skip');

    expectProblemNumber(1);
  });

  test('on Skip does not skip another problem', async () => {
    await renderRelaxSession(...PROBLEMS);

    await tapTwice('Skip');

    expectProblemNumber(2);
  });

  test('on Check does not dismiss the miss', async () => {
    await renderRelaxSession(...PROBLEMS);
    await adjustBeads(9);

    await tapTwice('Check', 'Retry');

    expect(screen.getByText('Not quite. It’s 5')).toBeOnTheScreen();
  });

  test('on Retry does not submit the cleared abacus', async () => {
    await renderApp();
    await startSession('anzan', 'Hidden beads');
    await pressButton('Reveal');

    await tapTwice('Retry', 'Reveal');

    expect(screen.queryByText(/^Not quite/)).toBeNull();
  });

  test('on the last Skip does not dismiss the Summary', async () => {
    await renderRelaxSession(PROBLEMS[0]);

    await tapTwice('Skip', 'Home');

    expect(readScore()).toBe('0 of 1 correct');
  });

  test('on Go again does not skip the first problem', async () => {
    await renderRelaxSession(PROBLEMS[0]);
    await pressButton('Skip');

    await tapTwice('Go again', 'Skip');

    expectProblemNumber(1);
  });

  test.each(['Close', 'Skip'])(
    'on closing the solution does not press the session’s %s',
    async name => {
      await renderRelaxSession(...PROBLEMS);
      await pressButton('Show me');
      await advanceTime(1000);

      await tapTwice('Close', name);

      expectProblemNumber(1);
    },
  );

  test('on Reset progress does not confirm it', async () => {
    await renderApp();
    await openTab('settings');

    await tapTwice('Reset progress', 'Reset');

    expectScreen('Reset all progress?');
  });
});

describe('two presses before a render', () => {
  test('of Check count one wrong attempt', async () => {
    await renderRelaxSession(PROBLEMS[0]);
    await adjustBeads(9);

    await pressTwiceInOneBatch('Check');

    await pressButton('Retry');
    await answerProblems(1);
    expect(screen.getByLabelText('Accuracy: 50%')).toBeOnTheScreen();
  });

  test('of Close leave one screen', async () => {
    await renderRelaxSession(...PROBLEMS);

    await pressTwiceInOneBatch('Close');

    expectScreen('Relax');
  });

  test('of Leave leave one screen', async () => {
    await renderRelaxSession(...PROBLEMS);
    await pressButtons(['Skip', 'Close']);

    await pressTwiceInOneBatch('Leave');

    expectScreen('Relax');
  });

  test('of Done leave one screen', async () => {
    await renderRelaxSession(...PROBLEMS);
    await pressButtons(['Show me', 'Next', 'Next']);

    await pressTwiceInOneBatch('Done');

    expectProblemNumber(1);
  });
});
