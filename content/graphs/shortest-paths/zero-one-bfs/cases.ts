import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_EDGES, SAMPLE_VERTEX_COUNT, type Edge} from './algorithm';

const random = createRandom(1);

/** The expected distances come from relaxing all edges to a fixed point. */
function createCase(
  name: string,
  n: number,
  source: number,
  edges: Edge[],
): TestCase {
  const distances = new Array<number>(n).fill(Infinity);
  distances[source] = 0;
  while (edges.some(([u, v, weight]) => distances[u] + weight < distances[v])) {
    for (const [u, v, weight] of edges) {
      distances[v] = Math.min(distances[v], distances[u] + weight);
    }
  }
  return {
    name,
    input: formatLines([[n, edges.length, source], ...edges]),
    expected: formatLines([distances.map(d => (d < Infinity ? d : 'INF'))]),
  };
}

function createRandomEdges(n: number, m: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
    random.boolean(0.25) ? 0 : 1,
  ]);
}

function createStar(n: number, weight: number): Edge[] {
  return random.array(n - 1, index => [0, index + 1, weight]);
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$ oraz źródło $s$, a po nich $m$ krawędzi skierowanych. Każdą opisują początek, koniec i waga równa $0$ albo $1$. Numeracja wierzchołków zaczyna się od zera.',
  output:
    'Jeden wiersz z odległościami $d[0], \\ldots, d[n - 1]$. Słowo `INF` oznacza brak ścieżki ze źródła.',
  cases: [
    createCase('worked example', SAMPLE_VERTEX_COUNT, 0, SAMPLE_EDGES),
    createCase('one vertex', 1, 0, []),
    createCase('unreachable vertices', 4, 2, [
      [2, 0, 1],
      [1, 2, 0],
    ]),
    createCase('loop and cycle of zero weight', 4, 0, [
      [0, 0, 0],
      [0, 1, 0],
      [1, 2, 0],
      [2, 0, 0],
      [2, 3, 1],
    ]),
    createCase('parallel edges enqueue each vertex twice', 50, 0, [
      ...createStar(50, 1),
      ...createStar(50, 0),
    ]),
    createCase(
      '2,000-vertex path',
      2000,
      0,
      random.array<Edge>(1999, v => [v, v + 1, v % 2]),
    ),
    createCase('large', 10_000, 17, createRandomEdges(10_000, 30_000)),
  ],
});
