import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(2);

function createCase(name: string, values: number[]): TestCase {
  const sorted = [...values].sort((a, b) => a - b);
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([sorted]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output: 'Te same liczby w kolejności niemalejącej, w jednym wierszu.',
  cases: [
    createCase('worked example', [5, 3, 6, 7, 4, 1, 8, 9]),
    createCase('empty array', []),
    createCase('one element', [-4]),
    createCase('all equal', [-2, -2, -2, -2, -2]),
    createCase('reversed negatives', [-1, -2, -3, -4, -5, -6]),
    createCase('extreme values, minimum last', [-1, 0, 1e9, 1e9, -1e9]),
    createCase('many duplicates', random.integers(150, -4, 4)),
    createCase('800 random values', random.integers(800, -1e9, 1e9)),
  ],
});
