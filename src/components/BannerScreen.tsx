import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentMetrics } from '../hooks/useContentMetrics';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Screen } from './Screen';

type BannerScreenProps = { banner: ReactNode; children: ReactNode };

/** A tab screen: an indigo banner that scrolls with the cards below it. */
export function BannerScreen({ banner, children }: BannerScreenProps) {
  const { colors, shadows } = useTheme();
  const { edgePadding } = useContentMetrics();
  const bannerStyle = {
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
    paddingTop: SPACING.gutter,
    paddingBottom: 20,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  content: { gap: SPACING.gap, paddingVertical: SPACING.gutter },
});
