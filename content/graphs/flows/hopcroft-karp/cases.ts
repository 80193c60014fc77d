import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** The right neighbors of each left vertex. */
type Graph = number[][];

const random = createRandom(16);

/** Brute force: the first left vertex takes each unused neighbor, or none. */
function findMatchingSize(graph: Graph, used: number[] = []): number {
  if (graph.length === 0) {
    return used.length;
  }
  const [neighbors, ...rest] = graph;
  const sizes = neighbors
    .filter(v => !used.includes(v))
    .map(v => findMatchingSize(rest, [...used, v]));
  return Math.max(findMatchingSize(rest, used), ...sizes);
}

function createCase(
  name: string,
  graph: Graph,
  rightCount: number,
  expectedSize = findMatchingSize(graph),
): TestCase {
  const edges = graph.flatMap((neighbors, u) => neighbors.map(v => [u, v]));
  return {
    name,
    input: formatLines([[graph.length, rightCount, edges.length], ...edges]),
    check({output}) {
      const [[size], ...pairs] = output
        .split('\n')
        .map(line => line.split(' ').map(Number));
      if (size !== expectedSize || pairs.length !== expectedSize) {
        return `expected ${expectedSize} pairs`;
      }
      const isMatching =
        pairs.every(([u, v]) => graph[u].includes(v)) &&
        new Set(pairs.map(([u]) => u)).size === size &&
        new Set(pairs.map(([, v]) => v)).size === size;
      return isMatching ? null : 'the pairs are not disjoint edges';
    },
  };
}

function createRandomGraph(leftCount: number, rightCount: number): Graph {
  return random.array(leftCount, () =>
    random.integers(random.integer(0, 3), 0, rightCount - 1),
  );
}

const longPath = [...random.array(1999, u => [u, u + 1]), [0]];

/**
 * The last left vertex starts 2^40 paths through the vertices below 80, none
 * of them augmenting, and then one augmenting path that ends at vertex 120.
 */
const deadEnds = [
  ...random.array(78, u => [u, u - (u % 2) + 2, u - (u % 2) + 3]),
  [78],
  [79],
  ...random.array(40, i => [80 + i, 81 + i]),
  [0, 1, 80],
];

/** A random permutation guarantees a perfect matching. */
const largeGraph = random
  .shuffle(random.array(4000, v => v))
  .map(v => random.shuffle([v, ...random.integers(2, 0, 3999)]));

export default defineCases({
  input:
    'Trzy liczby: $a$ kierowców, $b$ pasażerów i $m$ możliwych kursów, a po nich $m$ par $u$, $v$, gdzie $0 \\le u < a$ i $0 \\le v < b$. Pasażerom A–F odpowiadają numery 0–5. Z powodu rekurencji ścieżka powiększająca może obejmować najwyżej 2000 kierowców.',
  output:
    'Rozmiar najliczniejszego skojarzenia, a następnie jego krawędzie $u$, $v$, po jednej w wierszu.',
  cases: [
    {
      name: 'worked example',
      input: '6 6 11\n0 0\n0 1\n1 0\n2 2\n2 3\n3 4\n3 5\n4 0\n4 2\n4 4\n5 2\n',
      expected: '6\n1 0\n0 1\n5 2\n2 3\n4 4\n3 5\n',
    },
    {name: 'empty left side', input: '0 3 0\n', expected: '0\n'},
    createCase('star with parallel edges', [[], [1, 1], [1], [1]], 2),
    createCase('random', createRandomGraph(12, 9), 9),
    createCase('path through 4,000 vertices', longPath, 2000, 2000),
    createCase('exponentially many dead ends', deadEnds, 121, 121),
    createCase('large', largeGraph, 4000, 4000),
  ],
});
