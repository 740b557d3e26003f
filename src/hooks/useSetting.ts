import type { Settings } from '../domain/settings';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useAppSelector(state => selectSettings(state)[key]);
}
