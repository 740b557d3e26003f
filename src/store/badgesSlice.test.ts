import { launchStore, NOW } from '../../test/storage/launchStore';
import {
  createChallengeResult,
  createMissedRecord,
  createRecord,
  createResult,
  createSkippedRecord,
  repeatRecord,
} from '../../test/storage/sessionResults';
import { LESSONS } from '../content/lessons/lessons';
import { createProblem } from '../domain/problems/operands';
import { OPERATIONS } from '../domain/problems/types';
import { selectBadges } from './badgesSlice';
import { finishSession } from './finishSession';
import { finishLesson } from './lessonsSlice';

const createRange = length => Array.from({ length }, (_, index) => index + 1);
const finishRecords = (records, mode = 'relax') =>
  finishSession(createResult({ mode, records }));
const finishLessons = count =>
  createRange(count).map(number => finishLesson(`lesson-${number}`));
const finishCorrect = count => [finishRecords(repeatRecord(count))];

function fixMistakes(count) {
  const problems = createRange(count).map(number =>
    createProblem('add', [number, 1]),
  );
  return [
    finishRecords(problems.map(createMissedRecord)),
    finishRecords(problems.map(problem => createRecord(problem))),
  ];
}

async function getBadgeStatus(badgeId, actions) {
  const { dispatch, getState } = await launchStore();
  actions.forEach(action => dispatch(action));
  return selectBadges(getState()).find(({ badge }) => badge.id === badgeId);
}

describe.each([
  ['firstSteps', 1, finishLessons],
  ['student', LESSONS.length, finishLessons],
  ['correct10', 10, finishCorrect],
  ['correct100', 100, finishCorrect],
  ['correct1000', 1000, finishCorrect],
  ['perfectTen', 10, finishCorrect],
  ['mindEye', 20, count => [finishRecords(repeatRecord(count), 'anzan')]],
  ['quickFingers', 15, count => [finishSession(createChallengeResult(count))]],
  ['secondLook', 10, fixMistakes],
  [
    'fullWeek',
    7,
    count =>
      createRange(count).map(day =>
        finishSession(createResult({ localDate: `2027-01-0${day}` })),
      ),
  ],
  [
    'longColumn',
    10,
    count => [
      finishRecords([createRecord(createProblem('add', createRange(count)))]),
    ],
  ],
  [
    'allRounder',
    4,
    count =>
      OPERATIONS.slice(0, count).map(operation =>
        finishRecords([createRecord(createProblem(operation, [6, 2]))]),
      ),
  ],
])('%s', (badgeId, threshold, createActions) => {
  test(`shows its progress below ${threshold}`, async () => {
    expect(
      await getBadgeStatus(badgeId, createActions(threshold - 1)),
    ).toMatchObject({
      earnedAt: null,
      progress: { current: threshold - 1, threshold },
    });
  });

  test(`is earned at ${threshold}`, async () => {
    const status = await getBadgeStatus(badgeId, createActions(threshold));
    expect(status.earnedAt).not.toBeNull();
  });
});

test.each([
  ['a wrong attempt', createMissedRecord(), 'relax'],
  ['a skip', createSkippedRecord(), 'anzan'],
  ['"Show me"', createRecord(undefined, { wasSolutionShown: true }), 'relax'],
  ['Challenge mode', createRecord(), 'challenge'],
])('%s prevents Perfect Ten', async (_, record, mode) => {
  const action = finishRecords([...repeatRecord(10), record], mode);
  expect((await getBadgeStatus('perfectTen', [action])).earnedAt).toBeNull();
});

test('a badge is awarded once', async () => {
  const { dispatch } = await launchStore();
  const awardedIds = createRange(2).map(
    () => dispatch(finishRecords(repeatRecord(10))).newBadgeIds,
  );
  expect(awardedIds).toEqual([['correct10', 'perfectTen'], []]);
});

test('a lesson badge takes its date from the clock', async () => {
  const status = await getBadgeStatus('firstSteps', finishLessons(1));
  expect(status.earnedAt).toBe(NOW);
});
