import type { Problem } from '../problems/types';
import {
  isPerfectSession,
  type SessionCounts,
  type SessionResult,
} from '../sessions/result';
import { addFirstAttempts, type FirstAttempts } from './firstAttempts';
import { updateMistakes } from './mistakes';
import { createStoredSession, type StoredSession } from './storedSession';

const MAX_SESSION_COUNT = 1000;

export type SessionTotals = SessionCounts & {
  sessionCount: number;
  solvingTimeMs: number;
  anzanCorrectCount: number;
  fixedMistakeCount: number;
  /** The most problems in a perfect Relax or Anzan session. */
  maxPerfectProblemCount: number;
  /** The most operands in a correctly answered problem. */
  maxCorrectOperandCount: number;
};

/**
 * Each session is folded into every aggregate when it finishes, so dropping it
 * from `sessions` later changes no count, streak or badge.
 */
export type SessionHistory = {
  /** The newest `MAX_SESSION_COUNT` sessions, oldest first. */
  sessions: StoredSession[];
  totals: SessionTotals;
  /** Has an entry, possibly 0, for each local date with a finished session. */
  solvedCountByDate: Record<string, number>;
  firstAttempts: FirstAttempts;
  /** Newest first. */
  mistakes: Problem[];
};

export const EMPTY_HISTORY: SessionHistory = {
  sessions: [],
  totals: {
    sessionCount: 0,
    totalCount: 0,
    correctCount: 0,
    wrongAttemptCount: 0,
    skippedCount: 0,
    solvingTimeMs: 0,
    anzanCorrectCount: 0,
    fixedMistakeCount: 0,
    maxPerfectProblemCount: 0,
    maxCorrectOperandCount: 0,
  },
  solvedCountByDate: {},
  firstAttempts: { byOperation: {}, byTechnique: { add: {}, sub: {} } },
  mistakes: [],
};

export function hasSession(history: SessionHistory, id: string): boolean {
  return history.sessions.some(session => session.id === id);
}

export function addSession(
  history: SessionHistory,
  result: SessionResult,
): SessionHistory {
  const { totals, solvedCountByDate } = history;
  const { records, localDate } = result;
  const session = createStoredSession(result);
  const { mistakes, fixedCount } = updateMistakes(history.mistakes, records);
  const isPerfect = session.mode !== 'challenge' && isPerfectSession(records);
  const correctOperandCounts = records
    .filter(record => record.outcome === 'correct')
    .map(record => record.problem.operands.length);

  return {
    sessions: [...history.sessions, session].slice(-MAX_SESSION_COUNT),
    totals: {
      sessionCount: totals.sessionCount + 1,
      totalCount: totals.totalCount + session.totalCount,
      correctCount: totals.correctCount + session.correctCount,
      wrongAttemptCount: totals.wrongAttemptCount + session.wrongAttemptCount,
      skippedCount: totals.skippedCount + session.skippedCount,
      solvingTimeMs: totals.solvingTimeMs + session.solvingTimeMs,
      anzanCorrectCount:
        totals.anzanCorrectCount +
        (session.mode === 'anzan' ? session.correctCount : 0),
      fixedMistakeCount: totals.fixedMistakeCount + fixedCount,
      maxPerfectProblemCount: Math.max(
        totals.maxPerfectProblemCount,
        isPerfect ? records.length : 0,
      ),
      maxCorrectOperandCount: Math.max(
        totals.maxCorrectOperandCount,
        ...correctOperandCounts,
      ),
    },
    solvedCountByDate: {
      ...solvedCountByDate,
      [localDate]: (solvedCountByDate[localDate] ?? 0) + session.correctCount,
    },
    firstAttempts: addFirstAttempts(history.firstAttempts, records),
    mistakes,
  };
}
