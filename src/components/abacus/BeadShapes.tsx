import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useGradientId } from '../../hooks/useGradientId';
import type { BeadShades } from '../../theme/abacusColors';
import { BEAD_POLYGONS, type BeadBox, createBeadPath } from './beadPaths';

type BeadShapesProps = { boxes: BeadBox[]; shades: BeadShades };

/**
 * Bicones of one color, as SVG elements: a lit upper cone, a ridge and a
 * darker lower cone. Each element is a native view, so the beads of a row
 * share one path, whose bounding box positions the gradient.
 */
export function BeadShapes({ boxes, shades }: BeadShapesProps) {
  const gradientId = useGradientId();
  const rowTops = [...new Set(boxes.map(box => box.top))];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={shades.upperTip} />
          <Stop offset="0.49" stopColor={shades.upperRidge} />
          <Stop offset="0.51" stopColor={shades.lowerRidge} />
          <Stop offset="1" stopColor={shades.lowerTip} />
        </LinearGradient>
      </Defs>
      {rowTops.map((rowTop, rowIndex) => (
        <Path
          key={rowIndex}
          d={createBeadPath(
            BEAD_POLYGONS.outline,
            boxes.filter(box => box.top === rowTop),
          )}
          fill={`url(#${gradientId})`}
          stroke={shades.edge}
          strokeWidth={0.7}
        />
      ))}
      <Path
        d={createBeadPath(BEAD_POLYGONS.highlight, boxes)}
        fill="#FFFFFF33"
      />
      <Path d={createBeadPath(BEAD_POLYGONS.shadow, boxes)} fill="#0000001A" />
    </>
  );
}
