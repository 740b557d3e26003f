import { formatNumber } from '../../domain/formatNumber';
import type { Operation } from '../../domain/problems/types';
import type {
  Diagnosis,
  MistakeCause,
} from '../../domain/solver/diagnoseMistake';
import { getColumnName } from './columnNames';
import { formatBold } from './phrases';

const OPERATION_VERBS: Record<Operation, string> = {
  add: 'added',
  sub: 'subtracted',
  mul: 'multiplied',
  div: 'divided',
};

function describeBoldColumn(columnIndex: number): string {
  return `the **${getColumnName(columnIndex)}** rod`;
}

function explainCause({
  kind,
  columnIndex,
  operand,
  operation,
}: MistakeCause): string {
  const position =
    columnIndex === null ? '' : ` on ${describeBoldColumn(columnIndex)}`;
  switch (kind) {
    case 'missedCarry':
      return `A carry may have gone missing${position}.`;
    case 'missedBorrow':
      return `You may have borrowed without taking 1 away${position}.`;
    case 'digitInsteadOfComplement':
      return `You may have moved the digit itself instead of its friend${position}.`;
    case 'omittedComplement':
      return `You may have forgotten to move the friend${position}.`;
    case 'forgottenHeavenBead':
      return `You may have forgotten to move the heaven bead${position}.`;
    case 'wrongColumn':
      return 'A number may have landed **one rod** too far left or right.';
    case 'wrongOperation':
      return operation === null
        ? 'Check the **signs**: one may have been mixed up.'
        : `Check the sign: you may have **${OPERATION_VERBS[operation]}** instead.`;
    case 'skippedOperand':
      return `You may have left out ${
        operand === null ? 'one of the numbers' : `the ${formatBold(operand)}`
      }.`;
    case 'transposedDigits':
      return 'Two digits may have **swapped places**.';
    case 'skippedProduct':
      return columnIndex === null
        ? 'You may have missed multiplying one pair of digits.'
        : `You may have missed a pair of digits whose product ends${position}.`;
    case 'shiftedProduct':
      return 'One of the products may have landed **one rod** too far left or right.';
    case 'shiftedQuotient':
      return 'Those look like the right digits on the **wrong rods**.';
    case 'leftoverRemainder':
      return 'Some beads are **left over** on the right, so a step may be missing.';
  }
}

/** Explains the `diagnosis` of the abacus `value`, with `**` bold markers. */
export function explainMistake(
  { cause, wrongColumnIndexes }: Diagnosis,
  value: number,
): string {
  const reading = `Your beads show ${formatNumber(value)}.`;
  if (cause) {
    return `${reading} ${explainCause(cause)}`;
  }
  const [leftmostColumn] = wrongColumnIndexes;
  if (leftmostColumn === undefined) {
    return reading;
  }
  const advice =
    wrongColumnIndexes.length === 1
      ? 'Take another look at'
      : 'Start by checking';
  return `${reading} ${advice} ${describeBoldColumn(leftmostColumn)}.`;
}
