import { StyleSheet, View } from 'react-native';
import type { Geometry } from '../../domain/abacus/geometry';
import type { AbacusPart } from '../../domain/lessons/types';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../theme/tokens';
import { AbacusLabel, getLabelHeight } from './AbacusLabel';

const PART_NAMES: Record<AbacusPart, string> = {
  column: 'Rod',
  beam: 'Bar',
  heaven: 'Heaven bead',
  earth: 'Earth beads',
};
const HEIGHT_RATIO = 1.35;
const FONT_SIZE_RATIO = 0.58;
const LINE_WIDTH_RATIO = 0.12;
const TIP_SIZE_RATIO = 0.36;

/**
 * Returns the area of `part` that a label points to, on a cleared abacus. A
 * `height` above 0 draws a bracket. `right` is measured from the panel's right edge.
 */
function getAnchor(part: AbacusPart, geometry: Geometry) {
  const { columnWidth, beadHeight, travel, beamTop, beamBottom } = geometry;
  const columnCenter = columnWidth / 2;
  switch (part) {
    case 'column':
      return {
        centerY: beamBottom + travel / 2,
        right: columnCenter,
        height: 0,
      };
    case 'beam':
      return {
        centerY: (beamTop + beamBottom) / 2,
        right: 4 * columnWidth,
        height: 0,
      };
    case 'heaven':
      return { centerY: beadHeight / 2, right: columnCenter, height: 0 };
    case 'earth':
      return {
        centerY: beamBottom + travel + 2 * beadHeight,
        right: columnCenter,
        height: 3 * beadHeight,
      };
  }
}

type PartLabelsProps = { parts?: AbacusPart[]; geometry: Geometry };

/** Names parts of the abacus, each with a line that points to it. */
export function PartLabels({ parts = [], geometry }: PartLabelsProps) {
  const backgroundColor = useTheme().colors.primary;
  const height = getLabelHeight(geometry) * HEIGHT_RATIO;
  const tipSize = height * TIP_SIZE_RATIO;
  const lineStyle = {
    width: geometry.columnWidth,
    height: height * LINE_WIDTH_RATIO,
    backgroundColor,
  };

  return parts.map(part => {
    const anchor = getAnchor(part, geometry);
    const position = {
      top: anchor.centerY - height / 2,
      right: anchor.right - tipSize / 2,
      height,
    };
    const tipStyle = {
      width: tipSize,
      height: anchor.height + tipSize,
      backgroundColor,
    };
    return (
      <View key={part} style={[styles.callout, position]}>
        <AbacusLabel
          text={PART_NAMES[part]}
          fontSize={height * FONT_SIZE_RATIO}
          style={{ height, paddingHorizontal: height / 2 }}
        />
        <View style={[styles.line, lineStyle]} />
        <View style={[styles.tip, tipStyle]} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  callout: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },

  line: { marginHorizontal: -1 },
  tip: { borderRadius: RADIUS.pill },
});
