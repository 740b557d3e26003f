import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';

function FocusedStatusBar({ isOverDark }: { isOverDark: boolean }) {
  return useIsFocused() ? (
    <StatusBar barStyle={isOverDark ? 'light-content' : 'dark-content'} />
  ) : null;
}

type ScreenProps = {
  children: ReactNode;
  /**
   * 'inverse' has the dark background. 'banner' is indigo under the status bar
   * and leaves the side and bottom insets to its content.
   */
  variant?: 'plain' | 'inverse' | 'banner';
};

/** The root of every screen: background, safe area and status bar style. */
export function Screen({ children, variant = 'plain' }: ScreenProps) {
  const { colors, isDark } = useTheme();
  const { insets } = useLayout();
  const backgroundColor =
    variant === 'inverse' ? colors.inverse : colors.background;
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor },
        variant !== 'banner' && insetStyle,
      ]}
    >
      <FocusedStatusBar isOverDark={isDark || variant !== 'plain'} />
      {variant === 'banner' && (
        <View style={{ height: insets.top, backgroundColor: colors.header }} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
