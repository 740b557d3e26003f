import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { formatSeconds } from '../../content/sessionText';
import { formatNumber } from '../../domain/formatNumber';
import { formatProblem } from '../../domain/problems/formatProblem';
import type { ProblemRecord } from '../../domain/sessions/result';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';

const VERDICTS = {
  correct: { text: 'Right', icon: 'check-circle', color: 'successText' },
  assisted: {
    text: 'Right, with help',
    icon: 'check-circle',
    color: 'successText',
  },
  retried: {
    text: 'Right after a retry',
    icon: 'refresh-circle',
    color: 'rewardText',
  },
  missed: { text: 'Missed', icon: 'close-circle', color: 'errorText' },
  skipped: { text: 'Skipped', icon: 'skip-next-circle', color: 'errorText' },
} as const;

function getVerdict({ outcome, wrongValues, wasSolutionShown }: ProblemRecord) {
  const hasWrongAttempt = wrongValues.length > 0;
  if (outcome === 'skipped') {
    return hasWrongAttempt ? VERDICTS.missed : VERDICTS.skipped;
  }
  if (hasWrongAttempt) {
    return VERDICTS.retried;
  }
  return wasSolutionShown ? VERDICTS.assisted : VERDICTS.correct;
}

export function ReviewCard({ record }: { record: ProblemRecord }) {
  const { problem, outcome, wrongValues, durationMs } = record;
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const navigation = useStackNavigation();
  const verdict = getVerdict(record);
  const answer = formatNumber(problem.answer);
  const cardStyle =
    outcome === 'skipped'
      ? { backgroundColor: colors.errorTint, borderColor: colors.errorOutline }
      : { borderColor: colors.card };

  return (
    <Card testID="review-card" style={[styles.card, cardStyle]}>
      <View accessible style={styles.text}>
        <Text preset="titleLarge">
          {problem.operands.length === 1
            ? answer
            : `${formatProblem(problem)} = ${answer}`}
        </Text>
        {wrongValues.length > 0 && (
          <Text preset="bodySmall" color="mutedText">
            {`You tried ${wrongValues
              .map(value => formatNumber(value))
              .join(', then ')}`}
          </Text>
        )}
      </View>
      <View style={[styles.footer, hasLargeText && styles.wrapping]}>
        <View style={styles.verdict}>
          <Icon name={verdict.icon} color={colors[verdict.color]} size={18} />
          <Text
            preset="captionStrong"
            color={verdict.color}
            style={styles.verdictText}
          >
            {`${verdict.text} · ${formatSeconds(durationMs)}`}
          </Text>
        </View>
        <TextButton
          label="Show me"
          icon="play-circle"
          onPress={() => navigation.navigate('Solution', { problem })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, borderWidth: 2 },
  text: { flexGrow: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  verdict: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  verdictText: { flexShrink: 1 },
});
