import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [type: number, first: number, second: number];

const ADD = 0;
const SUM = 1;
const random = createRandom(1);

/** The reference updates a plain array and sums its slices. */
function createCase(
  name: string,
  initialValues: number[],
  commands: Command[],
): TestCase {
  const values = [...initialValues];
  const sums: number[] = [];
  for (const [type, first, second] of commands) {
    if (type === ADD) {
      values[first] += second;
    } else {
      sums.push(values.slice(first, second).reduce((a, b) => a + b, 0));
    }
  }
  const header = [values.length, commands.length];
  return {
    name,
    input: formatLines([header, initialValues, ...commands]),
    expected: formatLines(sums),
  };
}

function createRandomCase(name: string, size: number, limit: number): TestCase {
  const commands = random.array(3 * size, (): Command => {
    const index = random.integer(0, size - 1);
    return random.boolean()
      ? [ADD, index, random.integer(-limit, limit)]
      : [SUM, index, random.integer(index, size)];
  });
  return createCase(name, random.integers(size, -limit, limit), commands);
}

export default defineCases({
  input:
    'Liczby $n$ i $q$, potem $n$ liczb całkowitych, a na końcu $q$ operacji. Trójka `0 p x` dodaje $x$ do $a[p]$, a `1 l r` pyta o sumę $[l, r)$, gdzie $0 \\le l \\le r \\le n$. Moduł sumy żadnego fragmentu nie może osiągnąć $2^{53}$.',
  output: 'Sumy przedziałów, każda w osobnym wierszu.',
  cases: [
    {
      name: 'worked example',
      input: '8 3\n5 3 7 1 4 6 2 9\n1 3 7\n0 4 5\n1 3 7\n',
      expected: '13\n18\n',
    },
    createCase('empty array', [], [[SUM, 0, 0]]),
    createCase(
      'update at index 0 of a single element',
      [7],
      [
        [ADD, 0, -9],
        [SUM, 0, 1],
      ],
    ),
    createCase(
      'empty ranges',
      [4, 5, 6],
      [0, 1, 2, 3].map(index => [SUM, index, index]),
    ),
    createCase('a sum above 2^31', [1e9, 1e9, 1e9, 1e9], [[SUM, 0, 4]]),
    createRandomCase('length that is not a power of two', 10, 9),
    createRandomCase('large, with 64-bit values', 4097, 1e11),
  ],
});
