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
export const COMMIT_DISTANCE = 8;

/**
 * `digit` is the only committed state. Drags and presses are temporary, so
 * discarding them is all that a cancellation needs.
 */
export type ColumnState = {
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

function applyDrags(
  digit: number,
  drags: Drag[],
  geometry: Geometry,
  minDistance: number,
): number {
  'worklet';
  const pushes = listPushes(drags, geometry);
  return applyPushes(
    digit,
    pushes.filter(push => push.distance >= minDistance),
  );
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
        digit: applyDrags(digit, releasedDrags, geometry, COMMIT_DISTANCE),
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

/** Returns the position of each bead, from 0 (upper rest) to 1 (lower rest). */
export function getBeadOffsets(
  state: ColumnState,
  geometry: Geometry,
): number[] {
  'worklet';
  return listPushes(state.drags, geometry).reduce(
    (offsets, push) =>
      pushOffsets(offsets, push, Math.min(1, push.distance / geometry.travel)),
    getRestOffsets(state.digit),
  );
}

/**
 * Returns the digit that counts only beads that have reached a rest position.
 * It changes at each impact, which can precede the release.
 */
export function getContactDigit(
  state: ColumnState,
  geometry: Geometry,
): number {
  'worklet';
  return applyDrags(state.digit, state.drags, geometry, geometry.travel);
}

export function isColumnTouched(state: ColumnState): boolean {
  'worklet';
  return state.drags.length + state.presses.length > 0;
}
