const MULTIPLIER = 48271;
const MODULUS = 2147483647;

export const MAX_SEED = MODULUS - 1;

export interface Swap {
  i: number;
  j: number;
  before: number[];
  after: number[];
}

/** The programs' Lehmer generator, with rejection of biased values. */
function createIndexGenerator(seed: number): (bound: number) => number {
  let state = seed;
  return bound => {
    const limit = MODULUS - 1 - ((MODULUS - 1) % bound);
    do {
      state = (state * MULTIPLIER) % MODULUS;
    } while (state > limit);
    return (state - 1) % bound;
  };
}

export function copyWithSwap<T>(
  items: readonly T[],
  i: number,
  j: number,
): T[] {
  const copy = [...items];
  [copy[i], copy[j]] = [copy[j], copy[i]];
  return copy;
}

export function* fisherYatesShuffle(
  values: readonly number[],
  seed: number,
): Generator<Swap> {
  const generateIndex = createIndexGenerator(seed);
  let before = [...values];
  for (let i = values.length - 1; i > 0; i--) {
    const j = generateIndex(i + 1);
    const after = copyWithSwap(before, i, j);
    yield {i, j, before, after};
    before = after;
  }
}
