import { useEffect, useMemo, useState } from 'react';
import { useAbacus } from '../../components/abacus/useAbacus';
import { useMovePlayback } from '../../components/abacus/useMovePlayback';
import type { Problem } from '../../domain/problems/types';
import { getFinalValue } from '../../domain/solver/createStep';
import { solveProblem } from '../../domain/solver/solveProblem';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** The time for reading a step's text during continuous play, after its last move. */
const READING_DELAY_MS = 2000;

/** 'stepping' animates the current step only; 'playing' continues to the end. */
type ViewerMode = 'stepping' | 'playing' | 'paused';

/** Steps through the solution of `problem`. The page after the last step is the result. */
export function useStepViewer(problem: Problem) {
  const controller = useAbacus();
  const isAppActive = useIsAppActive();
  const steps = useMemo(() => solveProblem(problem), [problem]);
  const [pageIndex, setPageIndex] = useState(0);
  const [mode, setMode] = useState<ViewerMode>('stepping');
  const [isStepFinished, setIsStepFinished] = useState(false);
  const step = steps[pageIndex] ?? null;
  const isPlaying = mode === 'playing' && step !== null;
  const sequence = useMemo(
    () => step ?? { startValue: getFinalValue(steps), moves: [] },
    [step, steps],
  );

  const playback = useMovePlayback({
    controller,
    sequence,
    isPaused: mode === 'paused' || !isAppActive,
    onFinish: () => setIsStepFinished(true),
  });

  function openPage(newPageIndex: number, newMode: ViewerMode) {
    setPageIndex(newPageIndex);
    setMode(newMode);
    setIsStepFinished(false);
  }

  useEffect(() => {
    if (isPlaying && isStepFinished && isAppActive) {
      const timeout = setTimeout(
        () => openPage(pageIndex + 1, 'playing'),
        READING_DELAY_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [isPlaying, isStepFinished, isAppActive, pageIndex]);

  function startPlaying() {
    if (step === null) {
      openPage(0, 'playing');
    } else if (isStepFinished) {
      openPage(pageIndex + 1, 'playing');
    } else {
      setMode('playing');
    }
  }

  return {
    controller,
    /** `null` on the result page. */
    step,
    pageIndex,
    pageCount: steps.length + 1,
    isPlaying,
    ...playback,
    startPlaying,
    pausePlaying: () => setMode('paused'),
    openPreviousPage: () => openPage(pageIndex - 1, 'stepping'),
    openNextPage: () => openPage(pageIndex + 1, 'stepping'),
  };
}
