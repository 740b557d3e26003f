import { getAccuracy } from '../sessions/result';
import {
  findWeakestTechnique,
  listOperationStats,
  listTechniqueStats,
  type OperationStat,
  type TechniqueStat,
  type WeakestTechnique,
} from './accuracyStats';
import type { LessonHistory } from './lessonProgress';
import { addDays } from './localDate';
import type { SessionHistory, SessionTotals } from './sessionHistory';
import type { StoredSession } from './storedSession';
import { getCurrentStreak, listPracticeDates } from './streaks';

const WEEK_DAY_COUNT = 7;
const RECENT_SESSION_COUNT = 10;

export type DaySummary = { localDate: string; solvedCount: number };
export type SessionPace = { session: StoredSession; timePerProblemMs: number };

export type ProgressSummary = {
  currentStreakDays: number;
  totals: SessionTotals;
  /** A rounded percentage over all sessions, or `null` with no attempt. */
  accuracy: number | null;
  /** Seven days, ending today. */
  week: DaySummary[];
  /** The newest sessions that have a finished problem, oldest first. */
  recentPaces: SessionPace[];
  /** In teaching order. */
  techniques: TechniqueStat[];
  operations: OperationStat[];
  weakestTechnique: WeakestTechnique | null;
  /** Newest first. */
  recentSessions: StoredSession[];
};

function listWeekDays(
  { solvedCountByDate }: SessionHistory,
  todayLocalDate: string,
): DaySummary[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) => {
    const localDate = addDays(todayLocalDate, dayIndex + 1 - WEEK_DAY_COUNT);
    return { localDate, solvedCount: solvedCountByDate[localDate] ?? 0 };
  });
}

function listRecentPaces(sessions: StoredSession[]): SessionPace[] {
  return sessions
    .filter(session => session.totalCount > 0)
    .slice(-RECENT_SESSION_COUNT)
    .map(session => ({
      session,
      timePerProblemMs: session.solvingTimeMs / session.totalCount,
    }));
}

export function computeProgressSummary(
  sessionHistory: SessionHistory,
  lessonHistory: LessonHistory,
  todayLocalDate: string,
): ProgressSummary {
  const { sessions, totals, firstAttempts } = sessionHistory;
  const practiceDates = listPracticeDates(sessionHistory, lessonHistory);
  return {
    currentStreakDays: getCurrentStreak(practiceDates, todayLocalDate),
    totals,
    accuracy: getAccuracy(totals),
    week: listWeekDays(sessionHistory, todayLocalDate),
    recentPaces: listRecentPaces(sessions),
    techniques: listTechniqueStats(firstAttempts),
    operations: listOperationStats(firstAttempts),
    weakestTechnique: findWeakestTechnique(firstAttempts),
    recentSessions: sessions.slice(-RECENT_SESSION_COUNT).reverse(),
  };
}
