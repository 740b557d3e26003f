import { useEffect, useEffectEvent, useState } from 'react';
import {
  advanceTimeline,
  type Cue,
  type TimelinePosition,
} from '../../domain/sessions/timeline';
import { useServices } from '../../hooks/useServices';

/** Plays `cues` once from mount, checking the clock on every frame. */
export function useTimeline(
  cues: readonly Cue[],
  onFinish: () => void,
): Cue | undefined {
  const { clock } = useServices();
  const [cueIndex, setCueIndex] = useState(0);
  const finishTimeline = useEffectEvent(onFinish);

  useEffect(() => {
    let position: TimelinePosition = {
      cueIndex: 0,
      onsetMs: clock.getMonotonicMs(),
    };
    function handleFrame() {
      position = advanceTimeline(cues, position, clock.getMonotonicMs());
      if (position.cueIndex < cues.length) {
        setCueIndex(position.cueIndex);
        frameId = requestAnimationFrame(handleFrame);
      } else {
        finishTimeline();
      }
    }
    let frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [clock, cues]);

  return cues[cueIndex];
}
