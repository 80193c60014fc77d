import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, weight: number];

const random = createRandom(1);

/**
 * Quadratic Prim, as a reference that is independent of the programs.
 * Returns Infinity for a disconnected graph.
 */
function findMinimumWeight(n: number, edges: number[][]): number {
  const neighbors = Array.from({length: n}, (): number[][] => []);
  for (const [u, v, weight] of edges) {
    neighbors[u].push([v, weight]);
    neighbors[v].push([u, weight]);
  }
  const costs = neighbors.map((_, v) => (v === 0 ? 0 : Infinity));
  const remaining = [...costs.keys()];
  let totalWeight = 0;
  while (remaining.length > 0) {
    const u = remaining.reduce((a, b) => (costs[b] < costs[a] ? b : a));
    remaining.splice(remaining.indexOf(u), 1);
    totalWeight += costs[u];
    for (const [v, weight] of neighbors[u]) {
      costs[v] = Math.min(costs[v], weight);
    }
  }
  return totalWeight;
}

/** Ties allow several trees, so a checker judges the output. */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const expectedWeight = findMinimumWeight(n, edges);
  const inputEdges = new Set(edges.map(edge => edge.join(' ')));
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const [weightLine, ...edgeLines] = output.split('\n');
      if (weightLine !== String(expectedWeight)) {
        return `expected the weight ${expectedWeight}`;
      }
      if (
        edgeLines.length !== n - 1 ||
        !edgeLines.every(line => inputEdges.has(line))
      ) {
        return `expected ${n - 1} edges of the input`;
      }
      const tree = edgeLines.map(line => line.split(' ').map(Number));
      return findMinimumWeight(n, tree) === expectedWeight
        ? null
        : 'the edges are not a minimum spanning tree';
    },
  };
}

function createRandomCase(
  name: string,
  n: number,
  m: number,
  maxWeight: number,
): TestCase {
  const treePairs = random.array(n - 1, v => [v + 1, random.integer(0, v)]);
  const extraPairs = random.array(m - n + 1, () =>
    random.integers(2, 0, n - 1),
  );
  const edges = random
    .shuffle([...treePairs, ...extraPairs])
    .map(([u, v]): Edge => [u, v, random.integer(-maxWeight, maxWeight)]);
  return createCase(name, n, edges);
}

const sortedRun = random.array<Edge>(30_000, weight => [
  weight % 100,
  (weight + 1) % 100,
  weight,
]);

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$ i liczba krawędzi $m$, a potem $m$ krawędzi nieskierowanych: dwa końce o numerach od $0$ do $n - 1$ i całkowita waga od $-10^9$ do $10^9$.',
  output:
    'Waga minimalnego drzewa rozpinającego, a pod nią jego krawędzie w kolejności przyjmowania, zapisane jak na wejściu. Dla grafu niespójnego `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input:
        '6 9\n0 1 4\n0 3 2\n1 2 9\n1 3 5\n1 4 8\n2 4 7\n2 5 3\n3 4 11\n4 5 6\n',
      expected: '23\n0 3 2\n2 5 3\n0 1 4\n4 5 6\n1 4 8\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'disconnected graph',
      input: '4 3\n0 1 1\n1 2 2\n2 0 3\n',
      expected: 'BRAK\n',
    },
    {
      name: 'loop and parallel edges',
      input: '2 4\n1 1 0\n0 1 7\n1 0 3\n0 1 5\n',
      expected: '3\n1 0 3\n',
    },
    {
      name: 'negative weights',
      input: '3 3\n0 1 -1\n1 2 -5\n0 2 -3\n',
      expected: '-8\n1 2 -5\n0 2 -3\n',
    },
    createCase(
      '2,000-vertex path, weight past 2^31',
      2000,
      random.array<Edge>(1999, v => [v + 1, v, 1e9]),
    ),
    createRandomCase('many ties', 40, 120, 2),
    createRandomCase('large', 2500, 25_000, 1e9),
    // Quicksort with a middle pivot takes quadratic time on this edge order.
    createCase('two sorted runs of weights', 100, [...sortedRun, ...sortedRun]),
  ],
});
