import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, weight: number];

const random = createRandom(1);

/** Floyd-Warshall, as a reference; `edges` must have no negative cycle. */
function findDistances(n: number, edges: Edge[]): number[][] {
  const matrix = random.array(n, i =>
    random.array(n, j => (i === j ? 0 : Infinity)),
  );
  for (const [u, v, weight] of edges) {
    matrix[u][v] = Math.min(matrix[u][v], weight);
  }
  for (let k = 0; k < n; k++) {
    for (const row of matrix) {
      for (let j = 0; j < n; j++) {
        row[j] = Math.min(row[j], row[k] + matrix[k][j]);
      }
    }
  }
  return matrix;
}

function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const rows = findDistances(n, edges).map(row =>
    row.map(d => (d < Infinity ? d : 'INF')),
  );
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    expected: formatLines(rows),
  };
}

/** Potentials make some weights negative and keep every cycle non-negative. */
function createRandomEdges(n: number, m: number, limit: number): Edge[] {
  const potentials = random.integers(n, 0, limit);
  return random.array(m, () => {
    const [u, v] = random.integers(2, 0, n - 1);
    return [u, v, random.integer(0, limit) + potentials[v] - potentials[u]];
  });
}

const descendingPath = random.array<Edge>(7, v => [v + 1, v, -1e9]);

export default defineCases({
  input:
    'Najpierw $n \\ge 1$ oraz $m$. Każda z następnych $m$ trójek $u$, $v$, $w$ opisuje krawędź z $u$ do $v$ (numery od zera) o całkowitej wadze z przedziału $[-10^9, 10^9]$.',
  output:
    'Dla każdego wierzchołka wiersz z odległościami od niego, w którym `INF` oznacza cel nieosiągalny. Jeśli potencjałów nie da się wyznaczyć, program wypisuje `UJEMNY CYKL`.',
  cases: [
    {
      name: 'worked example',
      input: '4 6\n0 1 5\n0 3 1\n1 2 -4\n2 1 7\n2 3 -2\n3 0 3\n',
      expected: '0 5 1 -1\n-3 0 -4 -6\n1 6 0 -2\n3 8 4 0\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    {
      name: 'loop, parallel edges and an isolated vertex',
      input: '3 4\n1 1 5\n1 2 2\n1 2 -7\n1 2 4\n',
      expected: '0 INF INF\nINF 0 -7\nINF INF 0\n',
    },
    {
      name: 'negative cycle that vertex 0 cannot reach',
      input: '4 3\n0 1 1\n2 3 -4\n3 2 3\n',
      expected: 'UJEMNY CYKL\n',
    },
    {name: 'negative loop', input: '1 1\n0 0 -1\n', expected: 'UJEMNY CYKL\n'},
    createCase('n - 1 passes, distances below -2^31', 8, descendingPath),
    createCase('cycles of zero weight', 15, createRandomEdges(15, 70, 1)),
    createCase('large', 130, createRandomEdges(130, 450, 5e8)),
  ],
});
