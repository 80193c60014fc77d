import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

const random = createRandom(2);

/** Computes each list and cell from its definition, by scanning all edges. */
function createRandomCase(
  name: string,
  n: number,
  m: number,
  kind: 'directed' | 'undirected',
): TestCase {
  const edges = random.array<Edge>(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
  ]);
  const isDirected = kind === 'directed';
  const directedEdges = isDirected
    ? edges
    : edges.flatMap(([u, v]) => [
        [u, v],
        [v, u],
      ]);
  const vertices = Array.from({length: n}, (_, v) => v);
  const lists = vertices.map(u =>
    directedEdges.filter(([from]) => from === u).map(([, to]) => to),
  );
  const matrix = lists.map(list =>
    vertices.map(v => list.filter(to => to === v).length),
  );
  return {
    name,
    input: formatLines([[n, m, Number(isDirected)], ...edges]),
    expected: formatLines([
      ...matrix,
      ...lists.map((list, u) => [`${u}:`, ...list]),
    ]),
  };
}

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$, liczba krawędzi $m$ i rodzaj grafu: `0` to nieskierowany, `1` to skierowany. Potem $m$ par $u$, $v$ o wartościach od $0$ do $n - 1$.',
  output:
    'Najpierw $n$ wierszy macierzy sąsiedztwa. Potem $n$ list sąsiedztwa: numer wierzchołka, dwukropek i sąsiedzi w kolejności wczytania krawędzi.',
  cases: [
    {
      name: 'worked example',
      input: '5 6 0\n0 1\n0 3\n1 2\n1 3\n2 4\n3 4\n',
      expected: formatLines([
        '0 1 0 1 0',
        '1 0 1 1 0',
        '0 1 0 0 1',
        '1 1 0 0 1',
        '0 0 1 1 0',
        '0: 1 3',
        '1: 0 2 3',
        '2: 1 4',
        '3: 0 1 4',
        '4: 2 3',
      ]),
    },
    {name: 'one vertex', input: '1 0 0\n', expected: '0\n0:\n'},
    {
      name: 'directed loop and an isolated vertex',
      input: '3 2 1\n2 2\n2 0\n',
      expected: '0 0 0\n0 0 0\n1 0 1\n0:\n1:\n2: 2 0\n',
    },
    {
      name: 'undirected loop and parallel edges',
      input: '2 3 0\n0 1\n0 0\n1 0\n',
      expected: '2 2\n2 0\n0: 1 0 0 1\n1: 0 0\n',
    },
    createRandomCase('dense directed multigraph', 12, 300, 'directed'),
    createRandomCase('large', 150, 3000, 'undirected'),
  ],
});
