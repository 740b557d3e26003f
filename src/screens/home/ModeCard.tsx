import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { Accent } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';

type ModeCardProps = {
  testID: string;
  icon: IconName;
  accent: Accent;
  title: string;
  caption: string;
  onPress: () => void;
};

export function ModeCard({
  icon,
  accent,
  title,
  caption,
  ...touchableProps
}: ModeCardProps) {
  const { isCompact, isLandscape } = useLayout();
  const isRow = isCompact && isLandscape;
  return (
    <TouchableCard
      label={title}
      accessibilityHint={caption}
      style={[styles.card, isRow && styles.row]}
      {...touchableProps}
    >
      <IconTile icon={icon} accent={accent} />
      <View style={isRow && styles.rowText}>
        <Text preset="title" fitLineCount={1}>
          {title}
        </Text>
        {!isRow && (
          <Text preset="caption" color="mutedText">
            {caption}
          </Text>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: SPACING.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  rowText: { flex: 1 },
});
