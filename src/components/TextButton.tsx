import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { CONTROL_MAX_SCALE } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TextButtonProps = { label: string; icon: IconName; onPress: () => void };

/** A secondary action inside a card. */
export function TextButton({ label, icon, onPress }: TextButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={colors.primaryText} />
      <Text
        preset="strong"
        maxScale={CONTROL_MAX_SCALE}
        color="primaryText"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    // The touch target extends into the card's padding.
    marginVertical: -8,
  },
  label: { flexShrink: 1 },
});
