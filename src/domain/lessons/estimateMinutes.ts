import type { LessonStep } from './types';

const SECONDS_PER_STEP = 4;
const SECONDS_PER_WORD = 0.3;
const SECONDS_PER_MOVE = 1.5;

/** Estimates a beginner's time for `steps`, in whole minutes. */
export function estimateMinutes(steps: readonly LessonStep[]): number {
  const durationSec = steps.reduce(
    (sum, { text, moves }) =>
      sum +
      SECONDS_PER_STEP +
      SECONDS_PER_WORD * text.split(' ').length +
      SECONDS_PER_MOVE * moves.length,
    0,
  );
  return Math.ceil(durationSec / 60);
}
