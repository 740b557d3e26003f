import { StyleSheet, View } from 'react-native';
import { useSetting } from '../hooks/useSetting';
import { SPACING } from '../theme/tokens';
import { PressDebounce, type PressDebounceProps } from './PressDebounce';

/** A debounced row of buttons, mirrored in the left-handed layout. */
export function ButtonRow(props: PressDebounceProps) {
  const isLeftHanded = useSetting('isLeftHanded');
  return (
    <View style={[styles.row, isLeftHanded && styles.mirrored]}>
      <PressDebounce {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mirrored: { flexDirection: 'row-reverse' },
});
