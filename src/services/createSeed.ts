/** Returns a random unsigned 32-bit integer. */
export function createSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}
