import { AppState, Platform } from 'react-native';

import type { AppActivity } from './types';

/**
 * Combines `AppState` with Android's window focus. The focus is lost to the
 * notification shade, and also to the app's own `Modal`, which is a separate
 * window. The native subscriptions last as long as the process.
 */
export function createAppActivity(): AppActivity {
  const listeners = new Set<() => void>();
  let hasFocus = true;

  function isActive() {
    return hasFocus && AppState.currentState === 'active';
  }

  let wasActive = isActive();

  function notifyIfChanged() {
    if (isActive() !== wasActive) {
      wasActive = isActive();
      listeners.forEach(listener => listener());
    }
  }

  function setFocus(nextHasFocus: boolean) {
    hasFocus = nextHasFocus;
    notifyIfChanged();
  }

  AppState.addEventListener('change', notifyIfChanged);
  // The iOS module reports an error for a subscription to these events.
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', () => setFocus(false));
    AppState.addEventListener('focus', () => setFocus(true));
  }

  return {
    isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
