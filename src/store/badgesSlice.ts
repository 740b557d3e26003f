import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { BADGES, type Badge } from '../content/badges';
import {
  computeBadgeMetrics,
  findNewBadgeIds,
  type EarnedBadges,
} from '../domain/progress/badgeRules';
import type { AppThunk } from './appThunk';
import type { RootState } from './rootReducer';

export type BadgeStatus = {
  badge: Badge;
  /** `null` until the badge is earned. */
  earnedAt: string | null;
  /** `current` never exceeds `threshold`. */
  progress: { current: number; threshold: number };
};

const initialState: EarnedBadges = {};

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    recordBadges(
      earnedBadges,
      { payload }: PayloadAction<{ badgeIds: string[]; earnedAt: string }>,
    ) {
      for (const badgeId of payload.badgeIds) {
        earnedBadges[badgeId] = { earnedAt: payload.earnedAt };
      }
    },
  },
});

const selectBadgeMetrics = createSelector(
  [
    (state: RootState) => state.sessions,
    (state: RootState) => state.progress,
    (state: RootState) => state.best,
  ],
  computeBadgeMetrics,
);

/** Returns every badge, in display order. */
export const selectBadges = createSelector(
  [selectBadgeMetrics, (state: RootState) => state.badges],
  (metrics, earnedBadges): BadgeStatus[] =>
    BADGES.map(badge => {
      const { kind, threshold } = badge.condition;
      const earnedAt = earnedBadges[badge.id]?.earnedAt ?? null;
      const current = earnedAt ? threshold : Math.min(metrics[kind], threshold);
      return { badge, earnedAt, progress: { current, threshold } };
    }),
);

export function selectEarnedBadgeCount(state: RootState): number {
  return BADGES.filter(badge => state.badges[badge.id]).length;
}

/** Records each badge whose condition is newly met. The thunk returns their ids. */
export function awardBadges(earnedAt: string): AppThunk<string[]> {
  return (dispatch, getState) => {
    const state = getState();
    const metrics = selectBadgeMetrics(state);
    const badgeIds = findNewBadgeIds(BADGES, metrics, state.badges);
    dispatch(badgesSlice.actions.recordBadges({ badgeIds, earnedAt }));
    return badgeIds;
  };
}
