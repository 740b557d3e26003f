import { COLUMN_COUNTS } from '../../domain/abacus/digits';
import { formatNumber } from '../../domain/formatNumber';
import {
  type InputLimit,
  MAX_TYPED_DIGIT_COUNT,
  type Refusal,
} from '../../domain/problems/typedProblem';
import { MAX_OPERAND_COUNT } from '../../domain/problems/types';

export const INPUT_LIMIT_MESSAGES: Record<InputLimit, string> = {
  digitCount: `A number can have up to ${MAX_TYPED_DIGIT_COUNT} digits.`,
  operandCount: `A problem can have up to ${MAX_OPERAND_COUNT} numbers.`,
};

/** Says why a typed problem cannot be worked out, and what to try. Plain text. */
export function explainRefusal(refusal: Refusal): string {
  switch (refusal.kind) {
    case 'incomplete':
      return 'Type a number to finish the problem, like 347 + 58.';
    case 'chainedOperator':
      return '× and ÷ take two numbers only. Work this out one part at a time.';
    case 'divisionByZero':
      return 'Nothing can be divided by 0. Try dividing by another number.';
    case 'negativeResult':
      return 'The answer would be below zero, and the beads can’t show that. Try starting with a bigger number.';
    case 'negativeRunningTotal':
      return `Taking away ${formatNumber(
        refusal.operand,
      )} goes below zero, and the beads can’t show that. Try adding the other numbers first.`;
    case 'tooManyColumns': {
      const { requiredColumnCount, columnCount } = refusal;
      const largerCount = COLUMN_COUNTS.find(
        count => count >= requiredColumnCount,
      );
      const advice = largerCount
        ? `Switch to ${largerCount} columns, or try smaller numbers.`
        : 'Try smaller numbers.';
      return `This needs ${requiredColumnCount} rods, and the abacus has ${columnCount}. ${advice}`;
    }
  }
}
