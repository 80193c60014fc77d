import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_EDGES, type Edge} from './sample';

const random = createRandom(1);

/** Brute force: a separate search from every vertex. */
function findEccentricities(tree: number[][]): number[] {
  return tree.map((_, source) => {
    const distances = new Array<number>(tree.length).fill(-1);
    distances[source] = 0;
    const queue = [source];
    for (const u of queue) {
      for (const v of tree[u]) {
        if (distances[v] < 0) {
          distances[v] = distances[u] + 1;
          queue.push(v);
        }
      }
    }
    return Math.max(...distances);
  });
}

/** Several paths may be longest, so a checker judges the output. */
function createCase(name: string, edges: Edge[]): TestCase {
  const tree = Array.from({length: edges.length + 1}, (): number[] => []);
  for (const [u, v] of edges) {
    tree[u].push(v);
    tree[v].push(u);
  }
  const eccentricities = findEccentricities(tree);
  const diameter = Math.max(...eccentricities);
  const radius = Math.min(...eccentricities);
  const expectedCenter = [...tree.keys()]
    .filter(v => eccentricities[v] === radius)
    .join(' ');

  function isLongestPath(path: number[]): boolean {
    return (
      path.length === diameter + 1 &&
      new Set(path).size === path.length &&
      path.slice(1).every((v, i) => tree[path[i]].includes(v))
    );
  }

  return {
    name,
    input: formatLines([tree.length, ...edges]),
    check({output}) {
      const [diameterLine, pathLine, centerLine] = output.split('\n');
      if (diameterLine !== String(diameter)) {
        return `expected the diameter ${diameter}`;
      }
      if (!isLongestPath(pathLine.split(' ').map(Number))) {
        return 'line 2 is not a longest path';
      }
      const center = centerLine
        .split(' ')
        .map(Number)
        .sort((u, v) => u - v);
      return center.join(' ') === expectedCenter
        ? null
        : `expected the center ${expectedCenter}`;
    },
  };
}

/** A smaller `maxParentOffset` gives a deeper tree. */
function createRandomTree(n: number, maxParentOffset: number): Edge[] {
  const labels = random.shuffle(random.array(n, v => v));
  return random.array(n - 1, i => [
    labels[random.integer(Math.max(0, i - maxParentOffset), i)],
    labels[i + 1],
  ]);
}

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$, a po niej $n - 1$ par $u$, $v$: końce krawędzi drzewa, numerowane od $0$.',
  output:
    'W pierwszym wierszu średnica, w drugim kolejne wierzchołki jednej z najdłuższych ścieżek, w trzecim centrum: jeden wierzchołek albo dwa w dowolnej kolejności.',
  cases: [
    {
      ...createCase('worked example', SAMPLE_EDGES),
      expected: '7\n8 6 4 1 3 5 7 9\n1 3\n',
    },
    {name: 'one vertex', input: '1\n', expected: '0\n0\n0\n'},
    createCase('one edge', [[1, 0]]),
    createCase(
      'star centered at vertex 0',
      random.array<Edge>(30, i => [0, i + 1]),
    ),
    createCase(
      'perfect binary tree',
      random.array<Edge>(62, i => [Math.floor(i / 2), i + 1]),
    ),
    createCase('shallow random tree', createRandomTree(500, 500)),
    createCase('deep random tree', createRandomTree(500, 5)),
    createCase('2,000-vertex path', createRandomTree(2000, 0)),
  ],
});
