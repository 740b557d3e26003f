import type { Store } from '../../src/services/types';

/** `true` fails every key; a list fails only those keys. */
type FailureSwitch = boolean | string[];

export type FakeStore = Store & {
  entries: Map<string, string>;
  failReads(keys?: FailureSwitch): void;
  failWrites(keys?: FailureSwitch): void;
  /** Removal proceeds key by key and stops at the first failing key. */
  failRemoves(keys?: FailureSwitch): void;
};

export function createFakeStore(
  initialEntries: Record<string, string> | Map<string, string> = {},
): FakeStore {
  const entries = new Map(
    initialEntries instanceof Map
      ? initialEntries
      : Object.entries(initialEntries),
  );
  const failures: Record<keyof Store, FailureSwitch> = {
    get: false,
    set: false,
    remove: false,
  };

  function throwIfFailing(method: keyof Store, key: string) {
    const failure = failures[method];
    if (Array.isArray(failure) ? failure.includes(key) : failure) {
      throw new Error(`Injected failure in ${method} for key "${key}"`);
    }
  }

  return {
    entries,
    async get(key) {
      throwIfFailing('get', key);
      return entries.get(key) ?? null;
    },
    async set(key, value) {
      throwIfFailing('set', key);
      entries.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) {
        throwIfFailing('remove', key);
        entries.delete(key);
      }
    },
    failReads(keys = true) {
      failures.get = keys;
    },
    failWrites(keys = true) {
      failures.set = keys;
    },
    failRemoves(keys = true) {
      failures.remove = keys;
    },
  };
}
