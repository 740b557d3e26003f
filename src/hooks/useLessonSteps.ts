import { useMemo } from 'react';
import { createLessonSteps } from '../content/lessons/createLessonSteps';
import type { Lesson, LessonStep } from '../domain/lessons/types';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';

export function useLessonSteps(lesson: Lesson): LessonStep[] {
  const settings = useAppSelector(selectSettings);
  return useMemo(() => createLessonSteps(lesson, settings), [lesson, settings]);
}
