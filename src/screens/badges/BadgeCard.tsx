import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Medal } from '../../components/Medal';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDay } from '../../content/formatDay';
import { formatNumber } from '../../domain/formatNumber';
import type { BadgeStatus } from '../../store/badgesSlice';
import { SPACING } from '../../theme/tokens';

type BadgeCardProps = BadgeStatus & { today: string };

export function BadgeCard({
  badge,
  earnedAt,
  progress,
  today,
}: BadgeCardProps) {
  const { current, threshold } = progress;
  const status = earnedAt
    ? `Earned ${formatDay(earnedAt, today)}`
    : `${formatNumber(current)} of ${formatNumber(threshold)}`;

  return (
    <Card
      accessible
      testID={`badge-${badge.id}`}
      aria-label={`${badge.title}. ${badge.conditionText}. ${
        earnedAt ? status : `Not earned, ${status}`
      }`}
      style={styles.card}
    >
      <Medal
        icon={badge.icon}
        accent={earnedAt ? badge.accent : null}
        size={60}
      />
      <View style={styles.text}>
        <Text preset="button" isCentered>
          {badge.title}
        </Text>
        <Text preset="caption" color="mutedText" isCentered>
          {badge.conditionText}
        </Text>
      </View>
      <View style={styles.status}>
        {!earnedAt && (
          <ProgressBar
            fraction={current / threshold}
            color="outline"
            style={styles.bar}
          />
        )}
        <Text
          preset="captionStrong"
          color={earnedAt ? 'successText' : 'mutedText'}
          isCentered
        >
          {status}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: 6 },
  text: { flexGrow: 1 },
  status: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  bar: { flexGrow: 1, minWidth: 28, height: 8 },
});
