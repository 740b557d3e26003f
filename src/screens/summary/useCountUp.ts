import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 600;

/** Counts from 0 to `target` once. With Reduce Motion it starts at `target`. */
export function useCountUp(target: number): number {
  const [count, setCount] = useState(useReducedMotion() ? target : 0);
  const isFinished = count >= target;

  useEffect(() => {
    if (!isFinished) {
      const interval = setInterval(
        () => setCount(previousCount => previousCount + 1),
        DURATION_MS / target,
      );
      return () => clearInterval(interval);
    }
  }, [isFinished, target]);

  return Math.min(count, target);
}
