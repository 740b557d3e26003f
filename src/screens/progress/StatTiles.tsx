import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { fitFontSize, Numeral } from '../../components/Numeral';
import { Text } from '../../components/Text';
import { formatAccuracy } from '../../content/sessionText';
import { formatNumber } from '../../domain/formatNumber';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';

export function StatTiles({ summary }: { summary: ProgressSummary }) {
  const { currentStreakDays, totals, accuracy } = summary;
  const maxSize = 28 * useLayout().scale;
  const valueWidth = useContentMetrics().columnWidth / 3 - 2 * SPACING.gap;
  const tiles = [
    {
      value: formatNumber(currentStreakDays),
      label: currentStreakDays === 1 ? 'day in a row' : 'days in a row',
      color: 'rewardText',
    },
    {
      value: formatNumber(totals.correctCount),
      label: 'solved',
      color: 'primaryText',
    },
    { value: formatAccuracy(accuracy), label: 'right', color: 'successText' },
  ] as const;
  const size = Math.min(
    ...tiles.map(({ value }) => fitFontSize(value, valueWidth, maxSize)),
  );

  return (
    <Grid columnCount={tiles.length}>
      {tiles.map(({ value, label, color }) => (
        <Card
          key={color}
          accessible
          aria-label={`${value} ${label}`}
          style={styles.tile}
        >
          <Numeral size={size} color={color}>
            {value}
          </Numeral>
          <Text preset="caption" color="mutedText" isCentered>
            {label}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.gap,
  },
});
