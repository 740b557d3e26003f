import type { LessonHistory } from './lessonProgress';
import { getDayNumber } from './localDate';
import type { SessionHistory } from './sessionHistory';

/** Consecutive practice days, as inclusive day numbers. */
type Streak = { firstDay: number; lastDay: number };

/** Returns the local dates with a finished session or lesson. */
export function listPracticeDates(
  { solvedCountByDate }: SessionHistory,
  { practiceDates }: LessonHistory,
): string[] {
  return [...Object.keys(solvedCountByDate), ...practiceDates];
}

function listStreaks(practiceDates: string[]): Streak[] {
  const streaks: Streak[] = [];
  let streak: Streak | undefined;
  // yyyy-MM-dd sorts chronologically as text.
  for (const day of [...practiceDates].sort().map(getDayNumber)) {
    if (streak && day <= streak.lastDay + 1) {
      streak.lastDay = day;
    } else {
      streak = { firstDay: day, lastDay: day };
      streaks.push(streak);
    }
  }
  return streaks;
}

function getMaxDayCount(streaks: Streak[]): number {
  return streaks.reduce(
    (maxCount, { firstDay, lastDay }) =>
      Math.max(maxCount, lastDay - firstDay + 1),
    0,
  );
}

/** `practiceDates` may be unordered and may contain duplicates. */
export function getLongestStreak(practiceDates: string[]): number {
  return getMaxDayCount(listStreaks(practiceDates));
}

/**
 * Returns the length of the streak that includes yesterday, today or tomorrow.
 * Tomorrow can be a practice date after a westward time-zone change.
 */
export function getCurrentStreak(
  practiceDates: string[],
  todayLocalDate: string,
): number {
  const today = getDayNumber(todayLocalDate);
  return getMaxDayCount(
    listStreaks(practiceDates).filter(
      ({ firstDay, lastDay }) => firstDay <= today + 1 && lastDay >= today - 1,
    ),
  );
}
