import tinycolor from 'tinycolor2';

export type AbacusBaseColors = {
  /** Repeats from column 0 leftward. */
  beads: readonly [string, ...string[]];
  frame: string;
  panel: string;
  rod: string;
};

/** The shades of one bicone, from top to bottom, and its outline. */
export type BeadShades = {
  upperTip: string;
  upperRidge: string;
  lowerRidge: string;
  lowerTip: string;
  edge: string;
};

type ColumnShades = { active: BeadShades; inactive: BeadShades };

export type AbacusColors = {
  columns: [ColumnShades, ...ColumnShades[]];
  frame: string;
  frameHighlight: string;
  panel: string;
  rod: string;
  beam: string;
  beamEdge: string;
  /** The outline and arrow of a target bead, and the quotient marker. */
  marker: string;
  onMarker: string;
  highlightedColumn: string;
  errorColumn: string;
};

const INACTIVE_MIX_PERCENT = 38;

function mixColors(color: string, other: string, percent: number): string {
  return tinycolor.mix(color, other, percent).toHexString();
}

function deriveBeadShades(
  color: string,
  panel: string,
  panelPercent: number,
): BeadShades {
  const deriveShade = (lightnessChange: number) =>
    mixColors(
      tinycolor(color).lighten(lightnessChange).toHexString(),
      panel,
      panelPercent,
    );
  return {
    upperTip: deriveShade(6),
    upperRidge: deriveShade(16),
    lowerRidge: deriveShade(-7),
    lowerTip: deriveShade(-21),
    edge: deriveShade(-26),
  };
}

export function deriveAbacusColors(base: AbacusBaseColors): AbacusColors {
  const { beads, frame, panel, rod } = base;
  const isPanelDark = tinycolor(panel).isDark();
  const marker = isPanelDark ? '#FFD23F' : '#3730A3';
  const deriveColumnShades = (color: string) => ({
    active: deriveBeadShades(color, panel, 0),
    inactive: deriveBeadShades(color, panel, INACTIVE_MIX_PERCENT),
  });
  const [firstBead, ...otherBeads] = beads;
  return {
    columns: [
      deriveColumnShades(firstBead),
      ...otherBeads.map(deriveColumnShades),
    ],
    frame,
    frameHighlight: tinycolor(frame).lighten(10).toHexString(),
    panel,
    rod,
    beam: isPanelDark
      ? mixColors(panel, '#E0E7FF', 88)
      : mixColors(panel, '#FFFFFF', 70),
    beamEdge: frame,
    marker,
    onMarker: isPanelDark ? frame : '#FFFFFF',
    highlightedColumn: mixColors(panel, '#6366F1', isPanelDark ? 30 : 16),
    errorColumn: mixColors(panel, '#EF4444', isPanelDark ? 32 : 20),
  };
}

export function getBeadShades(
  { columns }: AbacusColors,
  columnIndex: number,
  isActive: boolean,
): BeadShades {
  const shades = columns[columnIndex % columns.length] ?? columns[0];
  return isActive ? shades.active : shades.inactive;
}
