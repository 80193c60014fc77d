import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

const UNDIRECTED = 0;
const DIRECTED = 1;

const random = createRandom(5);

function formatInput(n: number, directedFlag: number, edges: Edge[]): string {
  return formatLines([[n, edges.length, directedFlag], ...edges]);
}

/** Acyclic by construction, with exponentially many paths. */
function createAcyclicEdges(n: number, m: number): Edge[] {
  const order = random.shuffle(random.array(n, v => v));
  return random.array(m, () => {
    const index = random.integer(0, n - 6);
    return [order[index], order[index + random.integer(1, 5)]];
  });
}

/**
 * Builds an undirected cycle with trees attached. It is the only cycle, so the
 * output must be one of its rotations, in either direction.
 */
function createUnicyclicCase(n: number, cycleLength: number): TestCase {
  const vertices = random.shuffle(random.array(n, v => v));
  const cycle = vertices.slice(0, cycleLength);
  const edges = vertices.map((v, index): Edge => [
    v,
    index < cycleLength
      ? cycle[(index + 1) % cycleLength]
      : vertices[random.integer(0, index - 1)],
  ]);
  const validOutputs = [cycle, cycle.toReversed()].flatMap(order =>
    order.map(
      (_, i) => `TAK\n${[...order.slice(i), ...order.slice(0, i)].join(' ')}`,
    ),
  );
  return {
    name: 'undirected graph with exactly one cycle',
    input: formatInput(n, UNDIRECTED, random.shuffle(edges)),
    check: ({output}) =>
      validOutputs.includes(output)
        ? null
        : `expected TAK and the cycle ${cycle.join(' ')}`,
  };
}

const longCycle = random.array<Edge>(2000, v => [v, (v + 1) % 2000]);
const forest = random
  .array<Edge>(999, v => [v + 1, random.integer(0, v)])
  .filter(() => random.boolean(0.9));

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$, liczba krawędzi $m$ i rodzaj grafu: `0` to nieskierowany, `1` to skierowany. Potem $m$ par $u$, $v$ o wartościach od $0$ do $n - 1$. Pętle i krawędzie wielokrotne są dozwolone. Z powodu rekurencji wierzchołków może być najwyżej 2000.',
  output:
    '`NIE`, gdy graf nie ma cyklu. W przeciwnym razie `TAK`, a w drugim wierszu kolejne wierzchołki jednego z cykli, bez powtarzania pierwszego na końcu.',
  cases: [
    {
      name: 'worked example',
      input: '6 7 1\n0 1\n0 2\n1 3\n2 3\n2 4\n4 5\n5 2\n',
      expected: 'TAK\n2 4 5\n',
    },
    {name: 'one vertex', input: '1 0 1\n', expected: 'NIE\n'},
    {
      name: 'loop that vertex 0 cannot reach',
      input: '3 2 0\n0 1\n2 2\n',
      expected: 'TAK\n2\n',
    },
    {
      name: 'undirected parallel edges',
      input: '3 3 0\n0 1\n1 2\n1 2\n',
      expected: 'TAK\n1 2\n',
    },
    {
      name: 'undirected forest',
      input: formatInput(1000, UNDIRECTED, forest),
      expected: 'NIE\n',
    },
    createUnicyclicCase(500, 12),
    {
      name: '2,000-vertex directed cycle',
      input: formatInput(2000, DIRECTED, longCycle),
      expected: formatLines(['TAK', longCycle.map(([u]) => u)]),
    },
    {
      name: 'large directed acyclic multigraph',
      input: formatInput(2000, DIRECTED, createAcyclicEdges(2000, 12_000)),
      expected: 'NIE\n',
    },
  ],
});
