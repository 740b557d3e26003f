import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Layout, useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/tokens';
import type { TextPreset } from '../theme/typography';
import { Card } from './Card';
import { RichText } from './RichText';
import { Text } from './Text';

/** Returns the largest font size of a problem on a `StepCard`. */
export function useStepProblemSize(): number {
  const { isCompact, isLandscape, scale } = useLayout();
  const compactSize = isLandscape ? 30 : 20;
  return isCompact ? compactSize : 42 * scale;
}

function getTextPreset(layout: Layout, isTextLarge: boolean): TextPreset {
  if (layout.isCompact) {
    return 'bodySmall';
  }
  if (layout.isTablet && layout.isLandscape) {
    return 'bodyExtraLarge';
  }
  return isTextLarge ? 'bodyLarge' : 'body';
}

type StepCardProps = {
  heading: string;
  /** The problem or number. On a small phone it shares a line with the heading. */
  figure?: ReactNode;
  /** May contain `**` emphasis. */
  text: string;
  /** What the screen reader announces, in place of `text`. */
  announcement?: string;
  /** Enlarges `text`, except in a compact layout. For a card that holds little else. */
  isTextLarge?: boolean;
  /** Shown below the text, such as `MoveChips`. */
  children?: ReactNode;
};

/** The explanation of one step of a solution or a lesson. */
export function StepCard({
  heading,
  figure,
  text,
  announcement = text,
  isTextLarge = false,
  children,
}: StepCardProps) {
  const layout = useLayout();
  const { isCompact, isLandscape } = layout;
  const isHeaderInline = isCompact && !isLandscape;
  useAnnouncement(announcement);
  return (
    <Card
      style={[
        styles.card,
        isCompact && styles.compact,
        isLandscape &&
          (layout.isTablet ? styles.tabletLandscape : styles.landscape),
      ]}
    >
      <View style={isHeaderInline ? styles.inlineHeader : styles.header}>
        <Text preset="label" color="mutedText" role="heading">
          {heading}
        </Text>
        {figure}
      </View>
      <RichText preset={getTextPreset(layout, isTextLarge)}>{text}</RichText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { gap: 6 },
  inlineHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  landscape: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  tabletLandscape: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  compact: { gap: 2, paddingVertical: SPACING.sm },
});
