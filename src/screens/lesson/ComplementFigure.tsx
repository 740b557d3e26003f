import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { usePromptWidth } from '../../components/abacus/AbacusLayout';
import { Numeral } from '../../components/Numeral';
import type { ComplementPairs } from '../../domain/lessons/types';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/tokens';

/** A bead in a unit square, with a margin that separates the rows. */
const BEAD_POINTS = '0.35,0.05 0.65,0.05 0.97,0.5 0.65,0.95 0.35,0.95 0.03,0.5';
const BEADS_PER_ROW = 5;
const BEAD_ASPECT_RATIO = 0.85;
const TILE_PADDING = SPACING.xs;
const TILE_GAP = SPACING.xs;

type PairTileProps = { base: number; digit: number; beadWidth: number };

/** `base` beads: `digit` of them in one color, and its complement in another. */
function PairTile({ base, digit, beadWidth }: PairTileProps) {
  const { colors } = useTheme();
  const { isCompact, scale } = useLayout();
  const rowCount = base / BEADS_PER_ROW;
  const complement = base - digit;

  return (
    <View
      accessible
      role="img"
      aria-label={`${digit} and ${complement} make ${base}`}
      style={[styles.tile, { backgroundColor: colors.inset }]}
    >
      <Svg
        width={beadWidth * BEADS_PER_ROW}
        height={beadWidth * BEAD_ASPECT_RATIO * rowCount}
        viewBox={`0 0 ${BEADS_PER_ROW} ${rowCount}`}
        preserveAspectRatio="none"
      >
        {Array.from({ length: base }, (_, beadIndex) => (
          <Polygon
            key={beadIndex}
            points={BEAD_POINTS}
            transform={`translate(${beadIndex % BEADS_PER_ROW} ${Math.floor(
              beadIndex / BEADS_PER_ROW,
            )})`}
            fill={beadIndex < digit ? colors.primaryText : colors.warning}
          />
        ))}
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
