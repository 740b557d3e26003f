import { useCallback, useLayoutEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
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
import { useBeadOffsets } from './useBeadOffsets';

const SNAP_DURATION_MS = 40;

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

/** Runs one column on the UI thread and reports its digit to `controller`. */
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
  const { offsets, scheduleOffsets, animateOffsets } = useBeadOffsets(
    initialSnapshot.offsets,
  );

  useLayoutEffect(() => {
    function applyReset(reset: AbacusReset) {
      'worklet';
      const previous = snapshot.get();
      const digit = getDigit(reset.value, columnIndex);
      revision.set(reset.revision);
      if (digit !== previous.digit || previous.isTouched) {
        const next = createRestSnapshot(digit);
        state.set(createColumnState(digit));
        snapshot.set(next);
        animateOffsets(next.offsets, reset.durationMs);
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
    animateOffsets,
  ]);

  const dispatchEvent = useCallback(
    (event: ColumnEvent) => {
      'worklet';
      const previous = snapshot.get();
      state.set(reduceColumn(state.get(), event, geometry));
      const next = createSnapshot(state.get(), geometry);
      snapshot.set(next);

      if (!areOffsetsEqual(next.offsets, previous.offsets)) {
        if (event.type === 'dragMove') {
          scheduleOffsets(next.offsets);
        } else {
          animateOffsets(next.offsets, SNAP_DURATION_MS);
        }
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
      scheduleOffsets,
      animateOffsets,
      playClick,
      reportColumn,
    ],
  );

  return { offsets, dispatchEvent };
}
