import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Layout, useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import type { ColorRole } from '../theme/palettes';
import {
  BUTTON_HEIGHT,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../theme/tokens';
import { getFontSize, LINE_HEIGHT_RATIO } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', shadow: 'raised' },
  secondary: { background: 'card', foreground: 'primaryText', shadow: 'card' },
  tinted: { background: 'primaryTint', foreground: 'primaryText' },
  danger: { background: 'errorText', foreground: 'card' },
  disabled: { background: 'track', foreground: 'mutedText' },
} as const;

type VariantSpec = {
  background: ColorRole;
  foreground: ColorRole;
  shadow?: 'card' | 'raised';
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  /** Shows `icon` alone; `label` remains the accessible name. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `ButtonRow`. */
  isWide?: boolean;
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
};

export function getButtonHeight(layout: Layout): number {
  const { isCompact, scale } = layout;
  const labelHeight = getFontSize('button', layout) * LINE_HEIGHT_RATIO;
  return Math.max(
    (isCompact ? MIN_TARGET_SIZE : BUTTON_HEIGHT) * scale,
    Math.ceil(labelHeight) + SPACING.xs,
  );
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconOnly = false,
  isDisabled = false,
  isWide = false,
  maxLineCount = 1,
  style,
}: ButtonProps) {
  const { colors, shadows } = useTheme();
  const layout = useLayout();
  const height = getButtonHeight(layout);
  // Large text takes the width of the icon and of part of the padding.
  const { hasLargeText } = layout;
  const { background, foreground, shadow }: VariantSpec =
    VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        {
          minHeight: height,
          minWidth: height,
          backgroundColor: colors[background],
          boxShadow: shadow && shadows[shadow],
        },
        !isIconOnly &&
          (layout.isCompact || hasLargeText
            ? styles.compactPadding
            : styles.padding),
        isWide && styles.wide,
        style,
      ]}
    >
      {icon && (isIconOnly || !hasLargeText) && (
        <Icon name={icon} color={colors[foreground]} />
      )}
      {!isIconOnly && (
        <Text
          preset="button"
          color={foreground}
          isCentered
          fitLineCount={maxLineCount}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
  },
  padding: { paddingHorizontal: 20 },
  compactPadding: { paddingHorizontal: SPACING.gap },
  wide: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
