import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(55);

/** Tells whether deleting `removed` disconnects two of its neighbors. */
function isCutVertex(graph: number[][], removed: number): boolean {
  const neighbors = graph[removed].filter(v => v !== removed);
  const reached = new Set(neighbors.slice(0, 1));
  for (const u of reached) {
    for (const v of graph[u]) {
      if (v !== removed) {
        reached.add(v);
      }
    }
  }
  return neighbors.some(v => !reached.has(v));
}

function createRandomCase(name: string, n: number, m: number): TestCase {
  const edges = random.array<Edge>(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
  ]);
  const graph = Array.from({length: n}, (): number[] => []);
  for (const [u, v] of edges) {
    graph[u].push(v);
    graph[v].push(u);
  }
  const points = [...graph.keys()].filter(vertex => isCutVertex(graph, vertex));
  return {
    name,
    input: formatLines([[n, m], ...edges]),
    expected: formatLines([points.length, points]),
  };
}

const longPath = random.array<Edge>(1999, v => [v, v + 1]);

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$ i krawędzi $m$, a następnie końce każdej krawędzi nieskierowanej, od $0$ do $n - 1$. Salom A–G odpowiadają liczby 0–6. Przeszukiwanie jest rekurencyjne, dlatego $n$ nie przekracza 2000.',
  output:
    'Liczba punktów artykulacji, a w drugim wierszu ich numery w kolejności rosnącej. Gdy nie ma żadnego, drugi wiersz jest pusty.',
  cases: [
    {
      name: 'worked example',
      input: '7 8\n0 1\n0 3\n1 2\n2 3\n2 4\n2 5\n4 5\n5 6\n',
      expected: '2\n2 5\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'root with two neighbors and one child',
      input: '3 3\n0 1\n1 2\n2 0\n',
      expected: '0\n',
    },
    {
      name: 'root of the second tree with three children',
      input: '6 4\n0 1\n2 3\n2 4\n2 5\n',
      expected: '1\n2\n',
    },
    {
      name: 'loops and parallel edges',
      input: '3 6\n0 0\n0 1\n1 0\n1 2\n1 2\n2 2\n',
      expected: '1\n1\n',
    },
    {
      name: '2,000-vertex path',
      input: formatLines([[2000, 1999], ...longPath]),
      expected: formatLines([1998, random.array(1998, index => index + 1)]),
    },
    createRandomCase('random', 50, 60),
    createRandomCase('large', 1200, 1600),
  ],
});
