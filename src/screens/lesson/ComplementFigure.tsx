import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import {
  BEAD_POLYGONS,
  createBeadPath,
} from '../../components/abacus/beadPaths';
import { Numeral } from '../../components/Numeral';
import type { ComplementPairs } from '../../domain/lessons/types';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/tokens';

const BEADS_PER_ROW = 5;
const BEAD_ASPECT_RATIO = 0.85;
const ROW_GAP = 1;
const TILE_PADDING = SPACING.xs;
const TILE_GAP = SPACING.xs;

type PairTileProps = { base: number; digit: number; beadWidth: number };

/** `base` beads: `digit` of them in one color, and its complement in another. */
function PairTile({ base, digit, beadWidth }: PairTileProps) {
  const { colors } = useTheme();
  const { isCompact, scale } = useLayout();
  const rowCount = base / BEADS_PER_ROW;
  const complement = base - digit;
  const beadHeight = beadWidth * BEAD_ASPECT_RATIO;
  const boxes = Array.from({ length: base }, (_, beadIndex) => ({
    left: (beadIndex % BEADS_PER_ROW) * beadWidth,
    top: Math.floor(beadIndex / BEADS_PER_ROW) * beadHeight,
    width: beadWidth,
    height: beadHeight - ROW_GAP,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${digit} and ${complement} make ${base}`}
      style={[styles.tile, { backgroundColor: colors.inset }]}
    >
      <Svg width={beadWidth * BEADS_PER_ROW} height={beadHeight * rowCount}>
        <Path
          d={createBeadPath(BEAD_POLYGONS.outline, boxes.slice(0, digit))}
          fill={colors.primaryText}
        />
        <Path
          d={createBeadPath(BEAD_POLYGONS.outline, boxes.slice(digit))}
          fill={colors.warning}
        />
      </Svg>
      <Numeral size={(isCompact ? 14 : 18) * scale}>
        {`${digit} + ${complement}`}
      </Numeral>
    </View>
  );
}

export function ComplementFigure({ base, digits }: ComplementPairs) {
  const { isCompact, scale } = useLayout();
  const tileWidth = (usePromptWidth() + TILE_GAP) / digits.length - TILE_GAP;
  const beadWidth = Math.min(
    (tileWidth - 2 * TILE_PADDING) / BEADS_PER_ROW,
    (isCompact ? 20 : 26) * scale,
  );
  return (
    <View style={styles.row}>
      {digits.map(digit => (
        <PairTile key={digit} base={base} digit={digit} beadWidth={beadWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, marginTop: SPACING.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: TILE_PADDING,
    borderRadius: RADIUS.control,
  },
});
