import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(6);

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
    createCase('worked example', [9, 7, 12, 5, 8, 11, 2, 10, 3, 1, 6, 4]),
    createCase('empty array', []),
    createCase('one element', [-8]),
    createCase('all equal', [2, 2, 2, 2, 2, 2, 2]),
    createCase('two extreme values', [1e9, -1e9]),
    createCase(
      '20 reversed negatives',
      Array.from({length: 20}, (_, index) => -1 - index),
    ),
    createCase('many duplicates', random.integers(300, -4, 4)),
    createCase('5,000 random values', random.integers(5000, -1e9, 1e9)),
  ],
});
