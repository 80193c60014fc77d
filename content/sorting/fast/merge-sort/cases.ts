import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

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
    createCase('worked example', [8, 3, 6, 1, 7, 2, 5]),
    createCase('empty array', []),
    createCase('one element', [-7]),
    createCase('all equal', [4, 4, 4, 4, 4]),
    createCase('left half exhausted first', [-3, -2, -1, 0, 1, 2]),
    createCase('right half exhausted first', [9, 8, 7, 6, 5, 4, 3, 2, 1]),
    createCase('extreme values with duplicates', [1e9, -1e9, 0, 1e9, -1, -1e9]),
    createCase('20,001 random values', random.integers(20_001, -1e9, 1e9)),
  ],
});
