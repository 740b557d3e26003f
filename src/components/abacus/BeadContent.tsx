import {
  getTargetRole,
  getTogglePush,
  isBeadActive,
} from '../../domain/abacus/beads';
import type { Geometry } from '../../domain/abacus/geometry';
import { useTheme } from '../../hooks/useTheme';
import { getBeadShades } from '../../theme/abacusColors';
import type { AbacusController } from './abacusController';
import { BeadFace } from './BeadFace';
import { TargetArrow } from './TargetArrow';
import { useColumnDigit } from './useAbacus';

export type BeadVisibility = 'visible' | 'faint' | 'hidden';

export type BeadContentProps = {
  controller: AbacusController;
  columnIndex: number;
  beadIndex: number;
  geometry: Geometry;
  visibility: BeadVisibility;
  targetDigit: number | null;
};

/** The face of a bead and its target marks, for the committed digit. */
export function BeadContent({
  controller,
  columnIndex,
  beadIndex,
  geometry,
  visibility,
  targetDigit,
}: BeadContentProps) {
  const { abacus } = useTheme();
  const digit = useColumnDigit(controller, columnIndex);
  const { direction } = getTogglePush(digit, beadIndex);
  const targetRole = getTargetRole(digit, targetDigit ?? digit, beadIndex);
  const isActive = isBeadActive(digit, beadIndex);

  return (
    <>
      {visibility !== 'hidden' && (
        <BeadFace
          geometry={geometry}
          shades={getBeadShades(abacus, columnIndex, isActive)}
          isFaint={visibility === 'faint'}
          outlineColor={targetRole && abacus.marker}
        />
      )}
      {targetRole === 'pushed' && (
        <TargetArrow direction={direction} size={geometry.beadHeight * 0.54} />
      )}
    </>
  );
}
