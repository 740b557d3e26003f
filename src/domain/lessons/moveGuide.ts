import { applyMove, type BeadMove } from '../abacus/beadMove';
import { listMovesBetween } from '../solver/beadMoves';
import { countSimultaneousMoves } from '../solver/simultaneousMoves';
import type { SolutionStep } from '../solver/types';

type MovePath = Pick<SolutionStep, 'startValue' | 'targetValue' | 'moves'>;

export type MoveGuide = {
  moves: readonly BeadMove[];
  /** The index of the move to make now; `moves.length` on the target. */
  moveIndex: number;
  /** The value after that move, or after both moves of a pinch. */
  nextValue: number;
};

/** Counts the moves of `path` that lead to `value`; -1 if it is not on the path. */
export function countMovesTo(path: MovePath, value: number): number {
  const values = [path.startValue];
  let pathValue = path.startValue;
  for (const move of path.moves) {
    pathValue = applyMove(pathValue, move);
    values.push(pathValue);
  }
  return values.indexOf(value);
}

/** Follows the moves of `path`. From any other `value`, takes the fewest moves to its target. */
export function getMoveGuide(path: MovePath, value: number): MoveGuide {
  const madeCount = countMovesTo(path, value);
  const moves =
    madeCount < 0 ? listMovesBetween(value, path.targetValue) : path.moves;
  const moveIndex = Math.max(madeCount, 0);
  const endIndex = moveIndex + countSimultaneousMoves(moves, moveIndex);
  const nextValue = moves.slice(moveIndex, endIndex).reduce(applyMove, value);
  return { moves, moveIndex, nextValue };
}
