import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(1);

function isIndependent(vertices: number[], edges: Edge[]): boolean {
  const members = new Set(vertices);
  return !edges.some(([u, v]) => members.has(u) && members.has(v));
}

function sumWeights(vertices: number[], weights: number[]): number {
  return vertices.reduce((sum, v) => sum + weights[v], 0);
}

/** Enumerates every independent set. */
function findBestWeight(weights: number[], edges: Edge[]): number {
  const sets: number[][] = [[]];
  for (const v of weights.keys()) {
    const extendedSets = sets.map(set => [...set, v]);
    sets.push(...extendedSets.filter(set => isIndependent(set, edges)));
  }
  return Math.max(...sets.map(set => sumWeights(set, weights)));
}

/** Several sets may be optimal, so a checker judges the output. */
function createCase(
  name: string,
  weights: number[],
  edges: Edge[],
  bestWeight = findBestWeight(weights, edges),
): TestCase {
  return {
    name,
    input: formatLines([weights.length, weights, ...edges]),
    check({output}) {
      const [weightLine, vertexLine] = output.split('\n');
      const vertices = vertexLine ? vertexLine.split(' ').map(Number) : [];
      if (weightLine !== `${bestWeight}`) {
        return `expected the weight ${bestWeight}`;
      }
      if (vertices.slice(1).some((v, i) => v <= vertices[i])) {
        return 'line 2 is not strictly increasing';
      }
      if (sumWeights(vertices, weights) !== bestWeight) {
        return `the weights of line 2 do not sum to ${bestWeight}`;
      }
      return isIndependent(vertices, edges)
        ? null
        : 'line 2 has adjacent vertices';
    },
  };
}

/** Vertex numbers are shuffled, so a parent's may exceed its child's. */
function createTree(n: number, getParent: (index: number) => number): Edge[] {
  const labels = random.shuffle(random.array(n, v => v));
  return random.array(n - 1, i => [labels[i + 1], labels[getParent(i + 1)]]);
}

function createRandomTree(n: number): Edge[] {
  return createTree(n, index => random.integer(0, index - 1));
}

/** With equal weights, every second vertex of a path is optimal. */
function createPathCase(n: number, weight: number): TestCase {
  return createCase(
    `path of ${n} vertices`,
    new Array<number>(n).fill(weight),
    createTree(n, index => index - 1),
    Math.ceil(n / 2) * weight,
  );
}

export default defineCases({
  input:
    'Liczba wierzchołków $n$ od $1$ do $100\\,000$, potem wagi wierzchołków $0, \\dots, n - 1$, całkowite od $-10^9$ do $10^9$, a na końcu $n - 1$ krawędzi drzewa jako pary $u$, $v$.',
  output:
    'W pierwszym wierszu największa suma wag zbioru niezależnego. W drugim, rosnąco, wierzchołki jednego z najlepszych zbiorów; dla zbioru pustego ten wiersz jest pusty.',
  cases: [
    {
      name: 'worked example',
      input: '8\n6 3 5 1 4 9 8 7\n0 1\n0 2\n1 3\n1 4\n2 5\n5 6\n5 7\n',
      expected: '26\n0 3 4 6 7\n',
    },
    createCase('one vertex', [5], []),
    createCase('only negative weights', [-4, -1, -9], createRandomTree(3)),
    {
      name: 'star with a heavy center',
      input: '4\n2 3 10 4\n2 0\n1 2\n2 3\n',
      expected: '10\n2\n',
    },
    createCase('many ties', random.integers(14, 0, 2), createRandomTree(14)),
    createCase('mixed signs', random.integers(14, -9, 9), createRandomTree(14)),
    createCase(
      'sum beyond 32 bits',
      random.integers(14, 6e8, 1e9),
      createRandomTree(14),
    ),
    createPathCase(20_001, 1e9),
  ],
});
