import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/**
 * Formats an ISO timestamp or a yyyy-MM-dd day as "3 Jan", adding the year if
 * it is not the year of `today`.
 */
export function formatDay(isoText: string, today: string): string {
  const date = parseISO(isoText);
  return format(
    date,
    isSameYear(date, parseISO(today)) ? 'd MMM' : 'd MMM yyyy',
  );
}

export function formatWeekday(localDate: string): string {
  return format(parseISO(localDate), 'EEEE');
}
