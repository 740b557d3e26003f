import { configureStore } from '@reduxjs/toolkit';
import type { Clock, Store } from '../services/types';
import type { ThunkServices } from './appThunk';
import { awardBadges } from './badgesSlice';
import { recoverBests } from './bestSlice';
import { createPersistor } from './persistence/createPersistor';
import { loadSnapshot } from './persistence/loadSnapshot';
import { STORAGE_KEYS } from './persistence/storageKeys';
import { reduceRootState } from './rootReducer';

type AppStoreOptions = {
  store: Store;
  clock: Clock;
  onSaveFailure: () => void;
};

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;

/** Resolves once every key is loaded. A storage failure never rejects. */
export async function createAppStore({
  store,
  clock,
  onSaveFailure,
}: AppStoreOptions) {
  const snapshot = await loadSnapshot(store, STORAGE_KEYS);
  const extraArgument: ThunkServices = {
    clock,
    resetStorage: () => persistor.reset(),
  };
  const appStore = configureStore({
    reducer: reduceRootState,
    preloadedState: snapshot.state,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  // A crash between two writes can leave a session without its best or badges.
  appStore.dispatch(recoverBests(snapshot.state.sessions.sessions));
  appStore.dispatch(awardBadges(clock.getDate().toISOString()));

  const persistor = createPersistor({
    store,
    snapshot,
    appStore,
    onSaveFailure,
  });
  return appStore;
}
