import { StyleSheet, View } from 'react-native';
import { AbacusImage } from '../../components/abacus/AbacusImage';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';

/** The digits of the decorative abacus, as many as it has columns. */
const PICTURE_DIGITS = '357924681';

type HeroCardProps = {
  label: string;
  title: string;
  caption: string;
  buttonLabel: string;
  onPress: () => void;
};

function usePictureSize() {
  const { isTablet, isCompact } = useLayout();
  const { hasTwoColumns, columnWidth } = useContentMetrics();
  if (isTablet && hasTwoColumns) {
    return { columnCount: 9, maxWidth: columnWidth * 0.9, maxHeight: 280 };
  }
  return hasTwoColumns
    ? { columnCount: 5, maxWidth: 110, maxHeight: 68 }
    : { columnCount: 3, maxWidth: isCompact ? 64 : 80, maxHeight: 102 };
}

/** The card in Home's banner, with the one thing to do next. */
export function HeroCard({
  label,
  title,
  caption,
  buttonLabel,
  onPress,
}: HeroCardProps) {
  const { abacus } = useTheme();
  const { isTablet, hasExtraLargeText } = useLayout();
  const { hasTwoColumns } = useContentMetrics();
  const pictureSize = usePictureSize();
  const button = (
    <Button
      label={buttonLabel}
      onPress={onPress}
      style={
        hasTwoColumns && [styles.wideButton, isTablet && styles.tabletButton]
      }
    />
  );

  return (
    <Card testID="home-hero" style={styles.card}>
      <View style={[styles.row, isTablet && styles.tabletRow]}>
        <View style={styles.summary}>
          <View accessible>
            <Text preset="label" color="mutedText">
              {label}
            </Text>
            <Text preset={isTablet ? 'heading' : 'title'}>{title}</Text>
            <Text preset={isTablet ? 'body' : 'caption'} color="mutedText">
              {caption}
            </Text>
          </View>
          {isTablet && button}
        </View>
        {(isTablet || !hasExtraLargeText) && (
          <AbacusImage
            value={Number(PICTURE_DIGITS.slice(0, pictureSize.columnCount))}
            colors={abacus}
            {...pictureSize}
          />
        )}
        {!isTablet && hasTwoColumns && button}
      </View>
      {!isTablet && !hasTwoColumns && button}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  tabletRow: { gap: SPACING.lg, paddingLeft: SPACING.gap },
  summary: { flex: 1, gap: SPACING.lg },
  wideButton: { minWidth: 200 },
  tabletButton: { alignSelf: 'flex-start' },
});
