import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(3);

/** The reference walks the path. Every parent must precede its children. */
function findPathMaximum(
  parents: number[],
  values: number[],
  first: number,
  second: number,
): number {
  let [u, v] = [first, second];
  let maximum = Math.max(values[u], values[v]);
  while (u !== v) {
    if (u > v) {
      u = parents[u];
    } else {
      v = parents[v];
    }
    maximum = Math.max(maximum, values[u], values[v]);
  }
  return maximum;
}

/** The programs get the tree with shuffled vertex labels and edge order. */
function createRandomCase(
  name: string,
  n: number,
  q: number,
  getParent: (v: number) => number,
): TestCase {
  const parents = random.array(n, v => (v === 0 ? -1 : getParent(v)));
  const labels = [0, ...random.shuffle(random.array(n - 1, i => i + 1))];
  const edges = random.array(n - 1, i =>
    random.shuffle([labels[i + 1], labels[parents[i + 1]]]),
  );
  const initialValues = random.integers(n, -1e9, 1e9);
  const values = labels.map(label => initialValues[label]);
  const operations: number[][] = [];
  const maxima: number[] = [];
  for (let i = 0; i < q; i++) {
    const [u, v] = random.integers(2, 0, n - 1);
    if (random.boolean(0.4)) {
      values[v] = random.integer(-1e9, 1e9);
      operations.push([0, labels[v], values[v]]);
    } else {
      maxima.push(findPathMaximum(parents, values, u, v));
      operations.push([1, labels[u], labels[v]]);
    }
  }
  return {
    name,
    input: formatLines([
      [n, q],
      initialValues,
      ...random.shuffle(edges),
      ...operations,
    ]),
    expected: formatLines(maxima),
  };
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $q$, obie do $100\\,000$, wartości wierzchołków od $0$ do $n - 1$ oraz $n - 1$ krawędzi `u v`. Potem $q$ operacji: `0 v x` nadaje wierzchołkowi $v$ wartość $x$, a `1 u v` pyta o ścieżkę. Wartości są całkowite, od $-10^9$ do $10^9$.',
  output:
    'Dla każdego zapytania wiersz z największą wartością na ścieżce z $u$ do $v$.',
  cases: [
    {
      name: 'worked example',
      input:
        '11 3\n30 45 20 90 15 60 75 25 50 35 40\n0 1\n0 2\n1 3\n1 4\n2 5\n2 6\n3 7\n4 8\n5 9\n7 10\n1 8 9\n0 5 10\n1 8 9\n',
      expected: '60\n50\n',
    },
    {
      name: 'one vertex',
      input: '1 3\n5\n1 0 0\n0 0 2\n1 0 0\n',
      expected: '5\n2\n',
    },
    {
      name: 'negative path below a positive root',
      input: '4 2\n9 -3 -8 -5\n0 1\n2 1\n1 3\n1 2 3\n1 2 2\n',
      expected: '-3\n-8\n',
    },
    createRandomCase('star', 12, 100, () => 0),
    createRandomCase('complete binary tree', 63, 500, v =>
      Math.floor((v - 1) / 2),
    ),
    createRandomCase('2,000-vertex path', 2000, 200, v => v - 1),
    createRandomCase('large', 4000, 3000, v =>
      random.integer(Math.max(0, v - 100), v - 1),
    ),
  ],
});
