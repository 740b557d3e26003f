import { countDigits } from '../../domain/abacus/digits';
import { formatNumber } from '../../domain/formatNumber';
import { formatProblem } from '../../domain/problems/formatProblem';
import type { Problem } from '../../domain/problems/types';
import type { SolutionStep, StepOfKind } from '../../domain/solver/types';
import { explainDigitOperation } from './explainDigitOperation';
import {
  explainAddBack,
  explainDivisionResult,
  explainQuotientDigit,
  explainRevision,
  explainSubtractProduct,
} from './explainDivision';
import { TECHNIQUE_NAMES } from './names';
import {
  describeColumn,
  describeDigitOperations,
  describeTechniqueHint,
  type Explanation,
  formatBold,
  formatProduct,
} from './phrases';

function explainSetOperand(
  { operand }: StepOfKind<'setOperand'>,
  problem: Problem,
): Explanation {
  if (operand === 0) {
    return {
      heading: 'Start at 0',
      text: 'A clear abacus already shows **0**, so there is nothing to move.',
    };
  }
  const firstColumn = describeColumn(countDigits(operand) - 1);
  const instruction =
    operand < 10
      ? `Set ${formatBold(operand)} on ${firstColumn}.`
      : `Set ${formatBold(
          operand,
        )} from left to right, starting on ${firstColumn}.`;
  const hasQuotient = problem.operation === 'div' && problem.answer > 0;
  return {
    heading: `Set ${formatNumber(operand)}`,
    text: hasQuotient
      ? `${instruction} You will take it away bit by bit, while the answer grows on its left.`
      : instruction,
  };
}

function explainAddProduct(step: StepOfKind<'addProduct'>): Explanation {
  const { columnIndex, product } = step;
  const multiplierIndex = step.operandDigits[1]?.digitIndex ?? 0;
  const multiplier = step.multiplierDigit * 10 ** multiplierIndex;
  const multiplicand =
    step.multiplicandDigit * 10 ** (columnIndex - multiplierIndex);
  const reason =
    columnIndex === 0
      ? `Both digits are ones, so this is just ${formatBold(product)}.`
      : `This is really ${formatNumber(multiplier)} × ${formatNumber(
          multiplicand,
        )} = ${formatBold(multiplier * multiplicand)}.`;
  return {
    heading: formatProduct(step),
    text: `${reason} ${describeDigitOperations(
      step.digitOperations,
    )}${describeTechniqueHint(step)}`,
  };
}

/** Explains `step`, which must come from `solveProblem(problem)`. */
export function explainStep(step: SolutionStep, problem: Problem): Explanation {
  switch (step.kind) {
    case 'setOperand':
      return explainSetOperand(step, problem);
    case 'operandDigit':
      return {
        heading: TECHNIQUE_NAMES[step.technique],
        text: step.digitOperations.map(explainDigitOperation).join(' '),
      };
    case 'addProduct':
      return explainAddProduct(step);
    case 'zeroProduct':
      return {
        heading: 'Times 0',
        text: 'Any number times **0** is **0**, so the abacus stays clear.',
      };
    case 'quotientDigit':
      return explainQuotientDigit(step, problem);
    case 'subtractProduct':
      return explainSubtractProduct(step, problem);
    case 'reviseQuotient':
      return explainRevision(step);
    case 'addBack':
      return explainAddBack(step, problem);
  }
}

/** Returns the closing sentence of a finished solution, with `**` bold markers. */
export function explainResult(problem: Problem): string {
  if (problem.operation === 'div') {
    return explainDivisionResult(problem);
  }
  const answer = formatBold(problem.answer);
  switch (problem.operands.length) {
    case 1:
      return `The beads show ${answer}.`;
    case 2:
      return `The beads show the answer: ${formatProblem(
        problem,
      )} = ${answer}.`;
    default:
      return `That was the last number. The beads show the total: ${answer}.`;
  }
}
