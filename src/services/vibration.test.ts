import { Platform, Vibration } from 'react-native';

import { vibration } from './vibration';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 'playClick', 1],
  ['android', 'playSuccess', 1],
  ['android', 'playError', 1],
  ['ios', 'playClick', 0],
  ['ios', 'playSuccess', 0],
  ['ios', 'playError', 1],
])('on %s, %s vibrates %d time(s)', (platform, methodName, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  vibration[methodName]();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(expectedCount);
});
