import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RadioRowProps = {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a list whose labels are too long for a `SegmentedControl`. */
export function RadioRow({
  label,
  description,
  isSelected,
  onPress,
}: RadioRowProps) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primaryTint : colors.inset;
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { backgroundColor }]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.primaryText : colors.outline}
      />
      <View style={styles.text}>
        <Text preset="strong">{label}</Text>
        {description && (
          <Text preset="caption" color="mutedText">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
