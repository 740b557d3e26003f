import { type ColumnCount, COLUMN_COUNTS, getCapacity } from '../abacus/digits';
import { pickInteger, type RandomSource } from '../random';
import { getUnitColumnForDivisor } from './acceptedValues';
import {
  DIVISION_DIGIT_COUNTS,
  FACTOR_DIGIT_COUNTS,
  getRange,
  MIN_FACTOR,
} from './levels';
import { createProblem } from './operands';
import { pickFocusedOperands } from './techniqueFocus';
import {
  type AdditiveOperation,
  type Level,
  MAX_OPERAND_COUNT,
  type Operation,
  type Problem,
  type Technique,
} from './types';

export type ProblemOptions = {
  operation: Operation;
  level: Level;
  /** Every solution fits the smallest abacus, so both sizes get the same problems. */
  columnCount: ColumnCount;
  /** Read for 'add' (1 to 15) and 'sub' (2 to 15) only. The default is 2. */
  operandCount?: number;
  /** Read for 'add' and 'sub' only. See `listAvailableTechniques`. */
  technique?: Technique;
};

const MIN_COLUMN_COUNT = Math.min(...COLUMN_COUNTS);

function pickAddends(
  level: Level,
  operandCount: number,
  getRandom: RandomSource,
): number[] {
  const { min, max } = getRange(level);
  return Array.from({ length: operandCount }, () =>
    pickInteger(min, max, getRandom),
  );
}

/** Picks two distinct numbers, uniformly, and subtracts the smaller. */
function pickDifference(level: Level, getRandom: RandomSource): number[] {
  const { min, max } = getRange(level);
  const first = pickInteger(min, max, getRandom);
  const second = pickInteger(min, max - 1, getRandom);
  return second < first ? [first, -second] : [second + 1, -first];
}

/** Picks 3 or more signed operands, one or more negative, with positive running totals. */
function pickMixedOperands(
  level: Level,
  operandCount: number,
  getRandom: RandomSource,
): number[] {
  const { min, max } = getRange(level);
  const operands: number[] = [];
  let total = 0;
  while (operands.length < operandCount) {
    const mustSubtract =
      operands.length === operandCount - 1 &&
      operands.every(operand => operand > 0);
    const operand =
      mustSubtract || (total > min && getRandom() < 0.5)
        ? -pickInteger(min, Math.min(max, total - 1), getRandom)
        : pickInteger(min, max, getRandom);
    operands.push(operand);
    total += operand;
  }
  return operands;
}

function pickSignedOperands(
  operation: AdditiveOperation,
  { level, operandCount = 2, technique }: ProblemOptions,
  getRandom: RandomSource,
): number[] {
  const minOperandCount = operation === 'add' ? 1 : 2;
  if (
    !Number.isInteger(operandCount) ||
    operandCount < minOperandCount ||
    operandCount > MAX_OPERAND_COUNT
  ) {
    throw new RangeError(
      `operandCount must be an integer from ${minOperandCount} to ${MAX_OPERAND_COUNT}, got ${operandCount}`,
    );
  }
  if (technique) {
    const focus = { operation, level, operandCount, technique };
    return pickFocusedOperands(focus, getRandom);
  }
  if (operation === 'add') {
    return pickAddends(level, operandCount, getRandom);
  }
  return operandCount === 2
    ? pickDifference(level, getRandom)
    : pickMixedOperands(level, operandCount, getRandom);
}

function pickFactors(level: Level, getRandom: RandomSource): number[] {
  return FACTOR_DIGIT_COUNTS[level].map(digitCount => {
    const { min, max } = getRange(digitCount);
    return pickInteger(Math.max(min, MIN_FACTOR), max, getRandom);
  });
}

/** Picks a dividend and an exact divisor whose quotient fits the smallest abacus. */
function pickDivision(level: Level, getRandom: RandomSource): number[] {
  const [dividendDigitCount, divisorDigitCount] = DIVISION_DIGIT_COUNTS[level];
  const dividends = getRange(dividendDigitCount);
  const divisors = getRange(divisorDigitCount);
  const maxQuotient = getCapacity(
    MIN_COLUMN_COUNT - getUnitColumnForDivisor(divisors.max),
  );
  const divisor = pickInteger(
    Math.max(divisors.min, MIN_FACTOR, Math.ceil(dividends.min / maxQuotient)),
    divisors.max,
    getRandom,
  );
  const quotient = pickInteger(
    Math.ceil(dividends.min / divisor),
    Math.min(Math.floor(dividends.max / divisor), maxQuotient),
    getRandom,
  );
  return [quotient * divisor, divisor];
}

/**
 * Generates a problem with no operand or answer of 0 and no factor or divisor of 1.
 *
 * 'sub' with more than two operands mixes signs. It returns an 'add' problem with
 * at least one negative operand, because only 'add' operands carry a sign.
 *
 * Throws a RangeError if no problem matches `operandCount` and `technique`.
 */
export function generateProblem(
  options: ProblemOptions,
  getRandom: RandomSource,
): Problem {
  const { operation, level } = options;
  switch (operation) {
    case 'add':
    case 'sub': {
      const operands = pickSignedOperands(operation, options, getRandom);
      return operands.length === 2
        ? createProblem(operation, operands.map(Math.abs))
        : createProblem('add', operands);
    }
    case 'mul':
      return createProblem('mul', pickFactors(level, getRandom));
    case 'div':
      return createProblem('div', pickDivision(level, getRandom));
  }
}
