import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { RichText } from './RichText';
import { Text } from './Text';

/** Returns the largest font size of a problem on a `StepCard`. */
export function useStepProblemSize(): number {
  const { isCompact, scale } = useLayout();
  return isCompact ? 24 : 42 * scale;
}

type StepCardProps = {
  heading: string;
  /** The problem, or a picture. */
  figure?: ReactNode;
  /** May contain `**` emphasis. It is announced to the screen reader. */
  text: string;
  /** Shown below the text, such as `MoveChips`. */
  children?: ReactNode;
};

/** The explanation of one step of a solution or a lesson. */
export function StepCard({ heading, figure, text, children }: StepCardProps) {
  const { isCompact } = useLayout();
  useAnnouncement(text);
  return (
    <Card style={[styles.card, isCompact && styles.compact]}>
      <Text preset="label" color="mutedText" role="heading">
        {heading}
      </Text>
      {figure}
      <RichText preset={isCompact ? 'bodySmall' : 'body'}>{text}</RichText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  compact: { gap: 2, paddingVertical: SPACING.sm },
});
