import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import {
  OPERATION_NAMES,
  TECHNIQUE_NAMES,
} from '../../content/explanations/names';
import {
  type AccuracyStat,
  MIN_TECHNIQUE_ANSWER_COUNT,
} from '../../domain/progress/accuracyStats';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { createDrillPlan } from '../../domain/sessions/drillPlan';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ColorRole } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';

const DETAIL = 'Right first time';

function getBarColor(accuracy: number): ColorRole {
  if (accuracy >= 90) {
    return 'success';
  }
  return accuracy >= 70 ? 'primary' : 'warning';
}

function AccuracyRow({ name, stat }: { name: string; stat: AccuracyStat }) {
  const { accuracy } = stat;
  return (
    <View accessible style={styles.row}>
      <CardHeading
        preset="strong"
        title={name}
        detail={accuracy === null ? 'Not tried yet' : `${accuracy}%`}
      />
      <ProgressBar
        fraction={(accuracy ?? 0) / 100}
        color={getBarColor(accuracy ?? 0)}
      />
    </View>
  );
}

export function TechniquesCard({ summary }: { summary: ProgressSummary }) {
  const navigation = useStackNavigation();
  const { techniques, weakestTechnique } = summary;
  return (
    <Card>
      <CardHeading title="Your techniques" detail={DETAIL} />
      {techniques.map(stat => (
        <AccuracyRow
          key={stat.technique}
          name={TECHNIQUE_NAMES[stat.technique]}
          stat={stat}
        />
      ))}
      {weakestTechnique ? (
        <Button
          label={`Practise ${TECHNIQUE_NAMES[
            weakestTechnique.technique
          ].toLowerCase()}`}
          maxLineCount={2}
          style={styles.action}
          onPress={() =>
            navigation.navigate('Session', {
              plan: createDrillPlan(weakestTechnique),
            })
          }
        />
      ) : (
        <Text preset="caption" color="mutedText" style={styles.action}>
          {`After ${MIN_TECHNIQUE_ANSWER_COUNT} sums with one technique, Pachi can suggest what to practise.`}
        </Text>
      )}
    </Card>
  );
}

export function OperationsCard({ summary }: { summary: ProgressSummary }) {
  return (
    <Card>
      <CardHeading title="Your operations" detail={DETAIL} />
      {summary.operations.map(stat => (
        <AccuracyRow
          key={stat.operation}
          name={OPERATION_NAMES[stat.operation]}
          stat={stat}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  action: { marginTop: SPACING.sm },
});
