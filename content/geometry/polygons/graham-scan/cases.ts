import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const random = createRandom(1972);

/** Every point lies to the left of a hull edge, or between its ends. */
function isHullEdge(
  [ax, ay]: Point,
  [bx, by]: Point,
  points: Point[],
): boolean {
  return points.every(([x, y]) => {
    const cross = (ax - x) * (by - y) - (ay - y) * (bx - x);
    const dot = (ax - x) * (bx - x) + (ay - y) * (by - y);
    return cross > 0 || (cross === 0 && dot <= 0);
  });
}

/** Tests all ordered pairs as edges, then chains them from the lowest point. */
function findHullByBruteForce(points: Point[]): string[] {
  const successors: Record<string, string> = {};
  for (const start of points) {
    for (const end of points) {
      if (isHullEdge(start, end, points)) {
        successors[start.join(' ')] = end.join(' ');
      }
    }
  }
  const [lowest] = points.toSorted(([ax, ay], [bx, by]) => ay - by || ax - bx);
  const hull = [lowest.join(' ')];
  let vertex = successors[hull[0]];
  while (vertex !== hull[0]) {
    hull.push(vertex);
    vertex = successors[vertex];
  }
  return hull;
}

function createCase(name: string, points: Point[]): TestCase {
  const hull = findHullByBruteForce(points);
  return {
    name,
    input: formatLines([points.length, ...points]),
    expected: formatLines([hull.length, ...hull]),
  };
}

function createRandomPoints(count: number, limit: number): Point[] {
  return random.array(count, (): Point => [
    random.integer(-limit, limit),
    random.integer(-limit, limit),
  ]);
}

/** Each column is sorted by angle, which makes some quicksorts quadratic. */
function createTwoColumnCase(name: string, height: number): TestCase {
  const createColumn = (x: number): Point[] =>
    Array.from({length: height + 1}, (_, y) => [x, y]);
  const points = [[0, 0], ...createColumn(999_999), ...createColumn(1e6)];
  const hull = [
    [0, 0],
    [1e6, 0],
    [1e6, height],
    [999_999, height],
  ];
  return {
    name,
    input: formatLines([points.length, ...points]),
    expected: formatLines([hull.length, ...hull]),
  };
}

export default defineCases({
  input:
    'Liczba punktów $n \\ge 1$, a po niej $n$ par współrzędnych całkowitych $x$, $y$ od $-10^6$ do $10^6$. Punkty mogą się powtarzać.',
  output:
    'Liczba wierzchołków otoczki, a pod nią ich współrzędne, przeciwnie do ruchu wskazówek zegara, począwszy od $p_0$. Odcinek ma dwa wierzchołki, a punkt jeden.',
  cases: [
    createCase('worked example', [
      [1, 4],
      [3, 1],
      [4, 7],
      [6, 4],
      [7, 2],
      [8, 4],
      [8, 7],
      [11, 3],
    ]),
    createCase('one point', [[-4, 9]]),
    createCase('copies of one point', [
      [2, 2],
      [2, 2],
      [2, 2],
    ]),
    createCase('collinear points with duplicates', [
      [0, 0],
      [3, -3],
      [-2, 2],
      [1, -1],
      [3, -3],
      [-2, 2],
    ]),
    createCase('nearly equal angles at the coordinate limits', [
      [1e6, 999_999],
      [-1e6, -1e6],
      [999_999, 999_998],
      [1e6, 1e6],
      [-1e6, 1e6],
      [-1e6, 0],
    ]),
    createCase(
      'dense grid with ties on the first and last ray',
      createRandomPoints(150, 3),
    ),
    createCase('2,000 random points', createRandomPoints(2000, 1e6)),
    createTwoColumnCase('two concatenated sorted runs', 30_000),
  ],
});
