import { useEffect, useState } from 'react';
import { formatLocalDate } from '../domain/progress/localDate';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 60000;

/** Returns the local calendar day as yyyy-MM-dd, also across midnight. */
export function useToday(): string {
  const { clock } = useServices();
  const isAppActive = useIsAppActive();
  const [today, setToday] = useState(() => formatLocalDate(clock.getDate()));

  useEffect(() => {
    if (isAppActive) {
      const updateToday = () => setToday(formatLocalDate(clock.getDate()));
      updateToday();
      const interval = setInterval(updateToday, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [clock, isAppActive]);

  return today;
}
