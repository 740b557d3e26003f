import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Layout, useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function getCardPadding({ isCompact, scale }: Layout): number {
  return (isCompact ? SPACING.gap : SPACING.gutter) * scale;
}

function useCardStyle() {
  const { colors, shadows } = useTheme();
  const padding = getCardPadding(useLayout());
  return [
    styles.card,
    {
      paddingHorizontal: padding,
      paddingVertical: padding,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
  ];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable style={[useCardStyle(), style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, gap: SPACING.sm },
});
