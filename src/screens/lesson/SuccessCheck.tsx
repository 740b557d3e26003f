import { StyleSheet } from 'react-native';
import { Entrance } from '../../components/Entrance';
import { Medal } from '../../components/Medal';
import type { Geometry } from '../../domain/abacus/geometry';
import { useLayout } from '../../hooks/useLayout';

const DIAMETER_IN_BEAD_HEIGHTS = 2;

/** The check of a passed step. It is at the left, clear of the columns in use. */
export function SuccessCheck({ geometry }: { geometry: Geometry }) {
  const { scale } = useLayout();
  const { beadHeight, beamBottom, travel, columnWidth } = geometry;
  const position = {
    left: columnWidth / 2,
    top: beamBottom + travel + beadHeight,
  };
  return (
    <Entrance testID="step-check" style={[styles.check, position]}>
      <Medal
        icon="check-bold"
        accent="green"
        size={(beadHeight * DIAMETER_IN_BEAD_HEIGHTS) / scale}
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  check: { position: 'absolute' },
});
