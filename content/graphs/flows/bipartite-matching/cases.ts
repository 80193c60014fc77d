import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [left: number, right: number];

const random = createRandom(15);

/** Brute force: the first edge is either skipped or taken. */
function findMatchingSize(edges: Edge[]): number {
  if (edges.length === 0) {
    return 0;
  }
  const [[left, right], ...rest] = edges;
  const disjointEdges = rest.filter(([u, v]) => u !== left && v !== right);
  return Math.max(findMatchingSize(rest), 1 + findMatchingSize(disjointEdges));
}

function createCase(
  name: string,
  leftCount: number,
  rightCount: number,
  edges: Edge[],
  expectedSize = findMatchingSize(edges),
): TestCase {
  const edgeKeys = new Set(edges.map(edge => edge.join(' ')));
  return {
    name,
    input: formatLines([[leftCount, rightCount, edges.length], ...edges]),
    check({output}) {
      const [sizeLine, partnerLine] = output.split('\n');
      if (sizeLine !== String(expectedSize)) {
        return `expected the size ${expectedSize}`;
      }
      const partners = partnerLine.split(' ').map(Number);
      const matched = partners.filter(u => u !== -1);
      const isValid =
        partners.length === rightCount &&
        partners.every((u, v) => u === -1 || edgeKeys.has(`${u} ${v}`)) &&
        matched.length === expectedSize &&
        new Set(matched).size === expectedSize;
      return isValid ? null : `line 2 is not a matching of size ${sizeLine}`;
    },
  };
}

function createRandomCase(
  name: string,
  leftCount: number,
  rightCount: number,
  edgeCount: number,
): TestCase {
  const edges = random.array<Edge>(edgeCount, () => [
    random.integer(0, leftCount - 1),
    random.integer(0, rightCount - 1),
  ]);
  return createCase(name, leftCount, rightCount, edges);
}

/** The last left vertex's augmenting path passes through every vertex. */
const longPath: Edge[] = [
  ...random.array<Edge>(1999, u => [u, u]),
  ...random.array<Edge>(2000, u => [u, (u + 1) % 2000]),
];

/**
 * The edges (v, v) form a matching of size 300. The left vertices below 150
 * and the right vertices from 150 to 299 form a cover of the same size.
 */
const knownCoverEdges = random.shuffle([
  ...random.array<Edge>(300, v => [v, v]),
  ...random.array<Edge>(3000, () => {
    const coverVertex = random.integer(0, 299);
    const neighbor = random.integer(0, 399);
    return coverVertex < 150
      ? [coverVertex, neighbor]
      : [neighbor, coverVertex];
  }),
]);

export default defineCases({
  input:
    'Liczby wierzchołków po lewej i po prawej stronie, $a$ i $b$, oraz liczba krawędzi $m$. Potem $m$ par: koniec lewy i koniec prawy. Każda strona ma własną numerację od zera, więc stoiska A–E to liczby 0–4. Z powodu rekurencji ścieżka naprzemienna może mieć najwyżej 2000 lewych wierzchołków.',
  output:
    'Liczba par w najliczniejszym skojarzeniu. W drugim wierszu tablica $p$: dla każdego prawego wierzchołka numer jego pary albo `-1`.',
  cases: [
    {
      name: 'worked example',
      input: '5 5 10\n0 0\n0 1\n1 1\n1 2\n2 0\n3 0\n3 1\n4 2\n4 3\n4 4\n',
      expected: '4\n2 0 1 4 -1\n',
    },
    {name: 'no vertices', input: '0 0 0\n', expected: '0\n'},
    {name: 'no edges', input: '3 2 0\n', expected: '0\n-1 -1\n'},
    {name: 'parallel edges', input: '1 1 2\n0 0\n0 0\n', expected: '1\n0\n'},
    createRandomCase('larger left side', 11, 8, 18),
    createRandomCase('larger right side', 9, 10, 20),
    createCase('path through 4,000 vertices', 2000, 2000, longPath, 2000),
    createCase('large', 400, 400, knownCoverEdges, 300),
  ],
});
