import { isPinch } from '../../domain/solver/beadMoves';
import { getComplementBase } from '../../domain/solver/technique';
import type { ColumnChange, DigitOperation } from '../../domain/solver/types';
import { formatCount } from '../formatCount';
import {
  describeBeadAction,
  describeColumn,
  describeDigitOperations,
  formatBold,
  formatSigned,
} from './phrases';

/** Names the complement, such as "8’s friend **2**". */
function describeComplement({ technique, amount }: ColumnChange): string {
  const digit = Math.abs(amount);
  return `${digit}’s friend ${formatBold(
    getComplementBase(technique) - digit,
  )}`;
}

/** Spells out the five complement inside a carry or a combined move, such as " (+5 −4)". */
function describeInnerMoves(
  operation: DigitOperation,
  { columnIndex, technique }: ColumnChange,
): string {
  if (technique !== 'fiveComplement' && technique !== 'combined') {
    return '';
  }
  const deltas = operation.moves
    .filter(move => move.columnIndex === columnIndex)
    .map(move => formatSigned(move.delta));
  return ` (${deltas.join(' ')})`;
}

/** Names the column on which the carry or borrow of `operation` ends. */
function describeCarryColumn(operation: DigitOperation): string {
  const lastCarry = operation.carries.reduce((_, carry) => carry);
  return (
    describeColumn(lastCarry.columnIndex) +
    describeInnerMoves(operation, lastCarry)
  );
}

function explainDirect({ amount, moves }: DigitOperation): string {
  const [firstMove, secondMove] = moves;
  const action =
    firstMove && secondMove && isPinch(firstMove, secondMove)
      ? `pinch the heaven bead and ${formatCount(
          secondMove.delta,
          'earth bead',
        )} to the bar`
      : moves.map(describeBeadAction).join(', then ');
  return `${
    amount > 0 ? 'There is room' : 'The beads are there'
  }, so just ${action}.`;
}

function explainFiveComplement(operation: DigitOperation): string {
  const complement = describeComplement(operation);
  return operation.amount > 0
    ? `Too few earth beads are free, so add **5**, then take away ${complement}.`
    : `Too few earth beads are at the bar, so add ${complement}, then take away **5**.`;
}

function explainCarry(operation: DigitOperation): string {
  const complement =
    describeComplement(operation) + describeInnerMoves(operation, operation);
  const carryColumn = describeCarryColumn(operation);
  const nineCount = operation.carries.length - 1;
  const opening = `There is no room, so take away ${complement}`;
  return nineCount === 0
    ? `${opening}, then carry **1** to ${carryColumn}.`
    : `${opening}, clear the ${
        nineCount === 1 ? '9' : '9s'
      } to the left and carry **1** to ${carryColumn}.`;
}

function explainBorrow(operation: DigitOperation): string {
  const complement =
    describeComplement(operation) + describeInnerMoves(operation, operation);
  const zeroCount = operation.carries.length - 1;
  const reason =
    operation.startDigit === 0
      ? 'It is empty'
      : `It has only ${operation.startDigit}`;
  const opening = `${reason}, so borrow **1** from ${describeCarryColumn(
    operation,
  )}`;
  return zeroCount === 0
    ? `${opening}, then add ${complement}.`
    : `${opening}, change ${
        zeroCount === 1 ? 'the' : 'each'
      } 0 in between to 9, then add ${complement}.`;
}

function explainTechnique(operation: DigitOperation): string {
  switch (operation.technique) {
    case 'direct':
      return explainDirect(operation);
    case 'fiveComplement':
      return explainFiveComplement(operation);
    case 'tenComplement':
    case 'combined':
      return operation.amount > 0
        ? explainCarry(operation)
        : explainBorrow(operation);
  }
}

/** Says which digit goes on which column, why its technique is needed, and what moves. */
export function explainDigitOperation(operation: DigitOperation): string {
  return `${describeDigitOperations([operation])} ${explainTechnique(
    operation,
  )}`;
}
