import { useMemo } from 'react';
import type { Feedback } from '../services/types';
import { useAppStore } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import { useServices } from './useServices';

/** Returns a stable `Feedback` that plays on the channels enabled in Settings. */
export function useFeedback(): Feedback {
  const { sound, vibration } = useServices();
  const appStore = useAppStore();

  return useMemo(() => {
    function playOnChannels(method: keyof Feedback) {
      const settings = selectSettings(appStore.getState());
      if (settings.isSoundEnabled) {
        sound[method]();
      }
      if (settings.isVibrationEnabled) {
        vibration[method]();
      }
    }
    return {
      playClick: () => playOnChannels('playClick'),
      playSuccess: () => playOnChannels('playSuccess'),
      playError: () => playOnChannels('playError'),
    };
  }, [appStore, sound, vibration]);
}
