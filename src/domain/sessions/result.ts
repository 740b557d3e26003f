import type { Problem } from '../problems/types';
import type { SessionPlan } from './setup';

/** What happened on one finished problem. */
export type ProblemRecord = {
  /** In the 'readBeads' variant, an 'add' problem with a single operand. */
  problem: Problem;
  outcome: 'correct' | 'skipped';
  /** The rejected answers, in the order of submission. */
  wrongValues: number[];
  wasSolutionShown: boolean;
  durationMs: number;
};

export type SessionResult = {
  id: string;
  plan: SessionPlan;
  /** ISO 8601 timestamps. */
  startedAt: string;
  finishedAt: string;
  /** The device's calendar day at `finishedAt`, as yyyy-MM-dd. */
  localDate: string;
  records: ProblemRecord[];
};

export type SessionCounts = {
  totalCount: number;
  correctCount: number;
  wrongAttemptCount: number;
  skippedCount: number;
};

/** In a Challenge a skip is also a wrong attempt, or accuracy would be fixed at 100%. */
export function countOutcomes({
  plan,
  records,
}: Pick<SessionResult, 'plan' | 'records'>): SessionCounts {
  const correctCount = records.filter(
    record => record.outcome === 'correct',
  ).length;
  const skippedCount = records.length - correctCount;
  const rejectedCount = records.reduce(
    (sum, record) => sum + record.wrongValues.length,
    0,
  );
  return {
    totalCount: records.length,
    correctCount,
    skippedCount,
    wrongAttemptCount:
      rejectedCount + (plan.mode === 'challenge' ? skippedCount : 0),
  };
}

/** Returns a rounded percentage, or `null` if there was no attempt. */
export function getAccuracy({
  correctCount,
  wrongAttemptCount,
}: Pick<SessionCounts, 'correctCount' | 'wrongAttemptCount'>): number | null {
  const attemptCount = correctCount + wrongAttemptCount;
  return attemptCount === 0
    ? null
    : Math.round((correctCount / attemptCount) * 100);
}

/** Tests for a correct answer with no wrong attempt and no "Show me". */
export function isFirstAttemptCorrect(record: ProblemRecord): boolean {
  return (
    record.outcome === 'correct' &&
    record.wrongValues.length === 0 &&
    !record.wasSolutionShown
  );
}

export function isPerfectSession(records: ProblemRecord[]): boolean {
  return records.length > 0 && records.every(isFirstAttemptCorrect);
}
