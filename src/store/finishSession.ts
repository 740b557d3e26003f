import type { BestScore } from '../domain/progress/bestScores';
import { hasSession } from '../domain/progress/sessionHistory';
import type { SessionResult } from '../domain/sessions/result';
import type { AppThunk } from './appThunk';
import { awardBadges } from './badgesSlice';
import { selectBest } from './bestSlice';
import { recordSession } from './sessionsSlice';

export type SessionAwards = {
  newBadgeIds: string[];
  /** The best for this setup before the session; `null` outside a Challenge. */
  previousBest: BestScore | null;
  /** `false` for a tie, and for a first score of 0, which is still saved. */
  isNewBest: boolean;
};

/** Records `result` once; a repeated `result.id` changes and awards nothing. */
export function finishSession(result: SessionResult): AppThunk<SessionAwards> {
  return (dispatch, getState) => {
    const { mode, setup } = result.plan;
    const getBest = () =>
      mode === 'challenge' ? selectBest(getState(), setup) : null;

    const previousBest = getBest();
    if (hasSession(getState().sessions, result.id)) {
      return { newBadgeIds: [], previousBest, isNewBest: false };
    }
    dispatch(recordSession(result));
    const best = getBest();
    return {
      newBadgeIds: dispatch(awardBadges(result.finishedAt)),
      previousBest,
      isNewBest: best !== null && best !== previousBest && best.solvedCount > 0,
    };
  };
}
