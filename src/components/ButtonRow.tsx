import { StyleSheet, View } from 'react-native';
import { useSetting } from '../hooks/useSetting';
import { SPACING } from '../theme/tokens';
import { PressDebounce, type PressDebounceProps } from './PressDebounce';

type ButtonRowProps = PressDebounceProps & {
  /** Moves a button that does not fit to a new line, instead of shrinking all. */
  isWrapping?: boolean;
};

/** A debounced row of buttons, mirrored in the left-handed layout. */
export function ButtonRow({ isWrapping, ...props }: ButtonRowProps) {
  const isLeftHanded = useSetting('isLeftHanded');
  return (
    <View
      style={[
        styles.row,
        isLeftHanded && styles.mirrored,
        isWrapping && styles.wrapping,
      ]}
    >
      <PressDebounce {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  mirrored: { flexDirection: 'row-reverse' },
});
