import { StyleSheet, View } from 'react-native';
import { listBadges } from '../content/badges';
import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Entrance } from './Entrance';
import { Medal } from './Medal';
import { Text } from './Text';

/** One card for each newly earned badge. */
export function NewBadges({ badgeIds }: { badgeIds: readonly string[] }) {
  const { colors } = useTheme();
  const cardStyle = {
    backgroundColor: colors.rewardTint,
    borderColor: colors.timerTint,
  };

  return listBadges(badgeIds).map(badge => (
    <Entrance key={badge.id}>
      <Card accessible style={[styles.card, cardStyle]}>
        <Medal icon={badge.icon} accent={badge.accent} size={56} />
        <View style={styles.text}>
          <Text preset="label" color="rewardText">
            New badge
          </Text>
          <Text preset="title">{badge.title}</Text>
          <Text preset="caption" color="mutedText">
            {badge.conditionText}
          </Text>
        </View>
      </Card>
    </Entrance>
  ));
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    borderWidth: 2,
  },
  text: { flex: 1 },
});
