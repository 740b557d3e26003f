import type { BeadMove } from '../../domain/abacus/beadMove';
import { type Finger, getFinger } from '../../domain/solver/beadMoves';
import { describeBeadAction, describeColumn, formatSigned } from './phrases';

const FINGER_NAMES: Record<Finger, string> = {
  thumb: 'thumb',
  index: 'index finger',
};

type MoveDescription = {
  /** Such as "+5 · index finger". */
  label: string;
  /** Such as "+5". */
  shortLabel: string;
  /** For screen readers. */
  spokenLabel: string;
};

/**
 * Describes `move`, counting its value from `unitColumnIndex`. With a step's
 * `columnIndex` there, the step's carry reads "+10" on any column.
 */
export function describeMove(
  move: BeadMove,
  unitColumnIndex = 0,
): MoveDescription {
  const finger = FINGER_NAMES[getFinger(move)];
  const amount =
    move.delta * 10 ** Math.max(0, move.columnIndex - unitColumnIndex);
  return {
    label: `${formatSigned(amount)} · ${finger}`,
    shortLabel: formatSigned(amount),
    spokenLabel: `On ${describeColumn(move.columnIndex)}, ${describeBeadAction(
      move,
    )} with your ${finger}`,
  };
}
