import { useEffect, useEffectEvent, useState } from 'react';
import type { Session } from '../useSession';

/** Returns the whole seconds left, read from the clock, and calls `onExpire` at 0. */
export function useRemainingSeconds(
  session: Session,
  onExpire: () => void,
): number {
  const { isRunning, getRemainingMs } = session;
  const { durationSec } = session.plan.setup;
  const [remainingSec, setRemainingSec] = useState<number>(durationSec);
  const expireSession = useEffectEvent(onExpire);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout>;
    function readClock() {
      const remainingMs = getRemainingMs();
      setRemainingSec(Math.ceil(remainingMs / 1000));
      if (remainingMs === 0) {
        expireSession();
      } else {
        timeout = setTimeout(readClock, Math.ceil(remainingMs % 1000) || 1000);
      }
    }
    readClock();
    return () => clearTimeout(timeout);
  }, [isRunning, getRemainingMs]);

  return remainingSec;
}
