import type { AppThunk } from './appThunk';

/**
 * Clears everything but the settings. The thunk resolves to `false` if storage
 * could not be cleared; the state then shows what storage still holds.
 */
export function resetProgress(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { resetStorage }) => resetStorage();
}
