import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BeadPattern } from '../../components/abacus/BeadPattern';
import { Card, getCardPadding } from '../../components/Card';
import { ProblemText } from '../../components/ProblemText';
import { Text } from '../../components/Text';
import { createRandom } from '../../domain/random';
import { generateSetupProblem } from '../../domain/sessions/problemSource';
import { isReadingDrill } from '../../domain/sessions/setupRules';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import type { SetupFormProps } from './ChoiceCard';

const MAX_SAMPLE_OPERAND_COUNT = 5;

/** Shows a problem generated from the current choices. */
export function SampleCard({ mode, setup }: Omit<SetupFormProps, 'onChange'>) {
  const { colors } = useTheme();
  const layout = useLayout();
  const columnCount = useSetting('columnCount');
  const [seed] = useState(useServices().createSeed);
  const problem = useMemo(
    () => generateSetupProblem(mode, setup, columnCount, createRandom(seed)),
    [mode, setup, columnCount, seed],
  );
  const maxWidth = useContentMetrics().columnWidth - 2 * getCardPadding(layout);
  const figureHeight = (layout.isCompact ? 60 : 76) * layout.scale;
  const omittedCount = problem.operands.length - MAX_SAMPLE_OPERAND_COUNT;
  const operands = problem.operands.slice(0, MAX_SAMPLE_OPERAND_COUNT);

  return (
    <Card accessible style={[styles.card, { backgroundColor: colors.inverse }]}>
      <Text preset="label" color="onInverseMuted">
        {omittedCount > 0
          ? 'Problems begin like this'
          : 'Problems look like this'}
      </Text>
      <View style={[styles.figure, { minHeight: figureHeight }]}>
        {isReadingDrill(mode, setup) ? (
          <BeadPattern
            value={problem.answer}
            maxWidth={maxWidth}
            maxHeight={figureHeight}
          />
        ) : (
          <ProblemText
            testID="sample-problem"
            problem={{ ...problem, operands }}
            maxWidth={maxWidth}
            maxSize={figureHeight * 0.62}
            color="onInverse"
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  figure: { alignItems: 'center', justifyContent: 'center' },
});
