import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import type {Operation} from './algorithm';

const random = createRandom(2);

/** The reference adds up the elements of each range one by one. */
function createCase(
  name: string,
  initialValues: number[],
  operations: Operation[],
): TestCase {
  const values = [...initialValues];
  const lines = [[values.length, operations.length], initialValues];
  const sums: number[] = [];
  for (const operation of operations) {
    if (operation.type === 'add') {
      lines.push([0, operation.index, operation.delta]);
      values[operation.index] += operation.delta;
    } else {
      const {left, right} = operation;
      lines.push([1, left, right]);
      sums.push(values.slice(left, right).reduce((a, b) => a + b, 0));
    }
  }
  return {name, input: formatLines(lines), expected: formatLines(sums)};
}

/** Includes the empty ranges. */
function createAllQueries(size: number): Operation[] {
  const queries: Operation[] = [];
  for (let left = 0; left <= size; left++) {
    for (let right = left; right <= size; right++) {
      queries.push({type: 'query', left, right});
    }
  }
  return queries;
}

function createRandomOperations(count: number, size: number): Operation[] {
  return random.array(count, () => {
    const index = random.integer(0, size - 1);
    return random.boolean()
      ? {type: 'add', index, delta: random.integer(-1e10, 1e10)}
      : {type: 'query', left: index, right: random.integer(index + 1, size)};
  });
}

export default defineCases({
  input:
    'Długość tablicy $n$, liczba operacji $q$ i $n$ liczb całkowitych. Dalej $q$ trójek: `0 p x` ustawia $a[p]$ na $a[p] + x$, a `1 l r` to zapytanie o $[l, r)$ dla $0 \\le l \\le r \\le n$. Sumy fragmentów muszą mieć moduł mniejszy niż $2^{53}$.',
  output: 'Jeden wiersz na zapytanie: suma od $a[l]$ do $a[r - 1]$.',
  cases: [
    {
      name: 'worked example',
      input: '8 3\n4 7 3 6 2 10 5 1\n1 1 7\n0 3 8\n1 1 7\n',
      expected: '33\n41\n',
    },
    createCase('empty array', [], createAllQueries(0)),
    createCase('the root is a leaf', [-5], createRandomOperations(10, 1)),
    createCase(
      'all ranges without padding',
      [1, -2, 4, -8],
      createAllQueries(4),
    ),
    createCase(
      'all ranges with padding',
      [3, 0, 3, -7, 20],
      createAllQueries(5),
    ),
    createCase(
      'large, with 64-bit sums',
      random.integers(3000, 0, 1e9),
      createRandomOperations(10_000, 3000),
    ),
  ],
});
