const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Park–Miller generator of numbers in (0, 1). `seed` must be a positive integer. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
