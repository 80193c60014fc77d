import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

const random = createRandom(1);

/** Breadth-first search: a set's iterator also visits items added later. */
function findReachable(graph: number[][], source: number): Set<number> {
  const reachable = new Set(graph[source]);
  for (const u of reachable) {
    graph[u].forEach(v => reachable.add(v));
  }
  return reachable;
}

function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const graph = Array.from({length: n}, (): number[] => []);
  edges.forEach(([u, v]) => graph[u].push(v));
  const vertices = [...graph.keys()];
  const rows = vertices.map(source => {
    const reachable = findReachable(graph, source);
    return vertices.map(v => Number(reachable.has(v)));
  });
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    expected: formatLines(rows),
  };
}

function createShuffledPath(n: number): Edge[] {
  const order = random.shuffle(random.array(n, v => v));
  return order.slice(1).map((v, index) => [order[index], v]);
}

function createRandomEdges(n: number, m: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
  ]);
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$, a po nich $m$ par $u$, $v$, z których każda oznacza krawędź z $u$ do $v$ ($0 \\le u, v < n$).',
  output:
    'Macierz osiągalności: $n$ wierszy po $n$ zer i jedynek. Na przekątnej jedynkę mają tylko wierzchołki leżące na cyklu lub mające pętlę.',
  cases: [
    {
      name: 'worked example',
      input: '5 5\n0 2\n1 3\n2 1\n3 2\n3 4\n',
      expected: '0 1 1 1 1\n0 1 1 1 1\n0 1 1 1 1\n0 1 1 1 1\n0 0 0 0 0\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'loop and parallel edges',
      input: '3 3\n0 1\n0 1\n2 2\n',
      expected: '0 1 0\n0 0 0\n0 0 1\n',
    },
    createCase('rows of exactly one 64-bit word', 64, createShuffledPath(64)),
    createCase('rows one bit past a word', 65, createShuffledPath(65)),
    createCase('disconnected', 40, createRandomEdges(40, 30)),
    createCase('large', 200, createRandomEdges(200, 340)),
  ],
});
