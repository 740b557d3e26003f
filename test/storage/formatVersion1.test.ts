import { decodeEntry } from '../../src/store/persistence/entryFormat';
import { STORAGE_KEYS } from '../../src/store/persistence/storageKeys';
import { createFakeStore } from '../fakes/fakeStore';
// Installed apps hold data in this format, so the fixture never changes.
import fixture from '../fixtures/formatVersion1.json';
import { loadState } from './launchStore';

const entries = Object.fromEntries(
  Object.entries(fixture).map(([key, entry]) => [key, JSON.stringify(entry)]),
);

describe.each(STORAGE_KEYS)('%s in format version 1', key => {
  test('loads whole', async () => {
    const state = await loadState(createFakeStore(entries));
    expect(state[key]).toEqual(fixture[key].data);
  });

  test('is writable without a backup', () => {
    expect(decodeEntry(key, entries[key]).guard).toBeUndefined();
  });
});
