import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { computeProgressSummary } from '../domain/progress/progressSummary';
import { addSession, EMPTY_HISTORY } from '../domain/progress/sessionHistory';
import type { SessionResult } from '../domain/sessions/result';
import type { RootState } from './rootReducer';

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: EMPTY_HISTORY,
  reducers: {
    // Reading through the draft would create a proxy for each stored session.
    recordSession: (history, action: PayloadAction<SessionResult>) =>
      addSession(original(history) ?? history, action.payload),
  },
  selectors: { selectMistakes: history => history.mistakes },
});

export const { recordSession } = sessionsSlice.actions;
export const { selectMistakes } = sessionsSlice.selectors;

export const selectProgressSummary = createSelector(
  [
    (state: RootState) => state.sessions,
    (state: RootState) => state.progress,
    (_state: RootState, todayLocalDate: string) => todayLocalDate,
  ],
  computeProgressSummary,
);
