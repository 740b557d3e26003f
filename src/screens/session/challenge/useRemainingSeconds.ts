import { useEffect, useEffectEvent, useState } from 'react';
import type { Session } from '../useSession';

/** Returns the whole seconds left, read from the clock, and ends the session at 0. */
export function useRemainingSeconds(session: Session): number {
  const { isRunning, getElapsedMs } = session;
  const { durationSec } = session.plan.setup;
  const [remainingSec, setRemainingSec] = useState<number>(durationSec);
  const expireSession = useEffectEvent(session.expireSession);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout>;
    function readClock() {
      const remainingMs = Math.max(0, durationSec * 1000 - getElapsedMs());
      setRemainingSec(Math.ceil(remainingMs / 1000));
      if (remainingMs === 0) {
        expireSession();
      } else {
        timeout = setTimeout(readClock, Math.ceil(remainingMs % 1000) || 1000);
      }
    }
    readClock();
    return () => clearTimeout(timeout);
  }, [isRunning, durationSec, getElapsedMs]);

  return remainingSec;
}
