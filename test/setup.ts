import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default;
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  return { ...mock, useSafeAreaFrame: jest.fn(() => frame) };
});
