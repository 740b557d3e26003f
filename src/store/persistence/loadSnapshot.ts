import type { Store } from '../../services/types';
import { INITIAL_STATE, type RootState } from '../rootReducer';
import { decodeEntry, type WriteGuard } from './entryFormat';
import type { StorageKey } from './storageKeys';

/** What storage is known to hold. */
export type Snapshot = {
  state: RootState;
  guards: Partial<Record<StorageKey, WriteGuard>>;
};

/**
 * Reads `keys` and never rejects. A key that cannot be read becomes read-only,
 * and has its value from `fallbackState`, as do the keys outside `keys`.
 */
export async function loadSnapshot(
  store: Store,
  keys: StorageKey[],
  fallbackState = INITIAL_STATE,
): Promise<Snapshot> {
  const snapshot: Snapshot = { state: { ...fallbackState }, guards: {} };

  async function loadKey<Key extends StorageKey>(key: Key) {
    try {
      const { value, guard } = decodeEntry(key, await store.get(key));
      snapshot.state[key] = value;
      snapshot.guards[key] = guard;
    } catch {
      snapshot.guards[key] = { kind: 'readOnly' };
    }
  }

  await Promise.all(keys.map(loadKey));
  return snapshot;
}
