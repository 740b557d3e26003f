import { useEffect, useEffectEvent } from 'react';
import type { AbacusController } from '../../../components/abacus/abacusController';
import { useAbacusValue } from '../../../components/abacus/useAbacus';
import { isAcceptedValue } from '../../../domain/problems/acceptedValues';
import { AUTO_CHECK_DELAY_MS } from '../../../domain/sessions/problemSource';
import type { Session } from '../useSession';

/**
 * Accepts the answer once the beads have shown it for `AUTO_CHECK_DELAY_MS`.
 * The check is decided when the timeout is set, so a stalled JS thread can
 * neither accept an answer after the expiry nor lose one before it.
 */
export function useAutoCheck(session: Session, controller: AbacusController) {
  const { problem, problemIndex, isRunning, getElapsedMs } = session;
  const durationMs = session.plan.setup.durationSec * 1000;
  // No answer is 0, so 0 stands for every value that is not accepted.
  const acceptedValue = useAbacusValue(controller, value =>
    isAcceptedValue(problem, value) ? value : 0,
  );
  const acceptAnswer = useEffectEvent(() =>
    session.checkAnswer(acceptedValue, true),
  );

  useEffect(() => {
    const isInTime = getElapsedMs() + AUTO_CHECK_DELAY_MS <= durationMs;
    if (isRunning && acceptedValue !== 0 && isInTime) {
      const timeout = setTimeout(() => acceptAnswer(), AUTO_CHECK_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [acceptedValue, problemIndex, isRunning, durationMs, getElapsedMs]);
}
