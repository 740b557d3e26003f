import { EARTH_BEAD_COUNT, HEAVEN_BEAD_VALUE } from './beadMove';
import { BEAD_INDEXES, HEAVEN_BEAD_INDEX } from './geometry';

export const UP = -1;
export const DOWN = 1;
export type Direction = typeof UP | typeof DOWN;

/** A force on one bead, which also moves the beads in its path. */
export type Push = { beadIndex: number; direction: Direction };

export function isBeadActive(digit: number, beadIndex: number): boolean {
  'worklet';
  return beadIndex === HEAVEN_BEAD_INDEX
    ? digit >= HEAVEN_BEAD_VALUE
    : beadIndex <= digit % HEAVEN_BEAD_VALUE;
}

/** Returns 0 if the bead rests in its upper position, and 1 in its lower. */
export function getRestOffset(digit: number, beadIndex: number): number {
  'worklet';
  const isHeaven = beadIndex === HEAVEN_BEAD_INDEX;
  return isBeadActive(digit, beadIndex) === isHeaven ? 1 : 0;
}

export function getRestOffsets(digit: number): number[] {
  'worklet';
  return BEAD_INDEXES.map(beadIndex => getRestOffset(digit, beadIndex));
}

/** Returns the push that moves the bead to its other rest position. */
export function getTogglePush(digit: number, beadIndex: number): Push {
  'worklet';
  const direction = getRestOffset(digit, beadIndex) === 0 ? DOWN : UP;
  return { beadIndex, direction };
}

function isInPushPath(push: Push, beadIndex: number): boolean {
  'worklet';
  if (push.beadIndex === HEAVEN_BEAD_INDEX || beadIndex === HEAVEN_BEAD_INDEX) {
    return beadIndex === push.beadIndex;
  }
  return (beadIndex - push.beadIndex) * push.direction >= 0;
}

/** Returns `offsets` after `push` has covered `fraction` (0 to 1) of the travel. */
export function pushOffsets(
  offsets: number[],
  push: Push,
  fraction: number,
): number[] {
  'worklet';
  return offsets.map((offset, beadIndex) => {
    if (!isInPushPath(push, beadIndex)) {
      return offset;
    }
    return push.direction === UP
      ? Math.min(offset, 1 - fraction)
      : Math.max(offset, fraction);
  });
}

/** Returns `digit` after each of `pushes` has covered the whole travel, in order. */
export function applyPushes(digit: number, pushes: Push[]): number {
  'worklet';
  const [heavenOffset, ...earthOffsets] = pushes.reduce(
    (offsets, push) => pushOffsets(offsets, push, 1),
    getRestOffsets(digit),
  );
  const earthValue = earthOffsets.filter(offset => offset === 0).length;
  return (heavenOffset === 1 ? HEAVEN_BEAD_VALUE : 0) + earthValue;
}

function getGapShare(digit: number, beadIndex: number): number {
  'worklet';
  if (beadIndex === HEAVEN_BEAD_INDEX) {
    return 1;
  }
  const activeCount = digit % HEAVEN_BEAD_VALUE;
  if (beadIndex !== activeCount && beadIndex !== activeCount + 1) {
    return 0;
  }
  return activeCount === 0 || activeCount === EARTH_BEAD_COUNT ? 1 : 0.5;
}

/**
 * Returns how far the bead's touch target extends over the adjacent gap, as a
 * fraction of the travel. The targets of a deck then tile it completely.
 */
export function getTouchMargins(digit: number, beadIndex: number) {
  'worklet';
  const share = getGapShare(digit, beadIndex);
  return getRestOffset(digit, beadIndex) === 1
    ? { above: share, below: 0 }
    : { above: 0, below: share };
}

/** 'pushed' is the bead that the finger touches; 'carried' beads move with it. */
type TargetRole = 'pushed' | 'carried' | null;

export function getTargetRole(
  digit: number,
  targetDigit: number,
  beadIndex: number,
): TargetRole {
  const isMoved = (index: number) =>
    isBeadActive(digit, index) !== isBeadActive(targetDigit, index);
  if (!isMoved(beadIndex)) {
    return null;
  }
  const trailingIndex = beadIndex - getTogglePush(digit, beadIndex).direction;
  const isCarried =
    beadIndex !== HEAVEN_BEAD_INDEX &&
    trailingIndex !== HEAVEN_BEAD_INDEX &&
    isMoved(trailingIndex);
  return isCarried ? 'carried' : 'pushed';
}
