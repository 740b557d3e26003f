import { createProblem } from '../problems/operands';
import { listRequiredSkills } from './skills';

test.each([
  ['add', [6, 2], ['addEarthBeads']],
  ['sub', [9, 7], ['subHeavenBead']],
  ['add', [4, 3], ['addFiveComplementHigh']],
  ['add', [4, 2], ['addFiveComplementLow']],
  ['sub', [5, 1], ['subFiveComplementLow']],
  ['add', [9, 6], ['addTenComplementHigh']],
  ['add', [5, 5], ['addTenComplementLow']],
  ['add', [7, 6], ['addCombined']],
  [
    'add',
    [49, 1],
    ['addTenComplementLow', 'addAcrossFifty', 'multiDigitOperand'],
  ],
  [
    'sub',
    [100, 9],
    ['subTenComplementHigh', 'subAcrossColumns', 'multiDigitOperand'],
  ],
  ['add', [1, 1, 1], ['addEarthBeads', 'longSum']],
  ['add', [3, -1, 1], ['subEarthBeads', 'addEarthBeads', 'longDifference']],
  ['mul', [12, 2], ['addEarthBeads', 'mulTwoByOne']],
])('%s %j needs exactly %j', (operation, operands, expected) => {
  expect(listRequiredSkills(createProblem(operation, operands))).toEqual(
    expected,
  );
});

test.each([
  [[42, 6], 'quotientOneColumnLeft'],
  [[8, 2], 'quotientTwoColumnsLeft'],
  [[60, 3], 'longQuotient'],
  [[222, 37], 'revision'],
  [[153, 17], 'cappedEstimate'],
  [[168, 28], 'repeatedRevision'],
])('dividing %j needs %s', (operands, skill) => {
  expect(listRequiredSkills(createProblem('div', operands))).toContain(skill);
});
