import { finishSession } from '../../src/store/finishSession';
import { selectProgressSummary } from '../../src/store/sessionsSlice';
import { createFakeStore } from '../fakes/fakeStore';
import { launchStore, loadState, waitForSaves } from './launchStore';
import { createDailyResults, TODAY } from './sessionResults';

describe.each([1000, 10000])('after %i sessions', sessionCount => {
  const store = createFakeStore();
  const results = createDailyResults(sessionCount);
  let state;

  beforeAll(async () => {
    const app = await launchStore(store);
    results.forEach(result => app.dispatch(finishSession(result)));
    await waitForSaves();
    state = await loadState(store);
  });

  test('the totals are exact', () => {
    expect(selectProgressSummary(state, TODAY).totals).toMatchObject({
      sessionCount,
      totalCount: 2 * sessionCount,
      correctCount: 2 * sessionCount,
      wrongAttemptCount: sessionCount,
      skippedCount: 0,
      solvingTimeMs: 8000 * sessionCount,
      anzanCorrectCount: 2 * Math.floor(sessionCount / 3),
    });
  });

  test('the streak covers every day', () => {
    expect(selectProgressSummary(state, TODAY).currentStreakDays).toBe(
      sessionCount / 10,
    );
  });

  test('the newest 1,000 sessions are kept', () => {
    expect(state.sessions.sessions.map(({ id }) => id)).toEqual(
      results.slice(-1000).map(({ id }) => id),
    );
  });

  test('no stored value exceeds 1 MB', () => {
    const byteCounts = [...store.entries.values()].map(
      text => new TextEncoder().encode(text).length,
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1000000);
  });
});
