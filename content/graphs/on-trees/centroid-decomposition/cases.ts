import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  SAMPLE_EDGES,
  createAdjacencyLists,
  findDistances,
  isCentroid,
  splitComponent,
  type Edge,
} from './tree';

type Operation = [type: number, vertex: number];

const MARK = 0;
const QUERY = 1;
const NO_PARENT = -1;

const random = createRandom(1);

/** Brute force: a search of the whole tree after every mark. */
function answerQueries(tree: number[][], operations: Operation[]): string[] {
  const marked: number[] = [];
  const answers: string[] = [];
  let distances = findDistances(tree, marked);
  for (const [type, v] of operations) {
    if (type === MARK) {
      marked.push(v);
      distances = findDistances(tree, marked);
    } else {
      answers.push(distances[v] < Infinity ? String(distances[v]) : 'INF');
    }
  }
  return answers;
}

function isCentroidTree(tree: number[][], parents: number[]): boolean {
  function isDecomposed(component: number[], parent: number): boolean {
    const root = component.find(v => parents[v] === parent);
    return (
      root !== undefined &&
      isCentroid(tree, component, root) &&
      splitComponent(tree, component, root).every(part =>
        isDecomposed(part, root),
      )
    );
  }
  return (
    parents.length === tree.length && isDecomposed([...tree.keys()], NO_PARENT)
  );
}

/** A component may have two centroids, so a checker judges the output. */
function createCase(
  name: string,
  edges: Edge[],
  operations: Operation[],
): TestCase {
  const tree = createAdjacencyLists(edges);
  const expectedAnswers = answerQueries(tree, operations).join('\n');
  return {
    name,
    input: formatLines([
      [tree.length, operations.length],
      ...edges,
      ...operations,
    ]),
    check({output}) {
      const [parentLine, ...answers] = output.split('\n');
      if (!isCentroidTree(tree, parentLine.split(' ').map(Number))) {
        return 'line 1 is not the parent array of a centroid tree';
      }
      return answers.join('\n') === expectedAnswers
        ? null
        : 'the query answers differ from brute force';
    },
  };
}

function createRandomCase(
  name: string,
  n: number,
  operationCount: number,
  getParent: (vertex: number) => number,
): TestCase {
  const labels = random.shuffle(random.array(n, v => v));
  const edges = random.array<Edge>(n - 1, i => [
    labels[getParent(i + 1)],
    labels[i + 1],
  ]);
  const operations = random.array<Operation>(operationCount, () => [
    random.boolean(0.1) ? MARK : QUERY,
    random.integer(0, n - 1),
  ]);
  return createCase(name, edges, operations);
}

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$ i liczba operacji $q$, a po nich $n - 1$ krawędzi drzewa jako pary numerów od $0$ do $n - 1$. Dalej $q$ operacji: `0 v` zaznacza wierzchołek $v$, a `1 v` pyta o jego odległość od najbliższego zaznaczonego.',
  output:
    'Najpierw wiersz z rodzicami kolejnych wierzchołków w drzewie centroidów (`-1` dla korzenia); z dwóch centroidów obszaru wolno wybrać dowolny. Potem po jednym wierszu na zapytanie: odległość albo `INF`, gdy niczego jeszcze nie zaznaczono.',
  cases: [
    {
      ...createCase('worked example', SAMPLE_EDGES, [
        [QUERY, 7],
        [MARK, 11],
        [MARK, 2],
        [QUERY, 7],
        [QUERY, 6],
      ]),
      expected: '1 4 1 1 -1 4 5 8 4 8 8 10\nINF\n3\n5\n',
    },
    {
      name: 'one vertex, marked twice',
      input: '1 4\n1 0\n0 0\n0 0\n1 0\n',
      expected: '-1\nINF\n0\n',
    },
    createCase('no operations', [[1, 0]], []),
    createRandomCase('star', 40, 100, () => 0),
    createRandomCase('path ending in a star', 100, 200, v =>
      Math.min(v - 1, 30),
    ),
    createRandomCase('perfect binary tree', 255, 300, v =>
      Math.floor((v - 1) / 2),
    ),
    createRandomCase('2,000-vertex path', 2000, 500, v => v - 1),
    createRandomCase('large random tree', 4000, 1500, v =>
      random.integer(Math.max(0, v - 40), v - 1),
    ),
  ],
});
