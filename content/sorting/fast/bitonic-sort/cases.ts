import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(5);

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([values.toSorted((a, b) => a - b)]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, niekoniecznie potęga dwójki, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output: 'Te same liczby w kolejności niemalejącej, w jednym wierszu.',
  cases: [
    createCase('worked example', [6, 3, 8, 1, 4, 7, 5, 2]),
    createCase('empty array', []),
    createCase('one element', [-7]),
    createCase('all equal', [4, 4, 4, 4, 4, 4]),
    createCase('extreme values with duplicates', [1e9, 1e9, 0, -1e9, -1e9]),
    createCase('length one below a power of two', random.integers(127, -9, 9)),
    createCase(
      'length one above a power of two',
      random.array(129, index => 64 - index),
    ),
    createCase('5,000 random values', random.integers(5000, -1e9, 1e9)),
  ],
});
