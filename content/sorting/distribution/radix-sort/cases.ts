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
    createCase('worked example', [352, 47, 915, 340, 72, 358, 905]),
    createCase('empty array', []),
    createCase('one element', [0]),
    createCase('all equal', [-42, -42, -42, -42]),
    createCase('negative values in one pass', random.integers(300, -200, -1)),
    createCase('maximum equal to a power of the base', [65536, 256, 65535, 0]),
    createCase('extreme values', [1e9, -1, -1e9, 0, 1e9, -1e9]),
    createCase('15,000 random values', random.integers(15_000, -1e9, 1e9)),
  ],
});
