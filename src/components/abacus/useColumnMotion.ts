import { useCallback, useLayoutEffect, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { getRestOffsets } from '../../domain/abacus/beads';
import {
  type ColumnEvent,
  createColumnState,
  getBeadOffsets,
  getContactDigit,
  isColumnTouched,
  reduceColumn,
} from '../../domain/abacus/columnState';
import { getDigit } from '../../domain/abacus/digits';
import type { Geometry } from '../../domain/abacus/geometry';
import { useFeedback } from '../../hooks/useFeedback';
import type { AbacusController, AbacusReset } from './abacusController';

const SNAP_DURATION_MS = 40;
const EASE_OUT = Easing.out(Easing.quad);

export type ColumnMotion = {
  /** The position of each bead, from 0 (upper rest) to 1 (lower rest). */
  offsets: SharedValue<number[]>;
  /** A worklet. */
  dispatchEvent: (event: ColumnEvent) => void;
};

function areOffsetsEqual(first: number[], second: number[]): boolean {
  'worklet';
  return first.every((offset, beadIndex) => offset === second[beadIndex]);
}

/**
 * Runs one column on the UI thread and reports its digit to `controller`.
 * The five offsets animate as one value, so the beads keep their order in
 * every frame and cannot overlap.
 */
export function useColumnMotion(
  controller: AbacusController,
  columnIndex: number,
  geometry: Geometry,
): ColumnMotion {
  const { playClick } = useFeedback();
  const { reportColumn } = controller;
  const initialDigit = getDigit(controller.getValue(), columnIndex);
  const state = useSharedValue(createColumnState(initialDigit));
  const [initialRevision] = useState(controller.getRevision);
  const revision = useSharedValue(initialRevision);
  const offsets = useSharedValue(getRestOffsets(initialDigit));

  useLayoutEffect(() => {
    function applyReset(reset: AbacusReset) {
      'worklet';
      const previous = state.get();
      const digit = getDigit(reset.value, columnIndex);
      revision.set(reset.revision);
      if (digit !== previous.digit || isColumnTouched(previous)) {
        const timing = { duration: reset.durationMs, easing: EASE_OUT };
        state.set(createColumnState(digit));
        offsets.set(withTiming(getRestOffsets(digit), timing));
      }
    }
    return controller.subscribeToReset(initialRevision, reset =>
      scheduleOnUI(applyReset, reset),
    );
  }, [controller, columnIndex, initialRevision, state, revision, offsets]);

  const dispatchEvent = useCallback(
    (event: ColumnEvent) => {
      'worklet';
      const previous = state.get();
      const next = reduceColumn(previous, event, geometry);
      state.set(next);

      const nextOffsets = getBeadOffsets(next, geometry);
      if (!areOffsetsEqual(nextOffsets, getBeadOffsets(previous, geometry))) {
        const timing = { duration: SNAP_DURATION_MS, easing: EASE_OUT };
        offsets.set(
          event.type === 'dragMove'
            ? nextOffsets
            : withTiming(nextOffsets, timing),
        );
      }

      if (
        getContactDigit(next, geometry) !== getContactDigit(previous, geometry)
      ) {
        scheduleOnRN(playClick);
      }

      const isTouched = isColumnTouched(next);
      if (
        next.digit !== previous.digit ||
        isTouched !== isColumnTouched(previous)
      ) {
        scheduleOnRN(reportColumn, {
          columnIndex,
          revision: revision.get(),
          digit: next.digit,
          isTouched,
        });
      }
    },
    [columnIndex, geometry, state, revision, offsets, playClick, reportColumn],
  );

  return { offsets, dispatchEvent };
}
