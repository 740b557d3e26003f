import { HEAVEN_BEAD_VALUE } from '../../domain/abacus/beadMove';
import {
  countDigits,
  getDigit,
  listColumnIndexes,
} from '../../domain/abacus/digits';
import { formatCount } from '../formatCount';
import { getColumnName } from './columnNames';

export function describeActiveBeads(digit: number): string {
  const earthCount = digit % HEAVEN_BEAD_VALUE;
  const parts = [
    digit >= HEAVEN_BEAD_VALUE && 'the heaven bead',
    earthCount > 0 && formatCount(earthCount, 'earth bead'),
  ];
  return parts.filter(Boolean).join(' and ') || 'no beads';
}

/** Describes the counted beads of `value` for a screen reader, without its digits. */
export function describeBeadPattern(value: number): string {
  return listColumnIndexes(countDigits(value))
    .map(
      columnIndex =>
        `On the ${getColumnName(columnIndex)} rod, ${describeActiveBeads(
          getDigit(value, columnIndex),
        )}.`,
    )
    .join(' ');
}
