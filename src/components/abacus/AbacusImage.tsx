import { memo } from 'react';
import Svg from 'react-native-svg';
import { createGeometry } from '../../domain/abacus/geometry';
import type { AbacusColors } from '../../theme/abacusColors';
import { FrameShapes } from './FrameShapes';
import { RestingBeads } from './RestingBeads';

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
  return (
    <Svg width={Math.ceil(geometry.width)} height={Math.ceil(geometry.height)}>
      <FrameShapes geometry={geometry} colors={colors} unitColumnIndex={0} />
      <RestingBeads value={value} geometry={geometry} colors={colors} />
    </Svg>
  );
});
