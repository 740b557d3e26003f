import { getDigit } from '../abacus/digits';
import {
  createStep,
  getFinalValue,
  listDigitIndexes,
  listOperandDigits,
} from './createStep';
import type { SolutionStep } from './types';

function createZeroProductStep(zeroOperandIndex: number): SolutionStep {
  return createStep(
    { kind: 'zeroProduct' },
    {
      startValue: 0,
      amount: 0,
      columnIndex: 0,
      operandDigits: listOperandDigits(0, zeroOperandIndex),
    },
  );
}

/**
 * Puts only the product on the abacus. Takes the digits of `multiplier` left to
 * right, each against the digits of `multiplicand` left to right.
 */
export function solveMultiplication(
  multiplicand: number,
  multiplier: number,
): SolutionStep[] {
  if (multiplicand === 0 || multiplier === 0) {
    return [createZeroProductStep(multiplicand === 0 ? 0 : 1)];
  }
  const steps: SolutionStep[] = [];
  for (const multiplierIndex of listDigitIndexes(multiplier)) {
    for (const multiplicandIndex of listDigitIndexes(multiplicand)) {
      const multiplierDigit = getDigit(multiplier, multiplierIndex);
      const multiplicandDigit = getDigit(multiplicand, multiplicandIndex);
      const product = multiplierDigit * multiplicandDigit;
      if (product === 0) {
        continue;
      }
      steps.push(
        createStep(
          { kind: 'addProduct', multiplierDigit, multiplicandDigit, product },
          {
            startValue: getFinalValue(steps),
            amount: product,
            columnIndex: multiplierIndex + multiplicandIndex,
            operandDigits: [
              { operandIndex: 0, digitIndex: multiplicandIndex },
              { operandIndex: 1, digitIndex: multiplierIndex },
            ],
          },
        ),
      );
    }
  }
  return steps;
}
