import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primaryText' },
  success: { background: 'successTint', foreground: 'successText' },
  reward: { background: 'rewardTint', foreground: 'rewardText' },
  header: { background: 'headerTint', foreground: 'onHeader' },
} as const;

type ChipProps = {
  text: string;
  /** The accessible name, if `text` does not read well aloud. */
  label?: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
};

export function Chip({ text, label, icon, tone = 'tinted' }: ChipProps) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.chip,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && <Icon name={icon} color={colors[foreground]} size={15} />}
      <Text
        preset="captionStrong"
        color={foreground}
        aria-label={label}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  compact: { paddingHorizontal: SPACING.sm, paddingVertical: 3 },
  text: { flexShrink: 1 },
});
