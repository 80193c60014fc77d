import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];
type Triangle = [Point, Point, Point];

const LIMIT = 1e6;

const random = createRandom(2);
const gridCoordinates = Array.from({length: 11}, (_, index) => index - 5);
const gridPoints = gridCoordinates.flatMap(x =>
  gridCoordinates.map((y): Point => [x, y]),
);

function computeDoubledArea([[ax, ay], [bx, by], [cx, cy]]: Triangle): number {
  return Math.abs(ax * (by - cy) + bx * (cy - ay) + cx * (ay - by));
}

function isApexOnBase([a, b, apex]: Triangle): boolean {
  const [x, y] = apex;
  const dot = (a[0] - x) * (b[0] - x) + (a[1] - y) * (b[1] - y);
  return computeDoubledArea([a, b, apex]) === 0 && dot <= 0;
}

/** Compares unsigned areas, independently of the programs' sign test. */
function locateByAreas([a, b, c]: Triangle, p: Point): string {
  const parts: Triangle[] = [
    [a, b, p],
    [b, c, p],
    [c, a, p],
  ];
  if (parts.some(isApexOnBase)) {
    return 'BRZEG';
  }
  const area = computeDoubledArea([a, b, c]);
  const partsArea = parts.reduce(
    (sum, part) => sum + computeDoubledArea(part),
    0,
  );
  return area > 0 && partsArea === area ? 'TAK' : 'NIE';
}

function createCase(
  name: string,
  triangle: Triangle,
  queries: Point[],
): TestCase {
  return {
    name,
    input: formatLines([queries.length, triangle.flat(), ...queries]),
    expected: formatLines(queries.map(p => locateByAreas(triangle, p))),
  };
}

function createRandomPoint(): Point {
  return [random.integer(-LIMIT, LIMIT), random.integer(-LIMIT, LIMIT)];
}

export default defineCases({
  input:
    'Liczba zapytań $q$, wierzchołki $A$, $B$, $C$ i $q$ badanych punktów. Każdy wierzchołek i punkt to para liczb całkowitych od $-10^6$ do $10^6$.',
  output:
    'Dla każdego punktu wiersz ze słowem `TAK` (wnętrze trójkąta), `BRZEG` albo `NIE`.',
  cases: [
    createCase(
      'worked example',
      [
        [1, 1],
        [9, 3],
        [4, 7],
      ],
      [
        [5, 4],
        [8, 6],
        [2, 3],
      ],
    ),
    createCase(
      'counterclockwise, axis-parallel legs',
      [
        [-3, -3],
        [3, -3],
        [-3, 3],
      ],
      gridPoints,
    ),
    createCase(
      'clockwise, obtuse',
      [
        [-4, -4],
        [-2, 2],
        [4, 4],
      ],
      gridPoints,
    ),
    createCase(
      'collinear vertices',
      [
        [-2, -1],
        [2, 1],
        [0, 0],
      ],
      gridPoints,
    ),
    createCase(
      'two equal vertices',
      [
        [1, -2],
        [1, 3],
        [1, -2],
      ],
      gridPoints,
    ),
    createCase(
      'three equal vertices',
      [
        [2, 2],
        [2, 2],
        [2, 2],
      ],
      gridPoints,
    ),
    createCase(
      'no queries',
      [
        [0, 0],
        [1, 0],
        [0, 1],
      ],
      [],
    ),
    createCase(
      '64-bit cross products',
      [
        [-LIMIT, -LIMIT],
        [LIMIT, LIMIT - 1],
        [-LIMIT, LIMIT],
      ],
      [
        [LIMIT - 1, LIMIT - 2],
        [1 - LIMIT, 1 - LIMIT],
        ...random.array(1000, createRandomPoint),
      ],
    ),
  ],
});
