import { getRestOffset, isBeadActive } from '../../domain/abacus/beads';
import { getDigit, listColumnIndexes } from '../../domain/abacus/digits';
import {
  BEAD_INDEXES,
  type Geometry,
  getBeadTop,
  getColumnLeft,
} from '../../domain/abacus/geometry';
import {
  type AbacusColors,
  type BeadShades,
  getBeadShades,
} from '../../theme/abacusColors';
import type { BeadBox } from './beadPaths';
import { BeadShapes } from './BeadShapes';

type RestingBeadsProps = {
  value: number;
  geometry: Geometry;
  colors: AbacusColors;
};

/** Every bead of an abacus that shows `value`, as SVG elements over `FrameShapes`. */
export function RestingBeads({ value, geometry, colors }: RestingBeadsProps) {
  const { frameWidth, columnWidth, beadHeight } = geometry;
  const boxesByShades = new Map<BeadShades, BeadBox[]>();

  for (const columnIndex of listColumnIndexes(geometry.columnCount)) {
    const digit = getDigit(value, columnIndex);
    for (const beadIndex of BEAD_INDEXES) {
      const isActive = isBeadActive(digit, beadIndex);
      const shades = getBeadShades(colors, columnIndex, isActive);
      const offset = getRestOffset(digit, beadIndex);
      const box = {
        left: frameWidth + getColumnLeft(geometry, columnIndex),
        top: frameWidth + getBeadTop(geometry, beadIndex, offset),
        width: columnWidth,
        height: beadHeight,
      };
      boxesByShades.set(shades, [...(boxesByShades.get(shades) ?? []), box]);
    }
  }

  return [...boxesByShades].map(([shades, boxes], groupIndex) => (
    <BeadShapes key={groupIndex} boxes={boxes} shades={shades} />
  ));
}
