import { useState } from 'react';
import {
  useAbacus,
  useAbacusInput,
  useClearAbacus,
} from '../../components/abacus/useAbacus';
import type { ColumnCount } from '../../domain/abacus/digits';
import { useFeedback } from '../../hooks/useFeedback';
import { useSetting } from '../../hooks/useSetting';
import { selectFreeform, setFreeformValue } from '../../store/freeformSlice';
import { useAppStore } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';

type UndoState = { value: number; columnCount: ColumnCount };

/** The Freeform abacus: saves each move, and can undo a clear or a column change. */
export function useFreeform() {
  const { dispatch, getState } = useAppStore();
  const feedback = useFeedback();
  const columnCount = useSetting('columnCount');
  const controller = useAbacus(selectFreeform(getState()).value);
  const clearBeads = useClearAbacus(controller);
  const [undoState, setUndoState] = useState<UndoState | null>(null);

  useAbacusInput(controller, ({ value }) => {
    if (value !== selectFreeform(getState()).value) {
      dispatch(setFreeformValue(value));
    }
    if (undoState && value !== 0) {
      setUndoState(null);
    }
  });

  function clearAbacus() {
    const value = controller.getValue();
    if (value !== 0) {
      setUndoState({ value, columnCount });
    }
    clearBeads();
  }

  function changeColumnCount(newColumnCount: ColumnCount) {
    if (newColumnCount !== columnCount) {
      clearAbacus();
      dispatch(updateSettings({ columnCount: newColumnCount }));
    }
  }

  function restoreValue(state: UndoState) {
    dispatch(updateSettings({ columnCount: state.columnCount }));
    controller.enterValue(state.value);
    feedback.playClick();
  }

  return {
    controller,
    clearAbacus,
    changeColumnCount,
    /** `null` if there is nothing to undo. */
    undoClear: undoState && (() => restoreValue(undoState)),
  };
}

export type Freeform = ReturnType<typeof useFreeform>;
