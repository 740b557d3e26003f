import type { LessonHistory, LessonProgress } from '../progress/lessonProgress';
import type { Lesson } from './types';

type ProgressById = LessonHistory['lessons'];

export type LessonStatus =
  | { kind: 'done' | 'notStarted' }
  | { kind: 'inProgress'; progress: LessonProgress }
  /** Not started, and neither is the lesson before it. It opens like any other. */
  | { kind: 'lockedHint'; prerequisite: Lesson };

function isDone(lesson: Lesson, progressById: ProgressById): boolean {
  return progressById[lesson.id]?.status === 'done';
}

/** `lessons` is the whole curriculum, in teaching order. */
export function getLessonStatus(
  lessons: readonly Lesson[],
  lesson: Lesson,
  progressById: ProgressById,
): LessonStatus {
  const progress = progressById[lesson.id];
  if (progress) {
    return progress.status === 'done'
      ? { kind: 'done' }
      : { kind: 'inProgress', progress };
  }
  const prerequisite = lessons[lessons.indexOf(lesson) - 1];
  return prerequisite && !progressById[prerequisite.id]
    ? { kind: 'lockedHint', prerequisite }
    : { kind: 'notStarted' };
}

/** Returns the first of `lessons` that is not done, or `null` if all are. */
export function findRecommendedLesson(
  lessons: readonly Lesson[],
  progressById: ProgressById,
): Lesson | null {
  return lessons.find(lesson => !isDone(lesson, progressById)) ?? null;
}

export function countDoneAmong(
  lessons: readonly Lesson[],
  progressById: ProgressById,
): number {
  return lessons.filter(lesson => isDone(lesson, progressById)).length;
}

/** The saved index is clamped, because an update may have shortened the lesson. */
export function getResumeIndex(
  progress: LessonProgress | undefined,
  stepCount: number,
): number {
  return Math.min(progress?.lastStepIndex ?? 0, stepCount - 1);
}
