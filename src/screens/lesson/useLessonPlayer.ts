import { useEffect, useLayoutEffect, useMemo, useReducer } from 'react';
import { useAbacus, useAbacusInput } from '../../components/abacus/useAbacus';
import { useMovePlayback } from '../../components/abacus/useMovePlayback';
import { createHint } from '../../content/lessons/stepFeedback';
import { getMoveGuide, type MoveGuide } from '../../domain/lessons/moveGuide';
import {
  createPlayerState,
  type PlayerState,
  reducePlayer,
} from '../../domain/lessons/playerReducer';
import type { Lesson } from '../../domain/lessons/types';
import { AUTO_CHECK_DELAY_MS } from '../../domain/sessions/problemSource';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLessonSteps } from '../../hooks/useLessonSteps';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/lessonsSlice';
import { useSavedProgress } from './useSavedProgress';

/** How long the check stays before the next step opens. */
export const ADVANCE_DELAY_MS = 1100;
/** How long the beads of an exercise may rest on a wrong value before a hint appears. */
export const HINT_DELAY_MS = 5000;

/** Returns the event that follows if the learner does nothing, and its delay. */
function getTimedEvent({ phase, isOnTarget }: PlayerState) {
  if (phase === 'passed') {
    return { type: 'next', delayMs: ADVANCE_DELAY_MS } as const;
  }
  const delayMs = isOnTarget ? AUTO_CHECK_DELAY_MS : HINT_DELAY_MS;
  return { type: 'submit', delayMs } as const;
}

export function useLessonPlayer(lesson: Lesson) {
  const steps = useLessonSteps(lesson);
  const progress = useAppSelector(selectLessonProgress)[lesson.id];
  const feedback = useFeedback();
  const isAppActive = useIsAppActive();
  const [state, dispatch] = useReducer(reducePlayer, null, () =>
    createPlayerState(steps, progress),
  );
  const { step, phase, value, wrongValue, resetCount } = state;
  const controller = useAbacus(step.startValue);
  useSavedProgress(lesson.id, state);
  useAbacusInput(controller, input => dispatch({ type: 'input', ...input }));

  useLayoutEffect(() => {
    if (resetCount > 0) {
      controller.setValue(step.startValue);
    }
  }, [controller, step, resetCount]);

  const { type, delayMs } = getTimedEvent(state);
  useEffect(() => {
    if (isAppActive) {
      const timeout = setTimeout(() => dispatch({ type }), delayMs);
      return () => clearTimeout(timeout);
    }
  }, [type, delayMs, value, resetCount, isAppActive]);

  useEffect(() => {
    if (phase === 'passed') {
      feedback.playSuccess();
    }
  }, [feedback, phase]);

  // A reading is demonstrated by building its number on a cleared abacus.
  const sequence = useMemo(
    () => (step.kind === 'reading' ? { ...step, startValue: 0 } : step),
    [step],
  );
  const playback = useMovePlayback({
    controller,
    sequence: phase === 'demonstrating' ? sequence : null,
    isPaused: !isAppActive,
    onFinish: () => dispatch({ type: 'restart' }),
  });

  function getGuide(): MoveGuide | null {
    if (playback.targetValue !== null) {
      const { moveIndex, targetValue } = playback;
      return { moves: step.moves, moveIndex, nextValue: targetValue };
    }
    return phase === 'active' && step.kind === 'guided'
      ? getMoveGuide(step, value)
      : null;
  }

  const hint = useMemo(
    () => (wrongValue === null ? null : createHint(step, wrongValue)),
    [step, wrongValue],
  );

  return {
    ...state,
    controller,
    dispatch,
    /** The moves to show; `null` while the learner works without highlights. */
    guide: getGuide(),
    hint,
    isPassed: phase === 'passed' || phase === 'finished',
    chooseValue(choice: number) {
      if (choice !== step.targetValue) {
        feedback.playError();
      }
      dispatch({ type: 'choose', value: choice });
    },
  };
}

export type LessonPlayer = ReturnType<typeof useLessonPlayer>;
