import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentMetrics } from '../hooks/useContentMetrics';
import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/tokens';
import { Screen } from './Screen';

type ScrollScreenProps = {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
};

/** Scrolling content between a fixed header and an optional fixed footer. */
export function ScrollScreen({
  header,
  children,
  footer,
  scrollRef,
}: ScrollScreenProps) {
  const paddingHorizontal = useContentMetrics().sideMargin;
  const { spacing, bottomSpacing } = useLayout();
  const barStyle = { paddingHorizontal, paddingVertical: spacing };

  return (
    <Screen>
      <View style={barStyle}>{header}</View>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[barStyle, { paddingBottom: bottomSpacing }]}>
          {footer}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingBottom: SPACING.gutter },
});
