import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './types';

export const screenReader: ScreenReader = {
  // Without `queue`, each announcement on iOS cuts off the one before it.
  announceMessage: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
};
