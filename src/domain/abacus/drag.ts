import { EARTH_BEAD_COUNT } from './beadMove';
import {
  DOWN,
  getRestOffset,
  getTogglePush,
  getTouchMargins,
  type Push,
  UP,
} from './beads';
import { type Geometry, getBeadTop, HEAVEN_BEAD_INDEX } from './geometry';

/** One finger that holds a bead. Lengths in dp; positive is downward. */
export type Drag = Push & {
  startAbsoluteY: number;
  /** The finger's first position, measured from the top of the panel. */
  startPanelY: number;
  translation: number;
  minTranslation: number;
  maxTranslation: number;
};

export type PartialPush = Push & { distance: number };

/** `localY` is the finger's position relative to the top of the touch target. */
export function createDrag(
  digit: number,
  touch: { beadIndex: number; absoluteY: number; localY: number },
  geometry: Geometry,
): Drag {
  'worklet';
  const { beadIndex, absoluteY, localY } = touch;
  const offset = getRestOffset(digit, beadIndex);
  const beadY =
    localY - getTouchMargins(digit, beadIndex).above * geometry.travel;
  return {
    ...getTogglePush(digit, beadIndex),
    startAbsoluteY: absoluteY,
    // A touch in the gap counts from the bead, so a short flick cannot cross the beam.
    startPanelY:
      getBeadTop(geometry, beadIndex, offset) +
      Math.min(Math.max(beadY, 0), geometry.beadHeight),
    translation: 0,
    minTranslation: 0,
    maxTranslation: 0,
  };
}

export function moveDrag(drag: Drag, absoluteY: number): Drag {
  'worklet';
  const translation = absoluteY - drag.startAbsoluteY;
  return {
    ...drag,
    translation,
    minTranslation: Math.min(drag.minTranslation, translation),
    maxTranslation: Math.max(drag.maxTranslation, translation),
  };
}

/**
 * Returns the pushes that `drag` exerts. The held bead follows the finger both
 * ways. A neighbour, or a bead across the beam, is only ever pushed: it stays
 * where the farthest point of the stroke left it.
 */
export function listDragPushes(drag: Drag, geometry: Geometry): PartialPush[] {
  'worklet';
  const { beadIndex, direction, startPanelY, minTranslation, maxTranslation } =
    drag;
  const pushes: PartialPush[] = [
    { beadIndex, direction, distance: drag.translation * direction },
  ];

  if (beadIndex === HEAVEN_BEAD_INDEX) {
    const distance = startPanelY + maxTranslation - geometry.beamBottom;
    pushes.push({ beadIndex: 1, direction: DOWN, distance });
  } else {
    const distance = geometry.beamTop - (startPanelY + minTranslation);
    pushes.push({ beadIndex: HEAVEN_BEAD_INDEX, direction: UP, distance });

    const neighborIndex = beadIndex + direction;
    if (neighborIndex >= 1 && neighborIndex <= EARTH_BEAD_COUNT) {
      pushes.push({
        beadIndex: neighborIndex,
        direction,
        distance: direction === UP ? -minTranslation : maxTranslation,
      });
    }
  }
  return pushes.filter(push => push.distance > 0);
}
