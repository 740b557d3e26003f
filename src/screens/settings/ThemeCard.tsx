import { StyleSheet } from 'react-native';
import { AbacusImage } from '../../components/abacus/AbacusImage';
import { Card, getCardPadding } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Grid } from '../../components/Grid';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { THEME_IDS } from '../../domain/settings';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { THEMES } from '../../theme/themes';
import { RADIUS, SPACING } from '../../theme/tokens';

const GRID_COLUMN_COUNT = 3;
const OPTION_PADDING = 5;
const OPTION_BORDER_WIDTH = 2;
const PREVIEW_VALUE = 1739;

export function ThemeCard() {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const selectedId = useSetting('themeId');
  const gridWidth =
    useContentMetrics().columnWidth - 2 * getCardPadding(useLayout());
  const previewWidth =
    gridWidth / GRID_COLUMN_COUNT - 2 * (OPTION_PADDING + OPTION_BORDER_WIDTH);
  const selectedStyle = {
    borderColor: colors.primaryText,
    backgroundColor: colors.inset,
  };

  return (
    <Card role="radiogroup" aria-label="Theme">
      <CardHeading preset="label" title="Theme" />
      <Grid columnCount={GRID_COLUMN_COUNT} gap={0}>
        {THEME_IDS.map(themeId => (
          <Touchable
            key={themeId}
            role="radio"
            label={THEMES[themeId].name}
            aria-checked={themeId === selectedId}
            onPress={() => dispatch(updateSettings({ themeId }))}
            style={[styles.option, themeId === selectedId && selectedStyle]}
          >
            <AbacusImage
              value={PREVIEW_VALUE}
              columnCount={4}
              maxWidth={previewWidth}
              maxHeight={previewWidth}
              colors={THEMES[themeId].abacus}
            />
            <Text preset="captionStrong" fitLineCount={1}>
              {THEMES[themeId].name}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: OPTION_PADDING,
    borderWidth: OPTION_BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
