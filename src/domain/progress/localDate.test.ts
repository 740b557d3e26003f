import { addDays, formatLocalDate } from './localDate';

test.each([
  [new Date(2027, 0, 9, 23, 59, 59), '2027-01-09'],
  [new Date(2027, 0, 10, 0, 0, 0), '2027-01-10'],
])('the local date changes at local midnight: %p', (date, expectedDate) => {
  expect(formatLocalDate(date)).toBe(expectedDate);
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-30', -6, '2027-03-24'],
  ['2027-11-02', -6, '2027-10-27'],
])('%s plus %i days is %s', (localDate, dayCount, expectedDate) => {
  expect(addDays(localDate, dayCount)).toBe(expectedDate);
});
