import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Range = [l: number, r: number];

const random = createRandom(5);

/** The reference scans each range. */
function createCase(name: string, values: number[], ranges: Range[]): TestCase {
  return {
    name,
    input: formatLines([[values.length, ranges.length], values, ...ranges]),
    expected: formatLines(
      ranges.map(([l, r]) =>
        values.slice(l, r).reduce((a, b) => Math.min(a, b)),
      ),
    ),
  };
}

function createAllRangesCase(name: string, values: number[]): TestCase {
  const ranges: Range[] = [];
  for (let l = 0; l < values.length; l++) {
    for (let r = l + 1; r <= values.length; r++) {
      ranges.push([l, r]);
    }
  }
  return createCase(name, values, ranges);
}

function createRandomRange(n: number): Range {
  const l = random.integer(0, n - 1);
  return [l, random.integer(l + 1, n)];
}

export default defineCases({
  input:
    'Długość tablicy $n$ i liczba zapytań $q$, obie do $500\\,000$. Potem $n$ liczb całkowitych od $-10^9$ do $10^9$ oraz $q$ par $l$, $r$, w których $0 \\le l < r \\le n$.',
  output: 'Dla każdej pary wiersz z minimum przedziału $[l, r)$.',
  cases: [
    {
      name: 'worked example',
      input: '10 3\n6 4 9 7 8 5 9 3 6 2\n2 8\n2 5\n0 4\n',
      expected: '3\n7\n4\n',
    },
    createCase('empty array', [], []),
    createAllRangesCase('one element', [-7]),
    createAllRangesCase(
      'duplicates and extreme values',
      [1e9, 1e9, -1e9, 0, -1e9],
    ),
    createAllRangesCase(
      'length is a power of two',
      random.integers(16, -99, 99),
    ),
    createAllRangesCase(
      'decreasing, length 2^5 - 1',
      random.array(31, i => -i),
    ),
    createAllRangesCase(
      'increasing, length 2^5 + 1',
      random.array(33, i => i),
    ),
    createCase(
      'large',
      random.integers(8000, -1e9, 1e9),
      random.array(5000, () => createRandomRange(8000)),
    ),
    // At this length, levels stored as PHP arrays exceed the 128 MB limit.
    createCase(
      '19 levels fit in memory',
      random.array(270_000, i => -i),
      [
        [0, 270_000],
        [1, 2 ** 18],
      ],
    ),
  ],
});
