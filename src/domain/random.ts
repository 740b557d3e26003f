/** Returns a number that is uniform in [0, 1). */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;
// The Park–Miller generator is exact in doubles: MULTIPLIER × MODULUS < 2^53.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const HASH_ROUND_COUNT = 4;
const HASH_INCREMENT = 0x9e3779b9;

/** Hashes `seed`. Each round is quadratic; a linear one correlates consecutive seeds. */
function hashSeed(seed: number): number {
  let hash = Math.abs(seed);
  for (let round = 0; round < HASH_ROUND_COUNT; round++) {
    const folded = hash + Math.floor(hash / 2 ** 16) + HASH_INCREMENT;
    hash = (Math.imul(folded, 2 * folded + 1) + UINT32_RANGE) % UINT32_RANGE;
  }
  return hash;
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

/**
 * Creates a source that is seeded from `getRandom`. Its values vary even if
 * `getRandom` is constant, so that a retry loop on it can terminate.
 */
export function deriveRandom(getRandom: RandomSource): RandomSource {
  return createRandom(pickInteger(0, 2 ** 31, getRandom));
}
