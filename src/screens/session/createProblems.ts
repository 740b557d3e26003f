import { getLesson, LESSONS } from '../../content/lessons/lessons';
import { generateDrillProblems } from '../../domain/lessons/lessonDrill';
import type { Problem } from '../../domain/problems/types';
import type { RandomSource } from '../../domain/random';
import {
  collectProblems,
  generateSetupProblem,
  getProblemCount,
} from '../../domain/sessions/problemSource';
import type { SessionPlan } from '../../domain/sessions/setup';
import type { RootState } from '../../store/rootReducer';
import { selectMistakes } from '../../store/sessionsSlice';
import { selectSettings } from '../../store/settingsSlice';

export function createProblems(
  { mode, setup, origin }: SessionPlan,
  state: RootState,
  getRandom: RandomSource,
): Problem[] {
  const problemCount = getProblemCount(mode, setup);
  if (origin.kind === 'mistakes') {
    return selectMistakes(state).slice(0, problemCount);
  }
  if (origin.kind === 'lesson') {
    const lesson = getLesson(origin.lessonId);
    return generateDrillProblems(LESSONS, lesson, getRandom);
  }
  const { columnCount } = selectSettings(state);
  return collectProblems(problemCount, () =>
    generateSetupProblem(mode, setup, columnCount, getRandom),
  );
}
