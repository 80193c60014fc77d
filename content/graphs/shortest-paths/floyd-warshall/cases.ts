import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, weight: number];

const random = createRandom(1);

/** Bellman-Ford, as a reference; `edges` must have no negative cycle. */
function findDistances(n: number, edges: Edge[], source: number): number[] {
  const distances = new Array<number>(n).fill(Infinity);
  distances[source] = 0;
  for (let pass = 1; pass < n; pass++) {
    for (const [u, v, weight] of edges) {
      distances[v] = Math.min(distances[v], distances[u] + weight);
    }
  }
  return distances;
}

function isCorrectPath(
  line: string,
  edges: Edge[],
  distances: number[],
): boolean {
  if (distances.at(-1) === Infinity) {
    return line === 'BRAK';
  }
  const tightEdges = new Set(
    edges
      .filter(([u, v, weight]) => distances[u] + weight === distances[v])
      .map(([u, v]) => `${u} ${v}`),
  );
  const path = line.split(' ').map(Number);
  return (
    path[0] === 0 &&
    path.at(-1) === distances.length - 1 &&
    path.slice(1).every((v, index) => tightEdges.has(`${path[index]} ${v}`))
  );
}

/** Several paths may be shortest, so a checker judges the output. */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const matrix = random.array(n, source => findDistances(n, edges, source));
  const expectedRows = matrix.map(row =>
    row.map(d => (d < Infinity ? d : 'INF')).join(' '),
  );
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const lines = output.split('\n');
      const wrongRow = expectedRows.findIndex((row, i) => row !== lines[i]);
      if (wrongRow !== -1) {
        return `expected row ${wrongRow} to be ${expectedRows[wrongRow]}`;
      }
      return isCorrectPath(lines[n], edges, matrix[0])
        ? null
        : `line ${n + 1} is not a shortest path`;
    },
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

const heavyCycle = random.array<Edge>(8, v => [v, (v + 3) % 8, 1e9]);
const negativeClique = random
  .array(30, u => random.array<Edge>(30, v => [u, v, -1e9]))
  .flat()
  .filter(([u, v]) => u !== v);

export default defineCases({
  input:
    'Rozmiar grafu: $n \\ge 1$ wierzchołków, numerowanych od zera, i $m$ krawędzi. Dalej dla każdej krawędzi jej początek, koniec i waga całkowita $w$, przy czym $|w| \\le 10^9$.',
  output:
    'Macierz odległości w $n$ wierszach, z `INF` tam, gdzie nie ma ścieżki, a pod nią najkrótsza ścieżka z $0$ do $n - 1$ albo `BRAK`. Dla grafu z ujemnym cyklem tylko napis `UJEMNY CYKL`.',
  cases: [
    {
      name: 'worked example',
      input: '4 5\n0 1 8\n0 2 3\n1 3 -2\n2 1 2\n3 0 4\n',
      expected: '0 5 3 3\n2 0 5 -2\n4 2 0 0\n4 9 7 0\n0 2 1 3\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n0\n'},
    {
      name: 'loop, parallel edges and an isolated vertex',
      input: '3 4\n0 0 5\n0 1 2\n0 1 -7\n0 1 4\n',
      expected: '0 -7 INF\nINF 0 INF\nINF INF 0\nBRAK\n',
    },
    {
      name: 'negative loop at the last vertex',
      input: '3 2\n0 1 1\n2 2 -1\n',
      expected: 'UJEMNY CYKL\n',
    },
    {
      name: 'negative clique that overflows without an early exit',
      input: formatLines([[30, negativeClique.length], ...negativeClique]),
      expected: 'UJEMNY CYKL\n',
    },
    createCase('distances past 2^31', 8, heavyCycle),
    createCase('cycles of zero weight', 15, createRandomEdges(15, 70, 1)),
    createCase('large', 70, createRandomEdges(70, 280, 5e8)),
  ],
});
