import { getCurrentStreak, getLongestStreak } from './streaks';

test.each([
  ['no practice', [], '2027-01-10', 0],
  ['practice up to today', ['2027-01-09', '2027-01-10'], '2027-01-10', 2],
  ['practice up to yesterday', ['2027-01-08', '2027-01-09'], '2027-01-10', 2],
  ['a whole day without practice', ['2027-01-08'], '2027-01-10', 0],
  ['an earlier gap', ['2027-01-07', '2027-01-09'], '2027-01-10', 1],
  ['a repeated date', ['2027-01-10', '2027-01-10'], '2027-01-10', 1],
  ['a new year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
  ['a leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1],
  ['a 23-hour day', ['2027-03-28', '2027-03-29'], '2027-03-30', 2],
  ['a 25-hour day', ['2027-10-31', '2027-11-01'], '2027-11-02', 2],
  ['a westward flight', ['2027-01-11', '2027-01-10'], '2027-01-10', 2],
  ['a date from a wrong clock', ['2031-05-05', '2027-01-10'], '2027-01-10', 1],
])('the current streak handles %s', (_, dates, today, expectedDayCount) => {
  expect(getCurrentStreak(dates, today)).toBe(expectedDayCount);
});

test('the longest streak may have ended', () => {
  const dates = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-10'];
  expect(getLongestStreak(dates)).toBe(3);
});
