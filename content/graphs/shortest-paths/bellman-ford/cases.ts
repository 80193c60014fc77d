import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, weight: number];

const random = createRandom(1);

/**
 * Builds a graph around a chosen answer. Only the edges of a tree are tight
 * (weight = d[v] - d[u]), so the tree holds the unique shortest paths.
 */
function createPlantedCase(
  name: string,
  distances: number[],
  options: {maxParentGap: number; extraEdgeCount: number},
): TestCase {
  const n = distances.length;
  const parents = distances.map((_, v) =>
    Math.max(0, v - random.integer(1, options.maxParentGap)),
  );
  const createEdge = (u: number, v: number, slack: number): Edge => [
    u,
    v,
    distances[v] - distances[u] + slack,
  ];
  const edges = random.shuffle([
    ...parents.map((parent, v) => createEdge(parent, v, 0)).slice(1),
    ...random.array(options.extraEdgeCount, () => {
      const [u, v] = random.integers(2, 0, n - 1);
      return createEdge(u, v, random.integer(1, 1000));
    }),
  ]);
  const path = [n - 1];
  while (path[0] !== 0) {
    path.unshift(parents[path[0]]);
  }
  return {
    name,
    input: formatLines([[n, edges.length, 0], ...edges]),
    expected: formatLines([distances, path]),
  };
}

const longPath = random.array<Edge>(1999, v => [v, v + 1, -1e9]);

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$ oraz źródło $s$, a potem $m$ krawędzi skierowanych w postaci $u$, $v$, $w$, gdzie $0 \\le u, v < n$. Wagi są całkowite, od $-10^9$ do $10^9$.',
  output:
    '`UJEMNY CYKL`, jeśli taki cykl jest osiągalny ze źródła. W przeciwnym razie wiersz odległości od $s$ (`INF` oznacza brak ścieżki), a pod nim najkrótsza ścieżka do wierzchołka $n - 1$ albo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '5 7 0\n0 1 4\n0 3 6\n1 3 7\n1 4 3\n2 1 -3\n2 4 2\n3 2 -2\n',
      expected: '0 1 4 6 4\n0 3 2 1 4\n',
    },
    {name: 'one vertex', input: '1 0 0\n', expected: '0\n0\n'},
    {
      name: 'negative cycle',
      input: '5 7 0\n0 1 4\n0 3 6\n1 3 4\n1 4 3\n2 1 -3\n2 4 2\n3 2 -2\n',
      expected: 'UJEMNY CYKL\n',
    },
    {
      name: 'negative loop',
      input: '1 1 0\n0 0 -1\n',
      expected: 'UJEMNY CYKL\n',
    },
    {
      name: 'negative cycle that the source cannot reach',
      input: '4 4 1\n1 0 5\n2 3 -4\n3 2 1\n3 0 -9\n',
      expected: '5 0 INF INF\nBRAK\n',
    },
    {
      name: 'loop, parallel edges and a cycle of zero weight',
      input: '2 5 0\n0 0 0\n0 1 9\n0 1 -4\n0 1 6\n1 0 4\n',
      expected: '0 -4\n0 1\n',
    },
    {
      name: 'edge order that needs n - 1 passes',
      input: '5 4 0\n3 4 -1\n2 3 2\n1 2 -3\n0 1 4\n',
      expected: '0 4 1 3 2\n0 1 2 3 4\n',
    },
    {
      name: '2,000-vertex path, distances below -2^31',
      input: formatLines([[2000, longPath.length, 0], ...longPath]),
      expected: formatLines([
        random.array(2000, v => v * -1e9),
        random.array(2000, v => v),
      ]),
    },
    createPlantedCase('large', [0, ...random.integers(999, -4e8, 4e8)], {
      maxParentGap: 10,
      extraEdgeCount: 3000,
    }),
  ],
});
