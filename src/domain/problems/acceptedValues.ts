import { countDigits } from '../abacus/digits';
import { getOperandPair, getRemainder } from './operands';
import type { Problem } from './types';

/** Returns the column on which dividing by `divisor` leaves the quotient's ones digit. */
export function getUnitColumnForDivisor(divisor: number): number {
  return countDigits(divisor) + 1;
}

/** Returns the quotient's unit column, or `null` unless `problem` is a division. */
export function getQuotientUnitColumn(problem: Problem): number | null {
  if (problem.operation !== 'div') {
    return null;
  }
  const [, divisor] = getOperandPair(problem);
  return getUnitColumnForDivisor(divisor);
}

/**
 * Returns the abacus values that count as correct. The first is the answer.
 * A division has a second: the value at which the standard method ends.
 */
export function listAcceptedValues(problem: Problem): number[] {
  const unitColumn = getQuotientUnitColumn(problem);
  if (unitColumn === null) {
    return [problem.answer];
  }
  return [
    problem.answer,
    problem.answer * 10 ** unitColumn + getRemainder(problem),
  ];
}

export function isAcceptedValue(problem: Problem, value: number): boolean {
  return listAcceptedValues(problem).includes(value);
}
