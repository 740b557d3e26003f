import { Platform, Vibration } from 'react-native';

import type { Feedback } from './types';

// An Android pattern alternates off and on durations, starting with off.
const CLICK_DURATION_MS = 10;
const SUCCESS_PATTERN_MS = [0, 20, 60, 20];
const ERROR_DURATION_MS = 120;

/** iOS ignores durations and always vibrates for about 400 ms, which suits only an error. */
function vibrateOnAndroid(patternMs: number | number[]) {
  if (Platform.OS === 'android') {
    Vibration.vibrate(patternMs);
  }
}

export const vibration: Feedback = {
  playClick: () => vibrateOnAndroid(CLICK_DURATION_MS),
  playSuccess: () => vibrateOnAndroid(SUCCESS_PATTERN_MS),
  playError: () => Vibration.vibrate(ERROR_DURATION_MS),
};
