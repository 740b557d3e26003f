import type { Store as ReduxStore } from '@reduxjs/toolkit';
import type { Store } from '../../services/types';
import { INITIAL_STATE, replaceProgress, type RootState } from '../rootReducer';
import { listBackupKeys, writeBackup } from './backups';
import { encodeEntry } from './entryFormat';
import { loadSnapshot, type Snapshot } from './loadSnapshot';
import { PROGRESS_KEYS, STORAGE_KEYS, type StorageKey } from './storageKeys';

type PersistorOptions = {
  store: Store;
  snapshot: Snapshot;
  appStore: ReduxStore<RootState>;
  onSaveFailure: () => void;
};

type Persistor = { reset(): Promise<boolean> };

function listDifferingKeys(first: RootState, second: RootState): StorageKey[] {
  return STORAGE_KEYS.filter(key => first[key] !== second[key]);
}

/**
 * Saves each change of `appStore`. A key is unsaved while its state is not the
 * reference that was last read or written, so a failed write is retried by the
 * next save. Saves and resets run one at a time, in request order.
 */
export function createPersistor({
  store,
  snapshot,
  appStore,
  onSaveFailure,
}: PersistorOptions): Persistor {
  let savedState = snapshot.state;
  let guards = snapshot.guards;
  let observedState = appStore.getState();
  let queue: Promise<unknown> = Promise.resolve();
  let pendingReset: Promise<boolean> | null = null;
  /** The keys changed since the last save began; `null` if none is queued. */
  let changedKeys: Set<StorageKey> | null = null;
  let isFreeformFailureReported = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function writeKey(key: StorageKey): Promise<boolean> {
    const value = appStore.getState()[key];
    const guard = guards[key];
    try {
      if (guard?.kind === 'backupRequired') {
        await writeBackup(store, key, guard.text);
      }
      await store.set(key, encodeEntry(key, value));
    } catch {
      return false;
    }
    guards = { ...guards, [key]: undefined };
    savedState = { ...savedState, [key]: value };
    return true;
  }

  /** Resolves to `false` if a write failed or a read-only key is in `keys`. */
  async function writeUnsavedKeys(keys: Set<StorageKey>): Promise<boolean> {
    let isSaved = true;
    for (const key of STORAGE_KEYS) {
      // The cleared state must not replace data that a failed reset would keep.
      const isDeferred = pendingReset !== null && PROGRESS_KEYS.includes(key);
      if (isDeferred || appStore.getState()[key] === savedState[key]) {
        continue;
      }
      const hasFailed =
        guards[key]?.kind === 'readOnly'
          ? keys.has(key)
          : !(await writeKey(key));
      isSaved &&= !hasFailed;
    }
    return isSaved;
  }

  async function saveChanges() {
    const keys = changedKeys ?? new Set();
    changedKeys = null;
    if (await writeUnsavedKeys(keys)) {
      isFreeformFailureReported = false;
    } else if (keys.size === 1 && keys.has('freeform')) {
      // Freeform saves at every bead move, so it reports once per outage.
      if (!isFreeformFailureReported) {
        isFreeformFailureReported = true;
        onSaveFailure();
      }
    } else if (keys.size > 0) {
      onSaveFailure();
    }
  }

  /** Requests coalesce until the queued save begins. */
  function requestSave(keys: StorageKey[]) {
    if (changedKeys === null) {
      enqueueTask(saveChanges);
    }
    changedKeys = new Set([...(changedKeys ?? []), ...keys]);
  }

  /** Replaces every key but `settings`. */
  function replaceStateWithoutSave(state: RootState) {
    observedState = { ...state, settings: appStore.getState().settings };
    appStore.dispatch(replaceProgress(state));
  }

  async function removeProgress(): Promise<boolean> {
    try {
      await store.remove([
        ...PROGRESS_KEYS,
        ...STORAGE_KEYS.flatMap(listBackupKeys),
      ]);
      savedState = { ...INITIAL_STATE, settings: savedState.settings };
      guards = { settings: guards.settings };
      return true;
    } catch {
      const remaining = await loadSnapshot(store, PROGRESS_KEYS, savedState);
      savedState = remaining.state;
      guards = { ...guards, ...remaining.guards };
      replaceStateWithoutSave(savedState);
      onSaveFailure();
      return false;
    } finally {
      pendingReset = null;
      // Writes the changes that were deferred.
      requestSave(listDifferingKeys(appStore.getState(), savedState));
    }
  }

  appStore.subscribe(() => {
    const state = appStore.getState();
    const keys = listDifferingKeys(state, observedState);
    observedState = state;
    if (keys.length > 0) {
      requestSave(keys);
    }
  });
  // Writes what was recovered at launch. With no changed key, failure is silent.
  requestSave([]);

  return {
    reset() {
      pendingReset ??= enqueueTask(removeProgress);
      replaceStateWithoutSave(INITIAL_STATE);
      return pendingReset;
    },
  };
}
