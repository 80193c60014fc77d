import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {TREE_A, TREE_B, TREE_C, createAdjacencyLists, type Edge} from './tree';

type TreePair = [first: Edge[], second: Edge[]];

const random = createRandom(1);

/** Brute force: backtracking over the vertex mappings. */
function areIsomorphic(pair: TreePair): boolean {
  const [first, second] = pair.map(createAdjacencyLists);
  function canExtendMapping(mapping: number[]): boolean {
    const u = mapping.length;
    if (u === first.length) {
      return true;
    }
    return second.some(
      (neighbors, image) =>
        !mapping.includes(image) &&
        mapping.every(
          (mapped, v) => first[u].includes(v) === neighbors.includes(mapped),
        ) &&
        canExtendMapping([...mapping, image]),
    );
  }
  return first.length === second.length && canExtendMapping([]);
}

function createCase(
  name: string,
  pairs: TreePair[],
  answers = pairs.map(areIsomorphic),
): TestCase {
  const treeLines = pairs.flat().flatMap(edges => [edges.length + 1, ...edges]);
  return {
    name,
    input: formatLines([pairs.length, ...treeLines]),
    expected: formatLines(answers.map(answer => (answer ? 'TAK' : 'NIE'))),
  };
}

/** The vertex numbers and the order of the edges are shuffled. */
function createTree(n: number, getParent: (vertex: number) => number): Edge[] {
  const labels = random.shuffle(random.array(n, v => v));
  return random.shuffle(
    random.array<Edge>(n - 1, i => [labels[getParent(i + 1)], labels[i + 1]]),
  );
}

function createPath(n: number): Edge[] {
  return createTree(n, v => v - 1);
}

function createRandomTree(n: number): Edge[] {
  return createTree(n, v => random.integer(0, v - 1));
}

/** A path of `length` vertices, with one more leaf attached at `index`. */
function createPathWithLeaf(length: number, index: number): Edge[] {
  return createTree(length + 1, v => (v === length ? index : v - 1));
}

function createLargeCase(n: number): TestCase {
  const parents = random.array(n, v => random.integer(0, Math.max(0, v - 1)));
  // The internal vertex 0 and the leaf n - 2 as `lastParent` give different
  // leaf counts, so those two variants are not isomorphic.
  function createVariant(lastParent: number): Edge[] {
    return createTree(n, v => (v === n - 1 ? lastParent : parents[v]));
  }
  return createCase(
    'large random trees',
    [
      [createVariant(0), createVariant(0)],
      [createVariant(0), createVariant(n - 2)],
    ],
    [true, false],
  );
}

const pathLengths = [1, 2, 3, 4, 5];
const leafIndexes = [0, 1, 2, 3, 4, 5];

export default defineCases({
  input:
    'Liczba par $q$, a po niej $2q$ drzew, po dwa na parę. Opis drzewa to liczba jego wierzchołków $n \\ge 1$ oraz $n - 1$ krawędzi, każda jako dwa numery od $0$ do $n - 1$. Podział na wiersze jest dowolny.',
  output:
    'Dla każdej pary wiersz ze słowem `TAK`, gdy jej drzewa są izomorficzne, albo `NIE`.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        2,
        ...[TREE_A, TREE_B, TREE_A, TREE_C].flatMap(edges => [7, edges.flat()]),
      ]),
      expected: 'TAK\nNIE\n',
    },
    {name: 'no pairs', input: '0\n', expected: ''},
    createCase(
      'all pairs of paths with 1 to 5 vertices',
      pathLengths.flatMap(n =>
        pathLengths.map((m): TreePair => [createPath(n), createPath(m)]),
      ),
    ),
    createCase(
      'mirrored and distinct leaf positions on a short path',
      leafIndexes.flatMap(i =>
        leafIndexes.map((j): TreePair => [
          createPathWithLeaf(6, i),
          createPathWithLeaf(6, j),
        ]),
      ),
    ),
    createCase(
      'small random trees',
      random
        .integers(200, 5, 8)
        .map(n => [createRandomTree(n), createRandomTree(n)]),
    ),
    createCase(
      '2,000-vertex paths with one more leaf',
      [
        [createPathWithLeaf(2000, 700), createPathWithLeaf(2000, 1299)],
        [createPathWithLeaf(2000, 700), createPathWithLeaf(2000, 701)],
      ],
      [true, false],
    ),
    createLargeCase(4000),
  ],
});
