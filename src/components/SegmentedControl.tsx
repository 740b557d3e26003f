import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Segment<Value> = {
  value: Value;
  /** The accessible name, and the visible text unless `text` or `icon` is set. */
  label: string;
  text?: string;
  icon?: IconName;
};

export type SegmentedControlProps<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  label,
  segments,
  selectedValue,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const minHeight = MIN_TARGET_SIZE * useLayout().scale;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.primaryTint }, style]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        const foreground = isSelected ? 'onPrimary' : 'primaryText';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              { minHeight, borderColor: colors.primaryTint },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            {segment.icon ? (
              <Icon name={segment.icon} color={colors[foreground]} />
            ) : (
              <Text preset="strong" color={foreground} fitLineCount={1}>
                {segment.text ?? segment.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  segment: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // A border, not a margin, so that the inset is part of the touch target.
    borderWidth: 3,
    borderRadius: RADIUS.control,
  },
});
