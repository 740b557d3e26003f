import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentMetrics } from '../hooks/useContentMetrics';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Screen } from './Screen';

type BannerScreenProps = { banner: ReactNode; children: ReactNode };

/** A tab screen: an indigo banner that scrolls with the cards below it. */
export function BannerScreen({ banner, children }: BannerScreenProps) {
  const { colors, shadows } = useTheme();
  const { insets } = useLayout();
  const { edgePadding } = useContentMetrics();
  const bannerStyle = {
    // A tall status bar already provides the space above the title.
    paddingTop: Math.max(SPACING.xs, SPACING.gutter - insets.top / 4),
    backgroundColor: colors.header,
    boxShadow: shadows.raised,
  };

  return (
    <Screen variant="banner">
      <ScrollView bounces={false}>
        <View style={[styles.banner, bannerStyle, edgePadding]}>{banner}</View>
        <View style={[styles.content, edgePadding]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.gap,
    paddingBottom: SPACING.gutter,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  content: { gap: SPACING.gap, paddingVertical: SPACING.gap },
});
