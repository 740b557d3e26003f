import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Numeral } from '../../components/Numeral';
import { getColumnName } from '../../content/explanations/columnNames';
import {
  countDigits,
  getDigit,
  listColumnIndexes,
} from '../../domain/abacus/digits';
import { type Geometry, getColumnLeft } from '../../domain/abacus/geometry';
import type { Diagnosis } from '../../domain/solver/diagnoseMistake';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../theme/tokens';

type ColumnComparisonProps = { geometry: Geometry; diagnosis: Diagnosis };

/** A marker on the beam for each column: a check, or the digit that belongs there. */
export function ColumnComparison({
  geometry,
  diagnosis,
}: ColumnComparisonProps) {
  const { colors } = useTheme();
  const { scale } = useLayout();
  const { expectedValue, wrongColumnIndexes } = diagnosis;
  const { columnWidth, beamTop, beamBottom, beadHeight } = geometry;
  const size = Math.max(20, beadHeight * 0.7);
  const columnCount = Math.max(
    countDigits(expectedValue),
    (wrongColumnIndexes[0] ?? 0) + 1,
  );

  return listColumnIndexes(columnCount).map(columnIndex => {
    const isWrong = wrongColumnIndexes.includes(columnIndex);
    const digit = getDigit(expectedValue, columnIndex);
    const verdict = isWrong ? `should be ${digit}` : 'is right';
    const markerStyle = {
      left: getColumnLeft(geometry, columnIndex) + (columnWidth - size) / 2,
      top: (beamTop + beamBottom - size) / 2,
      width: size,
      height: size,
      backgroundColor: isWrong ? colors.primary : colors.success,
      borderColor: colors.onPrimary,
    };
    return (
      <View
        key={columnIndex}
        accessible
        aria-label={`The ${getColumnName(columnIndex)} rod ${verdict}`}
        style={[styles.marker, markerStyle]}
      >
        {isWrong ? (
          <Numeral size={size * 0.6} color="onPrimary">
            {digit}
          </Numeral>
        ) : (
          <Icon
            name="check-bold"
            color={colors.onPrimary}
            size={(size * 0.6) / scale}
          />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
