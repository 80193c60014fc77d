import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_EDGES, SAMPLE_VERTEX_COUNT, type Edge} from './algorithm';

const random = createRandom(1);

/**
 * Kruskal, as a reference that is independent of the programs.
 * Returns null for a disconnected graph.
 */
function findMinimumWeight(n: number, edges: number[][]): number | null {
  const parents = Array.from({length: n}, (_, v) => v);
  function findRoot(vertex: number): number {
    let root = vertex;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }

  let totalWeight = 0;
  let componentCount = n;
  for (const [u, v, weight] of edges.toSorted((a, b) => a[2] - b[2])) {
    if (findRoot(u) !== findRoot(v)) {
      parents[findRoot(u)] = findRoot(v);
      totalWeight += weight;
      componentCount--;
    }
  }
  return componentCount === 1 ? totalWeight : null;
}

/** The checker accepts any minimum spanning tree, in any order of edges. */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const expectedWeight = findMinimumWeight(n, edges);
  const inputLines = new Set(edges.map(edge => edge.join(' ')));
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const [weightLine, ...edgeLines] = output.split('\n');
      if (weightLine !== String(expectedWeight)) {
        return `expected the weight ${expectedWeight}`;
      }
      const unknownEdge = edgeLines.find(line => !inputLines.has(line));
      if (unknownEdge !== undefined) {
        return `the input has no edge "${unknownEdge}"`;
      }
      const tree = edgeLines.map(line => line.split(' ').map(Number));
      return tree.length === n - 1 &&
        findMinimumWeight(n, tree) === expectedWeight
        ? null
        : 'the edges are not a minimum spanning tree';
    },
  };
}

/** Weights of a path whose components merge only in pairs. */
function createPairingWeights(phaseCount: number): number[] {
  if (phaseCount === 0) {
    return [];
  }
  const half = createPairingWeights(phaseCount - 1);
  return [...half, phaseCount * 90_000_000, ...half];
}

function createGridCase(
  name: string,
  side: number,
  maxWeight: number,
): TestCase {
  const n = side * side;
  const edges: Edge[] = [];
  for (let v = 0; v < n; v++) {
    if (v % side > 0) {
      edges.push([v - 1, v, random.integer(-maxWeight, maxWeight)]);
    }
    if (v >= side) {
      edges.push([v, v - side, random.integer(-maxWeight, maxWeight)]);
    }
  }
  return createCase(name, n, random.shuffle(edges));
}

export default defineCases({
  input:
    'Najpierw $n \\ge 1$ i $m$, potem $m$ krawędzi nieskierowanych w postaci $u$, $v$, $w$, gdzie $0 \\le u, v < n$, a $w$ jest liczbą całkowitą między $-10^9$ a $10^9$.',
  output:
    'Suma wag drzewa i w osobnych wierszach jego krawędzie, faza po fazie. Jeśli zostanie więcej niż jedna składowa, program wypisuje `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        [SAMPLE_VERTEX_COUNT, SAMPLE_EDGES.length],
        ...SAMPLE_EDGES,
      ]),
      expected: '39\n0 3 3\n1 2 7\n4 5 4\n5 8 1\n6 7 2\n0 1 8\n4 7 5\n3 4 9\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'disconnected graph',
      input: '5 3\n0 1 2\n2 3 1\n1 2 7\n',
      expected: 'BRAK\n',
    },
    {
      name: 'loop and parallel edges',
      input: '2 4\n0 0 -9\n0 1 4\n1 0 -2\n0 1 0\n',
      expected: '-2\n1 0 -2\n',
    },
    createCase('triangle of equal weights', 3, [
      [0, 1, 5],
      [1, 2, 5],
      [2, 0, 5],
    ]),
    createCase(
      '2,048-vertex path with 11 phases, weight past 2^31',
      2048,
      createPairingWeights(11).map((weight, v) => [v, v + 1, weight]),
    ),
    createGridCase('many ties', 8, 1),
    createGridCase('large', 75, 1e9),
  ],
});
