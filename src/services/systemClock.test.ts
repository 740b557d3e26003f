import { systemClock } from './systemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('monotonic time ignores a change of the device date', () => {
  const startMs = systemClock.getMonotonicMs();

  jest.setSystemTime(new Date('2001-01-01T00:00:00Z'));
  jest.advanceTimersByTime(250);

  expect(systemClock.getMonotonicMs() - startMs).toBe(250);
});

test('getDate returns the device date', () => {
  const expectedDate = new Date('2027-03-04T05:06:07Z');
  jest.setSystemTime(expectedDate);

  expect(systemClock.getDate()).toEqual(expectedDate);
});
