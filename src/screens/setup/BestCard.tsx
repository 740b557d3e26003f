import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { describeChoices, formatAccuracy } from '../../content/sessionText';
import type { SessionSetup } from '../../domain/sessions/setup';
import { selectBest } from '../../store/bestSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

/** The Challenge best for the current choices. */
export function BestCard({ setup }: { setup: SessionSetup }) {
  const best = useAppSelector(state => selectBest(state, setup));
  const { operation, level, durationSec } = setup;
  return (
    <Card accessible style={styles.card}>
      <IconTile icon="trophy" accent="amber" />
      <View style={styles.text}>
        <Text preset="title">
          {best ? `Your best: ${best.solvedCount}` : 'No best yet'}
        </Text>
        <Text preset="caption" color="mutedText">
          {describeChoices({ operation, level, durationSec })}
          {best && ` · ${formatAccuracy(best.accuracy)}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
