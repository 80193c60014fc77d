import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

interface Path {
  vertices: number[];
  edgeIndexes: number[];
}

const random = createRandom(3);

/** Orders paths by length, then lexicographically by their edge indexes. */
function comparePaths({edgeIndexes: a}: Path, {edgeIndexes: b}: Path): number {
  if (a.length !== b.length) {
    return a.length - b.length;
  }
  const mismatchIndex = a.findIndex((edgeIndex, i) => edgeIndex !== b[i]);
  return mismatchIndex === -1 ? 0 : a[mismatchIndex] - b[mismatchIndex];
}

/** Finds each reachable vertex's minimal path by relaxation, with no queue. */
function findMinimalPaths(source: number, edges: Edge[]): Map<number, Path> {
  const paths = new Map<number, Path>();
  paths.set(source, {vertices: [source], edgeIndexes: []});
  const directedEdges = edges.flatMap(([u, v], index) => [
    [u, v, index],
    [v, u, index],
  ]);
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const [u, v, index] of directedEdges) {
      const prefix = paths.get(u);
      if (!prefix) {
        continue;
      }
      const candidate = {
        vertices: [...prefix.vertices, v],
        edgeIndexes: [...prefix.edgeIndexes, index],
      };
      const current = paths.get(v);
      if (!current || comparePaths(candidate, current) < 0) {
        paths.set(v, candidate);
        hasChanged = true;
      }
    }
  }
  return paths;
}

/** BFS visits the vertices in the order of their minimal paths. */
function createCase(
  name: string,
  n: number,
  source: number,
  edges: Edge[],
): TestCase {
  const paths = findMinimalPaths(source, edges);
  return {
    name,
    input: formatLines([[n, edges.length, source], ...edges]),
    expected: formatLines([
      [...paths].sort(([, a], [, b]) => comparePaths(a, b)).map(([v]) => v),
      Array.from(
        {length: n},
        (_, v) => paths.get(v)?.edgeIndexes.length ?? 'INF',
      ),
      paths.get(n - 1)?.vertices ?? 'BRAK',
    ]),
  };
}

function createRandomEdges(n: number, m: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
  ]);
}

const longPath = random.array<Edge>(1999, v => [v, v + 1]);

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$, liczba krawędzi $m$ i źródło $s$. Potem $m$ par $u$, $v$: końce krawędzi nieskierowanej, od $0$ do $n - 1$. Sąsiadów przeglądamy w kolejności wczytania.',
  output:
    'Trzy wiersze: osiągalne wierzchołki w kolejności odwiedzin; odległości od $s$ do kolejnych wierzchołków (`INF` dla nieosiągalnych); najkrótsza ścieżka z $s$ do $n - 1$ albo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '8 10 0\n0 1\n0 4\n1 2\n1 5\n2 6\n3 4\n3 7\n4 5\n5 6\n6 7\n',
      expected: '0 1 4 2 5 3 6 7\n0 1 2 2 1 2 3 3\n0 4 3 7\n',
    },
    {name: 'one vertex', input: '1 0 0\n', expected: '0\n0\n0\n'},
    {
      name: 'disconnected graph',
      input: '4 2 1\n0 1\n2 3\n',
      expected: '1 0\n1 0 INF INF\nBRAK\n',
    },
    {
      name: 'loop and parallel edges',
      input: '3 4 0\n0 0\n0 1\n1 0\n2 1\n',
      expected: '0 1 2\n0 1 2\n0 1 2\n',
    },
    createCase('2,000-vertex path', 2000, 0, longPath),
    createCase('many shortest paths', 40, 11, createRandomEdges(40, 120)),
    createCase('large', 4000, 17, createRandomEdges(4000, 10_000)),
  ],
});
