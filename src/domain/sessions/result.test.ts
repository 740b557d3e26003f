import {
  createMissedRecord,
  createRecord,
  createResult,
  createSkippedRecord,
} from '../../../test/storage/sessionResults';
import { countOutcomes, getAccuracy, isPerfectSession } from './result';

test.each([
  ['relax', 1],
  ['anzan', 1],
  ['challenge', 2],
])(
  'in %s, a miss and a skip make %d wrong attempts',
  (mode, wrongAttemptCount) => {
    const records = [
      createRecord(),
      createMissedRecord(),
      createSkippedRecord(),
    ];

    expect(countOutcomes(createResult({ mode, records }))).toEqual({
      totalCount: 3,
      correctCount: 2,
      skippedCount: 1,
      wrongAttemptCount,
    });
  },
);

test.each([
  [0, 0, null],
  [0, 3, 0],
  [2, 1, 67],
  [1, 2, 33],
  [4, 0, 100],
])(
  '%d correct and %d wrong is an accuracy of %p',
  (correctCount, wrongAttemptCount, expected) => {
    expect(getAccuracy({ correctCount, wrongAttemptCount })).toBe(expected);
  },
);

test.each([
  ['only first attempts', [createRecord(), createRecord()], true],
  ['no problem', [], false],
  ['a miss', [createRecord(), createMissedRecord()], false],
  ['a skip', [createRecord(), createSkippedRecord()], false],
  [
    'a shown solution',
    [createRecord(undefined, { wasSolutionShown: true })],
    false,
  ],
])('isPerfectSession with %s', (_, records, expected) => {
  expect(isPerfectSession(records)).toBe(expected);
});
