import { setFreeformValue } from './freeformSlice';
import { INITIAL_STATE, reduceRootState } from './rootReducer';
import { updateSettings } from './settingsSlice';

test.each([
  ['a column count change clears', updateSettings({ columnCount: 7 }), 0],
  ['the same column count keeps', updateSettings({ columnCount: 9 }), 53],
  ['a theme change keeps', updateSettings({ themeId: 'night' }), 53],
])('%s the Freeform value', (_, action, expectedValue) => {
  const state = reduceRootState(INITIAL_STATE, setFreeformValue(53));
  expect(reduceRootState(state, action).freeform.value).toBe(expectedValue);
});
