import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** An operation without `delta` is a query. */
type Operation = [left: number, right: number, delta?: number];

const random = createRandom(3);

/** The reference visits every element of each range. */
function createCase(
  name: string,
  initialValues: number[],
  operations: Operation[],
): TestCase {
  const values = [...initialValues];
  const lines = [[values.length, operations.length], initialValues];
  const sums: number[] = [];
  for (const [left, right, delta] of operations) {
    if (delta === undefined) {
      lines.push([1, left, right]);
      sums.push(values.slice(left, right).reduce((a, b) => a + b, 0));
    } else {
      lines.push([0, left, right, delta]);
      for (let index = left; index < right; index++) {
        values[index] += delta;
      }
    }
  }
  return {name, input: formatLines(lines), expected: formatLines(sums)};
}

function createRandomOperations(
  count: number,
  size: number,
  maxDelta: number,
): Operation[] {
  return random.array(count, (): Operation => {
    const [left, right] = random.integers(2, 0, size).sort((a, b) => a - b);
    return random.boolean()
      ? [left, right]
      : [left, right, random.integer(-maxDelta, maxDelta)];
  });
}

export default defineCases({
  input:
    'Liczby $n$ i $q$, początkowe wartości $n$ elementów oraz $q$ operacji. Zapis `0 l r x` dodaje liczbę całkowitą $x$ do elementów z $[l, r)$, a `1 l r` pyta o ich sumę. Zakładamy, że $0 \\le l \\le r \\le n$, a suma modułów wszystkich elementów pozostaje poniżej $2^{52}$.',
  output: 'Odpowiedzi na kolejne pytania, po jednej w wierszu.',
  cases: [
    {
      name: 'worked example',
      input: '8 3\n2 3 6 1 4 2 5 3\n0 2 8 10\n1 0 8\n1 3 6\n',
      expected: '86\n37\n',
    },
    createCase(
      'empty array',
      [],
      [
        [0, 0, 5],
        [0, 0],
      ],
    ),
    createCase('one element', [4], createRandomOperations(20, 1, 9)),
    createCase(
      'partial update below a pending delta',
      [1, 2, 3],
      [
        [0, 3, 10],
        [2, 3, -20],
        [0, 3],
        [1, 3],
      ],
    ),
    createCase(
      'delta times length exceeds 2^31',
      [0, 0, 0, 0, 0],
      [
        [0, 5, 1e9],
        [0, 5],
        [2, 5],
      ],
    ),
    createCase(
      'many overlapping and empty ranges',
      random.integers(11, -9, 9),
      createRandomOperations(400, 11, 9),
    ),
    createCase(
      'large, with 64-bit deltas',
      random.integers(2049, -1e9, 1e9),
      createRandomOperations(2500, 2049, 5e9),
    ),
  ],
});
