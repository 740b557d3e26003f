import { getQuotientUnitColumn, listAcceptedValues } from './acceptedValues';
import { createProblem } from './operands';

test.each([
  ['add', [347, 58], [405]],
  ['div', [1692, 36], [47, 47000]],
  ['div', [17, 5], [3, 302]],
])('%s %j accepts %j', (operation, operands, expected) => {
  expect(listAcceptedValues(createProblem(operation, operands))).toEqual(
    expected,
  );
});

test.each([
  ['div', [1692, 36], 3],
  ['mul', [47, 36], null],
])('%s %j has the quotient unit column %s', (operation, operands, expected) => {
  expect(getQuotientUnitColumn(createProblem(operation, operands))).toBe(
    expected,
  );
});
