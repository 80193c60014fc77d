import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

import {countCutEdges, type Edge} from './algorithm';

type Settings = [populationSize: number, generationCount: number, seed: number];

const SAMPLE_EDGES = '0 1\n0 3\n1 2\n1 3\n1 4\n2 5\n3 4\n4 5\n';

const random = createRandom(1975);

/** Brute force: tries every partition of `n` vertices. */
function findMaximumCut(n: number, edges: Edge[]): number {
  let maximumCut = 0;
  for (let mask = 0; mask < 2 ** n; mask++) {
    const genes = random.array(n, v => (mask >> v) & 1);
    maximumCut = Math.max(maximumCut, countCutEdges(edges, genes));
  }
  return maximumCut;
}

/** The settings must allow enough generations to reach the optimum. */
function createCase(
  name: string,
  n: number,
  edges: Edge[],
  settings: Settings,
  expectedFitness = findMaximumCut(n, edges),
): TestCase {
  return {
    name,
    input: formatLines([[n, edges.length], settings, ...edges]),
    check({output}) {
      if (!new RegExp(`^${expectedFitness}\n[01]{${n}}$`).test(output)) {
        return `Expected fitness ${expectedFitness} and a line of ${n} bits.`;
      }
      const genes = [...output.slice(-n)].map(Number);
      const fitness = countCutEdges(edges, genes);
      return fitness === expectedFitness
        ? null
        : `The printed chromosome has fitness ${fitness}.`;
    },
  };
}

function listVertexPairs(n: number): Edge[] {
  return random.array(n, v => random.array(v, (u): Edge => [u, v])).flat();
}

// The maximum cut of a bipartite graph contains every edge.
const bipartiteEdges = listVertexPairs(36).filter(
  ([u, v]) => u % 2 !== v % 2 && random.boolean(0.4),
);

export default defineCases({
  input:
    'Liczba wierzchołków $n$ od 2 do 1000 i liczba krawędzi $m$. Dalej rozmiar populacji $p \\ge 1$, liczba pokoleń $g$ i ziarno od 1 do $2^{31} - 2$. Na końcu $m$ par wierzchołków numerowanych od 0.',
  output:
    'Przystosowanie najlepszego osobnika, a w drugim wierszu jego chromosom: $n$ bitów bez odstępów.',
  cases: [
    {
      name: 'worked example',
      input: `6 8\n4 2 6099\n${SAMPLE_EDGES}`,
      expected: '7\n101010\n',
    },
    {
      name: 'zero generations',
      input: `6 8\n4 0 6099\n${SAMPLE_EDGES}`,
      expected: '5\n000101\n',
    },
    {
      name: 'population of one keeps only the elite',
      input: `6 8\n1 50 6099\n${SAMPLE_EDGES}`,
      expected: '4\n101001\n',
    },
    createCase('no edges', 3, [], [4, 3, 1]),
    createCase(
      'loop and parallel edges',
      2,
      [
        [0, 0],
        [0, 1],
        [1, 0],
      ],
      [3, 10, 2 ** 31 - 2],
    ),
    createCase(
      'random graph',
      12,
      random.shuffle(listVertexPairs(12)).slice(0, 28),
      [30, 80, 7],
    ),
    createCase(
      'bipartite graph with 36 vertices',
      36,
      bipartiteEdges,
      [30, 100, 2027],
      bipartiteEdges.length,
    ),
  ],
});
