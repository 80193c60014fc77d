import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

// At this size, a quadratic running time exceeds the time limit.
const LARGE_SIZE = 60_000;

const random = createRandom(1);

function createCase(
  name: string,
  values: number[],
  indexes: number[] = [...values.keys()],
): TestCase {
  const sorted = values.toSorted((a, b) => a - b);
  return {
    name,
    input: formatLines([[values.length, indexes.length], values, indexes]),
    expected: formatLines(indexes.map(index => sorted[index])),
  };
}

function createShuffledCase(name: string, values: number[]): TestCase {
  return createCase(name, values, random.shuffle([...values.keys()]));
}

export default defineCases({
  input:
    'Długość tablicy $n \\ge 1$ i liczba zapytań $q$, potem $n$ liczb całkowitych od $-10^9$ do $10^9$, a na końcu $q$ indeksów $k$ od $0$ do $n - 1$.',
  output:
    'Dla każdego zapytania wiersz z liczbą, która po posortowaniu tablicy miałaby indeks $k$.',
  cases: [
    createCase('worked example', [27, 58, 95, 20, 46, 9, 12, 41, 35], [4]),
    createCase('one element', [-7]),
    createCase('two elements at the value limits', [1e9, -1e9]),
    createShuffledCase('every index, duplicates', random.integers(60, -4, 4)),
    createShuffledCase('every index, random', random.integers(120, -1e9, 1e9)),
    createCase(
      'large, sorted',
      random.array(LARGE_SIZE, index => index),
      [LARGE_SIZE / 2],
    ),
    createCase('large, all equal', new Array<number>(LARGE_SIZE).fill(3), [
      LARGE_SIZE / 2,
    ]),
  ],
});
