import { getResumeIndex } from '../../domain/lessons/lessonStatus';
import type { Lesson } from '../../domain/lessons/types';
import type { LessonProgress } from '../../domain/progress/lessonProgress';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createLessonSteps } from './createLessonSteps';

/** Says where `lesson` resumes, such as "Step 3 of 8". */
export function describePosition(
  lesson: Lesson,
  progress: LessonProgress,
): string {
  const stepCount = createLessonSteps(lesson, DEFAULT_SETTINGS).length;
  return `Step ${getResumeIndex(progress, stepCount) + 1} of ${stepCount}`;
}
