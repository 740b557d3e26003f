import { describeMove } from './describeMove';

test.each([
  [{ columnIndex: 0, delta: 5 }, 0, '+5 · index finger'],
  [{ columnIndex: 1, delta: -2 }, 0, '−20 · index finger'],
  [{ columnIndex: 3, delta: 1 }, 2, '+10 · thumb'],
])(
  '%j counted from column %d is labelled "%s"',
  (move, unitColumnIndex, expected) => {
    expect(describeMove(move, unitColumnIndex).label).toBe(expected);
  },
);

test('the spoken label names the rod, the beads and the finger', () => {
  expect(describeMove({ columnIndex: 1, delta: 2 }).spokenLabel).toBe(
    'On the tens rod, raise 2 earth beads with your thumb',
  );
});
