import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(34);

/** Brute force: an edge is a bridge if no path joins its ends without it. */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const graph = Array.from({length: n}, () => new Map<number, number>());
  for (const [index, [u, v]] of edges.entries()) {
    graph[u].set(index, v);
    graph[v].set(index, u);
  }
  const bridges = edges.filter(([source, target], removedIndex) => {
    const reached = new Set([source]);
    for (const u of reached) {
      if (u === target) {
        return false;
      }
      for (const [index, v] of graph[u]) {
        if (index !== removedIndex) {
          reached.add(v);
        }
      }
    }
    return true;
  });
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    expected: formatLines([bridges.length, ...bridges]),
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
    'Liczby $n \\ge 1$ i $m$ oraz $m$ krawędzi nieskierowanych $u$, $v$ o końcach od $0$ do $n - 1$, wśród których mogą być pętle i powtórzenia. Miejscowości A–H z przykładu to liczby 0–7. Głębokość rekurencji ogranicza graf do 2000 wierzchołków.',
  output:
    'Liczba mostów, a potem każdy most w osobnym wierszu, w takiej kolejności i postaci jak na wejściu.',
  cases: [
    {
      name: 'worked example',
      input: '8 9\n0 1\n0 2\n1 2\n2 3\n3 4\n3 6\n4 5\n4 7\n5 6\n',
      expected: '2\n2 3\n4 7\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'loop and parallel edges',
      input: '3 4\n0 1\n1 0\n2 1\n2 2\n',
      expected: '1\n2 1\n',
    },
    {
      name: 'two cycles with a common vertex',
      input: '5 6\n0 1\n1 2\n2 0\n2 3\n3 4\n4 2\n',
      expected: '0\n',
    },
    {name: 'disconnected', input: '5 2\n4 3\n1 2\n', expected: '2\n4 3\n1 2\n'},
    {
      name: '2,000-vertex path',
      input: formatLines([[2000, 1999], ...longPath]),
      expected: formatLines([1999, ...longPath]),
    },
    createCase('random', 40, createRandomEdges(40, 48)),
    createCase('large', 1500, createRandomEdges(1500, 2000)),
  ],
});
