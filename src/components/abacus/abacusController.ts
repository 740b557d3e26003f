import { replaceDigit } from '../../domain/abacus/digits';

const DEFAULT_ANIMATION_MS = 140;

/** An instruction to every column to drop its touches and show `value`. */
export type AbacusReset = {
  value: number;
  revision: number;
  durationMs: number;
};

type ColumnReport = {
  columnIndex: number;
  /** The revision of the last reset that the column had applied. */
  revision: number;
  digit: number;
  isTouched: boolean;
};

/** A change by the user: a moved bead, a lifted finger or a clear. */
export type AbacusInput = { value: number; isTouched: boolean };

function createEmitter<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit(payload: Payload) {
      [...listeners].forEach(listener => listener(payload));
    },
    subscribe(listener: (payload: Payload) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/**
 * The JS thread's view of one abacus. It lives outside React state, so a
 * committed move re-renders only the components that subscribe to its result.
 */
export function createAbacusController(initialValue: number) {
  let value = initialValue;
  let revision = 0;
  const touchedColumns = new Set<number>();
  const changeEmitter = createEmitter<void>();
  const resetEmitter = createEmitter<AbacusReset>();
  const inputEmitter = createEmitter<AbacusInput>();

  /** Moves the beads to `newValue`. Fingers that are down lose their beads. */
  function setValue(newValue: number, durationMs = DEFAULT_ANIMATION_MS) {
    value = newValue;
    revision += 1;
    touchedColumns.clear();
    resetEmitter.emit({ value, revision, durationMs });
    changeEmitter.emit();
  }

  function emitInput() {
    inputEmitter.emit({ value, isTouched: touchedColumns.size > 0 });
  }

  return {
    getValue: () => value,
    getRevision: () => revision,
    setValue,

    /** Like `setValue`, for a change that the user made without dragging beads. */
    enterValue(newValue: number) {
      setValue(newValue);
      emitInput();
    },

    cancelTouches() {
      if (touchedColumns.size > 0) {
        setValue(value);
        emitInput();
      }
    },

    reportColumn(report: ColumnReport) {
      // A report from before the last reset describes beads that have since moved.
      if (report.revision !== revision) {
        return;
      }
      const previousValue = value;
      value = replaceDigit(value, report.columnIndex, report.digit);
      if (report.isTouched) {
        touchedColumns.add(report.columnIndex);
      } else {
        touchedColumns.delete(report.columnIndex);
      }
      if (value !== previousValue) {
        changeEmitter.emit();
      }
      emitInput();
    },

    /** `listener` is called at once if there was a reset after `knownRevision`. */
    subscribeToReset(
      knownRevision: number,
      listener: (reset: AbacusReset) => void,
    ) {
      if (knownRevision !== revision) {
        listener({ value, revision, durationMs: 0 });
      }
      return resetEmitter.subscribe(listener);
    },

    subscribeToChange: changeEmitter.subscribe,
    subscribeToInput: inputEmitter.subscribe,
  };
}

export type AbacusController = ReturnType<typeof createAbacusController>;
