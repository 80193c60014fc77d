import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(1967);

/**
 * The programs pick a color for each vertex. This equivalent formulation fills
 * one color class at a time, scanning the vertices in the same order.
 */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const incidentEdges = random.array(n, v =>
    edges.filter(edge => edge.includes(v)),
  );
  const order = [...incidentEdges.keys()].sort(
    (u, v) => incidentEdges[v].length - incidentEdges[u].length,
  );
  const colors = new Array<number>(n).fill(0);
  for (let color = 1; colors.includes(0); color++) {
    for (const u of order) {
      const hasConflict = incidentEdges[u]
        .flat()
        .some(v => colors[v] === color);
      if (colors[u] === 0 && !hasConflict) {
        colors[u] = color;
      }
    }
  }
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    expected: formatLines([Math.max(...colors), colors]),
  };
}

function createCompleteGraph(n: number): Edge[] {
  return random.array(n, u => random.array<Edge>(u, v => [u, v])).flat();
}

const crownEdges = createCompleteGraph(12).filter(
  ([u, v]) => u % 2 !== v % 2 && Math.floor(u / 2) !== Math.floor(v / 2),
);
const randomEdges = random
  .array<Edge>(6000, () => [random.integer(0, 599), random.integer(0, 599)])
  .filter(([u, v]) => u !== v);

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$, a następnie $m$ par sąsiadujących wierzchołków o numerach od $0$ do $n - 1$. Powtórzona krawędź liczy się do stopnia za każdym razem.',
  output:
    'Liczba kolorów użytych przez algorytm LF, a pod nią kolory kolejnych wierzchołków. Grafu z pętlą nie da się pokolorować i wtedy wynikiem jest `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '6 9\n0 3\n0 4\n1 2\n1 4\n1 5\n2 3\n2 4\n2 5\n3 4\n',
      expected: '3\n1 3 1 3 2 2\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '1\n1\n'},
    {name: 'loop', input: '3 2\n0 1\n2 2\n', expected: 'BRAK\n'},
    createCase('parallel edges and several components', 6, [
      [0, 1],
      [3, 4],
      [4, 3],
      [4, 5],
    ]),
    createCase('complete graph', 9, createCompleteGraph(9)),
    createCase('crown graph', 12, crownEdges),
    createCase('large', 600, randomEdges),
  ],
});
