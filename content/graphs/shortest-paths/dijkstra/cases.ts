import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, weight: number];

const random = createRandom(1);

/** Bellman-Ford, as a reference that is independent of the programs. */
function findDistances(n: number, source: number, edges: Edge[]): number[] {
  const distances = new Array<number>(n).fill(Infinity);
  distances[source] = 0;
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const [u, v, weight] of edges) {
      if (distances[u] + weight < distances[v]) {
        distances[v] = distances[u] + weight;
        hasChanged = true;
      }
    }
  }
  return distances;
}

/** Several paths may be shortest, so a checker judges the output. */
function createCase(
  name: string,
  n: number,
  source: number,
  edges: Edge[],
): TestCase {
  const distances = findDistances(n, source, edges);
  const expectedLine = distances.map(d => (d < Infinity ? d : 'INF')).join(' ');
  const shortestPathEdges = new Set(
    edges
      .filter(([u, v, weight]) => distances[u] + weight === distances[v])
      .map(([u, v]) => `${u} ${v}`),
  );

  function isCorrectPath(line: string): boolean {
    if (distances[n - 1] === Infinity) {
      return line === 'BRAK';
    }
    const path = line.split(' ').map(Number);
    return (
      path[0] === source &&
      path.at(-1) === n - 1 &&
      path.slice(1).every((v, i) => shortestPathEdges.has(`${path[i]} ${v}`))
    );
  }

  return {
    name,
    input: formatLines([[n, edges.length, source], ...edges]),
    check({output}) {
      const [distanceLine, pathLine] = output.split('\n');
      if (distanceLine !== expectedLine) {
        return `expected the distances ${expectedLine}`;
      }
      return isCorrectPath(pathLine) ? null : 'line 2 is not a shortest path';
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

const longPath = random.array<Edge>(1999, v => [v, v + 1, 1e9]);

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$, liczba krawędzi $m$ i źródło $s$. Potem $m$ trójek $u$, $v$, $w$: krawędź z $u$ do $v$ o wadze $w$, która jest liczbą całkowitą od $0$ do $10^9$. Wierzchołki mają numery od $0$ do $n - 1$.',
  output:
    'W pierwszym wierszu odległości od $s$ do kolejnych wierzchołków, `INF` dla nieosiągalnych. W drugim wierzchołki jednej z najkrótszych ścieżek z $s$ do $n - 1$ albo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input:
        '6 9 0\n0 1 7\n0 2 2\n1 3 4\n1 4 1\n2 1 3\n2 4 8\n3 5 2\n4 3 5\n4 5 7\n',
      expected: '0 5 2 9 6 11\n0 2 1 3 5\n',
    },
    {name: 'one vertex', input: '1 0 0\n', expected: '0\n0\n'},
    {
      name: 'unreachable vertices',
      input: '4 2 1\n1 0 5\n3 1 1\n',
      expected: '5 0 INF INF\nBRAK\n',
    },
    {
      name: 'loop and parallel edges',
      input: '2 4 0\n0 0 1\n0 1 9\n0 1 4\n0 1 6\n',
      expected: '0 4\n0 1\n',
    },
    {
      name: 'cycle of zero weight',
      input: '3 3 0\n0 1 0\n1 2 0\n2 0 0\n',
      expected: '0 0 0\n0 1 2\n',
    },
    createCase('2,000-vertex path, distances past 2^31', 2000, 0, longPath),
    createCase('many ties', 40, 7, createRandomEdges(40, 200, 3)),
    createCase('large', 10_000, 0, createRandomEdges(10_000, 35_000, 1e9)),
  ],
});
