import { isSameProblem } from './isSameProblem';
import { createProblem } from './operands';

test.each([
  ['add', [2, 3], true],
  ['add', [3, 2], false],
  ['add', [2, 3, 1], false],
  ['mul', [2, 3], false],
])('2 + 3 is the same as %s %j: %s', (operation, operands, expected) => {
  expect(
    isSameProblem(
      createProblem('add', [2, 3]),
      createProblem(operation, operands),
    ),
  ).toBe(expected);
});
