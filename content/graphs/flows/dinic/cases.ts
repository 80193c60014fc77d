import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, capacity: number];

const random = createRandom(12);

function findReachableVertices(
  edges: Edge[],
  flows: number[],
  source: number,
): Set<number> {
  const reachable = new Set([source]);
  let previousSize = 0;
  while (reachable.size > previousSize) {
    previousSize = reachable.size;
    edges.forEach(([u, v, capacity], i) => {
      if (reachable.has(u) && flows[i] < capacity) {
        reachable.add(v);
      }
      if (reachable.has(v) && flows[i] > 0) {
        reachable.add(u);
      }
    });
  }
  return reachable;
}

/** Accepts any feasible flow that leaves no augmenting path. */
function createCase(
  name: string,
  n: number,
  source: number,
  sink: number,
  edges: Edge[],
): TestCase {
  return {
    name,
    input: formatLines([[n, edges.length, source, sink], ...edges]),
    check({output}) {
      const [valueLine, flowLine] = output.split('\n');
      const flows = flowLine.split(' ').map(Number);
      if (
        flows.length !== edges.length ||
        !flows.every((flow, i) => flow >= 0 && flow <= edges[i][2])
      ) {
        return 'expected a flow from 0 to the capacity for each edge';
      }
      const excesses = new Array<number>(n).fill(0);
      excesses[source] = Number(valueLine);
      excesses[sink] = -Number(valueLine);
      edges.forEach(([u, v], i) => {
        excesses[u] -= flows[i];
        excesses[v] += flows[i];
      });
      if (excesses.some(excess => excess !== 0)) {
        return `line 2 is not a flow of value ${valueLine}`;
      }
      return findReachableVertices(edges, flows, source).has(sink)
        ? 'an augmenting path remains'
        : null;
    },
  };
}

function createRandomEdges(n: number, m: number, maxCapacity: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
    random.integer(0, maxCapacity),
  ]);
}

const longPath = random.array<Edge>(1999, v => [
  v,
  v + 1,
  random.integer(5, 99),
]);

/** 2^50 paths from vertex 0 that end at vertex 50, short of the sink. */
const deadEnds = random
  .array<Edge>(50, v => [v, v + 1, 1])
  .flatMap(edge => [edge, edge]);
const pathToSink = random.array<Edge>(60, i => [
  i === 0 ? 0 : 50 + i,
  51 + i,
  1,
]);

export default defineCases({
  input:
    'Najpierw cztery liczby: $n$, $m$, $s$ i $t$, przy czym $s \\ne t$. Każda z kolejnych $m$ trójek $u$, $v$, $c$ opisuje łącze z $u$ do $v$ o całkowitej przepustowości $0 \\le c \\le 10^9$. Wierzchołki liczymy od zera. Rekurencja schodzi od źródła aż do ujścia, dlatego $n$ nie przekracza 2000.',
  output:
    'Wartość maksymalnego przepływu, a pod nią $m$ liczb: ile płynie każdą krawędzią, w kolejności z wejścia. Gdy maksymalnych przepływów jest kilka, program podaje jeden z nich.',
  cases: [
    {
      name: 'worked example',
      input:
        '7 10 0 6\n0 1 7\n0 2 6\n1 3 5\n1 4 3\n2 4 2\n2 5 3\n3 4 4\n4 5 2\n4 6 7\n5 6 6\n',
      expected: '12\n7 5 4 3 2 3 4 2 7 5\n',
    },
    {name: 'no edges', input: '2 0 0 1\n', expected: '0\n'},
    {
      name: 'the second phase cancels flow',
      input:
        '8 9 0 3\n0 1 1\n1 2 1\n2 3 1\n0 4 1\n4 5 1\n5 2 1\n1 6 1\n6 7 1\n7 3 1\n',
      expected: '2\n1 0 1 1 1 1 1 1 1\n',
    },
    {
      name: 'disconnected network',
      input: '4 2 3 0\n3 2 7\n1 0 7\n',
      expected: '0\n0 0\n',
    },
    createCase(
      'loops and parallel edges, value past 2^32',
      8,
      6,
      1,
      createRandomEdges(8, 200, 1e9),
    ),
    createCase('2,000-vertex path', 2000, 0, 1999, longPath),
    createCase('exponentially many dead ends', 111, 0, 110, [
      ...deadEnds,
      ...pathToSink,
    ]),
    createCase('large', 600, 0, 599, createRandomEdges(600, 15_000, 1e6)),
  ],
});
