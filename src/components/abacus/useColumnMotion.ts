import { useCallback, useLayoutEffect, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  type ColumnEvent,
  createColumnState,
  createRestSnapshot,
  createSnapshot,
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
  const initialSnapshot = createRestSnapshot(initialDigit);
  const snapshot = useSharedValue(initialSnapshot);
  const offsets = useSharedValue(initialSnapshot.offsets);

  useLayoutEffect(() => {
    function applyReset(reset: AbacusReset) {
      'worklet';
      const previous = snapshot.get();
      const digit = getDigit(reset.value, columnIndex);
      revision.set(reset.revision);
      if (digit !== previous.digit || previous.isTouched) {
        const timing = { duration: reset.durationMs, easing: EASE_OUT };
        const next = createRestSnapshot(digit);
        state.set(createColumnState(digit));
        snapshot.set(next);
        offsets.set(withTiming(next.offsets, timing));
      }
    }
    return controller.subscribeToReset(initialRevision, reset =>
      scheduleOnUI(applyReset, reset),
    );
  }, [
    controller,
    columnIndex,
    initialRevision,
    state,
    snapshot,
    revision,
    offsets,
  ]);

  const dispatchEvent = useCallback(
    (event: ColumnEvent) => {
      'worklet';
      const previous = snapshot.get();
      state.set(reduceColumn(state.get(), event, geometry));
      const next = createSnapshot(state.get(), geometry);
      snapshot.set(next);

      if (!areOffsetsEqual(next.offsets, previous.offsets)) {
        const timing = { duration: SNAP_DURATION_MS, easing: EASE_OUT };
        offsets.set(
          event.type === 'dragMove'
            ? next.offsets
            : withTiming(next.offsets, timing),
        );
      }

      if (next.contactDigit !== previous.contactDigit) {
        scheduleOnRN(playClick);
      }

      const { digit, isTouched } = next;
      if (digit !== previous.digit || isTouched !== previous.isTouched) {
        scheduleOnRN(reportColumn, {
          columnIndex,
          revision: revision.get(),
          digit,
          isTouched,
        });
      }
    },
    [
      columnIndex,
      geometry,
      state,
      snapshot,
      revision,
      offsets,
      playClick,
      reportColumn,
    ],
  );

  return { offsets, dispatchEvent };
}
