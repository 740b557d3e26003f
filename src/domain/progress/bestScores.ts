import type { Level, OperationChoice } from '../problems/types';
import { getAccuracy } from '../sessions/result';
import type { DurationSec } from '../sessions/setup';
import type { StoredSession } from './storedSession';

export type ChallengeSetup = {
  operation: OperationChoice;
  level: Level;
  durationSec: DurationSec;
};

export type BestScore = ChallengeSetup & {
  solvedCount: number;
  /** A rounded percentage, or `null` if there was no attempt. */
  accuracy: number | null;
  achievedAt: string;
};

/** Indexed by `getBestKey`. */
export type BestScores = Record<string, BestScore>;

export function getBestKey(setup: ChallengeSetup): string {
  return `${setup.operation}-${setup.level}-${setup.durationSec}`;
}

/** Returns `null` unless `session` is a Challenge. */
function getChallengeScore(session: StoredSession): BestScore | null {
  if (session.durationSec === null) {
    return null;
  }
  return {
    operation: session.operation,
    level: session.level,
    durationSec: session.durationSec,
    solvedCount: session.correctCount,
    accuracy: getAccuracy(session),
    achievedAt: session.finishedAt,
  };
}

/** A tie is not better. Any score is better than an absent `best`. */
function isBetterScore(score: BestScore, best: BestScore | undefined): boolean {
  if (!best) {
    return true;
  }
  return score.solvedCount === best.solvedCount
    ? (score.accuracy ?? 0) > (best.accuracy ?? 0)
    : score.solvedCount > best.solvedCount;
}

/**
 * Applies `sessions`, oldest first, to `bests`. Returns the same reference if
 * no score is better.
 */
export function mergeBestScores(
  bests: BestScores,
  sessions: StoredSession[],
): BestScores {
  let mergedBests = bests;
  for (const session of sessions) {
    const score = getChallengeScore(session);
    if (score && isBetterScore(score, mergedBests[getBestKey(score)])) {
      mergedBests = { ...mergedBests, [getBestKey(score)]: score };
    }
  }
  return mergedBests;
}

/** Returns the best with the highest solved count, or `null` if none exists. */
export function findHighestBest(bests: BestScores): BestScore | null {
  return Object.values(bests).reduce<BestScore | null>(
    (highest, best) =>
      isBetterScore(best, highest ?? undefined) ? best : highest,
    null,
  );
}
