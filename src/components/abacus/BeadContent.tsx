import { StyleSheet, View } from 'react-native';
import {
  getGapShare,
  getTargetRole,
  getTogglePush,
  isBeadActive,
  UP,
} from '../../domain/abacus/beads';
import { getDigit } from '../../domain/abacus/digits';
import type { Geometry } from '../../domain/abacus/geometry';
import { useTheme } from '../../hooks/useTheme';
import { getBeadShades } from '../../theme/abacusColors';
import type { AbacusController } from './abacusController';
import { BeadFace } from './BeadFace';
import { TargetArrow } from './TargetArrow';
import { useAbacusValue } from './useAbacus';

export type BeadVisibility = 'visible' | 'faint' | 'hidden';

export type BeadContentProps = {
  controller: AbacusController;
  columnIndex: number;
  beadIndex: number;
  geometry: Geometry;
  visibility: BeadVisibility;
  targetDigit: number | null;
};

/** The parts of a bead that depend on the committed digit. */
export function BeadContent({
  controller,
  columnIndex,
  beadIndex,
  geometry,
  visibility,
  targetDigit,
}: BeadContentProps) {
  const { abacus } = useTheme();
  const digit = useAbacusValue(controller, value =>
    getDigit(value, columnIndex),
  );
  const { direction } = getTogglePush(digit, beadIndex);
  const targetRole = getTargetRole(digit, targetDigit ?? digit, beadIndex);
  const isActive = isBeadActive(digit, beadIndex);
  const gapHeight = getGapShare(digit, beadIndex) * geometry.travel;
  const gapStyle = {
    top: direction === UP ? -gapHeight : geometry.beadHeight,
    height: gapHeight,
  };

  return (
    <>
      <View collapsable={false} style={[styles.gapTarget, gapStyle]} />
      {visibility !== 'hidden' && (
        <BeadFace
          shades={getBeadShades(abacus, columnIndex, isActive)}
          isFaint={visibility === 'faint'}
          isOutlined={targetRole !== null}
        />
      )}
      {targetRole === 'pushed' && (
        <TargetArrow direction={direction} size={geometry.beadHeight * 0.54} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target over the empty stretch of rod beside the bead.
  gapTarget: { position: 'absolute', width: '100%' },
});
