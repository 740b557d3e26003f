import { useMemo } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const FRAME_MS = 1000 / 60;
const EASE_OUT = Easing.out(Easing.quad);

/**
 * An ease-out of `durationMs` without its first frame. Reanimated draws that
 * frame at or near progress 0, which would add a frame of touch latency.
 */
function createTiming(durationMs: number) {
  'worklet';
  const skippedFraction = FRAME_MS / Math.max(FRAME_MS, durationMs);
  return {
    duration: durationMs * (1 - skippedFraction),
    easing: (fraction: number) => {
      'worklet';
      return EASE_OUT(skippedFraction + fraction * (1 - skippedFraction));
    },
  };
}

/**
 * The drawn positions of a column's beads, and the worklets that change them.
 * The five offsets animate as one value, so the beads keep their order in
 * every frame and cannot overlap.
 */
export function useBeadOffsets(initialOffsets: number[]) {
  const offsets = useSharedValue(initialOffsets);
  const pendingOffsets = useSharedValue<number[] | null>(null);

  return useMemo(() => {
    function applyPendingOffsets() {
      'worklet';
      const newOffsets = pendingOffsets.get();
      if (newOffsets) {
        pendingOffsets.set(null);
        offsets.set(newOffsets);
      }
    }

    /**
     * Reanimated commits the view tree after each event that changes a style.
     * Writing in the frame callback makes that one commit for all fingers.
     */
    function scheduleOffsets(newOffsets: number[]) {
      'worklet';
      pendingOffsets.set(newOffsets);
      requestAnimationFrame(applyPendingOffsets);
    }

    function animateOffsets(newOffsets: number[], durationMs: number) {
      'worklet';
      pendingOffsets.set(null);
      offsets.set(withTiming(newOffsets, createTiming(durationMs)));
    }

    return { offsets, scheduleOffsets, animateOffsets };
  }, [offsets, pendingOffsets]);
}
