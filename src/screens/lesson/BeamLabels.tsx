import { StyleSheet } from 'react-native';
import { fitFontSize } from '../../components/Numeral';
import { type Geometry, getColumnLeft } from '../../domain/abacus/geometry';
import type { BeamLabel } from '../../domain/lessons/types';
import { AbacusLabel, getLabelHeight } from './AbacusLabel';

const LABEL_MARGIN = 1;
const FONT_SIZE_RATIO = 0.7;

type BeamLabelsProps = { labels?: BeamLabel[]; geometry: Geometry };

export function BeamLabels({ labels = [], geometry }: BeamLabelsProps) {
  const height = getLabelHeight(geometry);
  const top = (geometry.beamTop + geometry.beamBottom - height) / 2;

  return labels.map(({ text, columnIndex, columnCount = 1, isSecondary }) => {
    const width = columnCount * geometry.columnWidth - 2 * LABEL_MARGIN;
    const left =
      getColumnLeft(geometry, columnIndex + columnCount - 1) + LABEL_MARGIN;
    return (
      <AbacusLabel
        key={columnIndex}
        text={text}
        fontSize={fitFontSize(text, width - 2, height * FONT_SIZE_RATIO)}
        isSecondary={isSecondary}
        style={[styles.label, { left, top, width, height }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
