import { createProblem } from '../problems/operands';
import { diagnoseMistake } from './diagnoseMistake';

function diagnoseValue(operation, operands, value) {
  return diagnoseMistake(createProblem(operation, operands), value);
}

test.each([
  ['add', [347, 58], 395, { kind: 'missedCarry', columnIndex: 1 }],
  ['add', [347, 58], 305, { kind: 'missedCarry', columnIndex: 2 }],
  ['add', [347, 58], 289, { kind: 'wrongOperation', operation: 'sub' }],
  ['add', [347, 58], 407, { kind: 'omittedComplement', columnIndex: 0 }],
  ['add', [347, 58], 400, { kind: 'forgottenHeavenBead', columnIndex: 0 }],
  ['add', [347, 58], 927, { kind: 'wrongColumn' }],
  ['add', [347, 58], 477, { kind: 'wrongColumn' }],
  ['add', [347, 58], 450, { kind: 'transposedDigits' }],
  ['add', [347, 58], 432, { kind: 'transposedDigits' }],
  ['add', [29, 7], 32, { kind: 'digitInsteadOfComplement', columnIndex: 0 }],
  ['add', [120, 34, 215], 335, { kind: 'skippedOperand', operand: 34 }],
  ['add', [120, -34, 215], 369, { kind: 'wrongOperation', operation: 'add' }],
  ['sub', [83, 49], 44, { kind: 'missedBorrow', columnIndex: 1 }],
  ['sub', [1006, 7], 1999, { kind: 'missedBorrow', columnIndex: 3 }],
  ['mul', [34, 57], 1910, { kind: 'skippedProduct', columnIndex: 0 }],
  ['mul', [34, 57], 588, { kind: 'shiftedProduct' }],
  ['mul', [6, 7], 420, { kind: 'wrongColumn' }],
  ['div', [1692, 36], 4700, { kind: 'shiftedQuotient' }],
  ['div', [1692, 36], 47012, { kind: 'leftoverRemainder' }],
  ['div', [1692, 36], 40252, { kind: 'leftoverRemainder' }],
  ['div', [1692, 36], 42000, { kind: 'forgottenHeavenBead', columnIndex: 3 }],
])(
  '%s %j answered with %d has the cause %j',
  (operation, operands, value, expected) => {
    expect(diagnoseValue(operation, operands, value).cause).toMatchObject(
      expected,
    );
  },
);

test('a value that no mistake reproduces has no cause', () => {
  expect(diagnoseValue('add', [347, 58], 404).cause).toBeNull();
});

test('a value that two mistakes reproduce has no cause', () => {
  // 5 is both 5 × 1 and the first operand alone.
  expect(diagnoseValue('add', [5, 1], 5).cause).toBeNull();
});

test('an accepted value has no wrong column and no cause', () => {
  expect(diagnoseValue('div', [1692, 36], 47000)).toEqual({
    expectedValue: 47000,
    wrongColumnIndexes: [],
    cause: null,
  });
});

test.each([
  [48, 47, [0]],
  [48000, 47000, [3]],
  [4700, 47000, [4, 3, 2]],
])(
  'for 1692 ÷ 36, %d is compared with %d',
  (value, expectedValue, wrongColumnIndexes) => {
    expect(diagnoseValue('div', [1692, 36], value)).toMatchObject({
      expectedValue,
      wrongColumnIndexes,
    });
  },
);
