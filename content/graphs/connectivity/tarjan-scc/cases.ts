import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

const random = createRandom(72);

/** Warshall's algorithm: bit v of row u is set if v is reachable from u. */
function computeClosure(n: number, edges: Edge[]): bigint[] {
  const bits = Array.from({length: n}, (_, v) => 1n << BigInt(v));
  const rows = [...bits];
  for (const [u, v] of edges) {
    rows[u] |= bits[v];
  }
  for (let via = 0; via < n; via++) {
    for (let u = 0; u < n; u++) {
      if (rows[u] & bits[via]) {
        rows[u] |= rows[via];
      }
    }
  }
  return rows;
}

/**
 * Two vertices share a component exactly when their closure rows are equal.
 * Accepts any numbering of the components in reverse topological order.
 */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const closure = computeClosure(n, edges);
  const representatives = closure.map(row => closure.indexOf(row));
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
      const forwardEdge = edges.find(([u, v]) => components[u] < components[v]);
      return forwardEdge
        ? `Edge ${forwardEdge.join('->')} violates the reverse topological order.`
        : null;
    },
  };
}

/** No edge leads to an earlier cluster, so each cycle stays within one cluster. */
function createClusteredEdges(
  n: number,
  m: number,
  clusterSize: number,
): Edge[] {
  const vertices = random.shuffle(random.array(n, vertex => vertex));
  return random.array(m, () => {
    const from = random.integer(0, n - 1);
    const clusterStart = from - (from % clusterSize);
    const end = random.boolean(0.8) ? clusterStart + clusterSize : n;
    return [vertices[from], vertices[random.integer(clusterStart, end - 1)]];
  });
}

const longPath = random.array<Edge>(1999, v => [v, v + 1]);

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$, a dalej $m$ krawędzi skierowanych, każda jako początek i koniec z zakresu od $0$ do $n - 1$. W przykładzie funkcje A–G mają numery 0–6. Ze względu na głębokość rekurencji graf ma najwyżej 2000 wierzchołków.',
  output:
    'W pierwszym wierszu liczba silnie spójnych składowych. W drugim numery składowych kolejnych wierzchołków, nadane od 0 w kolejności zamykania.',
  cases: [
    {
      name: 'worked example',
      input: '7 10\n0 1\n0 5\n1 2\n1 4\n2 3\n3 2\n4 0\n5 4\n5 6\n6 3\n',
      expected: '3\n2 2 0 0 2 2 1\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '1\n0\n'},
    createCase('no edges', 3, []),
    {
      name: 'loop and parallel edges into an earlier tree',
      input: '3 5\n0 0\n1 0\n1 0\n1 2\n2 1\n',
      expected: '2\n0 1 1\n',
    },
    {
      name: '2,000-vertex path',
      input: formatLines([[2000, 1999], ...longPath]),
      expected: formatLines([2000, random.array(2000, v => 1999 - v)]),
    },
    {
      name: '2,000-vertex cycle',
      input: formatLines([[2000, 2000], ...longPath, [1999, 0]]),
      expected: formatLines([1, new Array<number>(2000).fill(0)]),
    },
    createCase('small clusters', 100, createClusteredEdges(100, 260, 5)),
    createCase('large', 1000, createClusteredEdges(1000, 3500, 40)),
  ],
});
