const MODULUS = 2 ** 32;

/** Returns a deterministic source of numbers in [0, 1): a 32-bit linear congruential generator. */
export function createRandomSource(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / MODULUS;
  };
}

/** Samples the standard normal distribution with the Box-Muller transform. */
export function sampleNormal(getRandom: () => number): number {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}
