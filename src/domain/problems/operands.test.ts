import { createProblem, listRunningTotals } from './operands';

test.each([
  ['add', [12, -5, 3], [12, 7, 10]],
  ['sub', [12, 5], [12, 7]],
  ['mul', [12, 5], [12, 60]],
  ['div', [12, 4], [12, 3]],
])('%s %j has the running totals %j', (operation, operands, expected) => {
  expect(listRunningTotals(createProblem(operation, operands))).toEqual(
    expected,
  );
});
