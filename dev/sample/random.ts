export interface Random {
  /** A whole number, with both ends possible. */
  between(lowest: number, highest: number): number;
  chance(probability: number): boolean;
}

/** A linear congruential generator: the same seed gives the same numbers. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  function next(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }
  return {
    between: (lowest, highest) => lowest + Math.floor(next() * (highest - lowest + 1)),
    chance: (probability) => next() < probability,
  };
}
