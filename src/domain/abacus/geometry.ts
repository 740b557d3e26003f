import { EARTH_BEAD_COUNT } from './beadMove';

/** Bead index 0 is the heaven bead; 1 to 4 are the earth beads, top to bottom. */
export const HEAVEN_BEAD_INDEX = 0;
export const BEAD_INDEXES = [0, 1, 2, 3, 4];

/** Lengths in dp. Vertical positions are measured from the top of the panel. */
export type Geometry = {
  width: number;
  height: number;
  frameWidth: number;
  columnCount: number;
  columnWidth: number;
  beadHeight: number;
  /** The distance between the two rest positions of a bead. */
  travel: number;
  beamTop: number;
  beamBottom: number;
};

// Proportions, in bead heights.
const TRAVEL = 0.72;
const BEAM_HEIGHT = 0.5;
const PANEL_HEIGHT = 1 + EARTH_BEAD_COUNT + 2 * TRAVEL + BEAM_HEIGHT;
const MIN_COLUMN_WIDTH = 0.94;
const MAX_COLUMN_WIDTH = 2;

/** Returns the largest abacus with well-proportioned beads that fits the bounds. */
export function createGeometry(
  maxWidth: number,
  maxHeight: number,
  columnCount: number,
): Geometry {
  const frameWidth = Math.max(
    4,
    Math.floor(Math.min(maxWidth, maxHeight) / 36),
  );
  const maxColumnWidth = (maxWidth - 2 * frameWidth) / columnCount;
  const beadHeight = Math.min(
    (maxHeight - 2 * frameWidth) / PANEL_HEIGHT,
    maxColumnWidth / MIN_COLUMN_WIDTH,
  );
  const columnWidth = Math.min(maxColumnWidth, beadHeight * MAX_COLUMN_WIDTH);
  const beamTop = beadHeight * (1 + TRAVEL);
  return {
    width: columnWidth * columnCount + 2 * frameWidth,
    height: beadHeight * PANEL_HEIGHT + 2 * frameWidth,
    frameWidth,
    columnCount,
    columnWidth,
    beadHeight,
    travel: beadHeight * TRAVEL,
    beamTop,
    beamBottom: beamTop + beadHeight * BEAM_HEIGHT,
  };
}

/** `offset` runs from 0 (the upper rest position) to 1 (the lower). */
export function getBeadTop(
  geometry: Geometry,
  beadIndex: number,
  offset: number,
): number {
  'worklet';
  const upperTop =
    beadIndex === HEAVEN_BEAD_INDEX
      ? 0
      : geometry.beamBottom + (beadIndex - 1) * geometry.beadHeight;
  return upperTop + offset * geometry.travel;
}

/** Returns the left edge of a column, measured from the left of the panel. */
export function getColumnLeft(geometry: Geometry, columnIndex: number): number {
  return (geometry.columnCount - 1 - columnIndex) * geometry.columnWidth;
}
