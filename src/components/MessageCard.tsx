import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import type { Accent } from '../theme/palettes';
import { RADIUS, SPACING } from '../theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const MAX_WIDTH = 380;
/** A lower window omits the icon, so that the buttons stay in view. */
const MIN_HEIGHT_WITH_ICON = 350;

export type MessageCardProps = {
  icon: IconName;
  accent?: Accent;
  title: string;
  message?: string;
  /** The buttons, stacked, and any other content. */
  children: ReactNode;
};

/** The card of a dialog, an empty state or an error. */
export function MessageCard({
  icon,
  accent = 'indigo',
  title,
  message,
  children,
}: MessageCardProps) {
  const { isCompact, height, scale } = useLayout();
  const padding = isCompact ? SPACING.gutter : SPACING.lg;
  const cardStyle = {
    maxWidth: MAX_WIDTH * scale,
    paddingHorizontal: padding,
    paddingVertical: padding,
  };
  return (
    // A flattened card would be painted over a child with a negative zIndex.
    <Card collapsable={false} style={[styles.card, cardStyle]}>
      <View style={styles.heading}>
        {height >= MIN_HEIGHT_WITH_ICON && (
          <IconTile
            icon={icon}
            accent={accent}
            size={isCompact ? 48 : 68}
            isRound
          />
        )}
        <Text preset="titleLarge" role="heading" isCentered>
          {title}
        </Text>
        {message && (
          <Text color="mutedText" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.gap,
    borderRadius: RADIUS.header,
  },
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
});
