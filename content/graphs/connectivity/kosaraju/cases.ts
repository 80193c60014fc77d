import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

const random = createRandom(21);

/** Brute force: returns the smallest mutually reachable vertex for each vertex. */
function findRepresentatives(n: number, edges: Edge[]): number[] {
  const successors = Array.from({length: n}, (): number[] => []);
  for (const [u, v] of edges) {
    successors[u].push(v);
  }
  const reachability = successors.map((_, source) => {
    const isReached = new Array<boolean>(n).fill(false);
    const queue = [source];
    for (const u of queue) {
      if (!isReached[u]) {
        isReached[u] = true;
        queue.push(...successors[u]);
      }
    }
    return isReached;
  });
  return reachability.map((row, u) =>
    row.findIndex((isReached, v) => isReached && reachability[v][u]),
  );
}

/** Accepts any numbering of the components in topological order. */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const representatives = findRepresentatives(n, edges);
  const expectedCount = new Set(representatives).size;
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const [count, ...components] = output.split(/\s+/).map(Number);
      if (count !== expectedCount || components.length !== n) {
        return `Expected the count ${expectedCount} and ${n} component indexes.`;
      }
      const indexes = [...new Set(components)].sort((a, b) => a - b);
      if (
        indexes.length !== count ||
        indexes.some((value, index) => value !== index)
      ) {
        return `Expected exactly the component indexes 0 to ${count - 1}.`;
      }
      if (representatives.some((u, v) => components[u] !== components[v])) {
        return 'Mutually reachable vertices have different component indexes.';
      }
      const backwardEdge = edges.find(
        ([u, v]) => components[u] > components[v],
      );
      return backwardEdge
        ? `Edge ${backwardEdge.join('->')} violates the topological order.`
        : null;
    },
  };
}

/** Each edge changes the vertex index by at most `span`, which gives many short cycles. */
function createLocalEdges(n: number, m: number, span: number): Edge[] {
  return random.array(m, () => {
    const u = random.integer(0, n - 1);
    return [
      u,
      random.integer(Math.max(0, u - span), Math.min(n - 1, u + span)),
    ];
  });
}

const longPath = random.array<Edge>(1999, v => [v, v + 1]);

export default defineCases({
  input:
    'Najpierw $n \\ge 1$ i $m$, potem $m$ par $u$, $v$ oznaczających krawędź z $u$ do $v$. Wierzchołki mają numery od $0$ do $n - 1$. Oba przeszukiwania są rekurencyjne, więc $n$ nie przekracza 2000.',
  output:
    'Liczba silnie spójnych składowych, a w drugim wierszu numer składowej każdego wierzchołka. Krawędzie między składowymi prowadzą od mniejszych numerów do większych.',
  cases: [
    {
      name: 'worked example',
      input: '8 11\n0 1\n1 2\n1 3\n2 0\n3 4\n4 3\n5 2\n5 6\n6 5\n6 7\n7 4\n',
      expected: '4\n2 2 2 3 3 0 0 1\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '1\n0\n'},
    createCase('no edges', 4, []),
    {
      name: 'loop and parallel edges',
      input: '3 5\n1 1\n1 0\n1 0\n0 2\n2 0\n',
      expected: '2\n1 0 1\n',
    },
    createCase('2,000-vertex path', 2000, longPath),
    createCase('2,000-vertex cycle', 2000, [...longPath, [1999, 0]]),
    createCase('many small components', 120, createLocalEdges(120, 280, 3)),
    createCase('large', 1500, createLocalEdges(1500, 4000, 12)),
  ],
});
