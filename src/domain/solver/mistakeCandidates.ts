import { HEAVEN_BEAD_VALUE } from '../abacus/beadMove';
import { countDigits, getDigit, replaceDigit } from '../abacus/digits';
import {
  getUnitColumnForDivisor,
  listAcceptedValues,
} from '../problems/acceptedValues';
import {
  applyOperation,
  getOperandPair,
  listSignedOperands,
} from '../problems/operands';
import { OPERATIONS, type Problem } from '../problems/types';
import { listBeadMistakes } from './beadMistakes';
import { getFinalValue, listDigitIndexes } from './createStep';
import { solveProblem } from './solveProblem';
import type { MistakeCandidate, MistakeKind, SolutionStep } from './types';

function createCandidates(
  kind: MistakeKind,
  values: number[],
): MistakeCandidate[] {
  return values.map(value => ({ kind, value }));
}

/** Returns each `total` that results if its part `amount` goes one column left or right. */
function listShiftedTotals(total: number, amount: number): number[] {
  return [amount * 10, amount / 10]
    .filter(Number.isInteger)
    .map(shiftedAmount => total - amount + shiftedAmount);
}

/** Returns `value` with each pair of adjacent digits swapped, keeping its length. */
function listTranspositions(value: number): number[] {
  return listDigitIndexes(value)
    .slice(1)
    .map(index =>
      replaceDigit(
        replaceDigit(value, index, getDigit(value, index + 1)),
        index + 1,
        getDigit(value, index),
      ),
    )
    .filter(swapped => countDigits(swapped) === countDigits(value));
}

/** Returns each `total` that results if one digit of `steps` is shifted by a column. */
function listDigitShifts(total: number, steps: SolutionStep[]): number[] {
  return steps
    .flatMap(step => step.digitOperations)
    .flatMap(({ amount, columnIndex }) =>
      listShiftedTotals(total, amount * 10 ** columnIndex),
    );
}

function listOperationMistakes(problem: Problem): MistakeCandidate[] {
  if (problem.operands.length === 2) {
    const [left, right] = getOperandPair(problem);
    return OPERATIONS.filter(
      operation => operation !== 'div' || left % right === 0,
    ).map(operation => ({
      kind: 'wrongOperation',
      value: Math.abs(applyOperation(operation, left, Math.abs(right))),
      operation,
    }));
  }
  const operands = listSignedOperands(problem);
  const magnitudeSum = operands.reduce((sum, item) => sum + Math.abs(item), 0);
  return [
    { kind: 'wrongOperation', value: magnitudeSum, operation: 'add' },
    ...operands.slice(1).map(
      (operand): MistakeCandidate => ({
        kind: 'wrongOperation',
        value: problem.answer - 2 * operand,
        operation: operand < 0 ? 'add' : 'sub',
      }),
    ),
  ];
}

function listSumMistakes(
  problem: Problem,
  steps: SolutionStep[],
): MistakeCandidate[] {
  const { answer } = problem;
  const operandMistakes = listSignedOperands(problem).flatMap(
    (operand): MistakeCandidate[] => {
      const magnitude = Math.abs(operand);
      const otherTotal = answer - operand;
      const misreadTotals = listTranspositions(magnitude).map(
        swapped => otherTotal + Math.sign(operand) * swapped,
      );
      return [
        { kind: 'skippedOperand', value: otherTotal, operand: magnitude },
        ...createCandidates('wrongColumn', listShiftedTotals(answer, operand)),
        ...createCandidates('transposedDigits', misreadTotals),
      ];
    },
  );
  return [
    ...operandMistakes,
    ...createCandidates('wrongColumn', listDigitShifts(answer, steps)),
    ...createCandidates('wrongColumn', listShiftedTotals(answer, answer)),
    ...listBeadMistakes(steps, answer),
  ];
}

function listMultiplicationMistakes(
  { answer }: Problem,
  steps: SolutionStep[],
): MistakeCandidate[] {
  // Shifting a single partial product is the same mistake as shifting the answer.
  const productSteps = steps.length > 1 ? steps : [];
  const productMistakes = productSteps.flatMap((step): MistakeCandidate[] => {
    const amount = step.targetValue - step.startValue;
    return [
      {
        kind: 'skippedProduct',
        value: answer - amount,
        columnIndex: step.columnIndex,
      },
      ...createCandidates('shiftedProduct', listShiftedTotals(answer, amount)),
    ];
  });
  return [
    ...productMistakes,
    ...createCandidates('wrongColumn', listShiftedTotals(answer, answer)),
    ...listBeadMistakes(steps, answer),
  ];
}

/** Returns the digits of `value` without its trailing zeros. */
function getSignificantDigits(value: number): string {
  return String(value).replace(/0+$/, '');
}

/**
 * A bead mistake changes the later quotient digits unpredictably, so these
 * mistakes are recognised from `value` instead of being replayed.
 */
function listDivisionMistakes(
  problem: Problem,
  steps: SolutionStep[],
  value: number,
): MistakeCandidate[] {
  const { answer } = problem;
  const [, divisor] = getOperandPair(problem);
  const quotientUnit = 10 ** getUnitColumnForDivisor(divisor);
  const quotientSteps = steps.filter(step => step.kind === 'quotientDigit');
  const hasQuotientDigits =
    getSignificantDigits(value) === getSignificantDigits(answer);
  const isQuotientComplete =
    answer > 0 && Math.floor(value / quotientUnit) === answer;
  const unfinishedValues = quotientSteps.slice(1).map(step => step.startValue);
  const heavenMistakes = listAcceptedValues(problem).flatMap(acceptedValue =>
    listDigitIndexes(acceptedValue)
      .filter(
        columnIndex =>
          getDigit(acceptedValue, columnIndex) >= HEAVEN_BEAD_VALUE,
      )
      .map(
        (columnIndex): MistakeCandidate => ({
          kind: 'forgottenHeavenBead',
          value: acceptedValue - HEAVEN_BEAD_VALUE * 10 ** columnIndex,
          columnIndex,
        }),
      ),
  );
  return [
    ...createCandidates('shiftedQuotient', hasQuotientDigits ? [value] : []),
    ...createCandidates(
      'shiftedQuotient',
      listDigitShifts(getFinalValue(steps), quotientSteps),
    ),
    ...createCandidates(
      'leftoverRemainder',
      isQuotientComplete ? [value] : unfinishedValues,
    ),
    ...heavenMistakes,
  ];
}

function listMethodMistakes(
  problem: Problem,
  value: number,
): MistakeCandidate[] {
  const steps = solveProblem(problem);
  switch (problem.operation) {
    case 'add':
    case 'sub':
      return listSumMistakes(problem, steps);
    case 'mul':
      return listMultiplicationMistakes(problem, steps);
    case 'div':
      return listDivisionMistakes(problem, steps, value);
  }
}

/** Returns every single mistake that leaves the wrong `value` on the abacus. */
export function findMistakeCandidates(
  problem: Problem,
  value: number,
): MistakeCandidate[] {
  const transposedAnswers =
    listAcceptedValues(problem).flatMap(listTranspositions);
  return [
    ...listMethodMistakes(problem, value),
    ...listOperationMistakes(problem),
    ...createCandidates('transposedDigits', transposedAnswers),
  ].filter(candidate => candidate.value === value);
}
