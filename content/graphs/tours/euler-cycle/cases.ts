import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(1736);

function listWalkEdges(walk: number[]): Edge[] {
  return walk.slice(1).map((v, index) => [walk[index], v]);
}

/** Equal multisets of undirected edges give equal strings. */
function serializeEdges(edges: Edge[]): string {
  return edges
    .map(([u, v]) => `${Math.min(u, v)}-${Math.max(u, v)}`)
    .sort()
    .join(' ');
}

/** The graph is made of the edges of `closedWalk`, so it is Eulerian. */
function createEulerianCase(
  name: string,
  n: number,
  closedWalk: number[],
): TestCase {
  const edges = random.shuffle(listWalkEdges(closedWalk));
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const cycle = output.split(' ').map(Number);
      if (cycle[0] !== cycle[cycle.length - 1]) {
        return 'The output is not a closed walk.';
      }
      return serializeEdges(listWalkEdges(cycle)) === serializeEdges(edges)
        ? null
        : 'The walk does not use each edge exactly once.';
    },
  };
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m \\ge 0$, a po nich $m$ krawędzi nieskierowanych $u$, $v$. Wierzchołki mają numery od 0. Krawędzie mogą się powtarzać i być pętlami.',
  output:
    'Jeden wiersz z $m + 1$ kolejnymi wierzchołkami cyklu Eulera. Gdy cyklu nie ma, także dla $m = 0$, słowo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '6 9\n0 1\n1 2\n2 0\n2 3\n3 4\n4 2\n4 5\n5 1\n1 4\n',
      expected: '0 2 4 1 5 4 3 2 1 0\n',
    },
    {name: 'no edges', input: '1 0\n', expected: 'BRAK\n'},
    {name: 'Euler path only', input: '3 2\n0 1\n1 2\n', expected: 'BRAK\n'},
    {
      name: 'even degrees in two components',
      input: '6 6\n0 1\n1 2\n2 0\n3 4\n4 5\n5 3\n',
      expected: 'BRAK\n',
    },
    {
      name: 'loop and isolated vertex 0',
      input: '2 1\n1 1\n',
      expected: '1 1\n',
    },
    createEulerianCase(
      'loops and parallel edges',
      5,
      [1, 2, 2, 3, 2, 1, 1, 3, 1],
    ),
    createEulerianCase(
      '2,000-vertex cycle',
      2000,
      random.array(2001, index => index % 2000),
    ),
    createEulerianCase('large', 300, [0, ...random.integers(8000, 0, 299), 0]),
  ],
});
