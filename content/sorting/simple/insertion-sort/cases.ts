import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(4);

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
    createCase('worked example', [6, 3, 8, 9, 4, 7]),
    createCase('empty array', []),
    createCase('one element', [12]),
    createCase('all equal', [0, 0, 0, 0, 0]),
    createCase('negatives, each inserted at index 0', [-1, -3, -5, -7, -9]),
    createCase('extreme values', [0, 1e9, -1e9, 1e9, -1, -1e9]),
    createCase('many duplicates', random.integers(150, -4, 4)),
    createCase('1,000 random values', random.integers(1000, -1e9, 1e9)),
  ],
});
