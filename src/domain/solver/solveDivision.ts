import { countDigits, getDigit } from '../abacus/digits';
import { getUnitColumnForDivisor } from '../problems/acceptedValues';
import {
  createSetOperandStep,
  createStep,
  getFinalValue,
  listDigitIndexes,
  listOperandDigits,
} from './createStep';
import type { SolutionStep } from './types';

const DIVISOR_OPERAND_INDEX = 1;
const MAX_TRIAL_DIGIT = 9;

/** Returns `value` without the digits to the right of `columnIndex`. */
function dropLowerDigits(value: number, columnIndex: number): number {
  return Math.floor(value / 10 ** columnIndex);
}

/** Estimates and sets the next quotient digit. Requires `remainder` ≥ `divisor`. */
function createQuotientStep(
  startValue: number,
  remainder: number,
  divisor: number,
): SolutionStep {
  const firstColumn = countDigits(remainder) - 1;
  const divisorFirstIndex = countDigits(divisor) - 1;
  const leadingDigits = dropLowerDigits(
    remainder,
    firstColumn - divisorFirstIndex,
  );
  const doesDivisorFit = divisor <= leadingDigits;
  const estimateDividend = dropLowerDigits(
    remainder,
    doesDivisorFit ? firstColumn : firstColumn - 1,
  );
  const estimateDivisor = getDigit(divisor, divisorFirstIndex);
  const estimate = Math.floor(estimateDividend / estimateDivisor);
  const trialDigit = Math.min(estimate, MAX_TRIAL_DIGIT);
  return createStep(
    {
      kind: 'quotientDigit',
      trialDigit,
      leadingDigits,
      doesDivisorFit,
      estimateDividend,
      estimateDivisor,
      isCapped: estimate > trialDigit,
    },
    {
      startValue,
      amount: trialDigit,
      columnIndex: firstColumn + (doesDivisorFit ? 2 : 1),
      operandDigits: [
        { operandIndex: DIVISOR_OPERAND_INDEX, digitIndex: divisorFirstIndex },
      ],
    },
  );
}

/**
 * Subtracts the product of the trial digit on `quotientColumn` and the divisor's
 * digit at `digitIndex`, after as many revisions as it takes to fit.
 */
function listProductSteps(
  startValue: number,
  quotientColumn: number,
  divisor: number,
  digitIndex: number,
): SolutionStep[] {
  const columnIndex =
    quotientColumn - getUnitColumnForDivisor(divisor) + digitIndex;
  const multiplierDigit = getDigit(startValue, quotientColumn);
  const multiplicandDigit = getDigit(divisor, digitIndex);
  const product = multiplierDigit * multiplicandDigit;
  const partialProduct = { multiplierDigit, multiplicandDigit, product };
  const operandDigits = [{ operandIndex: DIVISOR_OPERAND_INDEX, digitIndex }];
  const availableValue = dropLowerDigits(
    startValue % 10 ** quotientColumn,
    columnIndex,
  );
  if (product === 0) {
    return [];
  }
  if (product <= availableValue) {
    return [
      createStep(
        { kind: 'subtractProduct', ...partialProduct },
        { startValue, amount: -product, columnIndex, operandDigits },
      ),
    ];
  }

  const revisedDigit = multiplierDigit - 1;
  const revision = createStep(
    { kind: 'reviseQuotient', revisedDigit, availableValue, ...partialProduct },
    { startValue, amount: -1, columnIndex: quotientColumn, operandDigits },
  );
  const usedDigits = dropLowerDigits(divisor, digitIndex + 1);
  const addBack = createStep(
    { kind: 'addBack', usedDigits, revisedDigit },
    {
      startValue: revision.targetValue,
      amount: usedDigits,
      columnIndex: columnIndex + 1,
      operandDigits: listOperandDigits(divisor, DIVISOR_OPERAND_INDEX).filter(
        digit => digit.digitIndex > digitIndex,
      ),
    },
  );
  return [
    revision,
    addBack,
    ...listProductSteps(
      addBack.targetValue,
      quotientColumn,
      divisor,
      digitIndex,
    ),
  ];
}

/**
 * Sets `dividend` at the right and builds the quotient to its left. The abacus
 * ends at quotient × 10^(digits of `divisor` + 1) + remainder.
 */
export function solveDivision(
  dividend: number,
  divisor: number,
): SolutionStep[] {
  if (divisor <= 0) {
    throw new RangeError(`divisor must be positive, got ${divisor}`);
  }
  const steps = [createSetOperandStep(dividend)];
  let remainder = dividend;
  while (remainder >= divisor) {
    const quotientStep = createQuotientStep(
      getFinalValue(steps),
      remainder,
      divisor,
    );
    const quotientColumn = quotientStep.columnIndex;
    steps.push(quotientStep);
    for (const digitIndex of listDigitIndexes(divisor)) {
      const value = getFinalValue(steps);
      steps.push(
        ...listProductSteps(value, quotientColumn, divisor, digitIndex),
      );
    }
    remainder = getFinalValue(steps) % 10 ** quotientColumn;
  }
  return steps;
}
