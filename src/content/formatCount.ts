import { formatNumber } from '../domain/formatNumber';

/** Formats a count with a regular noun: "1 badge", "3 badges". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
