import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, weight: number];

const random = createRandom(1);

/** Kruskal with explicit components: a reference that has no priority queue. */
function findMinimumForest(n: number, edges: number[][]): number[][] {
  const components = Array.from({length: n}, (_, v) => [v]);
  const forest: number[][] = [];
  for (const [u, v, weight] of edges.toSorted((a, b) => a[2] - b[2])) {
    if (components[u] !== components[v]) {
      const [smaller, larger] = [components[u], components[v]].sort(
        (a, b) => a.length - b.length,
      );
      for (const vertex of smaller) {
        larger.push(vertex);
        components[vertex] = larger;
      }
      forest.push([u, v, weight]);
    }
  }
  return forest;
}

function sumWeights(edges: number[][]): number {
  return edges.reduce((sum, [, , weight]) => sum + weight, 0);
}

function getEdgeKey([u, v, weight]: number[]): string {
  return `${Math.min(u, v)} ${Math.max(u, v)} ${weight}`;
}

/** Priority queues break ties differently, so a checker judges the tree. */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const expectedWeight = sumWeights(findMinimumForest(n, edges));
  const edgeKeys = new Set(edges.map(getEdgeKey));
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const [weightLine, ...edgeLines] = output.split('\n');
      const tree = edgeLines.map(line => line.split(' ').map(Number));
      if (
        weightLine !== String(expectedWeight) ||
        sumWeights(tree) !== expectedWeight
      ) {
        return `expected a tree of weight ${expectedWeight}`;
      }
      if (
        !tree.every(
          (edge, index) =>
            edge[1] === index + 1 && edgeKeys.has(getEdgeKey(edge)),
        )
      ) {
        return 'expected an input edge from the parent of each vertex, in vertex order';
      }
      return findMinimumForest(n, tree).length === n - 1
        ? null
        : 'the edges do not connect all vertices';
    },
  };
}

function createCompleteGraph(n: number, maxWeight: number): Edge[] {
  return random
    .array(n, u =>
      random.array<Edge>(u, v => [u, v, random.integer(1, maxWeight)]),
    )
    .flat();
}

/** A path through all vertices keeps the graph connected. */
function createSparseGraph(n: number, m: number): Edge[] {
  const path = random.shuffle(random.array(n, v => v));
  return random.array(m, index => {
    const [u, v] =
      index < n - 1
        ? path.slice(index, index + 2)
        : random.integers(2, 0, n - 1);
    return [u, v, random.integer(-1e9, 1e9)];
  });
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$, a po nich $m$ trójek $u$, $v$, $w$. Trójka to krawędź nieskierowana o całkowitej wadze, $|w| \\le 10^9$. Wierzchołki liczymy od zera, a drzewo rośnie od wierzchołka $0$.',
  output:
    'Waga drzewa, a potem dla każdego $v = 1, \\ldots, n - 1$ wiersz z liczbami $p[v]$, $v$ i $k[v]$. Gdy któregoś wierzchołka nie da się dołączyć, tylko słowo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input:
        '6 9\n0 1 6\n0 2 4\n1 2 5\n1 3 3\n1 4 9\n2 3 8\n3 4 10\n3 5 7\n4 5 2\n',
      expected: '21\n2 1 5\n0 2 4\n1 3 3\n5 4 2\n3 5 7\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'disconnected graph',
      input: '4 2\n0 3 1\n1 2 1\n',
      expected: 'BRAK\n',
    },
    {
      name: 'loop and parallel edges',
      input: '2 4\n0 1 8\n1 0 2\n1 1 1\n0 1 6\n',
      expected: '2\n0 1 2\n',
    },
    {
      name: 'negative weights',
      input: '3 3\n1 0 -4\n2 1 -6\n0 2 -1\n',
      expected: '-10\n0 1 -4\n1 2 -6\n',
    },
    createCase(
      '2,000-vertex path, weight past 2^31',
      2000,
      random.array<Edge>(1999, v => [v, v + 1, 1e9]),
    ),
    createCase('complete graph with ties', 30, createCompleteGraph(30, 20)),
    createCase('large', 5000, createSparseGraph(5000, 20_000)),
  ],
});
