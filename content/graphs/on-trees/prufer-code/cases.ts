import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_EDGES, removeLeaves, type Edge} from './algorithm';

const random = createRandom(1);

function sortByRemoval(edges: Edge[]): Edge[] {
  return Array.from(removeLeaves(edges), ({leaf, neighbor}) => [
    leaf,
    neighbor,
  ]);
}

function getCode(removedEdges: Edge[]): number[] {
  return removedEdges.slice(0, -1).map(([, neighbor]) => neighbor);
}

/** The programs get the edges of `encodedTree` and the code of `decodedTree`. */
function createCase(
  name: string,
  encodedTree: Edge[],
  decodedTree: Edge[],
): TestCase {
  const expectedEdges = sortByRemoval(decodedTree);
  return {
    name,
    input: formatLines([
      encodedTree.length + 1,
      ...encodedTree,
      getCode(expectedEdges),
    ]),
    expected: formatLines([
      getCode(sortByRemoval(encodedTree)),
      ...expectedEdges,
    ]),
  };
}

function createShuffledTree(
  n: number,
  getParent: (vertex: number) => number,
): Edge[] {
  const labels = random.shuffle(random.array(n, v => v));
  return random.array(n - 1, i => [labels[getParent(i + 1)], labels[i + 1]]);
}

function createRandomCase(
  name: string,
  n: number,
  getParent: (vertex: number) => number,
): TestCase {
  return createCase(
    name,
    createShuffledTree(n, getParent),
    createShuffledTree(n, getParent),
  );
}

export default defineCases({
  input:
    'Liczba $n \\ge 2$, potem $n - 1$ krawędzi drzewa do zakodowania, a na końcu $n - 2$ wyrazy dowolnego kodu do zdekodowania. Wszystkie numery mieszczą się w zakresie od $0$ do $n - 1$.',
  output:
    'W pierwszym wierszu kod podanego drzewa (pusty dla $n = 2$). W następnych $n - 1$ wierszach krawędzie odczytane z podanego kodu, w kolejności odrywania: liść i jego sąsiad.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([7, ...SAMPLE_EDGES, [4, 0, 4, 5, 5]]),
      expected: '4 0 4 5 5\n1 4\n2 0\n0 4\n3 5\n4 5\n5 6\n',
    },
    {name: 'empty code', input: '2\n1 0\n', expected: '\n0 1\n'},
    {
      name: 'self-check question',
      input: '5\n0 3\n0 4\n3 2\n3 1\n3 3 0\n',
      expected: '3 3 0\n1 3\n2 3\n3 0\n0 4\n',
    },
    {
      name: 'stars centered at the first and the last vertex',
      input: '4\n0 1\n0 2\n0 3\n3 3\n',
      expected: '0 0\n0 3\n1 3\n2 3\n',
    },
    {
      name: 'every new leaf is left of the scan index',
      input: '5\n3 2\n2 1\n1 0\n0 4\n2 1 0\n',
      expected: '2 1 0\n3 2\n2 1\n1 0\n0 4\n',
    },
    createRandomCase('2,000-vertex path', 2000, v => v - 1),
    createRandomCase('large random trees', 1500, v => random.integer(0, v - 1)),
  ],
});
