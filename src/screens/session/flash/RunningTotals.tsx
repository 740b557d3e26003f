import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Numeral } from '../../../components/Numeral';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../domain/formatNumber';
import { listTerms } from '../../../domain/problems/formatProblem';
import { listRunningTotals } from '../../../domain/problems/operands';
import type { Problem } from '../../../domain/problems/types';
import { useLayout } from '../../../hooks/useLayout';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { TermRow } from '../TermRow';

export function RunningTotals({ problem }: { problem: Problem }) {
  const { colors } = useTheme();
  const size = useLayout().isTablet ? 40 : 24;
  const terms = listTerms(problem);
  const totals = listRunningTotals(problem).map(total => formatNumber(total));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text preset="label" color="mutedText">
          Number
        </Text>
        <Text preset="label" color="mutedText" style={styles.totalHeading}>
          Running total
        </Text>
      </View>
      {terms.map((term, termIndex) => (
        <View
          key={termIndex}
          accessible
          testID="running-total"
          style={[
            styles.row,
            termIndex % 2 === 0 && { backgroundColor: colors.inset },
          ]}
        >
          <TermRow term={term} terms={terms} size={size} />
          <Numeral
            size={size}
            color={termIndex === terms.length - 1 ? 'primaryText' : 'mutedText'}
          >
            {totals[termIndex]}
          </Numeral>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  totalHeading: { flexShrink: 1, textAlign: 'right' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
