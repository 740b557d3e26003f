import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Store } from './types';

// iOS excludes the default instance from backups, unlike `createAsyncStorage` databases.
export const asyncStore: Store = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: keys => AsyncStorage.removeMany(keys),
};
