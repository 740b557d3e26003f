import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { ColumnCountControl } from '../../components/ColumnCountControl';
import { Dialog } from '../../components/Dialog';
import { HeaderRow } from '../../components/HeaderRow';
import { IconButton } from '../../components/IconButton';
import { type Layout, useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SPACING } from '../../theme/tokens';
import { LINE_HEIGHT_RATIO } from '../../theme/typography';
import { DecimalCountControl } from './DecimalCountControl';
import { FreeformValue } from './FreeformValue';
import type { Freeform } from './useFreeform';

const LABELLED_BUTTONS_MIN_WIDTH = 700;

export function getToolbarHeight({ isTablet }: Layout): number {
  return isTablet ? 120 : 56;
}

/** The single row above the abacus in landscape. */
export function LandscapeToolbar({ freeform }: { freeform: Freeform }) {
  const layout = useLayout();
  const navigation = useStackNavigation();
  const [valueWidth, setValueWidth] = useState(layout.width / 4);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const height = getToolbarHeight(layout);
  const closeDialog = () => setIsDialogOpen(false);

  return (
    <View style={[styles.toolbar, { height }]}>
      <HeaderRow>
        <BackButton />
        <IconButton
          icon="calculator-variant"
          label="Work it out"
          onPress={() => navigation.navigate('WorkItOut')}
        />
        <IconButton
          icon="decimal"
          label="Decimal places"
          onPress={() => setIsDialogOpen(true)}
        />
        <View
          style={styles.value}
          onLayout={event => setValueWidth(event.nativeEvent.layout.width)}
        >
          <FreeformValue
            controller={freeform.controller}
            maxWidth={valueWidth}
            maxSize={Math.floor((height - SPACING.xs) / LINE_HEIGHT_RATIO)}
          />
        </View>
        {freeform.undoClear && (
          <Button
            label="Undo"
            icon="undo"
            variant="tinted"
            isIconOnly={layout.width < LABELLED_BUTTONS_MIN_WIDTH}
            onPress={freeform.undoClear}
          />
        )}
        <ColumnCountControl
          onChange={freeform.changeColumnCount}
          style={{ width: 96 * layout.scale }}
        />
        <Button
          label="Clear"
          icon="broom"
          variant="secondary"
          isIconOnly={layout.width < LABELLED_BUTTONS_MIN_WIDTH}
          onPress={freeform.clearAbacus}
        />
      </HeaderRow>
      {isDialogOpen && (
        <Dialog
          icon="decimal"
          title="Decimal places"
          message="Keep rods free for tenths and hundredths."
          onDismiss={closeDialog}
        >
          <DecimalCountControl />
          <Button label="Done" onPress={closeDialog} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  value: { flex: 1 },
});
