import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const random = createRandom(1991);

/** Returns infinite or NaN coordinates for collinear points. */
function findCircumcenter(
  [ax, ay]: Point,
  [bx, by]: Point,
  [cx, cy]: Point,
): Point {
  const a = ax ** 2 + ay ** 2;
  const b = bx ** 2 + by ** 2;
  const c = cx ** 2 + cy ** 2;
  const divisor = 2 * (ax * (by - cy) + bx * (cy - ay) + cx * (ay - by));
  return [
    (a * (by - cy) + b * (cy - ay) + c * (ay - by)) / divisor,
    (a * (cx - bx) + b * (ax - cx) + c * (bx - ax)) / divisor,
  ];
}

function computeRadius([centerX, centerY]: Point, points: Point[]): number {
  return Math.max(
    ...points.map(([x, y]) => Math.hypot(x - centerX, y - centerY)),
  );
}

/** Tries the midpoint of every pair and the circumcenter of every triple. */
function findCenterByBruteForce(points: Point[]): Point {
  let best = points[0];
  for (const [i, a] of points.entries()) {
    for (const [j, b] of points.slice(0, i).entries()) {
      const midpoint: Point = [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
      const circumcenters = points
        .slice(0, j)
        .map(c => findCircumcenter(a, b, c));
      for (const center of [midpoint, ...circumcenters]) {
        if (computeRadius(center, points) < computeRadius(best, points)) {
          best = center;
        }
      }
    }
  }
  return best;
}

function createCase(
  name: string,
  points: Point[],
  center = findCenterByBruteForce(points),
): TestCase {
  return {
    name,
    input: formatLines([points.length, ...points]),
    expected: formatLines([
      center.map(coordinate => coordinate.toFixed(4)),
      computeRadius(center, points).toFixed(4),
    ]),
  };
}

function createRandomPoints(count: number, limit: number): Point[] {
  return random.array(count, (): Point => [
    random.integer(-limit, limit),
    random.integer(-limit, limit),
  ]);
}

/** An acute triangle inscribed in the circle of radius 10,000 at the origin. */
const ACUTE_TRIANGLE: Point[] = [
  [0, 10_000],
  [-8000, -6000],
  [6000, -8000],
];

export default defineCases({
  input:
    'Liczba $n \\ge 1$ i $n$ punktów o współrzędnych całkowitych od $-10^4$ do $10^4$. Do tasowania służy generator Lehmera ze stałym ziarnem.',
  output:
    'W pierwszym wierszu współrzędne środka okręgu, w drugim promień, wszystko z czterema cyframi po kropce.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', [
      [2, 2],
      [6, 4],
      [10, 2],
      [8, 5],
      [6, 10],
      [3, 7],
    ]),
    createCase('one point', [[-7, 3]]),
    createCase('collinear points with duplicates', [
      [1, 1],
      [-4, -9],
      [3, 5],
      [1, 1],
      [3, 5],
      [0, -1],
      [-4, -9],
    ]),
    createCase('obtuse triangle', [
      [0, 0],
      [8, 0],
      [4, 2],
    ]),
    createCase(
      'repeated cocircular points',
      random.array(20, () => random.pick(ACUTE_TRIANGLE)),
    ),
    createCase('products beyond 53 bits', [
      [-10_000, -9999],
      [10_000, -9997],
      [9993, 10_000],
      [-9991, 10_000],
      [10_000, -9997],
      [-10_000, -9999],
    ]),
    createCase('30 random points', createRandomPoints(30, 10_000)),
    createCase(
      '3,000 points inside a known circle',
      [...createRandomPoints(2997, 7000), ...ACUTE_TRIANGLE],
      [0, 0],
    ),
  ],
});
