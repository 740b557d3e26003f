import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme/tokens';

type PromptCardProps = { accessories: ReactNode; children: ReactNode };

/** A card that fills the prompt area, with a row of `accessories` at its top. */
export function PromptCard({ accessories, children }: PromptCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.accessories}>{accessories}</View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  accessories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 30,
  },
  body: { flexGrow: 1, justifyContent: 'center' },
});
