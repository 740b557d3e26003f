import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DEBOUNCE_MS } from './PressDebounce';

/** A function that blocks every touch on the app for `DEBOUNCE_MS`. */
export const BlockTouchesContext = createContext(() => {});

export function TouchBlocker({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (isBlocking) {
      const timeout = setTimeout(() => setIsBlocking(false), DEBOUNCE_MS);
      return () => clearTimeout(timeout);
    }
  }, [isBlocking]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && <View style={styles.overlay} />}
    </BlockTouchesContext>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture handlers receive touches through a view with no background.
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: '#00000001' },
});
