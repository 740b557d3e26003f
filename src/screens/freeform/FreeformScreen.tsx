import { StyleSheet, View } from 'react-native';
import { Abacus } from '../../components/abacus/Abacus';
import {
  ABACUS_MARGIN,
  getPortraitAbacusHeight,
} from '../../components/abacus/abacusFrames';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme/tokens';
import { useDecimalCount } from './DecimalCountControl';
import { getToolbarHeight, LandscapeToolbar } from './LandscapeToolbar';
import { PortraitPanel } from './PortraitPanel';
import { useFreeform } from './useFreeform';

export function FreeformScreen() {
  const layout = useLayout();
  const navigation = useStackNavigation();
  const freeform = useFreeform();
  const decimalCount = useDecimalCount();
  const { isLandscape, spacing, bottomSpacing } = layout;
  // Freeform has no prompt, so its abacus can be taller than a session's.
  const abacusHeight = isLandscape
    ? layout.height - getToolbarHeight(layout) - SPACING.xs
    : getPortraitAbacusHeight(layout) * 1.1;
  const margin = isLandscape ? SPACING.gutter : ABACUS_MARGIN;

  return (
    <Screen>
      {isLandscape ? (
        <LandscapeToolbar freeform={freeform} />
      ) : (
        <PortraitPanel freeform={freeform} />
      )}
      <View style={[styles.abacus, isLandscape && styles.landscapeAbacus]}>
        <Abacus
          controller={freeform.controller}
          maxWidth={layout.width - 2 * margin}
          maxHeight={abacusHeight}
          unitColumnIndex={decimalCount}
          onSwipeClear={freeform.clearAbacus}
        />
      </View>
      {!isLandscape && (
        <View
          style={[
            styles.controls,
            { paddingTop: spacing / 2, paddingBottom: bottomSpacing },
          ]}
        >
          <ButtonRow>
            <Button
              label="Work it out"
              icon="calculator-variant"
              variant="secondary"
              isWide
              onPress={() => navigation.navigate('WorkItOut')}
            />
            <Button
              label="Clear"
              icon="broom"
              isWide
              onPress={freeform.clearAbacus}
            />
          </ButtonRow>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  abacus: { alignItems: 'center', justifyContent: 'center' },
  landscapeAbacus: { flex: 1 },
  controls: { paddingHorizontal: SPACING.gutter },
});
