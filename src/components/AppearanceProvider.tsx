import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createLayout, LayoutContext } from '../hooks/useLayout';
import { useSetting } from '../hooks/useSetting';
import { ThemeContext } from '../hooks/useTheme';
import { THEMES } from '../theme/themes';

/** Supplies `useTheme` and `useLayout`. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => createLayout(frame, insets, fontScale),
    [frame, insets, fontScale],
  );
  return (
    <ThemeContext value={THEMES[useSetting('themeId')]}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </ThemeContext>
  );
}
