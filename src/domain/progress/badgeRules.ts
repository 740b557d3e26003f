import { OPERATIONS } from '../problems/types';
import { findHighestBest, type BestScores } from './bestScores';
import { countDoneLessons, type LessonHistory } from './lessonProgress';
import type { SessionHistory } from './sessionHistory';
import { getLongestStreak, listPracticeDates } from './streaks';

/** The learner's current value for each kind of badge condition. */
type BadgeMetrics = ReturnType<typeof computeBadgeMetrics>;

/** Met when the metric named by `kind` reaches `threshold`. */
export type BadgeCondition = { kind: keyof BadgeMetrics; threshold: number };

/** Indexed by badge id. */
export type EarnedBadges = Record<string, { earnedAt: string }>;

export function computeBadgeMetrics(
  sessionHistory: SessionHistory,
  lessonHistory: LessonHistory,
  bests: BestScores,
) {
  const { totals, firstAttempts } = sessionHistory;
  return {
    lessonsDone: countDoneLessons(lessonHistory),
    correctTotal: totals.correctCount,
    sessionPerfect: totals.maxPerfectProblemCount,
    anzanCorrect: totals.anzanCorrectCount,
    streakDays: getLongestStreak(
      listPracticeDates(sessionHistory, lessonHistory),
    ),
    challengeSolved: findHighestBest(bests)?.solvedCount ?? 0,
    columnLength: totals.maxCorrectOperandCount,
    mistakesFixed: totals.fixedMistakeCount,
    operationsSolved: OPERATIONS.filter(
      operation =>
        (firstAttempts.byOperation[operation]?.correctCount ?? 0) > 0,
    ).length,
  };
}

/** Returns the ids of the `badges` that are met but not in `earnedBadges`. */
export function findNewBadgeIds(
  badges: readonly { id: string; condition: BadgeCondition }[],
  metrics: BadgeMetrics,
  earnedBadges: EarnedBadges,
): string[] {
  return badges
    .filter(
      ({ id, condition }) =>
        !earnedBadges[id] && metrics[condition.kind] >= condition.threshold,
    )
    .map(({ id }) => id);
}
