import fc from 'fast-check';
import { getCapacity } from '../../src/domain/abacus/digits';
import { solveProblem } from '../../src/domain/solver/solveProblem';
import { selectBadges } from '../../src/store/badgesSlice';
import { STORAGE_KEYS } from '../../src/store/persistence/storageKeys';
import { selectProgressSummary } from '../../src/store/sessionsSlice';
import { createFakeStore } from '../fakes/fakeStore';
import { JOURNEY_ACTIONS, playJourney } from './journey';
import { encodeData, launchStore } from './launchStore';
import { TODAY } from './sessionResults';

/** Launches on `entries`, reads the derived figures, and plays the journey. */
async function expectUsableStore(entries) {
  const app = await launchStore(createFakeStore(entries));
  const { settings, freeform, sessions } = app.getState();
  expect(freeform.value).toBeLessThanOrEqual(getCapacity(settings.columnCount));
  expect(() => sessions.mistakes.forEach(solveProblem)).not.toThrow();

  JOURNEY_ACTIONS.forEach(action => app.dispatch(action));
  const state = app.getState();
  const summary = selectProgressSummary(state, TODAY);
  expect(summary.currentStreakDays).toBeGreaterThan(0);
  expect(Number.isInteger(summary.totals.correctCount)).toBe(true);
  expect(selectBadges(state)[0].earnedAt).not.toBeNull();
}

function listPaths(value, path = []) {
  const children = value && typeof value === 'object' ? Object.keys(value) : [];
  return children.flatMap(key => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]:
      remainingPath.length === 0
        ? replacement
        : replaceAtPath(value[key], remainingPath, replacement),
  });
}

test.each([
  ['text', fc.string({ unit: 'binary' })],
  ['JSON', fc.json()],
  [
    'JSON in a version 1 envelope',
    fc.jsonValue().map(json => encodeData(json)),
  ],
])('arbitrary %s under every key still loads', async (_, textArbitrary) => {
  const entriesArbitrary = fc.record(
    Object.fromEntries(STORAGE_KEYS.map(key => [key, textArbitrary])),
  );
  await fc.assert(fc.asyncProperty(entriesArbitrary, expectUsableStore));
});

test.each(STORAGE_KEYS)(
  'arbitrary JSON in any one field of %s still loads',
  async key => {
    const { store } = await playJourney();
    const envelope = JSON.parse(store.entries.get(key));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listPaths(envelope)),
        fc.oneof(fc.jsonValue(), fc.integer()),
        (path, replacement) =>
          expectUsableStore({
            ...Object.fromEntries(store.entries),
            [key]: JSON.stringify(replaceAtPath(envelope, path, replacement)),
          }),
      ),
    );
  },
);
