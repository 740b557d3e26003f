import fc from 'fast-check';
import { createGeometry, getBeadTop } from './geometry';

const bounds = fc.tuple(
  fc.integer({ min: 200, max: 1400 }),
  fc.integer({ min: 150, max: 1000 }),
  fc.constantFrom(7, 9),
);
const TOLERANCE = 1e-6;

test('the abacus fits its bounds', () => {
  fc.assert(
    fc.property(bounds, ([maxWidth, maxHeight, columnCount]) => {
      const geometry = createGeometry(maxWidth, maxHeight, columnCount);
      expect(geometry.width).toBeLessThan(maxWidth + TOLERANCE);
      expect(geometry.height).toBeLessThan(maxHeight + TOLERANCE);
    }),
  );
});

test('active beads touch the beam', () => {
  const geometry = createGeometry(378, 310, 9);
  const heavenBottom = getBeadTop(geometry, 0, 1) + geometry.beadHeight;
  expect(heavenBottom).toBeCloseTo(geometry.beamTop);
  expect(getBeadTop(geometry, 1, 0)).toBeCloseTo(geometry.beamBottom);
});

test('the last inactive earth bead touches the frame', () => {
  const geometry = createGeometry(378, 310, 9);
  expect(getBeadTop(geometry, 4, 1) + geometry.beadHeight).toBeCloseTo(
    geometry.height - 2 * geometry.frameWidth,
  );
});
