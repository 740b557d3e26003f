import { countDigits, listColumnIndexes } from '../abacus/digits';
import type { Technique } from '../problems/types';
import { listDigitOperations } from './digitOperations';
import { isLaterTechnique } from './technique';
import type { OperandDigit, SolutionStep, StepDetail } from './types';

type StepInput = {
  startValue: number;
  /** The signed number to add. Its last digit goes on `columnIndex`. */
  amount: number;
  columnIndex: number;
  operandDigits: OperandDigit[];
};

export function createStep(
  detail: StepDetail,
  { startValue, amount, columnIndex, operandDigits }: StepInput,
): SolutionStep {
  const digitOperations = listDigitOperations(startValue, amount, columnIndex);
  const moves = digitOperations.flatMap(operation => operation.moves);
  const columnIndexes = new Set(moves.map(move => move.columnIndex));
  columnIndexes.add(columnIndex);
  return {
    startValue,
    targetValue: startValue + amount * 10 ** columnIndex,
    moves,
    columnIndex,
    columnIndexes: Array.from(columnIndexes).sort((a, b) => b - a),
    operandDigits,
    technique: digitOperations.reduce<Technique>(
      (latest, { technique }) =>
        isLaterTechnique(technique, latest) ? technique : latest,
      'direct',
    ),
    digitOperations,
    ...detail,
  };
}

/** Returns the indexes of the digits of `value`, left to right. */
export function listDigitIndexes(value: number): number[] {
  return listColumnIndexes(countDigits(value));
}

/** Returns a reference to each digit of `operand`, left to right. */
export function listOperandDigits(
  operand: number,
  operandIndex: number,
): OperandDigit[] {
  return listDigitIndexes(operand).map(digitIndex => ({
    operandIndex,
    digitIndex,
  }));
}

/** Creates the step that sets the first operand on a cleared abacus. */
export function createSetOperandStep(operand: number): SolutionStep {
  return createStep(
    { kind: 'setOperand', operand },
    {
      startValue: 0,
      amount: operand,
      columnIndex: 0,
      operandDigits: listOperandDigits(operand, 0),
    },
  );
}

/** Returns the abacus value after `steps`. */
export function getFinalValue(steps: SolutionStep[]): number {
  return steps[steps.length - 1]?.targetValue ?? 0;
}
