import {
  countDigits,
  findDifferingColumns,
  getCapacity,
  getDigit,
  replaceDigit,
} from './digits';

test.each([
  [7, 9999999],
  [9, 999999999],
])('%i columns hold at most %i', (columnCount, expected) => {
  expect(getCapacity(columnCount)).toBe(expected);
});

test('column 0 is the rightmost digit', () => {
  expect([2, 1, 0].map(index => getDigit(405, index))).toEqual([4, 0, 5]);
});

test('replaceDigit leaves the other columns unchanged', () => {
  expect(replaceDigit(999999999, 4, 0)).toBe(999909999);
});

test.each([
  [0, 1],
  [-58, 2],
  [1000, 4],
])('countDigits(%i) is %i', (value, expected) => {
  expect(countDigits(value)).toBe(expected);
});

test('findDifferingColumns lists the differences from left to right', () => {
  expect(findDifferingColumns(1395, 405)).toEqual([3, 2, 1]);
});
