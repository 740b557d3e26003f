import { isAcceptedValue } from '../problems/acceptedValues';
import { getRemainder } from '../problems/operands';
import type { LessonProgress } from '../progress/lessonProgress';
import { getResumeIndex } from './lessonStatus';
import type { LessonStep } from './types';

export type PlayerState = {
  steps: readonly LessonStep[];
  step: LessonStep;
  stepIndex: number;
  /** The steps before this index have been passed. */
  passedCount: number;
  phase: 'active' | 'demonstrating' | 'passed' | 'finished';
  /** The value of the learner's beads. */
  value: number;
  /** True while the beads are on the target and no finger is on them. */
  isOnTarget: boolean;
  /** The learner's last wrong answer, while it is being explained. */
  wrongValue: number | null;
  /** Increases whenever the abacus must return to the step's start value. */
  resetCount: number;
};

type PlayerEvent =
  | { type: 'input'; value: number; isTouched: boolean }
  | { type: 'choose'; value: number }
  /** The beads have not moved for long enough to count as the learner's answer. */
  | { type: 'submit' }
  | { type: 'demonstrate' | 'restart' | 'back' | 'next' };

function createStepState(steps: readonly LessonStep[], stepIndex: number) {
  const step = steps[stepIndex];
  if (!step) {
    throw new RangeError(
      `stepIndex must be below ${steps.length}, got ${stepIndex}`,
    );
  }
  return {
    step,
    stepIndex,
    phase: 'active',
    value: step.startValue,
    isOnTarget: false,
    wrongValue: null,
  } as const;
}

export function createPlayerState(
  steps: readonly LessonStep[],
  progress: LessonProgress | undefined,
): PlayerState {
  const stepIndex = getResumeIndex(progress, steps.length);
  return {
    ...createStepState(steps, stepIndex),
    steps,
    passedCount: progress?.status === 'done' ? steps.length : stepIndex,
    resetCount: 0,
  };
}

export function needsBeadInput({ kind }: LessonStep): boolean {
  return kind === 'guided' || kind === 'exercise';
}

export function canAdvance(state: PlayerState): boolean {
  return (
    state.step.kind === 'explanation' || state.stepIndex < state.passedCount
  );
}

/** As in a session, the quotient of an exact division may also stand at the right. */
function isTargetValue(step: LessonStep, value: number): boolean {
  const { kind, problem, targetValue } = step;
  const isExactDivision =
    problem?.operation === 'div' && getRemainder(problem) === 0;
  return kind === 'exercise' && isExactDivision
    ? isAcceptedValue(problem, value)
    : value === targetValue;
}

function openStep(state: PlayerState, stepIndex: number): PlayerState {
  return {
    ...state,
    ...createStepState(state.steps, stepIndex),
    resetCount: state.resetCount + 1,
  };
}

function passStep(state: PlayerState): PlayerState {
  const passedCount = Math.max(state.passedCount, state.stepIndex + 1);
  return { ...state, phase: 'passed', passedCount, wrongValue: null };
}

function advanceStep(state: PlayerState): PlayerState {
  const nextIndex = state.stepIndex + 1;
  return nextIndex === state.steps.length
    ? { ...state, phase: 'finished' }
    : openStep(passStep(state), nextIndex);
}

function applyInput(
  state: PlayerState,
  value: number,
  isTouched: boolean,
): PlayerState {
  const isOnTarget = !isTouched && isTargetValue(state.step, value);
  if (value === state.value) {
    return isOnTarget === state.isOnTarget ? state : { ...state, isOnTarget };
  }
  return { ...state, value, isOnTarget, wrongValue: null };
}

function submitBeads(state: PlayerState): PlayerState {
  const { step, value } = state;
  if (state.isOnTarget) {
    return passStep(state);
  }
  const isWrong =
    step.kind === 'exercise' &&
    value !== step.startValue &&
    !isTargetValue(step, value);
  return isWrong ? { ...state, wrongValue: value } : state;
}

function submitChoice(state: PlayerState, value: number): PlayerState {
  return value === state.step.targetValue
    ? passStep(state)
    : { ...state, wrongValue: value };
}

export function reducePlayer(
  state: PlayerState,
  event: PlayerEvent,
): PlayerState {
  const { step, stepIndex, phase } = state;
  if (phase === 'finished') {
    return state;
  }
  const isActive = phase === 'active';
  switch (event.type) {
    case 'input':
      return isActive && needsBeadInput(step)
        ? applyInput(state, event.value, event.isTouched)
        : state;
    case 'submit':
      return isActive ? submitBeads(state) : state;
    case 'choose':
      return isActive && step.kind === 'reading'
        ? submitChoice(state, event.value)
        : state;
    case 'demonstrate':
      return isActive && step.moves.length > 0
        ? { ...state, phase: 'demonstrating', wrongValue: null }
        : state;
    case 'restart':
      return openStep(state, stepIndex);
    case 'back':
      return stepIndex > 0 ? openStep(state, stepIndex - 1) : state;
    case 'next':
      return canAdvance(state) ? advanceStep(state) : state;
  }
}
