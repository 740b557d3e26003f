import { finishSession } from '../../src/store/finishSession';
import { resetProgress } from '../../src/store/resetProgress';
import { INITIAL_STATE } from '../../src/store/rootReducer';
import { updateSettings } from '../../src/store/settingsSlice';
import { createFakeStore } from '../fakes/fakeStore';
import { playJourney } from './journey';
import { launchStore, loadState, readData } from './launchStore';
import { createResult } from './sessionResults';

describe('a successful Reset', () => {
  test('removes every key but settings, backups included', async () => {
    const { store, app } = await playJourney();
    store.entries.set('sessions.backup.0', 'old');
    store.entries.set('settings.backup.3', 'old');
    await app.save(resetProgress());
    expect([...store.entries.keys()]).toEqual(['settings']);
  });

  test('clears the state and keeps the settings', async () => {
    const { app } = await playJourney();
    const { settings } = app.getState();
    await app.save(resetProgress());
    expect(app.getState()).toEqual({ ...INITIAL_STATE, settings });
  });

  test('removes a session that was requested before it', async () => {
    const { store, app } = await playJourney();
    app.dispatch(finishSession(createResult()));
    await app.save(resetProgress());
    expect([...store.entries.keys()]).toEqual(['settings']);
  });

  test('keeps a session that was requested after it', async () => {
    const { store, app } = await playJourney();
    app.dispatch(finishSession(createResult({ id: 'before' })));
    app.dispatch(resetProgress());
    await app.save(finishSession(createResult({ id: 'after' })));
    const { sessions } = readData(store, 'sessions');
    expect(sessions.map(session => session.id)).toEqual(['after']);
  });

  test('discards progress that a failed write left unsaved', async () => {
    const { store, app } = await playJourney();
    store.failWrites();
    await app.save(finishSession(createResult()));
    store.failWrites(false);
    await app.save(resetProgress());
    await app.save(updateSettings({ themeId: 'night' }));
    expect([...store.entries.keys()]).toEqual(['settings']);
  });

  test('makes an unreadable key writable again', async () => {
    const store = createFakeStore();
    store.failReads(['sessions']);
    const app = await launchStore(store);
    await app.save(resetProgress());
    await app.save(finishSession(createResult()));
    expect(readData(store, 'sessions').totals.sessionCount).toBe(1);
  });
});

describe('a failed Reset', () => {
  test('is reported', async () => {
    const { store, app } = await playJourney();
    store.failRemoves();
    expect(await app.save(resetProgress())).toBe(false);
    expect(app.onSaveFailure).toHaveBeenCalledTimes(1);
  });

  test('shows what storage still holds after a partial removal', async () => {
    const { store, app } = await playJourney();
    const previousState = app.getState();
    store.failRemoves(['sessions']);
    await app.save(resetProgress());
    expect(app.getState()).toEqual({
      ...previousState,
      progress: INITIAL_STATE.progress,
    });
  });

  test('shows the last saved state if storage cannot be read', async () => {
    const { store, app } = await playJourney();
    const previousState = app.getState();
    store.failRemoves();
    store.failReads();
    await app.save(resetProgress());
    expect(app.getState()).toEqual(previousState);
  });

  test('does not let a queued save overwrite the kept data', async () => {
    const { store, app } = await playJourney();
    const previousState = app.getState();
    store.failRemoves();
    app.dispatch(finishSession(createResult()));
    await app.save(resetProgress());
    expect(await loadState(store)).toEqual(previousState);
  });
});
