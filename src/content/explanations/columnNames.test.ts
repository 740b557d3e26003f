import { getColumnName } from './columnNames';

test.each([
  [-3, 'thousandths'],
  [-1, 'tenths'],
  [0, 'ones'],
  [8, 'hundred millions'],
])('column %d is named "%s"', (columnIndex, expected) => {
  expect(getColumnName(columnIndex)).toBe(expected);
});
