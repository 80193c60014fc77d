import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Range = [l: number, r: number];

const random = createRandom(7);

/** The reference builds a set for each range. */
function createCase(name: string, values: number[], ranges: Range[]): TestCase {
  return {
    name,
    input: formatLines([[values.length, ranges.length], values, ...ranges]),
    expected: formatLines(
      ranges.map(([l, r]) => new Set(values.slice(l, r)).size),
    ),
  };
}

function createRandomRanges(n: number, q: number): Range[] {
  return random.array(q, () => {
    const ends = random.integers(2, 0, n);
    return [Math.min(...ends), Math.max(...ends)];
  });
}

export default defineCases({
  input:
    'Liczby $n$ i $q$, obie do $50\\,000$, potem $n$ elementów tablicy: liczb całkowitych od $-10^9$ do $10^9$. Na końcu $q$ zapytań `l r`, gdzie $0 \\le l \\le r \\le n$.',
  output:
    'Liczba różnych wartości w przedziale $[l, r)$ dla każdego zapytania, po jednej w wierszu, w kolejności z wejścia.',
  cases: [
    {
      name: 'worked example',
      input: '12 6\n3 1 3 2 1 4 4 2 5 2 2 1\n5 12\n0 5\n7 11\n1 10\n4 9\n2 7\n',
      expected: '4\n3\n2\n5\n4\n4\n',
    },
    createCase('empty array', [], [[0, 0]]),
    createCase('no queries', [1, 2], []),
    createCase('one element, repeated queries', [7], createRandomRanges(1, 12)),
    createCase(
      'disjoint ranges of extreme values',
      [-1e9, 1e9, 0, 0, -1, 1, 1e9, 1e9],
      [
        [6, 8],
        [0, 2],
        [3, 6],
      ],
    ),
    createCase(
      'many duplicates',
      random.integers(40, -4, 4),
      createRandomRanges(40, 150),
    ),
    createCase(
      'large',
      random.integers(2000, -500, 500),
      createRandomRanges(2000, 2000),
    ),
    // A quicksort with a middle pivot takes quadratic time on this order.
    createCase(
      'queries in two sorted runs',
      random.integers(25_001, 0, 1),
      random.array<Range>(50_000, i => [i % 25_000, (i % 25_000) + 2]),
    ),
  ],
});
