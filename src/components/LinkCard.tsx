import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { Accent } from '../theme/palettes';
import { SPACING } from '../theme/tokens';
import { TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type LinkCardProps = {
  icon: IconName;
  accent: Accent;
  title: string;
  caption: string;
  onPress: () => void;
  trailingIcon?: IconName;
  isExpanded?: boolean;
  testID?: string;
};

/** A one-row card that opens something. */
export function LinkCard({
  icon,
  accent,
  title,
  caption,
  onPress,
  trailingIcon = 'chevron-right',
  isExpanded,
  testID,
}: LinkCardProps) {
  const { colors } = useTheme();
  return (
    <TouchableCard
      testID={testID}
      label={title}
      accessibilityHint={caption}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={icon} accent={accent} />
      <View style={styles.text}>
        <Text preset="title">{title}</Text>
        <Text preset="caption" color="mutedText">
          {caption}
        </Text>
      </View>
      <Icon name={trailingIcon} color={colors.outline} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
});
