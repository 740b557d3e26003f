import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/tokens';

type CenteredScrollViewProps = { backgroundColor: string; children: ReactNode };

/** Fills the window and centers `children` in the safe area, scrolling if needed. */
export function CenteredScrollView({
  backgroundColor,
  children,
}: CenteredScrollViewProps) {
  const { insets } = useLayout();
  const insetStyle = {
    paddingTop: insets.top + SPACING.gutter,
    paddingBottom: insets.bottom + SPACING.gutter,
  };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ backgroundColor }}
      contentContainerStyle={[styles.content, insetStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
