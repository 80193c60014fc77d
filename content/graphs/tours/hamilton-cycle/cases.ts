import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(1857);

function formatGraph(n: number, edges: Edge[]): string {
  return formatLines([[n, edges.length], ...edges]);
}

/** Returns the edges of the generalized Petersen graph G(ringSize, 2). */
function createPetersenEdges(ringSize: number): Edge[] {
  return Array.from({length: ringSize}).flatMap((_, v): Edge[] => [
    [v, (v + 1) % ringSize],
    [v, ringSize + v],
    [ringSize + v, ringSize + ((v + 2) % ringSize)],
  ]);
}

function createCycleEdges(vertices: number[]): Edge[] {
  return vertices.map((u, index) => [
    u,
    vertices[(index + 1) % vertices.length],
  ]);
}

function createHamiltonianCase(
  name: string,
  n: number,
  edges: Edge[],
): TestCase {
  const edgeKeys = new Set(
    edges.flatMap(([u, v]) => [`${u}-${v}`, `${v}-${u}`]),
  );
  return {
    name,
    input: formatGraph(n, edges),
    check({output}) {
      const cycle = output.split(' ').map(Number);
      if (cycle.length !== n + 1 || cycle[0] !== 0 || cycle[n] !== 0) {
        return `Expected ${n + 1} vertices, with 0 first and last.`;
      }
      if (new Set(cycle).size !== n) {
        return 'The cycle repeats a vertex.';
      }
      const missingKey = createCycleEdges(cycle.slice(0, n))
        .map(edge => edge.join('-'))
        .find(key => !edgeKeys.has(key));
      return missingKey ? `The graph has no edge ${missingKey}.` : null;
    },
  };
}

const plantedCycleEdges = random.shuffle([
  ...createCycleEdges(random.shuffle(random.array(18, v => v))),
  ...random.array<Edge>(16, () => [
    random.integer(0, 17),
    random.integer(0, 17),
  ]),
]);

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$, a dalej $m$ par wierzchołków (od $0$ do $n - 1$) połączonych krawędzią nieskierowaną. Pętle i powtórzone krawędzie nie wpływają na wynik. Każdy wierzchołek ścieżki to poziom rekurencji, więc $n$ nie przekracza 2000.',
  output:
    'Cykl Hamiltona jako $n + 1$ wierzchołków, z zerem na początku i na końcu, albo słowo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '6 8\n0 1\n0 3\n1 2\n1 3\n1 4\n2 3\n2 5\n4 5\n',
      expected: '0 1 4 5 2 3 0\n',
    },
    {name: 'one edge', input: '2 1\n0 1\n', expected: 'BRAK\n'},
    {
      name: 'isolated vertex',
      input: '4 3\n0 1\n1 2\n2 0\n',
      expected: 'BRAK\n',
    },
    {
      name: 'Petersen graph',
      input: formatGraph(10, createPetersenEdges(5)),
      expected: 'BRAK\n',
    },
    createHamiltonianCase('loop and parallel edges', 3, [
      [0, 0],
      [1, 0],
      [0, 1],
      [2, 1],
      [0, 2],
    ]),
    createHamiltonianCase('dodecahedron', 20, createPetersenEdges(10)),
    createHamiltonianCase('planted cycle', 18, plantedCycleEdges),
    createHamiltonianCase(
      '2,000-vertex cycle',
      2000,
      createCycleEdges(random.array(2000, v => v)),
    ),
  ],
});
