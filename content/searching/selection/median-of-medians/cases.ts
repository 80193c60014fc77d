import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const WORKED_EXAMPLE = [
  52, 17, 83, 29, 64, 8, 91, 23, 46, 14, 75, 38, 60, 97, 69, 31, 5, 88, 34, 57,
  20, 72, 11, 26, 43,
];
const LARGE_SIZE = 50_000;
const VALUES_PER_LINE = 5;

const random = createRandom(1);
const ascendingThenDescending = random.array(LARGE_SIZE, index =>
  Math.min(index, LARGE_SIZE - 1 - index),
);

function createCase(
  name: string,
  values: number[],
  indexes: number[] = [...values.keys()],
): TestCase {
  const lines = [[values.length, indexes.length]];
  for (let start = 0; start < values.length; start += VALUES_PER_LINE) {
    lines.push(values.slice(start, start + VALUES_PER_LINE));
  }
  lines.push(indexes);
  const sorted = values.toSorted((a, b) => a - b);
  return {
    name,
    input: formatLines(lines),
    expected: formatLines(indexes.map(index => sorted[index])),
  };
}

function createMedianCase(name: string, values: number[]): TestCase {
  return createCase(name, values, [Math.floor(values.length / 2)]);
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $q$, następnie $n$ liczb całkowitych od $-10^9$ do $10^9$ oraz $q$ zapytań. Zapytanie to indeks $k$, gdzie $0 \\le k < n$.',
  output:
    'W osobnych wierszach liczby, które w kolejności niemalejącej stoją pod podanymi indeksami.',
  cases: [
    createMedianCase('worked example', WORKED_EXAMPLE),
    createCase('one element', [8]),
    createCase('one full group at the value limits', [0, 1e9, -1e9, 1e9, -3]),
    createCase('last group of one element', [6, 5, 4, 3, 2, 9]),
    createCase('every index, duplicates', random.integers(63, -3, 3)),
    createCase('every index, random', random.integers(134, -1e9, 1e9)),
    createMedianCase('ascending then descending', ascendingThenDescending),
    createMedianCase('all equal', new Array<number>(LARGE_SIZE).fill(-2)),
  ],
});
