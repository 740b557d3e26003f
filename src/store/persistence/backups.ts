import type { Store } from '../../services/types';
import type { StorageKey } from './storageKeys';

/** The count is fixed so that Reset can name every backup without a read. */
const MAX_BACKUP_COUNT = 10;

export function listBackupKeys(key: StorageKey): string[] {
  return Array.from(
    { length: MAX_BACKUP_COUNT },
    (_, backupIndex) => `${key}.backup.${backupIndex}`,
  );
}

/** Resolves once a backup key holds `text`. Never replaces another backup. */
export async function writeBackup(
  store: Store,
  key: StorageKey,
  text: string,
): Promise<void> {
  for (const backupKey of listBackupKeys(key)) {
    const backupText = await store.get(backupKey);
    if (backupText === text) {
      return;
    }
    if (backupText === null) {
      return store.set(backupKey, text);
    }
  }
  throw new Error(`All ${MAX_BACKUP_COUNT} backups of "${key}" are in use`);
}
