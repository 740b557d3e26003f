import type { BeadMove } from '../abacus/beadMove';
import { isPinch } from './beadMoves';

/** Counts the moves made together at `moveIndex`: 2 for a pinch, 0 past the end. */
export function countSimultaneousMoves(
  moves: readonly BeadMove[],
  moveIndex: number,
): number {
  const [move, nextMove] = moves.slice(moveIndex);
  if (!move) {
    return 0;
  }
  return nextMove && isPinch(move, nextMove) ? 2 : 1;
}
