import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Operation =
  | [type: 0, l: number, r: number, delta: number]
  | [type: 1, l: number, r: number];

const random = createRandom(6);

/** The reference visits every element of a range. */
function createCase(
  name: string,
  values: number[],
  operations: Operation[],
): TestCase {
  const currentValues = [...values];
  const sums: number[] = [];
  for (const operation of operations) {
    if (operation[0] === 0) {
      const [, l, r, delta] = operation;
      for (let i = l; i < r; i++) {
        currentValues[i] += delta;
      }
    } else {
      const [, l, r] = operation;
      sums.push(currentValues.slice(l, r).reduce((sum, x) => sum + x, 0));
    }
  }
  return {
    name,
    input: formatLines([
      [values.length, operations.length],
      values,
      ...operations,
    ]),
    expected: formatLines(sums),
  };
}

function createRandomCase(name: string, n: number, q: number): TestCase {
  const operations = random.array<Operation>(q, () => {
    const [l, r] = random.integers(2, 0, n).sort((a, b) => a - b);
    return random.boolean(0.5)
      ? [0, l, r, random.integer(-1e6, 1e6)]
      : [1, l, r];
  });
  return createCase(name, random.integers(n, -1e6, 1e6), operations);
}

export default defineCases({
  input:
    'Liczby $n$ i $q$, obie do $50\\,000$, oraz $n$ elementów tablicy. Potem $q$ operacji: `0 l r x` dodaje $x$ na przedziale $[l, r)$, a `1 l r` pyta o jego sumę, przy czym $0 \\le l \\le r \\le n$. Elementy oraz $x$ są całkowite, od $-10^6$ do $10^6$.',
  output: 'Suma przedziału dla każdej operacji `1`, w osobnych wierszach.',
  cases: [
    {
      name: 'worked example',
      input: '16 3\n2 5 1 3 4 2 2 6 3 1 7 1 5 2 4 4\n0 2 13 3\n1 6 14\n1 3 9\n',
      expected: '48\n38\n',
    },
    createCase(
      'empty array',
      [],
      [
        [0, 0, 0, 5],
        [1, 0, 0],
      ],
    ),
    createCase(
      'one element',
      [4],
      [
        [1, 0, 1],
        [0, 0, 1, -9],
        [1, 0, 1],
      ],
    ),
    createCase('range inside one block', random.integers(25, -9, 9), [
      [0, 0, 25, 2],
      [0, 6, 9, 5],
      [1, 7, 9],
    ]),
    createCase(
      'elements past 2^31',
      [1, 2, 3, 4, 5],
      [
        ...random.array<Operation>(2200, () => [0, 1, 5, 1e6]),
        [1, 1, 2],
        [1, 3, 4],
        [1, 0, 5],
      ],
    ),
    createRandomCase('short last block', 23, 500),
    createRandomCase('large', 2500, 3000),
  ],
});
