import {
  applyPushes,
  getRestOffset,
  getTargetRole,
  getTogglePush,
  getTouchMargins,
} from './beads';
import { BEAD_INDEXES, createGeometry, getBeadTop } from './geometry';

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

test.each([
  { digit: 0, beadIndex: 0, expected: 5 },
  { digit: 8, beadIndex: 0, expected: 3 },
  { digit: 0, beadIndex: 3, expected: 3 },
  { digit: 9, beadIndex: 2, expected: 6 },
  { digit: 3, beadIndex: 3, expected: 2 },
])(
  'toggling bead $beadIndex of $digit gives $expected',
  ({ digit, beadIndex, expected }) => {
    expect(applyPushes(digit, [getTogglePush(digit, beadIndex)])).toBe(
      expected,
    );
  },
);

test.each(DIGITS)('the touch targets of %i leave no dead strip', digit => {
  const geometry = createGeometry(378, 310, 9);
  const { beadHeight, travel, beamTop, beamBottom } = geometry;
  const spans = BEAD_INDEXES.map(beadIndex => {
    const top = getBeadTop(
      geometry,
      beadIndex,
      getRestOffset(digit, beadIndex),
    );
    const { above, below } = getTouchMargins(digit, beadIndex);
    return [top - above * travel, top + beadHeight + below * travel];
  });
  spans.splice(1, 0, [beamTop, beamBottom]);

  const tops = [...spans.map(([top]) => top), 310 - 2 * geometry.frameWidth];
  const bottoms = [0, ...spans.map(([, bottom]) => bottom)];
  expect(tops).toEqual(bottoms.map(bottom => expect.closeTo(bottom)));
});

test.each([
  {
    digit: 0,
    target: 8,
    roles: ['pushed', 'carried', 'carried', 'pushed', null],
  },
  { digit: 4, target: 1, roles: [null, null, 'pushed', 'carried', 'carried'] },
  { digit: 6, target: 0, roles: ['pushed', 'pushed', null, null, null] },
  { digit: 7, target: 7, roles: [null, null, null, null, null] },
])(
  'from $digit to $target, one bead of each moved deck is pushed',
  ({ digit, target, roles }) => {
    expect(
      BEAD_INDEXES.map(beadIndex => getTargetRole(digit, target, beadIndex)),
    ).toEqual(roles);
  },
);
