import { createRandom, pickInteger, pickItem } from './random';

function listValues(seed) {
  return Array.from({ length: 20 }, createRandom(seed));
}

test('the same seed repeats the sequence', () => {
  expect(listValues(7)).toEqual(listValues(7));
});

test.each([0, 1800000000000])(
  'the first values of consecutive seeds from %d are evenly spread and independent',
  firstSeed => {
    const pickDigit = seed => pickInteger(0, 9, createRandom(seed));
    const pairCounts = Array(100).fill(0);
    for (let seed = firstSeed; seed < firstSeed + 20000; seed++) {
      pairCounts[pickDigit(seed) * 10 + pickDigit(seed + 1)]++;
    }

    expect(Math.min(...pairCounts)).toBeGreaterThan(140);
    expect(Math.max(...pairCounts)).toBeLessThan(260);
  },
);

test.each([
  [0, 3],
  [0.999999, 8],
])('pickInteger maps %d to the bound %d', (randomValue, expected) => {
  expect(pickInteger(3, 8, () => randomValue)).toBe(expected);
});

test('pickItem rejects an empty list', () => {
  expect(() => pickItem([], createRandom(1))).toThrow(RangeError);
});
