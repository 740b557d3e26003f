import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listColumnIndexes } from '../../domain/abacus/digits';
import type { Geometry } from '../../domain/abacus/geometry';
import { FONTS, LINE_HEIGHT_RATIO } from '../../theme/typography';
import { Numeral } from '../Numeral';
import type { AbacusController } from './abacusController';
import { useAbacusValue, useColumnDigit } from './useAbacus';

type ColumnDigitProps = {
  controller: AbacusController;
  columnIndex: number;
  unitColumnIndex: number;
  size: number;
  hasError: boolean;
};

const ColumnDigit = memo(function ColumnDigitView({
  controller,
  columnIndex,
  unitColumnIndex,
  size,
  hasError,
}: ColumnDigitProps) {
  const digit = useColumnDigit(controller, columnIndex);
  const isLeadingZero = useAbacusValue(
    controller,
    value => columnIndex > unitColumnIndex && value < 10 ** columnIndex,
  );
  const hasDecimalPoint = columnIndex > 0 && columnIndex === unitColumnIndex;
  const color = isLeadingZero ? 'mutedText' : 'text';

  return (
    <Numeral
      size={size}
      color={hasError ? 'errorText' : color}
      style={[
        styles.digit,
        isLeadingZero && styles.leadingZero,
        hasError && styles.error,
      ]}
    >
      {hasDecimalPoint ? ` ${digit}.` : digit}
    </Numeral>
  );
});

type DigitRowProps = {
  controller: AbacusController;
  geometry: Geometry;
  height: number;
  unitColumnIndex: number;
  errorColumns?: readonly number[];
};

/** Hidden from screen readers, which get each digit from its column. */
export function DigitRow({
  controller,
  geometry,
  height,
  unitColumnIndex,
  errorColumns = [],
}: DigitRowProps) {
  return (
    <View
      aria-hidden
      style={[styles.row, { height, paddingHorizontal: geometry.frameWidth }]}
    >
      {listColumnIndexes(geometry.columnCount).map(columnIndex => (
        <ColumnDigit
          key={columnIndex}
          controller={controller}
          columnIndex={columnIndex}
          unitColumnIndex={unitColumnIndex}
          size={Math.floor((height * 0.85) / LINE_HEIGHT_RATIO)}
          hasError={errorColumns.includes(columnIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  digit: { flex: 1 },
  leadingZero: { fontFamily: FONTS.semiBold },
  error: { textDecorationLine: 'underline' },
});
