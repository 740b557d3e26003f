import { formatNumber } from './formatNumber';

test.each([
  [0, 0, '0'],
  [1234567, 0, '1,234,567'],
  [-1200, 0, '−1,200'],
  [1625, 2, '16.25'],
  [5, 3, '0.005'],
  [999999999, 1, '99,999,999.9'],
])('%i with %i decimal places is "%s"', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});
