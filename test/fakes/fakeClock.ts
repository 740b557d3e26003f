import type { Clock } from '../../src/services/types';

/** Follows Jest's fake timers. */
export function createFakeClock() {
  let stallOffsetMs = 0;
  const clock: Clock = {
    getMonotonicMs: () => performance.now() + stallOffsetMs,
    getDate: () => new Date(),
  };
  return {
    ...clock,
    /** Passes time without running any timer, as a blocked JS thread does. */
    simulateStall(durationMs: number) {
      stallOffsetMs += durationMs;
    },
  };
}
