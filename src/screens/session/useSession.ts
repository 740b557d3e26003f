import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useReducer,
  useState,
} from 'react';
import uuid from 'react-native-uuid';
import { formatLocalDate } from '../../domain/progress/localDate';
import { createRandom } from '../../domain/random';
import type { SessionResult } from '../../domain/sessions/result';
import {
  createSessionState,
  hasUnsavedAnswer,
  reduceSession,
  type SessionEvent,
} from '../../domain/sessions/sessionReducer';
import type { SessionPlan } from '../../domain/sessions/setup';
import { getTimeLimitMs } from '../../domain/sessions/setupRules';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStopwatch } from '../../hooks/useStopwatch';
import { finishSession } from '../../store/finishSession';
import { useAppStore } from '../../store/hooks';
import { createProblems } from './createProblems';
import { useLeaveGuard } from './useLeaveGuard';

/** Runs the session of `plan` in any mode, then saves it and opens the Summary. */
export function useSession(plan: SessionPlan) {
  const { clock, createSeed } = useServices();
  const appStore = useAppStore();
  const navigation = useStackNavigation();
  const feedback = useFeedback();
  const [identity] = useState(() => ({
    id: uuid.v4(),
    startedAt: clock.getDate().toISOString(),
  }));
  const [state, dispatch] = useReducer(reduceSession, plan, () =>
    createSessionState(
      createProblems(plan, appStore.getState(), createRandom(createSeed())),
    ),
  );
  const isFinished = state.status === 'finished';
  const problemIndex = Math.min(
    state.records.length,
    state.problems.length - 1,
  );

  // A Challenge starts after its countdown.
  const [hasStarted, setHasStarted] = useState(plan.mode !== 'challenge');
  const [isPaused, setIsPaused] = useState(false);
  const leaveRequest = useLeaveGuard(hasUnsavedAnswer(state));
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const isInterrupted = !isAppActive || !isFocused || leaveRequest !== null;
  const isRunning = hasStarted && !isPaused && !isInterrupted && !isFinished;
  const getElapsedMs = useStopwatch(isRunning && state.status !== 'accepted');
  const timeLimitMs = getTimeLimitMs(plan.mode, plan.setup);
  const getRemainingMs = useCallback(
    () => Math.max(0, timeLimitMs - getElapsedMs()),
    [timeLimitMs, getElapsedMs],
  );

  const openSummary = useEffectEvent(() => {
    const finishDate = clock.getDate();
    const result: SessionResult = {
      ...identity,
      plan,
      finishedAt: finishDate.toISOString(),
      localDate: formatLocalDate(finishDate),
      records: state.records,
    };
    const awards = appStore.dispatch(finishSession(result));
    navigation.replace('Summary', { result, awards });
  });

  useEffect(() => {
    if (isFinished) {
      openSummary();
    }
  }, [isFinished]);

  function dispatchEvent(event: SessionEvent) {
    dispatch({ ...event, problemIndex });
  }

  function advanceProblem() {
    const elapsedMs = Math.min(getElapsedMs(), timeLimitMs);
    dispatchEvent({ type: 'advance', elapsedMs });
  }

  function submitAnswer(value: number, isCorrect: boolean) {
    feedback[isCorrect ? 'playSuccess' : 'playError']();
    dispatchEvent({ type: isCorrect ? 'accept' : 'reject', value });
  }

  return {
    ...state,
    plan,
    problemIndex,
    leaveRequest,
    isInterrupted,
    isRunning,
    hasStarted,
    startClock: () => setHasStarted(true),
    isPaused,
    setIsPaused,
    getRemainingMs,
    submitAnswer,
    /** Records an accepted answer as correct, and any other problem as skipped. */
    advanceProblem,
    /** Submits, and advances at once if the answer is correct. */
    checkAnswer(value: number, isCorrect: boolean) {
      submitAnswer(value, isCorrect);
      if (isCorrect) {
        advanceProblem();
      }
    },
    retryProblem: () => dispatchEvent({ type: 'retry' }),
    expireSession: () => dispatchEvent({ type: 'expire' }),
    showSolution() {
      dispatchEvent({ type: 'showSolution' });
      navigation.navigate('Solution', { problem: state.problem });
    },
  };
}

export type Session = ReturnType<typeof useSession>;
