import fc from 'fast-check';
import { applyMove } from '../abacus/beadMove';
import { getFinger, isPinch, listMovesBetween } from './beadMoves';

test.each([
  [3, 'thumb'],
  [-3, 'index'],
  [5, 'index'],
  [-5, 'index'],
])('a move of %d is made by the %s', (delta, expected) => {
  expect(getFinger({ columnIndex: 0, delta })).toBe(expected);
});

test.each([
  [0, 8, true],
  [4, 5, false],
  [8, 0, false],
  [0, 53, false],
])(
  'going from %d to %d is a pinch: %s',
  (startValue, targetValue, expected) => {
    expect(isPinch(...listMovesBetween(startValue, targetValue))).toBe(
      expected,
    );
  },
);

test('the moves between two values run left to right and skip equal columns', () => {
  expect(listMovesBetween(714, 215)).toEqual([
    { columnIndex: 2, delta: -5 },
    { columnIndex: 0, delta: 5 },
    { columnIndex: 0, delta: -4 },
  ]);
});

test('the moves between any two values reach the target', () => {
  fc.assert(
    fc.property(fc.nat(999999999), fc.nat(999999999), (start, target) => {
      expect(listMovesBetween(start, target).reduce(applyMove, start)).toBe(
        target,
      );
    }),
  );
});
