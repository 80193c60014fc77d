import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

// At this size, a quadratic running time exceeds the time limit.
const LARGE_SIZE = 100_000;

const random = createRandom(1);
const ascending = random.array(LARGE_SIZE, index => index);
// Without a shuffle, a middle pivot needs about n^2 / 4 comparisons here.
const ascendingThenDescending = random.array(LARGE_SIZE, index =>
  Math.min(index, LARGE_SIZE - 1 - index),
);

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
    createCase('worked example', [7, 2, 4, 5, 9, 1, 8, 3]),
    createCase('empty array', []),
    createCase('one element', [7]),
    createCase('two sorted elements', [1, 2]),
    createCase('maximum in the middle', [1, 3, 5, 7, 6, 4, 2]),
    createCase('minimum in the middle', [7, 5, 3, 1, 2, 4, 6]),
    createCase('extreme values', [1e9, -1, -1e9, 0, 1e9, -1e9]),
    createCase('many duplicates', random.integers(500, -5, 5)),
    createCase('20,000 random values', random.integers(20_000, -1e9, 1e9)),
    createCase('large, sorted', ascending),
    createCase('large, reversed', [...ascending].reverse()),
    createCase('large, ascending then descending', ascendingThenDescending),
    createCase('large, all equal', new Array<number>(LARGE_SIZE).fill(4)),
    {name: 'extra white space', input: ' 3\n2\t-1\n\n  0', expected: '-1 0 2'},
  ],
});
