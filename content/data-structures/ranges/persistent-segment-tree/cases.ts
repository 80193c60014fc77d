import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Operation =
  | [type: 0, version: number, index: number, delta: number]
  | [type: 1, version: number, l: number, r: number];

const random = createRandom(4);

/** The reference copies the whole array for each version. */
function createCase(
  name: string,
  values: number[],
  operations: Operation[],
): TestCase {
  const versions = [values];
  const sums: number[] = [];
  for (const operation of operations) {
    if (operation[0] === 0) {
      const [, version, index, delta] = operation;
      const copy = [...versions[version]];
      copy[index] += delta;
      versions.push(copy);
    } else {
      const [, version, l, r] = operation;
      sums.push(versions[version].slice(l, r).reduce((sum, x) => sum + x, 0));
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
  let latestVersion = 0;
  const operations = random.array<Operation>(q, () => {
    if (random.boolean(0.5)) {
      // Branching from recent versions makes the history deep.
      const version = random.integer(
        Math.max(0, latestVersion - 3),
        latestVersion,
      );
      latestVersion++;
      return [0, version, random.integer(0, n - 1), random.integer(-1e9, 1e9)];
    }
    const [l, r] = random.integers(2, 0, n).sort((a, b) => a - b);
    return [1, random.integer(0, latestVersion), l, r];
  });
  return createCase(name, random.integers(n, -1e9, 1e9), operations);
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $q$, obie do $50\\,000$, oraz $n$ elementów wersji 0. Potem $q$ operacji: `0 t p x` tworzy z wersji $t$ nową, dodając $x$ do $a[p]$, a `1 t l r` pyta o wersję $t$, przy czym $0 \\le l \\le r \\le n$. Nowe wersje dostają numery 1, 2 i tak dalej. Elementy oraz $x$ to liczby całkowite od $-10^9$ do $10^9$.',
  output:
    'Dla każdego zapytania wiersz z sumą przedziału $[l, r)$ w wersji $t$.',
  cases: [
    {
      name: 'worked example',
      input: '4 4\n5 3 7 2\n0 0 3 4\n0 1 1 7\n1 2 1 4\n1 0 1 4\n',
      expected: '23\n12\n',
    },
    createCase(
      'one element',
      [-5],
      [
        [0, 0, 0, 5],
        [1, 1, 0, 1],
        [1, 0, 0, 1],
      ],
    ),
    createCase(
      'empty ranges',
      [1, 2, 3],
      [
        [1, 0, 0, 0],
        [1, 0, 2, 2],
        [1, 0, 3, 3],
      ],
    ),
    createCase(
      'two branches of one version',
      [1, 2, 3],
      [
        [0, 0, 1, 10],
        [0, 0, 1, 100],
        [1, 0, 0, 3],
        [1, 1, 0, 3],
        [1, 2, 0, 3],
      ],
    ),
    createCase(
      'sums past 2^31',
      [1e9, 1e9, 1e9],
      [
        [0, 0, 2, 1e9],
        [0, 1, 2, 1e9],
        [1, 2, 2, 3],
        [1, 2, 0, 3],
      ],
    ),
    createRandomCase('many versions of a short array', 7, 400),
    createRandomCase('large', 2000, 5000),
  ],
});
