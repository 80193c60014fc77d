import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number, weight: number];

const random = createRandom(14);

function getCutWeight(edges: Edge[], side: number[]): number {
  return edges
    .filter(([u, v]) => side.includes(u) !== side.includes(v))
    .reduce((sum, [, , weight]) => sum + weight, 0);
}

/** Tries every non-empty side that excludes vertex `n - 1`. */
function findMinCutWeight(n: number, edges: Edge[]): number {
  let sides: number[][] = [[]];
  for (let v = 0; v < n - 1; v++) {
    sides = sides.flatMap(side => [side, [...side, v]]);
  }
  return Math.min(...sides.slice(1).map(side => getCutWeight(edges, side)));
}

function createCase(
  name: string,
  n: number,
  edges: Edge[],
  expectedWeight = findMinCutWeight(n, edges),
): TestCase {
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const [weightLine, sideLine] = output.split('\n');
      if (weightLine !== String(expectedWeight)) {
        return `expected the weight ${expectedWeight}`;
      }
      const side = sideLine.split(' ').map(Number);
      const isProperSubset =
        side.length < n &&
        side.every((v, i) => v > (side[i - 1] ?? -1) && v < n);
      return isProperSubset && getCutWeight(edges, side) === expectedWeight
        ? null
        : 'line 2 is not an ascending side of a minimum cut';
    },
  };
}

function createRandomEdges(n: number, m: number, maxWeight: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
    random.integer(0, maxWeight),
  ]);
}

/** Paths of weight 10^9 span two random parts, so the cut lies between them. */
function createKnownCutCase(name: string, n: number, m: number): TestCase {
  const vertices = random.shuffle(random.array(n, v => v));
  const parts = [vertices.slice(0, n / 3), vertices.slice(n / 3)];
  const edges = [
    ...parts.flatMap(part =>
      part.slice(1).map((v, i): Edge => [part[i], v, 1e9]),
    ),
    ...createRandomEdges(n, m, 1000),
  ];
  return createCase(name, n, edges, getCutWeight(edges, parts[0]));
}

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 2$ oraz $m$, a następnie $m$ krawędzi nieskierowanych: dwa końce o numerach od $0$ do $n - 1$ i całkowita waga od $0$ do $10^9$. Wagi krawędzi równoległych się sumują, a pętle nie mają znaczenia.',
  output:
    'Waga minimalnego przekroju, równa $0$ dla grafu niespójnego. Pod nią, w kolejności rosnącej, wierzchołki jednej z jego stron.',
  cases: [
    {
      name: 'worked example',
      input:
        '6 9\n0 1 4\n0 2 3\n1 2 5\n1 3 2\n1 4 1\n2 4 2\n3 4 3\n3 5 4\n4 5 2\n',
      expected: '5\n3 4 5\n',
    },
    createCase('two vertices, no edges', 2, []),
    createCase('disconnected graph', 5, [
      [0, 2, 3],
      [2, 4, 1],
      [1, 3, 8],
    ]),
    createCase('loops and parallel edges', 9, createRandomEdges(9, 40, 2)),
    createCase(
      'cycle',
      11,
      random.array<Edge>(11, v => [v, (v + 4) % 11, random.integer(1, 50)]),
    ),
    createCase('weight past 2^32', 8, createRandomEdges(8, 120, 1e9)),
    createKnownCutCase('large', 90, 1500),
  ],
});
