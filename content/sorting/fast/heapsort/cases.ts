import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(2);

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([values.toSorted((a, b) => a - b)]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output: 'Te same liczby w kolejności niemalejącej, w jednym wierszu.',
  cases: [
    createCase('worked example', [2, 6, 3, 9, 5, 8, 4]),
    createCase('empty array', []),
    createCase('one element', [-7]),
    createCase('all equal', [4, 4, 4, 4, 4, 4]),
    createCase('maximum in a leaf without a sibling', [-2, -1, 0, 1, 2, 3]),
    createCase('already a heap', [7, 5, 6, 1, 4, 2, 3]),
    createCase('extreme values with duplicates', [-1e9, 1e9, 0, -1e9, 1e9, -1]),
    createCase('15,000 random values', random.integers(15_000, -1e9, 1e9)),
  ],
});
