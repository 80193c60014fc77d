import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MODULUS = 2n ** 31n - 1n;
/** Its successor is the largest state, which bound 4 must reject. */
const REJECTION_SEED = 247665088;

const random = createRandom(1);

/**
 * The reservoir equals the first `capacity` elements after a forward
 * Fisher-Yates shuffle of the whole stream that starts at index `capacity`.
 */
function sampleByShuffling(
  stream: number[],
  capacity: number,
  seed: number,
): number[] {
  const items = [...stream];
  let state = BigInt(seed);
  let i = capacity;
  while (i < items.length) {
    state = (state * 48271n) % MODULUS;
    const bound = BigInt(i + 1);
    const isInCompleteBlock = (state - 1n) / bound < (MODULUS - 1n) / bound;
    if (isInCompleteBlock) {
      const j = Number((state - 1n) % bound);
      [items[i], items[j]] = [items[j], items[i]];
      i++;
    }
  }
  return items.slice(0, capacity);
}

function createCase(
  name: string,
  {capacity, seed}: {capacity: number; seed: number},
  lines: number[][],
  sample = sampleByShuffling(lines.flat(), capacity, seed),
): TestCase {
  return {
    name,
    input: formatLines([[capacity, seed], ...lines]),
    expected: formatLines([sample]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu rozmiar próbki $k \\ge 1$ i ziarno od 1 do $2^{31} - 2$. W następnych, aż do końca danych, najwyżej miliard liczb całkowitych od $-10^9$ do $10^9$. Długi strumień podziel na wiersze, bo część programów wczytuje cały wiersz naraz.',
  output:
    'Końcowa zawartość rezerwuaru w jednym wierszu: $k$ liczb albo cały strumień, jeśli był krótszy.',
  cases: [
    createCase(
      'worked example',
      {capacity: 3, seed: 2026},
      [[12, 45, 7, 33, 90, 21, 58, 16]],
      [12, 33, 16],
    ),
    createCase('empty stream', {capacity: 2, seed: 1}, [], []),
    createCase(
      'stream shorter than capacity',
      {capacity: 5, seed: 1},
      [[-4, -4]],
      [-4, -4],
    ),
    createCase(
      'stream equal to capacity',
      {capacity: 3, seed: 1},
      [[9, 0, 5]],
      [9, 0, 5],
    ),
    createCase('capacity 1', {capacity: 1, seed: 2147483646}, [
      [1, 2, 3, 4, 5, 6, 7, 8, 9],
    ]),
    createCase('blank lines', {capacity: 2, seed: 7}, [
      [],
      [1, 2],
      [],
      [3],
      [4, 5],
      [],
      [],
    ]),
    createCase('rejected value', {capacity: 3, seed: REJECTION_SEED}, [
      [1, 2, 3, 4, 5, 6],
    ]),
    createCase(
      'long stream',
      {capacity: 100, seed: 99},
      random.array(2000, () => random.integers(10, -1e9, 1e9)),
    ),
  ],
});
