import {
  createMissedRecord,
  createRecord,
  createSkippedRecord,
} from '../../../test/storage/sessionResults';
import { createProblem } from '../problems/operands';
import { updateMistakes } from './mistakes';

const problem = createProblem('add', [7, 6]);
const otherProblem = createProblem('sub', [9, 4]);

test.each([
  ['missed', createMissedRecord(problem)],
  ['skipped', createSkippedRecord(problem)],
])('a %s problem enters the list', (_, record) => {
  expect(updateMistakes([], [record]).mistakes).toEqual([problem]);
});

test('a repeated miss moves to the front without a duplicate', () => {
  const records = [createMissedRecord(createProblem('add', [7, 6]))];
  expect(updateMistakes([otherProblem, problem], records).mistakes).toEqual([
    problem,
    otherProblem,
  ]);
});

test('a correct first attempt removes the problem', () => {
  expect(
    updateMistakes([otherProblem, problem], [createRecord(problem)]),
  ).toEqual({ mistakes: [otherProblem], fixedCount: 1 });
});

test('a correct answer after "Show me" leaves the problem in the list', () => {
  const record = createRecord(problem, { wasSolutionShown: true });
  expect(updateMistakes([problem], [record]).mistakes).toEqual([problem]);
});

test('a "read the beads" problem never enters the list', () => {
  const record = createMissedRecord(createProblem('add', [42]));
  expect(updateMistakes([], [record]).mistakes).toEqual([]);
});

test('only the newest 100 are kept', () => {
  const problems = Array.from({ length: 105 }, (_, index) =>
    createProblem('add', [index + 1, 1]),
  );
  expect(updateMistakes([], problems.map(createMissedRecord)).mistakes).toEqual(
    problems.slice(5).reverse(),
  );
});
