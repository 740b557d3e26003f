import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentMetrics } from '../hooks/useContentMetrics';
import { SPACING } from '../theme/tokens';

const TWO_COLUMN_MIN_WIDTH = 620;

/** Returns whether `ResponsiveColumns` sets two columns, and the width of each. */
export function useColumnMetrics() {
  const { contentWidth } = useContentMetrics();
  const hasTwoColumns = contentWidth >= TWO_COLUMN_MIN_WIDTH;
  const columnWidth = hasTwoColumns
    ? (contentWidth - SPACING.gap) / 2
    : contentWidth;
  return { hasTwoColumns, columnWidth };
}

type ResponsiveColumnsProps = { first: ReactNode; second: ReactNode };

/** Two groups of cards: side by side on a wide screen, otherwise stacked. */
export function ResponsiveColumns({ first, second }: ResponsiveColumnsProps) {
  const { hasTwoColumns } = useColumnMetrics();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={[styles.stack, hasTwoColumns && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
