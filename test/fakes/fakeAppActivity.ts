import type { AppActivity } from '../../src/services/types';

export function createFakeAppActivity() {
  const listeners = new Set<() => void>();
  let isActive = true;
  const appActivity: AppActivity = {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...appActivity,
    setActive(newIsActive: boolean) {
      isActive = newIsActive;
      listeners.forEach(listener => listener());
    },
  };
}
