import { AccessibilityInfo } from 'react-native';

import { screenReader } from './screenReader';

test('an announcement is queued behind the speech in progress', () => {
  screenReader.announceMessage('Correct');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Correct', { queue: true });
});
