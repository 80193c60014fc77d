import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(5);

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
    createCase('worked example', [8, 4, 9, 3, 7, 5, 2, 1]),
    createCase('empty array', []),
    createCase('one element', [5]),
    createCase('all equal', [-7, -7, -7, -7, -7, -7]),
    createCase('extreme values, no swap before gap 1', [-5, -1e9, 0, 1e9]),
    createCase('swaps in two passes with gap 1', [3, 1, 4, 5, 6, 7, 2]),
    createCase('many duplicates', random.integers(300, -4, 4)),
    createCase('5,000 random values', random.integers(5000, -1e9, 1e9)),
  ],
});
