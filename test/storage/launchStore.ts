import { setImmediate } from 'node:timers/promises';
import type { Store } from '../../src/services/types';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeStore, type FakeStore } from '../fakes/fakeStore';
import { TODAY } from './sessionResults';

export const NOW = `${TODAY}T12:00:00.000Z`;

/** The fake store settles in microtasks, so one macrotask drains the queue. */
export function waitForSaves(): Promise<void> {
  return setImmediate();
}

/** Starts the Redux store on `store`, as an app launch does. */
export async function launchStore(store: Store = createFakeStore()) {
  const onSaveFailure = jest.fn();
  const clock = { getDate: () => new Date(NOW), getMonotonicMs: () => 0 };
  const appStore = await createAppStore({ store, clock, onSaveFailure });
  await waitForSaves();

  /** Dispatches `action` and waits for its writes. */
  async function save(action) {
    const result = appStore.dispatch(action);
    await waitForSaves();
    return result;
  }

  return { ...appStore, save, onSaveFailure };
}

/** Returns the state that a new launch would have. Leaves `store` unchanged. */
export async function loadState(store: FakeStore) {
  return (await launchStore(createFakeStore(store.entries))).getState();
}

export function encodeData(data: unknown, version = 1): string {
  return JSON.stringify({ version, data });
}

export function readData(store: FakeStore, key: string) {
  const text = store.entries.get(key);
  return text === undefined ? undefined : JSON.parse(text).data;
}
