export type BeadBox = {
  left: number;
  top: number;
  width: number;
  height: number;
};

/** Vertices as [x, y], in percent of the bead's box. */
type Polygon = readonly (readonly [number, number])[];

// prettier-ignore
export const BEAD_POLYGONS = {
  outline: [[36, 1], [64, 1], [97.5, 48], [97.5, 51], [64, 98], [36, 98], [2.5, 51], [2.5, 48]],
  highlight: [[41, 2], [50, 2], [44, 49], [19, 49]],
  shadow: [[60, 2], [64, 2], [97.5, 48], [97.5, 51], [66, 100], [38, 100], [36, 98], [58, 98], [80, 49.5]],
} satisfies Record<string, Polygon>;

/** Returns one SVG path that repeats `polygon` in each of `boxes`. */
export function createBeadPath(polygon: Polygon, boxes: BeadBox[]): string {
  return boxes
    .map(({ left, top, width, height }) => {
      const points = polygon.map(
        ([x, y]) => `${left + (x * width) / 100} ${top + (y * height) / 100}`,
      );
      return `M${points.join('L')}Z`;
    })
    .join('');
}
