import fc from 'fast-check';
import { createProblem } from '../problems/operands';
import {
  createSessionState,
  getJustSolvedRecord,
  hasUnsavedAnswer,
  reduceSession,
} from './sessionReducer';

const PROBLEMS = [createProblem('add', [1, 2]), createProblem('sub', [9, 4])];
const ACCEPT = { type: 'accept', value: 3 };
const REJECT = { type: 'reject', value: 4 };
const RETRY = { type: 'retry' };
const SHOW_SOLUTION = { type: 'showSolution' };
const ADVANCE = { type: 'advance', elapsedMs: 1000 };
const EXPIRE = { type: 'expire' };

/** Applies each event to the current problem, unless it has a `problemIndex`. */
function applyEvents(events) {
  return events.reduce(
    (state, event) =>
      reduceSession(state, { problemIndex: state.records.length, ...event }),
    createSessionState(PROBLEMS),
  );
}

test('an empty list of problems throws a RangeError', () => {
  expect(() => createSessionState([])).toThrow(RangeError);
});

test.each([
  ['a correct answer', [ACCEPT], { outcome: 'correct', wrongValues: [] }],
  ['a skip', [], { outcome: 'skipped', wrongValues: [] }],
  ['a skip after a miss', [REJECT], { outcome: 'skipped', wrongValues: [4] }],
  [
    'a correct retry',
    [REJECT, RETRY, ACCEPT],
    { outcome: 'correct', wrongValues: [4] },
  ],
  ['a repeated miss without a retry', [REJECT, REJECT], { wrongValues: [4] }],
  ['a shown solution', [SHOW_SOLUTION, ACCEPT], { wasSolutionShown: true }],
])('%s is recorded', (_, events, expected) => {
  expect(applyEvents([...events, ADVANCE]).records).toMatchObject([expected]);
});

test('a problem inherits no attempt from the previous one', () => {
  const state = applyEvents([SHOW_SOLUTION, REJECT, ADVANCE]);

  expect(state).toMatchObject({
    problem: PROBLEMS[1],
    status: 'answering',
    wrongValues: [],
    wasSolutionShown: false,
  });
});

test('each duration is measured from the end of the previous problem', () => {
  const { records } = applyEvents([ADVANCE, { ...ADVANCE, elapsedMs: 3500 }]);

  expect(records.map(record => record.durationMs)).toEqual([1000, 2500]);
});

test('an action for an earlier problem is ignored', () => {
  const { records } = applyEvents([ADVANCE, { ...ADVANCE, problemIndex: 0 }]);

  expect(records).toHaveLength(1);
});

test('the expiry does not record the unfinished problem', () => {
  const state = applyEvents([ACCEPT, ADVANCE, REJECT, EXPIRE]);

  expect(state.status).toBe('finished');
  expect(state.records).toHaveLength(1);
});

test('no event changes a finished session', () => {
  const eventsArbitrary = fc.array(
    fc.constantFrom(ACCEPT, REJECT, RETRY, SHOW_SOLUTION, ADVANCE, EXPIRE),
  );
  fc.assert(
    fc.property(eventsArbitrary, eventsArbitrary, (before, after) => {
      expect(applyEvents([...before, EXPIRE, ...after])).toEqual(
        applyEvents([...before, EXPIRE]),
      );
    }),
  );
});

test.each([
  ['no answer', [SHOW_SOLUTION], false],
  ['a miss', [REJECT, RETRY], true],
  ['an accepted answer', [ACCEPT], true],
  ['a skip', [ADVANCE], true],
  ['the last problem', [ADVANCE, ADVANCE], false],
])('hasUnsavedAnswer after %s', (_, events, expected) => {
  expect(hasUnsavedAnswer(applyEvents(events))).toBe(expected);
});

test.each([
  ['a correct answer', [ACCEPT, ADVANCE], PROBLEMS[0]],
  ['a skip', [ADVANCE], undefined],
  ['a later miss', [ACCEPT, ADVANCE, REJECT, RETRY], undefined],
])('getJustSolvedRecord after %s', (_, events, expected) => {
  expect(getJustSolvedRecord(applyEvents(events))?.problem).toBe(expected);
});
