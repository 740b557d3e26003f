import { useEffect, useEffectEvent, useState } from 'react';
import { applyMove, type BeadMove } from '../../domain/abacus/beadMove';
import { countSimultaneousMoves } from '../../domain/solver/simultaneousMoves';
import { useFeedback } from '../../hooks/useFeedback';
import type { AbacusController } from './abacusController';

export const MOVE_INTERVAL_MS = 800;
const MOVE_ANIMATION_MS = 280;

type MoveSequence = { startValue: number; moves: readonly BeadMove[] };

type PlaybackOptions = {
  controller: AbacusController;
  /** A new object restarts the playback; `null` leaves the abacus alone. */
  sequence: MoveSequence | null;
  isPaused?: boolean;
  /** Called one interval after the last move. */
  onFinish: () => void;
};

function getValueAfter(sequence: MoveSequence, moveCount: number): number {
  return sequence.moves
    .slice(0, moveCount)
    .reduce(applyMove, sequence.startValue);
}

/** Animates the moves of `sequence` one at a time, and a pinch as one. */
export function useMovePlayback({
  controller,
  sequence,
  isPaused = false,
  onFinish,
}: PlaybackOptions) {
  const feedback = useFeedback();
  const [position, setPosition] = useState({ sequence, playedCount: 0 });
  if (position.sequence !== sequence) {
    setPosition({ sequence, playedCount: 0 });
  }
  const { playedCount } = position;
  const nextCount =
    playedCount + countSimultaneousMoves(sequence?.moves ?? [], playedCount);

  const advancePlayback = useEffectEvent(() => {
    if (sequence && nextCount > playedCount) {
      controller.setValue(
        getValueAfter(sequence, nextCount),
        MOVE_ANIMATION_MS,
      );
      feedback.playClick();
      setPosition({ sequence, playedCount: nextCount });
    } else {
      onFinish();
    }
  });

  useEffect(() => {
    if (sequence) {
      controller.setValue(sequence.startValue);
    }
  }, [controller, sequence]);

  useEffect(() => {
    if (sequence && !isPaused) {
      const timeout = setTimeout(() => advancePlayback(), MOVE_INTERVAL_MS);
      return () => clearTimeout(timeout);
    }
  }, [sequence, playedCount, isPaused]);

  return {
    /** The index of the move that plays next. */
    moveIndex: playedCount,
    /** The value after that move, for `AbacusOptions.targetValue`. */
    targetValue: sequence && getValueAfter(sequence, nextCount),
  };
}
