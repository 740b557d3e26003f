import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useSetting } from '../hooks/useSetting';
import { SPACING } from '../theme/tokens';
import { getCardPadding } from './Card';
import { Screen } from './Screen';

const PORTRAIT_KEYPAD_HEIGHT_FRACTION = 0.41;
const MAX_KEYPAD_HEIGHT = 460;

/** Returns the width available inside a `Card` in the display area. */
export function useDisplayWidth(): number {
  const layout = useLayout();
  const areaWidth = layout.isLandscape ? layout.width / 2 : layout.width;
  return areaWidth - 2 * (SPACING.gutter + getCardPadding(layout));
}

type KeypadLayoutProps = {
  header: ReactNode;
  /** The display. It scrolls if it is taller than its area. */
  children: ReactNode;
  keypad: ReactNode;
  controls: ReactNode;
};

/** A display above a keypad in portrait, and beside it in landscape. */
export function KeypadLayout({
  header,
  children,
  keypad,
  controls,
}: KeypadLayoutProps) {
  const { height, isLandscape, spacing, bottomSpacing } = useLayout();
  const isLeftHanded = useSetting('isLeftHanded');
  const keypadHeight = Math.min(
    isLandscape ? height : height * PORTRAIT_KEYPAD_HEIGHT_FRACTION,
    MAX_KEYPAD_HEIGHT,
  );

  return (
    <Screen>
      <View
        style={[
          styles.fill,
          { paddingTop: spacing, paddingBottom: bottomSpacing },
          isLandscape && (isLeftHanded ? styles.mirroredRow : styles.row),
        ]}
      >
        <View style={styles.fill}>
          <View style={styles.gutter}>{header}</View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.gutter, styles.display]}
          >
            {children}
          </ScrollView>
        </View>
        <View style={isLandscape && styles.inputColumn}>
          <View style={[styles.gutter, styles.input, { gap: spacing }]}>
            <View style={[styles.keypad, { height: keypadHeight }]}>
              {keypad}
            </View>
            {controls}
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  mirroredRow: { flexDirection: 'row-reverse' },
  gutter: { paddingHorizontal: SPACING.gutter },
  display: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.gap,
  },
  inputColumn: { flex: 1, justifyContent: 'center' },
  input: { flexShrink: 1 },
  keypad: { flexShrink: 1 },
});
