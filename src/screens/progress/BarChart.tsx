import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 4;

export type Bar = {
  value: number;
  /** Printed above the bar. */
  valueText: string;
  /** Printed below the bar. */
  axisText: string;
  label: string;
};

/** The last bar, the most recent, has the full color. */
export function BarChart({ bars }: { bars: Bar[] }) {
  const { colors } = useTheme();
  const { scale, hasLargeText } = useLayout();
  const maxHeight = MAX_BAR_HEIGHT * scale;
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));

  return (
    <View style={[styles.chart, hasLargeText && styles.spacedChart]}>
      {bars.map(({ value, valueText, axisText, label }, barIndex) => {
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * maxHeight),
          backgroundColor:
            barIndex === bars.length - 1 ? colors.primary : colors.chartBar,
        };
        return (
          <View
            key={barIndex}
            accessible
            aria-label={label}
            style={styles.slot}
          >
            <ChartText text={valueText} />
            <View style={[styles.bar, barStyle]} />
            <ChartText text={axisText} />
          </View>
        );
      })}
    </View>
  );
}

function ChartText({ text }: { text: string }) {
  return (
    <Text preset="captionStrong" color="mutedText" fitLineCount={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  // Large labels fill their slots, and would touch.
  spacedChart: { gap: SPACING.xs },
  slot: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '76%', maxWidth: 56, borderRadius: SPACING.sm },
});
