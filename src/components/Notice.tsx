import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { RichText } from './RichText';
import { Shake } from './Shake';
import { Text } from './Text';

const TONES = {
  error: {
    Container: Shake,
    icon: 'close-circle',
    text: 'errorText',
    background: 'errorTint',
    border: 'errorOutline',
  },
  success: {
    Container: Entrance,
    icon: 'check-circle',
    text: 'successText',
    background: 'successTint',
    border: 'successTint',
  },
} as const;

type NoticeProps = {
  tone: keyof typeof TONES;
  title: string;
  /** May contain `**` emphasis. */
  message?: string;
  children?: ReactNode;
};

/** A result card. It is announced to the screen reader when it appears. */
export function Notice({ tone, title, message, children }: NoticeProps) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { Container, icon, text, background, border } = TONES[tone];
  useAnnouncement(message ? `${title}. ${message}` : title);
  const cardStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border],
  };

  return (
    <Container>
      <Card style={[styles.card, isCompact && styles.compact, cardStyle]}>
        <View style={styles.titleRow}>
          <Icon name={icon} color={colors[text]} />
          <Text
            preset={isCompact ? 'button' : 'title'}
            color={text}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        {message && (
          <RichText preset={isCompact ? 'bodySmall' : 'body'}>
            {message}
          </RichText>
        )}
        {children}
      </Card>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
