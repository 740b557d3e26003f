import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type SwitchRowProps = {
  icon: IconName;
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A labelled switch whose touch target is the whole row. */
export function SwitchRow({
  icon,
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon name={icon} color={colors.primaryText} />
      <View style={styles.text}>
        <Text preset="strong">{label}</Text>
        {description && (
          <Text preset="caption" color="mutedText">
            {description}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? colors.primary : colors.outline },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.onPrimary },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 48,
  },
  text: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
