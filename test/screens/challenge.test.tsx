import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  pressButton,
  readText,
  renderApp,
} from '../support/app';
import { readBeads, setBeads, tapBead, touchBead } from '../support/beads';
import { adjustBeads } from '../support/device';
import {
  advanceUntil,
  readAnswer,
  readScore,
  readTimer,
  solveChallengeProblems,
  startChallenge,
  startSession,
} from '../support/sessions';

function expectSolvedCount(solvedCount) {
  expect(screen.getByText(`${solvedCount} solved`)).toBeOnTheScreen();
}

describe('the clock', () => {
  test('three beats come before the first problem and cost no time', async () => {
    await renderApp();
    await startSession('challenge', '120 seconds');
    const beats = new Set();

    await advanceUntil(() => {
      const isCounting = screen.queryByTestId('countdown') !== null;
      if (isCounting) {
        beats.add(readText('countdown').at(-1));
      }
      return !isCounting;
    });

    expect([...beats]).toEqual(['3', '2', '1']);
    expect(readTimer()).toBe('120 seconds left');
  });

  test('changing the date has no effect', async () => {
    await renderApp();
    await startChallenge();

    jest.setSystemTime(Date.now() + 3600000);
    await advanceTime(1000);

    expect(readTimer()).toBe('59 seconds left');
  });

  test('a stall of the JS thread gains no time', async () => {
    const { clock } = await renderApp();
    await startChallenge();

    clock.simulateStall(20000);
    await advanceTime(1000);

    expect(readTimer()).toBe('39 seconds left');
  });

  test('a tick re-renders only the timer', async () => {
    await renderApp();
    await startChallenge();
    await advanceTime(1000);
    const listElements = () => [
      screen.getByTestId('problem-text'),
      getButton('Skip'),
      getButton('Pause'),
      ...screen.getAllByRole('adjustable'),
    ];
    // A re-render gives a host element a new props object.
    const previousProps = new Set(listElements().map(({ props }) => props));

    await advanceTime(1000);

    expect(readTimer()).toBe('58 seconds left');
    expect(
      listElements().filter(({ props }) => !previousProps.has(props)),
    ).toHaveLength(0);
  });

  test('Pause stops it and hides the problem until Resume', async () => {
    await renderApp();
    await startChallenge();
    const problemText = readText('problem-text');

    await pressButton('Pause');
    await advanceTime(90000);
    expect(screen.queryByTestId('problem-text')).toBeNull();

    await pressButton('Resume');
    expect(readText('problem-text')).toBe(problemText);
    expect(readTimer()).toBe('60 seconds left');
  });

  test('the leave dialog stops it and hides the problem', async () => {
    await renderApp();
    await startChallenge();
    await solveChallengeProblems(1);

    await pressButton('Close');
    await advanceTime(90000);
    expect(screen.queryByTestId('problem-text')).toBeNull();

    await pressButton('Keep going');
    expect(readTimer()).toBe('60 seconds left');
  });
});

describe('the automatic check', () => {
  test('a wrong value stays, under a hint that a right one moves on', async () => {
    await renderApp();
    await startChallenge();

    await adjustBeads(99);
    await advanceTime(2000);

    expectSolvedCount(0);
    expect(screen.getByText(/Moves on by itself/)).toBeOnTheScreen();
  });

  test.each([
    ['a value change', () => tapBead('bead-4-heaven')],
    ['Skip', () => pressButton('Skip')],
    ['Pause', () => pressButton('Pause')],
  ])('%s cancels it', async (_, interruptCheck) => {
    await renderApp();
    await startChallenge();
    await adjustBeads(readAnswer());
    await advanceTime(200);

    await interruptCheck();
    await advanceTime(1000);

    expectSolvedCount(0);
  });

  test('a finger that is still down carries no move into the next problem', async () => {
    await renderApp();
    await startChallenge();
    await setBeads(readAnswer());
    const finger = await touchBead('bead-3-earth-1');
    await advanceTime(300);

    await finger.moveBy(-30);
    await finger.lift();

    expectSolvedCount(1);
    expect(readBeads()).toBe(0);
  });
});

describe('the expiry', () => {
  test.each([
    [300, '1 solved'],
    [299, '0 solved'],
  ])(
    'an answer set %d ms before it ends the session once, with %s',
    async (remainingMs, score) => {
      const { store } = await renderApp();
      await startChallenge();
      await advanceTime(60000 - remainingMs);

      await adjustBeads(readAnswer());
      await advanceTime(1000);

      expect(readScore()).toBe(score);
      expect(store.entries.get('sessions')).toContain('"sessionCount":1,');
    },
  );

  test('an answer that fell due during a stall past it is counted', async () => {
    const { clock } = await renderApp();
    await startChallenge();
    await advanceTime(58900);
    await adjustBeads(readAnswer());

    clock.simulateStall(5000);
    await advanceTime(100);

    expect(readScore()).toBe('1 solved');
  });

  test('an answer set after a stall past it is not counted', async () => {
    const { clock } = await renderApp();
    await startChallenge();
    clock.simulateStall(61000);

    await adjustBeads(readAnswer());
    await advanceTime(1000);

    expect(readScore()).toBe('0 solved');
  });

  test('a skip after a stall past it does not lower the accuracy', async () => {
    const { clock } = await renderApp();
    await startChallenge();
    await solveChallengeProblems(1);
    clock.simulateStall(61000);

    await pressButton('Skip');
    await advanceTime(1000);

    expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
  });
});
