import type { Clock } from './types';

// React Native provides this global, but no type declaration for it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getDate: () => new Date(),
};
