import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MODULUS = 2n ** 31n - 1n;
/** Its successor is the largest state, which bound 5 must reject. */
const REJECTION_SEED = 247665088;

/** Draws without replacement from a separate pool, in exact arithmetic. */
function shuffleOutOfPlace(values: number[], seed: number): number[] {
  const pool = [...values];
  const drawn: number[] = [];
  let state = BigInt(seed);
  while (pool.length > 0) {
    state = (state * 48271n) % MODULUS;
    const size = BigInt(pool.length);
    const isInCompleteBlock = (state - 1n) / size < (MODULUS - 1n) / size;
    if (isInCompleteBlock) {
      const index = Number((state - 1n) % size);
      drawn.push(pool[index]);
      pool[index] = pool[pool.length - 1];
      pool.pop();
    }
  }
  return drawn.reverse();
}

function createCase(
  name: string,
  values: number[],
  seed: number,
  shuffled = shuffleOutOfPlace(values, seed),
): TestCase {
  return {
    name,
    input: formatLines([[values.length, seed], values]),
    expected: formatLines([shuffled]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n$ i ziarno od 1 do $2^{31} - 2$, a po nich $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output:
    'Potasowane liczby w jednym wierszu. To samo ziarno daje w każdym języku tę samą kolejność.',
  cases: [
    createCase(
      'worked example',
      [10, 20, 30, 40, 50, 60],
      2026,
      [60, 30, 10, 20, 50, 40],
    ),
    createCase('empty array', [], 1, []),
    createCase('one element', [-7], 1, [-7]),
    createCase('two elements', [1, 2], 1, [2, 1]),
    createCase('duplicates and negatives', [3, -1, 3, 0, -1, 3, 8], 7),
    createCase('largest seed', [1, 2, 3, 4, 5, 6, 7, 8], 2147483646),
    createCase('rejected value', [1, 2, 3, 4, 5], REJECTION_SEED),
    createCase('large array', createRandom(1).integers(10000, -1e9, 1e9), 99),
  ],
});
