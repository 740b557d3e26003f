import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { OPERATION_CHOICES } from '../domain/problems/types';
import {
  findHighestBest,
  getBestKey,
  mergeBestScores,
  type BestScore,
  type BestScores,
  type ChallengeSetup,
} from '../domain/progress/bestScores';
import {
  createStoredSession,
  type StoredSession,
} from '../domain/progress/storedSession';
import { recordSession } from './sessionsSlice';

const initialState: BestScores = {};

function compareSetups(first: ChallengeSetup, second: ChallengeSetup): number {
  return (
    OPERATION_CHOICES.indexOf(first.operation) -
      OPERATION_CHOICES.indexOf(second.operation) ||
    first.level - second.level ||
    first.durationSec - second.durationSec
  );
}

export const bestSlice = createSlice({
  name: 'best',
  initialState,
  reducers: {
    recoverBests: (bests, action: PayloadAction<StoredSession[]>) =>
      mergeBestScores(original(bests) ?? bests, action.payload),
  },
  extraReducers: builder => {
    builder.addCase(recordSession, (bests, action) =>
      mergeBestScores(bests, [createStoredSession(action.payload)]),
    );
  },
  selectors: {
    selectBest: (bests, setup: ChallengeSetup): BestScore | null =>
      bests[getBestKey(setup)] ?? null,
    /** Ordered by operation, level and duration. */
    selectAllBests: createSelector([(bests: BestScores) => bests], bests =>
      Object.values(bests).sort(compareSetups),
    ),
    selectHighestBest: findHighestBest,
  },
});

export const { recoverBests } = bestSlice.actions;
export const { selectBest, selectAllBests, selectHighestBest } =
  bestSlice.selectors;
