import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const LIMIT = 1e6;
const OCTAGON: Point[] = [
  [1, 1],
  [4, 4],
  [8, 1],
  [11, 4],
  [10, 7],
  [7, 4],
  [5, 7],
  [1, 7],
];

const random = createRandom(3);
const gridCoordinates = Array.from({length: 14}, (_, index) => index - 1);
const gridPoints = gridCoordinates.flatMap(x =>
  gridCoordinates.map((y): Point => [x, y]),
);

/** Sums the angles that the edges subtend at the point, so it needs no ray. */
function locateByAngles(polygon: Point[], [px, py]: Point): string {
  const vectors = polygon.map(([x, y]) => [x - px, y - py]);
  let angleSum = 0;
  for (const [index, [ux, uy]] of vectors.entries()) {
    const [vx, vy] = vectors[(index + 1) % vectors.length];
    const cross = ux * vy - uy * vx;
    const dot = ux * vx + uy * vy;
    if (cross === 0 && dot <= 0) {
      return 'BRZEG';
    }
    angleSum += Math.atan2(cross, dot);
  }
  const windingNumber = Math.round(angleSum / (2 * Math.PI));
  return windingNumber % 2 === 0 ? 'NIE' : 'TAK';
}

function createCase(
  name: string,
  polygon: Point[],
  queries: Point[],
): TestCase {
  return {
    name,
    input: formatLines([
      [polygon.length, queries.length],
      ...polygon,
      ...queries,
    ]),
    expected: formatLines(queries.map(p => locateByAngles(polygon, p))),
  };
}

function createStarShapedPolygon(vertexCount: number): Point[] {
  return random.array(vertexCount, index => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius = random.integer(40, 150);
    return [
      Math.round(radius * Math.cos(angle)),
      Math.round(radius * Math.sin(angle)),
    ];
  });
}

export default defineCases({
  input:
    'Liczby $n \\ge 3$ i $q$, potem $n$ kolejnych wierzchołków wielokąta i $q$ badanych punktów, wszystkie jako pary liczb całkowitych od $-10^6$ do $10^6$.',
  output:
    'Po jednym wierszu na punkt: `TAK`, jeśli leży wewnątrz wielokąta, `BRZEG` albo `NIE`.',
  cases: [
    createCase('worked example', OCTAGON, [[2, 4]]),
    createCase('single point on an edge', OCTAGON, [[9, 6]]),
    createCase('rays through every vertex', OCTAGON, gridPoints),
    createCase(
      'rays along horizontal edges, clockwise',
      [
        [0, 0],
        [0, 8],
        [3, 8],
        [3, 3],
        [6, 3],
        [6, 6],
        [10, 6],
        [10, 3],
        [8, 3],
        [8, 0],
      ],
      gridPoints,
    ),
    createCase(
      'collinear and repeated vertices',
      [
        [0, 0],
        [4, 0],
        [8, 0],
        [8, 4],
        [8, 4],
        [8, 8],
        [4, 4],
        [0, 0],
      ],
      gridPoints,
    ),
    createCase(
      'self-intersecting star',
      [
        [5, 10],
        [2, 0],
        [10, 6],
        [0, 6],
        [8, 0],
      ],
      gridPoints,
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
        [-LIMIT, 0],
        [-500000, 300000],
        [500000, -300000],
      ],
    ),
    createCase(
      'random star-shaped polygon',
      createStarShapedPolygon(120),
      random.array(300, () => [
        random.integer(-120, 120),
        random.integer(-120, 120),
      ]),
    ),
  ],
});
