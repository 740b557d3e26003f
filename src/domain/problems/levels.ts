import { getCapacity } from '../abacus/digits';
import type { Level } from './types';

type DigitCountPair = [number, number];

/** The lowest factor, divisor or quotient of a generated problem. */
export const MIN_FACTOR = 2;

/** The digit counts of the two factors. In a sum, each operand has `level` digits. */
export const FACTOR_DIGIT_COUNTS: Record<Level, DigitCountPair> = {
  1: [1, 1],
  2: [2, 1],
  3: [2, 2],
  4: [3, 2],
  5: [3, 3],
};

/** The digit counts of the dividend and the divisor. */
export const DIVISION_DIGIT_COUNTS: Record<Level, DigitCountPair> = {
  1: [2, 1],
  2: [3, 1],
  3: [4, 2],
  4: [5, 2],
  5: [6, 3],
};

/** Returns the bounds of the positive integers that have `digitCount` digits. */
export function getRange(digitCount: number): { min: number; max: number } {
  return { min: 10 ** (digitCount - 1), max: getCapacity(digitCount) };
}
