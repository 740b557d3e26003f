import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { listColumnIndexes } from '../../domain/abacus/digits';
import { type Geometry, getColumnLeft } from '../../domain/abacus/geometry';
import { useGradientId } from '../../hooks/useGradientId';
import type { AbacusColors } from '../../theme/abacusColors';

const COLUMNS_PER_UNIT_MARK = 3;

export type ColumnMarks = {
  highlightedColumns?: readonly number[];
  errorColumns?: readonly number[];
  /** The column of the quotient's ones digit, marked on the beam. */
  quotientColumnIndex?: number | null;
};

type FrameShapesProps = ColumnMarks & {
  geometry: Geometry;
  colors: AbacusColors;
  /** The column that the unit dots count from, or `null` for no dots. */
  unitColumnIndex: number | null;
};

export function getFrameRadius({ frameWidth }: Geometry): number {
  return frameWidth * 2;
}

/** Everything behind the beads, as SVG elements: frame, panel, rods and beam. */
export function FrameShapes({
  geometry,
  colors,
  unitColumnIndex,
  highlightedColumns = [],
  errorColumns = [],
  quotientColumnIndex = null,
}: FrameShapesProps) {
  const { width, height, frameWidth, columnWidth, beamTop, beamBottom } =
    geometry;
  const frameGradientId = useGradientId();
  const shadowGradientId = useGradientId();
  const panel = {
    width: width - 2 * frameWidth,
    height: height - 2 * frameWidth,
  };
  const beamHeight = beamBottom - beamTop;
  const beamCenter = beamTop + beamHeight / 2;
  const columnIndexes = listColumnIndexes(geometry.columnCount);
  const getCenter = (columnIndex: number) =>
    getColumnLeft(geometry, columnIndex) + columnWidth / 2;
  const unitMarkIndexes = columnIndexes.filter(
    columnIndex =>
      unitColumnIndex !== null &&
      (columnIndex - unitColumnIndex) % COLUMNS_PER_UNIT_MARK === 0,
  );

  function renderTints(indexes: readonly number[], color: string) {
    return indexes.map(columnIndex => (
      <Rect
        key={columnIndex}
        x={getColumnLeft(geometry, columnIndex)}
        width={columnWidth}
        height={panel.height}
        fill={color}
      />
    ));
  }

  return (
    <>
      <Defs>
        <LinearGradient id={frameGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.frameHighlight} />
          <Stop offset="1" stopColor={colors.frame} />
        </LinearGradient>
        <LinearGradient id={shadowGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.frame} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.frame} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform={`translate(${frameWidth} ${frameWidth})`}>
        <Rect {...panel} fill={colors.panel} />
        {renderTints(highlightedColumns, colors.highlightedColumn)}
        {renderTints(errorColumns, colors.errorColumn)}
        <Path
          d={columnIndexes
            .map(columnIndex => `M${getCenter(columnIndex)} 0V${panel.height}`)
            .join('')}
          stroke={colors.rod}
          strokeWidth={geometry.beadHeight * 0.12}
        />
        <Rect
          width={panel.width}
          height={geometry.beadHeight * 0.4}
          fill={`url(#${shadowGradientId})`}
        />
        <Rect
          y={beamTop}
          width={panel.width}
          height={beamHeight}
          fill={colors.beamEdge}
        />
        <Rect
          y={beamTop + beamHeight * 0.2}
          width={panel.width}
          height={beamHeight * 0.6}
          fill={colors.beam}
        />
        {unitMarkIndexes.map(columnIndex => (
          <Circle
            key={columnIndex}
            cx={getCenter(columnIndex)}
            cy={beamCenter}
            r={beamHeight * 0.17}
            fill={colors.beamEdge}
          />
        ))}
        {quotientColumnIndex !== null && (
          <Path
            testID="quotient-marker"
            d="M-1 0L0 -0.7L1 0L0 0.7Z"
            transform={`translate(${getCenter(
              quotientColumnIndex,
            )} ${beamCenter}) scale(${beamHeight * 0.68})`}
            fill={colors.marker}
            stroke={colors.onMarker}
            strokeWidth={0.12}
          />
        )}
      </G>
      {/* A ring, drawn last, so that it rounds the corners of the panel. */}
      <Path
        d={
          createRoundedRectPath(geometry, 0) +
          createRoundedRectPath(geometry, frameWidth)
        }
        fillRule="evenodd"
        fill={`url(#${frameGradientId})`}
      />
    </>
  );
}

/** Returns the frame's outline, moved inward by `inset`. */
function createRoundedRectPath(geometry: Geometry, inset: number): string {
  const radius = getFrameRadius(geometry) - inset;
  const sideWidth = geometry.width - 2 * (inset + radius);
  const sideHeight = geometry.height - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${inset + radius} ${inset}h${sideWidth}${arc} ${radius} ${radius}` +
    `v${sideHeight}${arc} ${-radius} ${radius}` +
    `h${-sideWidth}${arc} ${-radius} ${-radius}` +
    `v${-sideHeight}${arc} ${radius} ${-radius}z`
  );
}
