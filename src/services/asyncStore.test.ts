import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncStore } from './asyncStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

afterEach(() => AsyncStorage.clear());

test('get resolves to null for an absent key', async () => {
  expect(await asyncStore.get('settings')).toBeNull();
});

test('get resolves to the value that was set', async () => {
  await asyncStore.set('settings', '{"version":1}');

  expect(await asyncStore.get('settings')).toBe('{"version":1}');
});

test('remove deletes only the given keys', async () => {
  await AsyncStorage.setMany({ settings: '1', badges: '2', best: '3' });

  await asyncStore.remove(['badges', 'best']);

  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

test('set rejects if the native write fails', async () => {
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(asyncStore.set('best', '{}')).rejects.toThrow('Disk full');
});
