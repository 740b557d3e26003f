import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Geometry } from '../../domain/abacus/geometry';
import type { BeadShades } from '../../theme/abacusColors';
import { BEAD_POLYGONS, createBeadPath } from './beadPaths';
import { BeadShapes } from './BeadShapes';

const FAINT_OPACITY = 0.24;
/** In bead heights. */
const OUTLINE_WIDTH = 0.07;

type BeadFaceProps = {
  geometry: Geometry;
  shades: BeadShades;
  isFaint: boolean;
  outlineColor: string | null;
};

/**
 * The picture of one movable bead. On a phone, `Svg` truncates a fractional
 * size, and applies an opacity twice if it is given as a style.
 */
export const BeadFace = memo(function BeadFaceView({
  geometry,
  shades,
  isFaint,
  outlineColor,
}: BeadFaceProps) {
  const { columnWidth: width, beadHeight: height } = geometry;
  const strokeWidth = height * OUTLINE_WIDTH;
  const outlineBox = {
    left: strokeWidth / 3,
    top: strokeWidth / 3,
    width: width - (2 * strokeWidth) / 3,
    height: height - (2 * strokeWidth) / 3,
  };
  return (
    <Svg
      width={Math.ceil(width)}
      height={Math.ceil(height)}
      opacity={isFaint ? FAINT_OPACITY : 1}
    >
      <BeadShapes
        boxes={[{ left: 0, top: 0, width, height }]}
        shades={shades}
      />
      {outlineColor && (
        <Path
          d={createBeadPath(BEAD_POLYGONS.outline, [outlineBox])}
          fill="none"
          stroke={outlineColor}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
