import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, capacity: number];

const random = createRandom(11);

function listSubsets(items: number[]): number[][] {
  return items.reduce<number[][]>(
    (subsets, item) => [...subsets, ...subsets.map(set => [...set, item])],
    [[]],
  );
}

function getCutCapacity(edges: Edge[], sourceSide: number[]): number {
  const side = new Set(sourceSide);
  return edges
    .filter(([u, v]) => side.has(u) && !side.has(v))
    .reduce((sum, [, , capacity]) => sum + capacity, 0);
}

/**
 * Tries every cut. The expected source side is contained in that of every
 * minimum cut, and `listSubsets` lists a set before its supersets.
 */
function createBruteForceCase(
  name: string,
  n: number,
  source: number,
  sink: number,
  edges: Edge[],
): TestCase {
  const sides = listSubsets(random.array(n, v => v)).filter(
    side => side.includes(source) && !side.includes(sink),
  );
  const capacities = sides.map(side => getCutCapacity(edges, side));
  const value = Math.min(...capacities);
  return {
    name,
    input: formatLines([[n, edges.length, source, sink], ...edges]),
    expected: formatLines([value, sides[capacities.indexOf(value)]]),
  };
}

function createRandomEdges(n: number, m: number, maxCapacity: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
    random.integer(0, maxCapacity),
  ]);
}

/**
 * Two cycles of capacity 10^9 join the even and the odd vertices, so the
 * minimum cut lies between the cycles. `n` must be even.
 */
function createKnownCutCase(name: string, n: number, m: number): TestCase {
  const edges = [
    ...random.array<Edge>(n, v => [v, (v + 2) % n, 1e9]),
    ...createRandomEdges(n, m, 1000),
  ];
  const evenVertices = random.array(n / 2, i => 2 * i);
  return {
    name,
    input: formatLines([[n, edges.length, 0, 1], ...edges]),
    expected: formatLines([getCutCapacity(edges, evenVertices), evenVertices]),
  };
}

const longPath = random.array<Edge>(1999, v => [v, v + 1, v === 2 ? 4 : 9]);

export default defineCases({
  input:
    'Liczby $n$ i $m$, źródło $s$ oraz różne od niego ujście $t$. Dalej $m$ krawędzi skierowanych: początek, koniec (numery od $0$ do $n - 1$) i całkowita przepustowość od $0$ do $10^9$.',
  output:
    'Wartość maksymalnego przepływu, a w drugim wierszu, rosnąco, wierzchołki osiągalne ze źródła w końcowej sieci residualnej. Jest to strona $S$ minimalnego przekroju.',
  cases: [
    {
      name: 'worked example',
      input: '6 7 0 5\n0 1 5\n0 2 7\n1 3 4\n1 4 6\n2 3 5\n3 5 6\n4 5 5\n',
      expected: '10\n0 2\n',
    },
    {name: 'no edges', input: '2 0 1 0\n', expected: '0\n1\n'},
    {
      name: 'unreachable sink',
      input: '4 3 0 3\n0 1 5\n1 2 0\n3 1 8\n',
      expected: '0\n0 1\n',
    },
    createBruteForceCase(
      'loops, parallel and opposite edges',
      7,
      5,
      2,
      createRandomEdges(7, 45, 3),
    ),
    createBruteForceCase(
      'value past 2^32',
      12,
      3,
      8,
      createRandomEdges(12, 240, 1e9),
    ),
    {
      name: '2,000-vertex path',
      input: formatLines([[2000, longPath.length, 0, 1999], ...longPath]),
      expected: '4\n0 1 2\n',
    },
    createKnownCutCase('large', 120, 1200),
  ],
});
