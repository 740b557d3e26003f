export const LESSON_STATUSES = ['inProgress', 'done'] as const;

/** A lesson that was never started has no record. */
export type LessonProgress = {
  status: (typeof LESSON_STATUSES)[number];
  lastStepIndex: number;
  updatedAt: string;
};

export type LessonHistory = {
  lessons: Record<string, LessonProgress>;
  /** The local dates on which a lesson was finished. */
  practiceDates: string[];
};

export function countDoneLessons({ lessons }: LessonHistory): number {
  return Object.values(lessons).filter(({ status }) => status === 'done')
    .length;
}
