import { getDigit } from '../abacus/digits';
import {
  createSetOperandStep,
  createStep,
  getFinalValue,
  listDigitIndexes,
} from './createStep';
import type { SolutionStep } from './types';

/** Sets the first operand, then adds each signed operand's digits left to right. */
export function solveSum(signedOperands: number[]): SolutionStep[] {
  const steps: SolutionStep[] = [];
  signedOperands.forEach((operand, operandIndex) => {
    if (operandIndex === 0) {
      steps.push(createSetOperandStep(operand));
      return;
    }
    for (const digitIndex of listDigitIndexes(operand)) {
      const amount =
        Math.sign(operand) * getDigit(Math.abs(operand), digitIndex);
      if (amount === 0) {
        continue;
      }
      steps.push(
        createStep(
          { kind: 'operandDigit', operand, amount },
          {
            startValue: getFinalValue(steps),
            amount,
            columnIndex: digitIndex,
            operandDigits: [{ operandIndex, digitIndex }],
          },
        ),
      );
    }
  });
  return steps;
}
