import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsAppActive(): boolean {
  const { appActivity } = useServices();
  return useSyncExternalStore(appActivity.subscribe, appActivity.isActive);
}
