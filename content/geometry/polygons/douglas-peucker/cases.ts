import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const LIMIT = 1e4;

const random = createRandom(7);

/** Measures to the clamped projection, without the programs' cross product. */
function measureDistance(
  [ax, ay]: Point,
  [bx, by]: Point,
  [x, y]: Point,
): number {
  const dx = bx - ax;
  const dy = by - ay;
  const ratio = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1);
  const clampedRatio = Math.min(Math.max(ratio, 0), 1);
  return Math.hypot(ax + clampedRatio * dx - x, ay + clampedRatio * dy - y);
}

/** A recursive floating-point reference, valid for inputs without exact ties. */
function findSplitIndexes(
  points: Point[],
  tolerance: number,
  first: number,
  last: number,
): number[] {
  const distances = points
    .slice(first + 1, last)
    .map(point => measureDistance(points[first], points[last], point));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) {
    return [];
  }
  const farthest = first + 1 + distances.indexOf(maxDistance);
  return [
    ...findSplitIndexes(points, tolerance, first, farthest),
    farthest,
    ...findSplitIndexes(points, tolerance, farthest, last),
  ];
}

function createCase(
  name: string,
  tolerance: number,
  points: Point[],
  expectedIndexes: number[],
): TestCase {
  return {
    name,
    input: formatLines([[points.length, tolerance], ...points]),
    expected: formatLines([expectedIndexes.length, expectedIndexes]),
  };
}

function createRandomCase(
  name: string,
  tolerance: number,
  pointCount: number,
): TestCase {
  const points = random.array(pointCount, (): Point => [
    random.integer(-LIMIT, LIMIT),
    random.integer(-LIMIT, LIMIT),
  ]);
  const last = pointCount - 1;
  const splitIndexes = findSplitIndexes(points, tolerance, 0, last);
  return createCase(name, tolerance, points, [0, ...splitIndexes, last]);
}

const zigzag = Array.from({length: 200}, (_, x): Point => [
  x,
  x % 2 === 0 ? 40 * x : -40 * x,
]);

export default defineCases({
  input:
    'Liczba punktów $n$ i całkowita tolerancja $\\varepsilon$ od 0 do $10^4$, a potem $n$ par całkowitych współrzędnych od $-10^4$ do $10^4$.',
  output:
    'Liczba zachowanych punktów, a pod nią ich indeksy w kolejności rosnącej. Spośród równie odległych punktów do podziału wybierany jest pierwszy.',
  cases: [
    createCase(
      'worked example',
      1,
      [
        [0, 0],
        [2, 2],
        [3, 5],
        [5, 6],
        [7, 4],
        [8, 3],
        [10, 0],
        [12, 2],
        [14, 2],
      ],
      [0, 3, 6, 8],
    ),
    createCase('no points', 1, [], []),
    createCase('one point', 0, [[-3, 4]], [0]),
    createCase(
      'collinear and repeated points',
      0,
      [
        [0, 0],
        [1, 1],
        [2, 2],
        [2, 2],
        [4, 0],
      ],
      [0, 2, 4],
    ),
    createCase(
      'distance equal to the tolerance',
      5,
      [
        [0, 0],
        [-1, 7],
        [6, 8],
      ],
      [0, 2],
    ),
    createCase(
      'points beyond both ends of the segment',
      1,
      [
        [0, 0],
        [-3, 0],
        [10, 0],
        [4, 0],
      ],
      [0, 1, 2, 3],
    ),
    createCase(
      'closed polyline',
      1,
      [
        [0, 0],
        [3, 1],
        [6, 0],
        [6, 6],
        [0, 6],
        [0, 0],
      ],
      [0, 2, 3, 4, 5],
    ),
    createCase('growing zigzag, worst case', 0, zigzag, [...zigzag.keys()]),
    createRandomCase('64-bit scaled distances', 8000, 400),
  ],
});
