import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(1973);

/** Brute force: builds every clique, then keeps those that no vertex extends. */
function findMaximalCliques(n: number, edges: Edge[]): number[][] {
  const vertices = random.array(n, v => v);
  const neighbors = vertices.map(
    u => new Set(edges.filter(edge => edge.includes(u)).flat()),
  );
  const canExtend = (clique: number[], v: number) =>
    clique.every(u => u !== v && neighbors[u].has(v));
  let cliques: number[][] = [[]];
  for (const v of vertices) {
    const extended = cliques
      .filter(clique => canExtend(clique, v))
      .map(clique => [...clique, v]);
    cliques = cliques.concat(extended);
  }
  return cliques.filter(clique => !vertices.some(v => canExtend(clique, v)));
}

function createCase(
  name: string,
  n: number,
  edges: Edge[],
  expectedCliques = findMaximalCliques(n, edges),
): TestCase {
  const expectedLines = expectedCliques.map(clique => clique.join(' '));
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check({output}) {
      const lines = output.split('\n');
      if (lines.length !== expectedLines.length) {
        return `Expected ${expectedLines.length} cliques, got ${lines.length}.`;
      }
      const printedLines = new Set(lines);
      const missingLine = expectedLines.find(line => !printedLines.has(line));
      return missingLine ? `Clique ${missingLine} is missing.` : null;
    },
  };
}

function listVertexPairs(n: number): Edge[] {
  return random.array(n, u => random.array<Edge>(u, v => [u, v])).flat();
}

export default defineCases({
  input:
    'Liczba wierzchołków $n$, od 1 do 64, i liczba krawędzi $m$, a potem końce kolejnych krawędzi nieskierowanych, numerowane od 0. Pętle i powtórzenia są pomijane.',
  output:
    'Każda klika maksymalna w osobnym wierszu, w kolejności znalezienia. Wierzchołki kliki są wypisane rosnąco.',
  cases: [
    {
      name: 'worked example',
      input: '7 11\n0 1\n0 2\n0 3\n1 2\n1 3\n2 3\n2 4\n3 4\n4 5\n4 6\n5 6\n',
      expected: '0 1 2 3\n2 3 4\n4 5 6\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n'},
    createCase('loops, parallel edges and several components', 6, [
      [0, 0],
      [0, 1],
      [1, 0],
      [2, 2],
      [3, 4],
    ]),
    createCase(
      'Moon-Moser graph',
      18,
      listVertexPairs(18).filter(
        ([u, v]) => Math.floor(u / 3) !== Math.floor(v / 3),
      ),
    ),
    createCase(
      'dense',
      16,
      listVertexPairs(16).filter(() => random.boolean(0.75)),
    ),
    createCase(
      '64 vertices',
      64,
      listVertexPairs(64).filter(() => random.boolean(0.3)),
    ),
    // Without pivoting, this case needs 2^64 calls.
    createCase('complete graph', 64, listVertexPairs(64), [
      random.array(64, v => v),
    ]),
  ],
});
