import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(11);

/** Brute force with no traversal: each edge relabels one end's whole group. */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  let labels = Array.from({length: n}, (_, vertex) => vertex);
  for (const [u, v] of edges) {
    const [oldLabel, newLabel] = [labels[u], labels[v]];
    labels = labels.map(label => (label === oldLabel ? newLabel : label));
  }
  const distinctLabels = [...new Set(labels)];
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    expected: formatLines([
      distinctLabels.length,
      labels.map(label => distinctLabels.indexOf(label)),
      distinctLabels.map(
        label => labels.filter(other => other === label).length,
      ),
    ]),
  };
}

function createRandomEdges(n: number, m: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
  ]);
}

const longPath = random.array<Edge>(1999, v => [v + 1, v]);

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$, liczba krawędzi $m$ i $m$ par numerów od $0$ do $n - 1$. Każdą krawędź wystarczy podać raz, w dowolnym kierunku.',
  output:
    'Trzy wiersze: liczba składowych, numery składowych kolejnych wierzchołków i rozmiary kolejnych składowych. Składowe są ponumerowane od 0 według swoich najmniejszych wierzchołków.',
  cases: [
    {
      name: 'worked example',
      input: '9 7\n0 3\n0 5\n1 7\n3 5\n3 6\n4 7\n5 8\n',
      expected: '3\n0 1 2 0 1 0 0 1 0\n5 3 1\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '1\n0\n1\n'},
    {name: 'no edges', input: '3 0\n', expected: '3\n0 1 2\n1 1 1\n'},
    {
      name: 'loops and parallel edges',
      input: '4 4\n0 0\n3 1\n1 3\n3 3\n',
      expected: '3\n0 1 2 1\n1 2 1\n',
    },
    createCase('2,000-vertex path', 2000, longPath),
    createCase('many small components', 80, createRandomEdges(80, 40)),
    createCase('large', 3000, createRandomEdges(3000, 3000)),
  ],
});
