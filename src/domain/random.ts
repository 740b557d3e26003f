/** Returns a number that is uniform in [0, 1). */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;
// The Park–Miller generator is exact in doubles: MULTIPLIER × MODULUS < 2^53.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const HASH_MULTIPLIERS = [0x7feb352d, 0x846ca68b, 0x7feb352d];

/** Hashes `seed` by folding and multiplying, so that close seeds diverge. */
function hashSeed(seed: number): number {
  return HASH_MULTIPLIERS.reduce((hash, multiplier) => {
    const folded = hash + Math.floor(hash / 2 ** 16) + 1;
    return (Math.imul(folded, multiplier) + UINT32_RANGE) % UINT32_RANGE;
  }, Math.abs(seed));
}

/** Creates a repeatable source from the integer `seed`. */
export function createRandom(seed: number): RandomSource {
  let state = (hashSeed(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}

/** Picks an integer from `min` to `max`, both inclusive. */
export function pickInteger(
  min: number,
  max: number,
  getRandom: RandomSource,
): number {
  return min + Math.floor(getRandom() * (max - min + 1));
}

/** Picks one of `items`. Throws a RangeError if `items` is empty. */
export function pickItem<Item>(
  items: readonly Item[],
  getRandom: RandomSource,
): Item {
  const item = items[pickInteger(0, items.length - 1, getRandom)];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}
