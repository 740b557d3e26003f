import { formatDay } from './formatDay';

test.each([
  ['2027-01-03', '3 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('in January 2027, %s is "%s"', (localDate, expected) => {
  expect(formatDay(localDate, '2027-01-10')).toBe(expected);
});
