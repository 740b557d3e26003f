import { formatProblem } from './formatProblem';
import { createProblem } from './operands';

test.each([
  ['add', [347], '347'],
  ['add', [347, 58], '347 + 58'],
  ['add', [12, -5, 3], '12 − 5 + 3'],
  ['sub', [1200, 5], '1,200 − 5'],
  ['mul', [34, 57], '34 × 57'],
  ['div', [1692, 36], '1,692 ÷ 36'],
])('%s %j is formatted as %s', (operation, operands, expected) => {
  expect(formatProblem(createProblem(operation, operands))).toBe(expected);
});
