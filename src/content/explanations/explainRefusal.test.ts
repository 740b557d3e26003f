import { explainRefusal } from './explainRefusal';

test.each([
  [
    8,
    'This needs 8 rods, and the abacus has 7. Switch to 9 columns, or try smaller numbers.',
  ],
  [10, 'This needs 10 rods, and the abacus has 7. Try smaller numbers.'],
])(
  'a problem that needs %d columns suggests the larger abacus only if it fits',
  (requiredColumnCount, expected) => {
    expect(
      explainRefusal({
        kind: 'tooManyColumns',
        requiredColumnCount,
        columnCount: 7,
      }),
    ).toBe(expected);
  },
);

test('a negative running total names the operand that causes it', () => {
  expect(
    explainRefusal({ kind: 'negativeRunningTotal', operand: 1200 }),
  ).toContain('Taking away 1,200');
});
