import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

const random = createRandom(6);

/** A DAG may have many orders, so a checker applies the definition. */
function createAcyclicCase(name: string, n: number, edges: Edge[]): TestCase {
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const order = output.split(' ').map(Number);
      const sorted = order.toSorted((a, b) => a - b);
      if (order.length !== n || sorted.some((v, index) => v !== index)) {
        return `expected a permutation of 0..${n - 1}`;
      }
      const positions = new Array<number>(n);
      for (const [index, v] of order.entries()) {
        positions[v] = index;
      }
      const backwardEdge = edges.find(([u, v]) => positions[u] > positions[v]);
      return backwardEdge
        ? `edge ${backwardEdge.join(' -> ')} points backward`
        : null;
    },
  };
}

/** Each edge points forward in one random permutation of the vertices. */
function createAcyclicEdges(n: number, m: number): Edge[] {
  const order = random.shuffle(random.array(n, v => v));
  return random.array(m, () => {
    const index = random.integer(0, n - 2);
    return [order[index], order[random.integer(index + 1, n - 1)]];
  });
}

const descendingPath = random.array<Edge>(1999, v => [v + 1, v]);

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$ i liczba krawędzi $m$. Potem $m$ par $u$, $v$: wierzchołek $u$ ma stać przed $v$. Wierzchołki mają numery od $0$ do $n - 1$.',
  output:
    'Wszystkie wierzchołki w jednym z porządków topologicznych albo `BRAK`, gdy graf ma cykl.',
  cases: [
    {
      name: 'worked example',
      input: '6 7\n0 2\n1 3\n3 0\n3 5\n4 3\n4 5\n5 2\n',
      expected: '1 4 3 0 5 2\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'cycle that blocks only some vertices',
      input: '6 8\n0 2\n1 3\n3 0\n3 5\n4 3\n4 5\n5 2\n5 3\n',
      expected: 'BRAK\n',
    },
    {name: 'loop', input: '1 1\n0 0\n', expected: 'BRAK\n'},
    {
      name: 'parallel edges',
      input: '3 5\n0 2\n0 2\n0 1\n1 2\n0 1\n',
      expected: '0 1 2\n',
    },
    createAcyclicCase('disconnected graph', 7, [
      [4, 0],
      [6, 2],
      [2, 1],
    ]),
    createAcyclicCase('2,000-vertex path', 2000, descendingPath),
    createAcyclicCase('large', 5000, createAcyclicEdges(5000, 15_000)),
  ],
});
