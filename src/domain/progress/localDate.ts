import { lightFormat } from 'date-fns/lightFormat';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the device's calendar day at `date`, as yyyy-MM-dd. */
export function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/**
 * Returns the number of days from 1970-01-01 to `localDate`. A date-only string
 * parses as UTC, so the result is independent of the time zone and of DST.
 */
export function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function addDays(localDate: string, dayCount: number): string {
  const timeMs = (getDayNumber(localDate) + dayCount) * MS_PER_DAY;
  return new Date(timeMs).toISOString().slice(0, 10);
}
