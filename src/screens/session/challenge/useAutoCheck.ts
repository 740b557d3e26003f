import { useEffect, useEffectEvent, useRef } from 'react';
import type { AbacusController } from '../../../components/abacus/abacusController';
import { useAbacusValue } from '../../../components/abacus/useAbacus';
import { isAcceptedValue } from '../../../domain/problems/acceptedValues';
import { AUTO_CHECK_DELAY_MS } from '../../../domain/sessions/problemSource';
import type { Session } from '../useSession';

/**
 * Accepts the answer once the beads have shown it for `AUTO_CHECK_DELAY_MS`.
 * A check is scheduled only if it falls due by the expiry. Returns a function
 * that runs the pending check at once, because after a stall of the JS thread
 * the expiry can be noticed before the check's timeout fires.
 */
export function useAutoCheck(
  session: Session,
  controller: AbacusController,
): () => void {
  const { problem, problemIndex, isRunning, getRemainingMs } = session;
  const isPending = useRef(false);
  // No answer is 0, so 0 stands for every value that is not accepted.
  const acceptedValue = useAbacusValue(controller, value =>
    isAcceptedValue(problem, value) ? value : 0,
  );

  function runPendingCheck() {
    if (isPending.current) {
      isPending.current = false;
      session.checkAnswer(acceptedValue, true);
    }
  }
  const handleTimeout = useEffectEvent(runPendingCheck);

  useEffect(() => {
    const isInTime = getRemainingMs() >= AUTO_CHECK_DELAY_MS;
    if (isRunning && acceptedValue !== 0 && isInTime) {
      isPending.current = true;
      const timeout = setTimeout(() => handleTimeout(), AUTO_CHECK_DELAY_MS);
      return () => {
        isPending.current = false;
        clearTimeout(timeout);
      };
    }
  }, [acceptedValue, problemIndex, isRunning, getRemainingMs]);

  return runPendingCheck;
}
