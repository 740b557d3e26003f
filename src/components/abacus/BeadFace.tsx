import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { BeadShades } from '../../theme/abacusColors';
import { BEAD_BOX_SIZE, BEAD_OUTLINE, BeadShape } from './BeadShape';

const FAINT_OPACITY = 0.24;

type BeadFaceProps = {
  shades: BeadShades;
  isFaint: boolean;
  isOutlined: boolean;
};

/** The picture of a bead. It fills its parent. */
export const BeadFace = memo(function BeadFaceView({
  shades,
  isFaint,
  isOutlined,
}: BeadFaceProps) {
  const { marker } = useTheme().abacus;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${BEAD_BOX_SIZE} ${BEAD_BOX_SIZE}`}
      preserveAspectRatio="none"
      style={[styles.face, isFaint && styles.faint]}
    >
      <BeadShape shades={shades} />
      {isOutlined && (
        <Path
          d={BEAD_OUTLINE}
          transform="translate(2.5 2.5) scale(0.95)"
          fill="none"
          stroke={marker}
          strokeWidth={7}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({
  // The whole rectangle of the parent is the touch target, not the shape.
  face: { pointerEvents: 'none' },
  faint: { opacity: FAINT_OPACITY },
});
