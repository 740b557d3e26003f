import { countDigits, getDigit } from '../abacus/digits';
import { listColumnMoves } from './beadMoves';
import { classifyChange, needsCarry } from './technique';
import type { DigitOperation } from './types';

/** Adds the signed digit `amount` to `value` at `columnIndex`. */
function createDigitOperation(
  value: number,
  columnIndex: number,
  amount: number,
): DigitOperation {
  const startDigit = getDigit(value, columnIndex);
  const technique = classifyChange(startDigit, amount);
  const targetDigit = (startDigit + amount + 10) % 10;
  const moves = listColumnMoves(columnIndex, startDigit, targetDigit);
  if (!needsCarry(technique)) {
    return { columnIndex, amount, startDigit, technique, carries: [], moves };
  }

  const carry = createDigitOperation(value, columnIndex + 1, Math.sign(amount));
  return {
    columnIndex,
    amount,
    startDigit,
    technique,
    carries: [carry, ...carry.carries],
    // A carry follows the column's own moves, and a borrow precedes them.
    moves: amount > 0 ? moves.concat(carry.moves) : carry.moves.concat(moves),
  };
}

/**
 * Adds `amount` × 10^`columnIndex` to `startValue`, digit by digit from left to
 * right. Throws a RangeError if the result is negative.
 */
export function listDigitOperations(
  startValue: number,
  amount: number,
  columnIndex: number,
): DigitOperation[] {
  if (startValue + amount * 10 ** columnIndex < 0) {
    throw new RangeError(
      `amount ${amount} at columnIndex ${columnIndex} makes startValue ${startValue} negative`,
    );
  }
  const operations: DigitOperation[] = [];
  let value = startValue;
  for (let offset = countDigits(amount) - 1; offset >= 0; offset--) {
    const digit = Math.sign(amount) * getDigit(Math.abs(amount), offset);
    if (digit !== 0) {
      operations.push(createDigitOperation(value, columnIndex + offset, digit));
      value += digit * 10 ** (columnIndex + offset);
    }
  }
  return operations;
}
