import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentMetrics } from '../hooks/useContentMetrics';
import { SPACING } from '../theme/tokens';

type ResponsiveColumnsProps = { first: ReactNode; second: ReactNode };

/** Two groups of cards: side by side on a wide screen, otherwise stacked. */
export function ResponsiveColumns({ first, second }: ResponsiveColumnsProps) {
  const { hasTwoColumns } = useContentMetrics();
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
