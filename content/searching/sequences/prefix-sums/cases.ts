import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [left: number, right: number];

const random = createRandom(1);

function createCase(
  name: string,
  values: number[],
  queries: Query[],
): TestCase {
  const sums = queries.map(([left, right]) =>
    values.slice(left, right + 1).reduce((sum, value) => sum + value, 0),
  );
  return {
    name,
    input: formatLines([[values.length, queries.length], values, ...queries]),
    expected: formatLines(sums),
  };
}

function listAllQueries(count: number): Query[] {
  const queries: Query[] = [];
  for (let left = 0; left < count; left++) {
    for (let right = left; right < count; right++) {
      queries.push([left, right]);
    }
  }
  return queries;
}

function createRandomQuery(count: number): Query {
  const ends = random.integers(2, 0, count - 1);
  return [Math.min(...ends), Math.max(...ends)];
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$ i liczba zapytań $q \\ge 0$. Potem $n$ liczb całkowitych od $-10^9$ do $10^9$ oraz $q$ par indeksów $l$, $r$, gdzie $0 \\le l \\le r < n$.',
  output:
    'Dla każdej pary osobny wiersz z sumą elementów od $a[l]$ do $a[r]$ włącznie.',
  cases: [
    createCase(
      'worked example',
      [12, 7, 5, 15, 9, 21, 4, 11],
      [
        [2, 5],
        [0, 7],
        [3, 3],
      ],
    ),
    createCase('empty array', [], []),
    createCase('one element', [-7], [[0, 0]]),
    createCase(
      'every range, mixed signs',
      random.integers(20, -5, 5),
      listAllQueries(20),
    ),
    createCase(
      'sums beyond 32 bits',
      [...new Array<number>(5).fill(1e9), ...new Array<number>(10).fill(-1e9)],
      listAllQueries(15),
    ),
    createCase(
      '10,000 values and 2,000 queries',
      random.integers(10_000, -1e9, 1e9),
      random.array(2000, () => createRandomQuery(10_000)),
    ),
    {name: 'extra white space', input: ' 3\n1 2\t-1\n\n 6 1\n2', expected: '5'},
  ],
});
