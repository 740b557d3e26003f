import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { finishSession } from '../../src/store/finishSession';
import { STORAGE_KEYS } from '../../src/store/persistence/storageKeys';
import { INITIAL_STATE } from '../../src/store/rootReducer';
import { updateSettings } from '../../src/store/settingsSlice';
import { createFakeStore } from '../fakes/fakeStore';
import { JOURNEY_ACTIONS, playJourney } from './journey';
import { encodeData, launchStore, loadState, readData } from './launchStore';
import { createResult } from './sessionResults';

const changeTheme = updateSettings({ themeId: 'night' });

describe('valid or missing values', () => {
  test('an empty store gives the defaults', async () => {
    expect(await loadState(createFakeStore())).toEqual(INITIAL_STATE);
  });

  test('a restart restores every key', async () => {
    const { store, app } = await playJourney();
    expect(await loadState(store)).toEqual(app.getState());
  });

  test('a launch with nothing to recover writes nothing', async () => {
    const { store } = await playJourney();
    const set = jest.spyOn(store, 'set');
    await launchStore(store);
    expect(set).not.toHaveBeenCalled();
  });

  test('valid values are overwritten without a backup', async () => {
    const { store } = await playJourney();
    const app = await launchStore(store);
    JOURNEY_ACTIONS.forEach(action => app.dispatch(action));
    await app.save(finishSession(createResult()));
    expect([...store.entries.keys()].sort()).toEqual([...STORAGE_KEYS].sort());
  });
});

describe('invalid values', () => {
  test('only the invalid field takes its default', async () => {
    const settings = { ...DEFAULT_SETTINGS, columnCount: 7, themeId: 'neon' };
    const store = createFakeStore({ settings: encodeData(settings) });
    expect((await loadState(store)).settings).toEqual({
      ...DEFAULT_SETTINGS,
      columnCount: 7,
    });
  });

  test('only the invalid session record is dropped', async () => {
    const { store } = await playJourney();
    const history = readData(store, 'sessions');
    const [firstSession, ...otherSessions] = history.sessions;
    const sessions = [{ ...firstSession, level: 9 }, ...otherSessions];
    store.entries.set('sessions', encodeData({ ...history, sessions }));
    expect((await loadState(store)).sessions).toEqual({
      ...history,
      sessions: otherSessions,
    });
  });

  test.each([
    ['a wrong answer', 'add', [1, 2], 4],
    ['a negative running total', 'add', [1, -2, 5], 4],
    ['a divisor of 0', 'div', [4, 0], 1],
    ['a remainder', 'div', [7, 2], 3],
    ['a product beyond capacity', 'mul', [99999, 99999], 9999800001],
    ['no operands', 'add', [], 1],
  ])('a mistake with %s is dropped', async (_, operation, operands, answer) => {
    const mistakes = [{ operation, operands, answer }];
    const store = createFakeStore({ sessions: encodeData({ mistakes }) });
    expect((await loadState(store)).sessions.mistakes).toEqual([]);
  });

  test.each(['{broken', '', 'null', encodeData({ themeId: 'neon' })])(
    'the raw text %j is backed up before the first overwrite',
    async text => {
      const store = createFakeStore({ settings: text });
      await (await launchStore(store)).save(changeTheme);
      expect(store.entries.get('settings.backup.0')).toBe(text);
      expect(readData(store, 'settings').themeId).toBe('night');
    },
  );

  test('an earlier, different backup is kept', async () => {
    const store = createFakeStore({
      settings: 'second',
      'settings.backup.0': 'first',
    });
    await (await launchStore(store)).save(changeTheme);
    expect(store.entries.get('settings.backup.0')).toBe('first');
    expect(store.entries.get('settings.backup.1')).toBe('second');
  });

  test('the same text is not backed up twice', async () => {
    const store = createFakeStore({
      settings: 'first',
      'settings.backup.0': 'first',
    });
    await (await launchStore(store)).save(changeTheme);
    expect(store.entries.has('settings.backup.1')).toBe(false);
  });

  test('a failed backup prevents the overwrite', async () => {
    const store = createFakeStore({ settings: '{broken' });
    store.failWrites(['settings.backup.0']);
    const app = await launchStore(store);
    await app.save(changeTheme);
    expect(store.entries.get('settings')).toBe('{broken');
    expect(app.onSaveFailure).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['a rejected read', (store, key) => store.failReads([key])],
  [
    'a newer format version',
    (store, key) => store.entries.set(key, encodeData(readData(store, key), 2)),
  ],
])('%s', (_, makeUnreadable) => {
  async function launchWithUnreadableKey(key) {
    const { store } = await playJourney();
    makeUnreadable(store, key);
    const text = store.entries.get(key);
    return { store, text, app: await launchStore(store) };
  }

  test('gives defaults in memory', async () => {
    const { app } = await launchWithUnreadableKey('sessions');
    expect(app.getState().sessions).toEqual(INITIAL_STATE.sessions);
  });

  test.each(STORAGE_KEYS)('leaves %s unchanged', async key => {
    const { store, text, app } = await launchWithUnreadableKey(key);
    for (const action of JOURNEY_ACTIONS) {
      await app.save(action);
    }
    expect(store.entries.get(key)).toBe(text);
  });

  test('reports a save to that key as a failure', async () => {
    const { app } = await launchWithUnreadableKey('sessions');
    await app.save(finishSession(createResult()));
    expect(app.onSaveFailure).toHaveBeenCalledTimes(1);
  });

  test('reports no failure at launch or for a save to another key', async () => {
    const { app } = await launchWithUnreadableKey('badges');
    await app.save(changeTheme);
    expect(app.onSaveFailure).not.toHaveBeenCalled();
  });
});

describe('a crash between two keys', () => {
  test.each(['badges', 'best'])('loses nothing of %s', async key => {
    const { store } = await playJourney();
    const expectedData = readData(store, key);
    store.entries.delete(key);
    await launchStore(store);
    expect(readData(store, key)).toEqual(expectedData);
  });

  test('never leaves a Freeform value above the capacity', async () => {
    const store = createFakeStore({
      settings: encodeData({ ...DEFAULT_SETTINGS, columnCount: 7 }),
      freeform: encodeData({ value: 10000000, decimalCount: 2 }),
    });
    expect((await loadState(store)).freeform).toEqual({
      value: 0,
      decimalCount: 2,
    });
  });
});
