import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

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
    createCase('worked example', [5, 2, 9, 1, 7, 4]),
    createCase('empty array', []),
    createCase('one element', [7]),
    createCase('all equal', [3, 3, 3, 3]),
    createCase('sorted', [1, 2, 3, 4, 5]),
    createCase('reversed', [5, 4, 3, 2, 1]),
    createCase('minimum at the last index', [2, 3, 4, 5, 1]),
    createCase('extreme values', [1e9, -1, -1e9, 0, 1e9, -1e9]),
    createCase('many duplicates', random.integers(200, -5, 5)),
    createCase('1,000 random values', random.integers(1000, -1e9, 1e9)),
    {name: 'extra white space', input: ' 3\n2\t-1\n\n  0', expected: '-1 0 2'},
  ],
});
