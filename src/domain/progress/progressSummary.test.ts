import {
  createMissedRecord,
  createRecord,
  createResult,
  repeatRecord,
  TODAY,
} from '../../../test/storage/sessionResults';
import { createProblem } from '../problems/operands';
import { computeProgressSummary } from './progressSummary';
import { addSession, EMPTY_HISTORY } from './sessionHistory';

const directSum = createProblem('add', [1, 2]);
const fiveComplementSum = createProblem('add', [4, 1]);
const fiveComplementDifference = createProblem('sub', [5, 1]);

function summarizeResults(results, practiceDates = []) {
  const history = results.reduce(addSession, EMPTY_HISTORY);
  return computeProgressSummary(history, { lessons: {}, practiceDates }, TODAY);
}

function summarizeRecords(records) {
  return summarizeResults([createResult({ records })]);
}

function listAnswerCounts(stats) {
  return stats.map(stat => stat.answerCount);
}

test('an empty history has no accuracy, streak or weakest technique', () => {
  expect(summarizeResults([])).toMatchObject({
    currentStreakDays: 0,
    accuracy: null,
    weakestTechnique: null,
    recentSessions: [],
  });
});

test('the week holds the solved counts of the last seven days', () => {
  const results = ['2027-01-03', '2027-01-04', TODAY, TODAY].map(localDate =>
    createResult({ localDate }),
  );
  expect(summarizeResults(results).week.map(day => day.solvedCount)).toEqual([
    5, 0, 0, 0, 0, 0, 10,
  ]);
});

test('a day with only a finished lesson continues the streak', () => {
  const results = ['2027-01-08', TODAY].map(localDate =>
    createResult({ localDate }),
  );
  expect(summarizeResults(results, ['2027-01-09']).currentStreakDays).toBe(3);
});

test('overall accuracy counts every attempt', () => {
  const records = [...repeatRecord(2), createMissedRecord()];
  expect(summarizeRecords(records).accuracy).toBe(75);
});

test('time per problem omits a session with no finished problem', () => {
  const { recentPaces } = summarizeResults([
    createResult(),
    createResult({ mode: 'challenge', records: [] }),
  ]);
  expect(recentPaces.map(pace => pace.timePerProblemMs)).toEqual([4000]);
});

test('recent sessions are the newest ten, newest first', () => {
  const results = [...'abcdefghijkl'].map(id => createResult({ id }));
  const { recentSessions } = summarizeResults(results);
  expect(recentSessions.map(({ id }) => id).join('')).toBe('lkjihgfedc');
});

test('technique accuracy counts first attempts only', () => {
  const { techniques } = summarizeRecords([
    createRecord(fiveComplementSum),
    createMissedRecord(fiveComplementDifference),
    createRecord(fiveComplementSum, { wasSolutionShown: true }),
  ]);
  expect(techniques).toContainEqual({
    technique: 'fiveComplement',
    answerCount: 3,
    correctCount: 1,
    accuracy: 33,
  });
});

test.each([
  ['a sum', directSum, [1, 0, 0, 0], [1, 0, 0, 0]],
  [
    'a mixed column',
    createProblem('add', [3, -1, 2]),
    [0, 1, 0, 0],
    [1, 0, 0, 0],
  ],
  ['a product', createProblem('mul', [7, 8]), [0, 0, 1, 0], [0, 0, 0, 0]],
  ['a bead reading', createProblem('add', [42]), [0, 0, 0, 0], [0, 0, 0, 0]],
])(
  '%s counts toward its own operation and techniques',
  (_, problem, expectedByOperation, expectedByTechnique) => {
    const summary = summarizeRecords([createRecord(problem)]);
    expect(listAnswerCounts(summary.operations)).toEqual(expectedByOperation);
    expect(listAnswerCounts(summary.techniques)).toEqual(expectedByTechnique);
  },
);

test('nine answers are too few to name a weakest technique', () => {
  const records = repeatRecord(9, createMissedRecord(fiveComplementSum));
  expect(summarizeRecords(records).weakestTechnique).toBeNull();
});

test('the weakest technique is drilled in its weaker operation', () => {
  const { weakestTechnique } = summarizeRecords([
    ...repeatRecord(10, createRecord(directSum)),
    ...repeatRecord(7, createRecord(fiveComplementSum)),
    ...repeatRecord(3, createMissedRecord(fiveComplementDifference)),
  ]);
  expect(weakestTechnique).toMatchObject({
    technique: 'fiveComplement',
    operation: 'sub',
    accuracy: 70,
  });
});
