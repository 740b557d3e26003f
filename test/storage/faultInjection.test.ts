import { resetProgress } from '../../src/store/resetProgress';
import { PROGRESS_KEYS } from '../../src/store/persistence/storageKeys';
import { createFakeStore } from '../fakes/fakeStore';
import { JOURNEY_ACTIONS, playJourney } from './journey';
import { launchStore, loadState, waitForSaves } from './launchStore';

const CORRUPT_TEXT = '{corrupt';
const RESTART_ACTION_INDEX = 8;

const createPendingPromise = () => new Promise(() => {});
const rejectCall = () => Promise.reject(new Error('Injected failure'));

/** Each fault replaces one storage call. A call that never settles models a process kill. */
const KILLS = {
  'a kill before the call': createPendingPromise,
  'a kill after the call': call => call().then(createPendingPromise),
};
const FAILURES = {
  'a failure before the call': rejectCall,
  'a failure after the call': call => call().then(rejectCall),
};

/**
 * Plays the journey, with one restart, and applies `fault` to the storage call
 * at `faultIndex`. Returns the state that storage held after each action.
 */
async function playWithFault(fault, faultIndex) {
  const store = createFakeStore({ sessions: CORRUPT_TEXT });
  let callCount = 0;
  const interceptCall = call =>
    callCount++ === faultIndex ? fault(call) : call();
  const faultyStore = {
    get: key => interceptCall(() => store.get(key)),
    set: (key, value) => interceptCall(() => store.set(key, value)),
    remove: keys => interceptCall(() => store.remove(keys)),
  };
  const isKilled = () =>
    Object.values(KILLS).includes(fault) && callCount > faultIndex;

  const storedStates = [];
  let app;
  for (const [actionIndex, action] of JOURNEY_ACTIONS.entries()) {
    if (actionIndex === 0 || actionIndex === RESTART_ACTION_INDEX) {
      const launch = launchStore(faultyStore);
      await waitForSaves();
      app = isKilled() ? undefined : await launch;
    }
    await app?.save(action);
    storedStates.push(await loadState(store));
    if (isKilled()) {
      break;
    }
  }
  return { store, storedStates, callCount };
}

async function playAtEveryCall(fault) {
  const { callCount } = await playWithFault(fault, Infinity);
  expect(callCount).toBeGreaterThan(30);
  const runs = [];
  for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
    runs.push(await playWithFault(fault, faultIndex));
  }
  return runs;
}

function listAchievements({ sessions, progress, badges, best }) {
  return [
    ...sessions.sessions.map(({ id }) => `session ${id}`),
    ...Object.entries(progress.lessons).flatMap(([id, { status }]) => [
      `lesson ${id}`,
      ...(status === 'done' ? [`done ${id}`] : []),
    ]),
    ...Object.keys(badges).map(id => `badge ${id}`),
    ...Object.entries(best).flatMap(([key, { solvedCount }]) =>
      Array.from({ length: solvedCount }, (_, index) => `best ${key} ${index}`),
    ),
  ];
}

describe.each(Object.entries({ ...KILLS, ...FAILURES }))(
  'with %s at each storage call of a journey',
  (_, fault) => {
    let runs;
    beforeAll(async () => {
      runs = await playAtEveryCall(fault);
    });

    test('nothing that was saved is lost', () => {
      for (const { storedStates } of runs) {
        const achievements = storedStates.map(listAchievements);
        achievements.slice(1).forEach((current, previousIndex) => {
          expect(current).toEqual(
            expect.arrayContaining(achievements[previousIndex]),
          );
        });
      }
    });

    test('no session is stored or counted twice', () => {
      for (const state of runs.flatMap(run => run.storedStates)) {
        const { sessions, totals } = state.sessions;
        const idCount = new Set(sessions.map(({ id }) => id)).size;
        expect([sessions.length, totals.sessionCount]).toEqual([
          idCount,
          idCount,
        ]);
      }
    });

    test('the corrupt text survives exactly once outside its key', () => {
      for (const { store } of runs) {
        const isOverwritten = store.entries.get('sessions') !== CORRUPT_TEXT;
        const backups = [...store.entries]
          .filter(([key]) => key.includes('.backup.'))
          .map(([, text]) => text);
        expect(
          isOverwritten ? [[CORRUPT_TEXT]] : [[], [CORRUPT_TEXT]],
        ).toContainEqual(backups);
      }
    });
  },
);

test.each(Object.entries(KILLS))(
  'resuming a journey after %s gives the result of an uninterrupted one',
  async (_, kill) => {
    const expectedState = (await playJourney()).app.getState();
    for (const { store, storedStates } of await playAtEveryCall(kill)) {
      const app = await launchStore(store);
      for (const action of JOURNEY_ACTIONS.slice(storedStates.length - 1)) {
        await app.save(action);
      }
      expect(await loadState(store)).toEqual(expectedState);
    }
  },
);

test.each(PROGRESS_KEYS)(
  'a Reset that stopped at %s can be completed after a restart',
  async key => {
    const { store, app } = await playJourney();
    store.failRemoves([key]);
    await app.save(resetProgress());
    store.failRemoves(false);
    await (await launchStore(store)).save(resetProgress());
    expect([...store.entries.keys()]).toEqual(['settings']);
  },
);
