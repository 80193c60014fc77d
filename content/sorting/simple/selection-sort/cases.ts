import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(3);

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
    createCase('worked example', [8, 5, 2, 9, 4, 7]),
    createCase('empty array', []),
    createCase('one element', [0]),
    createCase('all equal', [6, 6, 6, 6]),
    createCase('negatives with no swap in the first pass', [-9, -2, -7, -4]),
    createCase('extreme values', [1e9, 1e9, 0, -1e9, 1, -1e9]),
    createCase('many duplicates', random.integers(150, -4, 4)),
    createCase('1,000 random values', random.integers(1000, -1e9, 1e9)),
  ],
});
