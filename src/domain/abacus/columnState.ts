import {
  applyPushes,
  getRestOffsets,
  getTogglePush,
  type Push,
  pushOffsets,
} from './beads';
import {
  createDrag,
  type Drag,
  listDragPushes,
  moveDrag,
  type PartialPush,
} from './drag';
import type { Geometry } from './geometry';

/** A push of at least this distance completes its move on release. */
const COMMIT_DISTANCE = 8;

/**
 * `digit` is the only committed state. Drags and presses are temporary, so
 * discarding them is all that a cancellation needs.
 */
type ColumnState = {
  digit: number;
  /** The fingers tracked by pan handlers, in touch-down order. */
  drags: Drag[];
  /** The fingers tracked by tap handlers, with the direction at touch-down. */
  presses: Push[];
};

export type ColumnEvent = { beadIndex: number } & (
  | { type: 'dragStart'; absoluteY: number; localY: number }
  | { type: 'dragMove' | 'dragRelease'; absoluteY: number }
  | { type: 'pressStart'; togglesImmediately: boolean }
  | { type: 'dragCancel' | 'pressTap' | 'pressEnd' }
);

export function createColumnState(digit: number): ColumnState {
  'worklet';
  return { digit, drags: [], presses: [] };
}

function listPushes(drags: Drag[], geometry: Geometry): PartialPush[] {
  'worklet';
  return drags.flatMap(drag => listDragPushes(drag, geometry));
}

function applyLongPushes(
  digit: number,
  pushes: PartialPush[],
  minDistance: number,
): number {
  'worklet';
  const longPushes = pushes.filter(push => push.distance >= minDistance);
  return longPushes.length === 0 ? digit : applyPushes(digit, longPushes);
}

/** An event of a finger that `state` does not track has no effect. */
export function reduceColumn(
  state: ColumnState,
  event: ColumnEvent,
  geometry: Geometry,
): ColumnState {
  'worklet';
  const { digit, drags, presses } = state;
  const isOwn = (push: Push) => push.beadIndex === event.beadIndex;
  const otherDrags = drags.filter(drag => !isOwn(drag));
  const otherPresses = presses.filter(press => !isOwn(press));

  switch (event.type) {
    case 'dragStart':
      return {
        ...state,
        drags: [...otherDrags, createDrag(digit, event, geometry)],
      };
    case 'dragMove':
      return {
        ...state,
        drags: drags.map(drag =>
          isOwn(drag) ? moveDrag(drag, event.absoluteY) : drag,
        ),
      };
    case 'dragRelease': {
      const releasedDrags = drags
        .filter(isOwn)
        .map(drag => moveDrag(drag, event.absoluteY));
      return {
        ...state,
        digit: applyLongPushes(
          digit,
          listPushes(releasedDrags, geometry),
          COMMIT_DISTANCE,
        ),
        drags: otherDrags,
      };
    }
    case 'dragCancel':
      return { ...state, drags: otherDrags };
    case 'pressStart': {
      const press = getTogglePush(digit, event.beadIndex);
      // The other fingers are applied last: a bead that is held cannot be pushed back.
      const pushes = event.togglesImmediately ? [press, ...otherPresses] : [];
      return {
        ...state,
        digit: applyPushes(digit, pushes),
        presses: [press, ...otherPresses],
      };
    }
    case 'pressTap':
      return { ...state, digit: applyPushes(digit, presses.filter(isOwn)) };
    case 'pressEnd':
      return { ...state, presses: otherPresses };
  }
}

/** What can be seen and heard of a `ColumnState`. */
type ColumnSnapshot = {
  digit: number;
  isTouched: boolean;
  /** The position of each bead, from 0 (upper rest) to 1 (lower rest). */
  offsets: number[];
  /**
   * The digit that counts only beads that have reached a rest position. It
   * changes at each impact, which can precede the release.
   */
  contactDigit: number;
};

export function createRestSnapshot(digit: number): ColumnSnapshot {
  'worklet';
  const offsets = getRestOffsets(digit);
  return { digit, isTouched: false, offsets, contactDigit: digit };
}

export function createSnapshot(
  { digit, drags, presses }: ColumnState,
  geometry: Geometry,
): ColumnSnapshot {
  'worklet';
  const { travel } = geometry;
  const pushes = listPushes(drags, geometry);
  return {
    digit,
    isTouched: drags.length + presses.length > 0,
    offsets: pushes.reduce(
      (offsets, push) =>
        pushOffsets(offsets, push, Math.min(1, push.distance / travel)),
      getRestOffsets(digit),
    ),
    contactDigit: applyLongPushes(digit, pushes, travel),
  };
}
