import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TextButtonProps = { label: string; icon: IconName; onPress: () => void };

/** A secondary action inside a card. */
export function TextButton({ label, icon, onPress }: TextButtonProps) {
  const { colors } = useTheme();
  const { hasExtraLargeText } = useLayout();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      {!hasExtraLargeText && <Icon name={icon} color={colors.primaryText} />}
      <Text
        preset="strong"
        color="primaryText"
        fitLineCount={1}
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
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    // The touch target extends into the card's padding.
    marginVertical: -8,
  },
  label: { flexShrink: 1 },
});
