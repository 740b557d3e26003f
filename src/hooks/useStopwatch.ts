import { useCallback, useLayoutEffect, useRef } from 'react';
import { useServices } from './useServices';

/**
 * Returns a stable function that gives the monotonic time, in milliseconds,
 * that has elapsed while `isRunning`. It causes no render.
 */
export function useStopwatch(isRunning: boolean): () => number {
  const { clock } = useServices();
  const accumulatedMs = useRef(0);
  const runStartMs = useRef<number | null>(null);

  const getElapsedMs = useCallback(
    () =>
      accumulatedMs.current +
      (runStartMs.current === null
        ? 0
        : clock.getMonotonicMs() - runStartMs.current),
    [clock],
  );

  useLayoutEffect(() => {
    if (isRunning) {
      runStartMs.current = clock.getMonotonicMs();
      return () => {
        accumulatedMs.current = getElapsedMs();
        runStartMs.current = null;
      };
    }
  }, [clock, isRunning, getElapsedMs]);

  return getElapsedMs;
}
