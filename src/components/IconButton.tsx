import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isInverse?: boolean;
  isDisabled?: boolean;
};

/** The round button of a screen header. */
export function IconButton({
  icon,
  label,
  onPress,
  isInverse = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors, shadows } = useTheme();
  const size = MIN_TARGET_SIZE * useLayout().scale;
  const buttonStyle = {
    width: size,
    height: size,
    backgroundColor: isInverse ? colors.inverseTint : colors.card,
    boxShadow: shadows.card,
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, buttonStyle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isInverse ? colors.onInverse : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.45 },
});
