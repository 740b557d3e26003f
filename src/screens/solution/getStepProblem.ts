import { MAX_INLINE_OPERAND_COUNT } from '../../components/ProblemText';
import {
  createProblem,
  listRunningTotals,
  listSignedOperands,
} from '../../domain/problems/operands';
import type { Problem } from '../../domain/problems/types';
import type { OperandDigit } from '../../domain/solver/types';

type StepProblem = {
  problem: Problem;
  markedDigits: readonly OperandDigit[];
  /** The position within a long column, such as "Number 4 of 15". */
  caption: string | null;
};

/**
 * Returns the problem to print for a step that uses `markedDigits`. A long
 * column sum does not fit the card, so it becomes the running total and the
 * current operand.
 */
export function getStepProblem(
  problem: Problem,
  markedDigits: readonly OperandDigit[],
): StepProblem {
  const operandCount = problem.operands.length;
  if (operandCount <= MAX_INLINE_OPERAND_COUNT) {
    return { problem, markedDigits, caption: null };
  }
  const operandIndex = markedDigits[0]?.operandIndex ?? operandCount - 1;
  const operands = [
    ...listRunningTotals(problem).slice(0, operandIndex).slice(-1),
    ...listSignedOperands(problem).slice(operandIndex, operandIndex + 1),
  ];
  return {
    problem: createProblem('add', operands),
    markedDigits: markedDigits.map(digit => ({
      ...digit,
      operandIndex: operands.length - 1,
    })),
    caption: `Number ${operandIndex + 1} of ${operandCount}`,
  };
}
