import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

// The shortest array whose inversion count can exceed 2^31 - 1.
const OVERFLOW_SIZE = 65_537;

const random = createRandom(6);

function countByBruteForce(values: number[]): number {
  let count = 0;
  for (let i = 0; i < values.length; i++) {
    for (let j = i + 1; j < values.length; j++) {
      if (values[i] > values[j]) {
        count++;
      }
    }
  }
  return count;
}

function createCase(
  name: string,
  values: number[],
  expectedCount = countByBruteForce(values),
): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([expectedCount]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output: 'Liczba inwersji. Para równych elementów nie jest inwersją.',
  cases: [
    createCase('worked example', [3, 1, 7, 4, 2, 8, 6, 5]),
    createCase('empty array', []),
    createCase('one element', [-7]),
    createCase('all equal', [4, 4, 4, 4, 4]),
    createCase('extreme values', [1e9, -1e9, 0, 1e9, -1, -1e9]),
    createCase('many duplicates', random.integers(301, -3, 3)),
    createCase('2,000 random values', random.integers(2000, -1e9, 1e9)),
    createCase(
      'count overflows a signed 32-bit integer',
      random.array(OVERFLOW_SIZE, index => OVERFLOW_SIZE - index),
      (OVERFLOW_SIZE * (OVERFLOW_SIZE - 1)) / 2,
    ),
  ],
});
