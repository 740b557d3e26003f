import { launchStore } from '../../test/storage/launchStore';
import {
  createChallengeResult,
  createResult,
} from '../../test/storage/sessionResults';
import { DEFAULT_SETUPS } from '../domain/sessions/setup';
import { selectAllBests, selectBest, selectHighestBest } from './bestSlice';
import { finishSession } from './finishSession';

test('a repeated session id changes nothing', async () => {
  const { dispatch, getState } = await launchStore();
  const result = createChallengeResult(15);
  dispatch(finishSession(result));
  const expectedState = getState();
  dispatch(finishSession(result));
  expect(getState()).toBe(expectedState);
});

test.each([
  ['more solved', [6, 9], true],
  ['equal solved and higher accuracy', [5, 0], true],
  ['a tie', [5, 1], false],
  ['equal solved and lower accuracy', [5, 2], false],
  ['fewer solved', [4, 0], false],
])(
  '%s as %j against 5 solved and 1 skipped: isNewBest is %s',
  async (_, counts, isNewBest) => {
    const { dispatch } = await launchStore();
    dispatch(finishSession(createChallengeResult(5, 1)));
    expect(
      dispatch(finishSession(createChallengeResult(...counts))),
    ).toMatchObject({
      isNewBest,
      previousBest: { solvedCount: 5, accuracy: 83 },
    });
  },
);

test('a first score is a new best', async () => {
  const { dispatch } = await launchStore();
  expect(dispatch(finishSession(createChallengeResult(1)))).toMatchObject({
    isNewBest: true,
    previousBest: null,
  });
});

test('a first score of 0 is saved', async () => {
  const { dispatch, getState } = await launchStore();

  dispatch(finishSession(createChallengeResult(0)));

  expect(selectBest(getState(), DEFAULT_SETUPS.challenge).solvedCount).toBe(0);
});

test('a first score of 0 is not a new best', async () => {
  const { dispatch } = await launchStore();

  const awards = dispatch(finishSession(createChallengeResult(0)));

  expect(awards.isNewBest).toBe(false);
});

test('a Relax session sets no best', async () => {
  const { dispatch, getState } = await launchStore();
  dispatch(finishSession(createResult()));
  expect(selectAllBests(getState())).toEqual([]);
});

describe('with bests at two levels', () => {
  let state;
  beforeAll(async () => {
    const { dispatch, getState } = await launchStore();
    dispatch(
      finishSession(createResult({ mode: 'challenge', setup: { level: 2 } })),
    );
    dispatch(finishSession(createChallengeResult(3)));
    state = getState();
  });

  test('every best is listed in setup order', () => {
    expect(selectAllBests(state).map(best => best.level)).toEqual([1, 2]);
  });

  test('the highest best has the most solved', () => {
    expect(selectHighestBest(state).solvedCount).toBe(5);
  });
});
