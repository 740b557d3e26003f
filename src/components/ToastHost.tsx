import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  error: { icon: 'alert-circle', color: 'errorText' },
  success: { icon: 'check-circle', color: 'successText' },
} as const;

type Tone = keyof typeof TONES;

export function showToast(tone: Tone, message: string): void {
  Toast.show({ type: tone, text1: message });
}

function ToastView({ tone, message }: { tone: Tone; message?: string }) {
  const { colors, shadows } = useTheme();
  useAnnouncement(message ?? null);
  const { icon, color } = TONES[tone];
  const toastStyle = {
    backgroundColor: colors.card,
    borderColor: colors[color],
    boxShadow: shadows.raised,
  };
  return (
    <View style={[styles.toast, toastStyle]}>
      <Icon name={icon} color={colors[color]} />
      <Text preset="strong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  error: ({ text1, isVisible }) =>
    isVisible && <ToastView tone="error" message={text1} />,
  success: ({ text1, isVisible }) =>
    isVisible && <ToastView tone="success" message={text1} />,
};

/** A toast appears in the host that was mounted last. */
export function ToastHost() {
  const { insets } = useLayout();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
