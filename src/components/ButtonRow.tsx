import {
  createContext,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../hooks/useSetting';
import { SPACING } from '../theme/tokens';

export const DEBOUNCE_MS = 300;

export const ButtonRowContext = createContext({ isDebouncing: false });

type ButtonRowProps = {
  children: ReactNode;
  /**
   * Identifies the state that the buttons act on. After it changes, they
   * ignore presses for `DEBOUNCE_MS`, so that the second half of a double tap
   * does not act on the next state.
   */
  stateKey?: string | number;
  /** For a row that appears under a finger that has just pressed another button. */
  isDebouncedOnMount?: boolean;
};

/** A row of buttons, mirrored in the left-handed layout. */
export function ButtonRow({
  children,
  stateKey,
  isDebouncedOnMount = false,
}: ButtonRowProps) {
  const isLeftHanded = useSetting('isLeftHanded');
  const [debouncedKey, setDebouncedKey] = useState(
    isDebouncedOnMount ? null : stateKey,
  );
  const isDebouncing = debouncedKey !== stateKey;
  const context = useMemo(() => ({ isDebouncing }), [isDebouncing]);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedKey(stateKey), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [stateKey]);

  return (
    <View style={[styles.row, isLeftHanded && styles.mirrored]}>
      <ButtonRowContext value={context}>{children}</ButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mirrored: { flexDirection: 'row-reverse' },
});
