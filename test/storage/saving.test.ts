import { finishSession } from '../../src/store/finishSession';
import { setFreeformValue } from '../../src/store/freeformSlice';
import { updateSettings } from '../../src/store/settingsSlice';
import { createFakeStore } from '../fakes/fakeStore';
import { launchStore, loadState, readData } from './launchStore';
import { createChallengeResult, createResult } from './sessionResults';

async function launchWithFailingWrites() {
  const store = createFakeStore();
  store.failWrites();
  return { store, app: await launchStore(store) };
}

test('a failed save of several keys is reported once', async () => {
  const { app } = await launchWithFailingWrites();
  await app.save(finishSession(createChallengeResult(15)));
  expect(app.onSaveFailure).toHaveBeenCalledTimes(1);
});

test('each session that cannot be saved is reported', async () => {
  const { app } = await launchWithFailingWrites();
  await app.save(finishSession(createResult()));
  await app.save(finishSession(createResult()));
  expect(app.onSaveFailure).toHaveBeenCalledTimes(2);
});

test('a failed save keeps the result in memory', async () => {
  const { app } = await launchWithFailingWrites();
  await app.save(finishSession(createResult()));
  expect(app.getState().sessions.totals.correctCount).toBe(5);
});

test('the next save writes everything that is still unsaved', async () => {
  const { store, app } = await launchWithFailingWrites();
  await app.save(finishSession(createChallengeResult(15)));
  store.failWrites(false);
  await app.save(updateSettings({ themeId: 'night' }));
  expect(await loadState(store)).toEqual(app.getState());
});

test('a key that fails does not block the keys after it', async () => {
  const store = createFakeStore();
  store.failWrites(['sessions']);
  const app = await launchStore(store);
  await app.save(finishSession(createChallengeResult(15)));
  expect([...store.entries.keys()]).toEqual(['best', 'badges']);
});

test('bead moves during a slow write coalesce into one more write', async () => {
  const store = createFakeStore();
  let finishWrite;
  const set = jest
    .spyOn(store, 'set')
    .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
  const app = await launchStore(store);
  for (const value of [1, 2, 3, 4]) {
    await app.save(setFreeformValue(value));
  }
  finishWrite();
  await app.save(setFreeformValue(5));
  expect(set).toHaveBeenCalledTimes(2);
  expect(readData(store, 'freeform').value).toBe(5);
});

test('bead moves report one failure per outage', async () => {
  const { app } = await launchWithFailingWrites();
  for (const value of [1, 2, 3, 4]) {
    await app.save(setFreeformValue(value));
  }
  expect(app.onSaveFailure).toHaveBeenCalledTimes(1);
});

test('a bead move reports a new outage after a successful save', async () => {
  const { store, app } = await launchWithFailingWrites();
  await app.save(setFreeformValue(1));
  store.failWrites(false);
  await app.save(setFreeformValue(2));
  store.failWrites();
  await app.save(setFreeformValue(3));
  expect(app.onSaveFailure).toHaveBeenCalledTimes(2);
});
