import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorRole } from '../theme/palettes';
import { RADIUS } from '../theme/tokens';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
  trackColor?: ColorRole;
  style?: StyleProp<ViewStyle>;
};

/** Decorative: adjacent text always states the same figure. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'track',
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const width = `${Math.min(1, fraction) * 100}%` as const;
  return (
    <View
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
