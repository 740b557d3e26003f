import {
  type BeadMove,
  HEAVEN_BEAD_VALUE,
  isHeavenMove,
} from '../abacus/beadMove';
import { findDifferingColumns, getDigit } from '../abacus/digits';

export type Finger = 'thumb' | 'index';

/** The thumb raises earth beads. The index finger makes every other move. */
export function getFinger(move: BeadMove): Finger {
  return move.delta > 0 && !isHeavenMove(move) ? 'thumb' : 'index';
}

/** Tests whether two consecutive moves activate both decks of one column at once. */
export function isPinch(firstMove: BeadMove, secondMove: BeadMove): boolean {
  return (
    firstMove.columnIndex === secondMove.columnIndex &&
    firstMove.delta === HEAVEN_BEAD_VALUE &&
    getFinger(secondMove) === 'thumb'
  );
}

/** Returns the change in the number of active earth beads between two digits. */
export function getEarthDelta(startDigit: number, targetDigit: number): number {
  return (targetDigit % HEAVEN_BEAD_VALUE) - (startDigit % HEAVEN_BEAD_VALUE);
}

/**
 * Returns the moves that change one column from `startDigit` to `targetDigit`.
 * In every technique, the heaven bead is activated first and deactivated last.
 */
export function listColumnMoves(
  columnIndex: number,
  startDigit: number,
  targetDigit: number,
): BeadMove[] {
  const earthDelta = getEarthDelta(startDigit, targetDigit);
  const heavenDelta = targetDigit - startDigit - earthDelta;
  const deltas =
    heavenDelta > 0 ? [heavenDelta, earthDelta] : [earthDelta, heavenDelta];
  return deltas
    .filter(delta => delta !== 0)
    .map(delta => ({ columnIndex, delta }));
}

/** Returns the fewest moves from `currentValue` to `targetValue`, left to right. */
export function listMovesBetween(
  currentValue: number,
  targetValue: number,
): BeadMove[] {
  return findDifferingColumns(currentValue, targetValue).flatMap(columnIndex =>
    listColumnMoves(
      columnIndex,
      getDigit(currentValue, columnIndex),
      getDigit(targetValue, columnIndex),
    ),
  );
}
