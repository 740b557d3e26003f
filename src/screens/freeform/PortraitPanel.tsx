import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Card, getCardPadding } from '../../components/Card';
import { ColumnCountControl } from '../../components/ColumnCountControl';
import { HeaderRow } from '../../components/HeaderRow';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';
import { DecimalCountControl } from './DecimalCountControl';
import { FreeformValue } from './FreeformValue';
import type { Freeform } from './useFreeform';

/** Everything above the abacus in portrait. */
export function PortraitPanel({ freeform }: { freeform: Freeform }) {
  const layout = useLayout();
  const { isCompact, isTablet, hasLargeText, spacing } = layout;
  const valueWidth =
    layout.width - 2 * (SPACING.gutter + getCardPadding(layout));
  const phoneValueSize = isCompact ? 36 : 64;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        { gap: spacing, paddingVertical: spacing },
      ]}
    >
      <HeaderRow>
        <BackButton />
        <Text preset="heading" role="heading" style={styles.title}>
          Freeform
        </Text>
        {freeform.undoClear && (
          <Button
            label="Undo"
            icon="undo"
            variant="tinted"
            isIconOnly={isCompact && hasLargeText}
            onPress={freeform.undoClear}
            style={styles.undo}
          />
        )}
      </HeaderRow>
      <Card
        style={[
          styles.options,
          { paddingHorizontal: spacing, paddingVertical: spacing },
        ]}
      >
        <View style={styles.columnOption}>
          <Text preset="label" color="mutedText" fitLineCount={1} aria-hidden>
            Columns
          </Text>
          <ColumnCountControl onChange={freeform.changeColumnCount} />
        </View>
        <View style={styles.decimalOption}>
          <Text preset="label" color="mutedText" fitLineCount={1} aria-hidden>
            Decimal places
          </Text>
          <DecimalCountControl />
        </View>
      </Card>
      <Card style={styles.valueCard}>
        <FreeformValue
          controller={freeform.controller}
          maxWidth={valueWidth}
          maxSize={isTablet ? 110 : phoneValueSize}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  title: { flexGrow: 1 },
  undo: { minHeight: MIN_TARGET_SIZE },
  options: {
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  columnOption: { flex: 1, minWidth: 2 * MIN_TARGET_SIZE, gap: SPACING.xs },
  decimalOption: { flex: 2, gap: SPACING.xs },
  valueCard: { flexGrow: 1, justifyContent: 'center', paddingVertical: 0 },
});
