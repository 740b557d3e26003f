import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import { getRestOffset, isBeadActive } from '../../domain/abacus/beads';
import { getDigit, listColumnIndexes } from '../../domain/abacus/digits';
import {
  BEAD_INDEXES,
  createGeometry,
  getBeadTop,
  getColumnLeft,
} from '../../domain/abacus/geometry';
import { type AbacusColors, getBeadShades } from '../../theme/abacusColors';
import { BEAD_BOX_SIZE, BeadShape } from './BeadShape';
import { FrameShapes } from './FrameShapes';

type AbacusImageProps = {
  value: number;
  columnCount: number;
  maxWidth: number;
  maxHeight: number;
  colors: AbacusColors;
};

/** A static picture of an abacus, for previews and flashed patterns. */
export const AbacusImage = memo(function AbacusImageView({
  value,
  columnCount,
  maxWidth,
  maxHeight,
  colors,
}: AbacusImageProps) {
  const geometry = createGeometry(maxWidth, maxHeight, columnCount);
  const { width, height, frameWidth, columnWidth, beadHeight } = geometry;
  const scale = `${columnWidth / BEAD_BOX_SIZE} ${beadHeight / BEAD_BOX_SIZE}`;

  function renderBead(columnIndex: number, beadIndex: number) {
    const digit = getDigit(value, columnIndex);
    const offset = getRestOffset(digit, beadIndex);
    const left = frameWidth + getColumnLeft(geometry, columnIndex);
    const top = frameWidth + getBeadTop(geometry, beadIndex, offset);
    const isActive = isBeadActive(digit, beadIndex);
    return (
      <G
        key={`${columnIndex}-${beadIndex}`}
        transform={`translate(${left} ${top}) scale(${scale})`}
      >
        <BeadShape shades={getBeadShades(colors, columnIndex, isActive)} />
      </G>
    );
  }

  return (
    <Svg width={width} height={height} pointerEvents="none">
      <FrameShapes geometry={geometry} colors={colors} unitColumnIndex={0} />
      {listColumnIndexes(columnCount).flatMap(columnIndex =>
        BEAD_INDEXES.map(beadIndex => renderBead(columnIndex, beadIndex)),
      )}
    </Svg>
  );
});
