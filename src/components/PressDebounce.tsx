import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, useEffect, useState } from 'react';

export const DEBOUNCE_MS = 300;

export const IsDebouncingContext = createContext(false);

export type PressDebounceProps = {
  children: ReactNode;
  /** Identifies the state that the controls act on. */
  stateKey?: string | number;
  /** For controls that appear under a finger that has just pressed another. */
  isDebouncedOnMount?: boolean;
};

/**
 * Makes its controls ignore presses for `DEBOUNCE_MS` after `stateKey` changes
 * or their screen regains focus, so that the second half of a double tap does
 * not act on the next state or on the screen below.
 */
export function PressDebounce({
  children,
  stateKey,
  isDebouncedOnMount = false,
}: PressDebounceProps) {
  const key = `${useIsFocused()}-${stateKey}`;
  const [debouncedKey, setDebouncedKey] = useState(
    isDebouncedOnMount ? null : key,
  );

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedKey(key), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [key]);

  return (
    <IsDebouncingContext value={debouncedKey !== key}>
      {children}
    </IsDebouncingContext>
  );
}
