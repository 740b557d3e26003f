import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useSetting } from '../hooks/useSetting';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';

/** The top row of an abacus screen, mirrored in the left-handed layout. */
export function HeaderRow({ children }: { children: ReactNode }) {
  const isLeftHanded = useSetting('isLeftHanded');
  const minHeight = MIN_TARGET_SIZE * useLayout().scale;
  return (
    <View style={[styles.row, isLeftHanded && styles.mirrored, { minHeight }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  mirrored: { flexDirection: 'row-reverse' },
});
