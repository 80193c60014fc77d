import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];
type Side = 'LEWO' | 'PRAWO' | 'NA PROSTEJ';

const LIMIT = 1e9;
const random = createRandom(1);

/** Uses the slope form of the line, so it suits only small coordinates. */
function findSideBySlope(
  [ax, ay]: Point,
  [bx, by]: Point,
  [x, y]: Point,
): Side {
  const isVertical = ax === bx;
  const offset = isVertical
    ? ax - x
    : y - (ay + ((x - ax) * (by - ay)) / (bx - ax));
  if (offset === 0) {
    return 'NA PROSTEJ';
  }
  const isForward = isVertical ? by > ay : bx > ax;
  const isLeft = isForward ? offset > 0 : offset < 0;
  return isLeft ? 'LEWO' : 'PRAWO';
}

function createCase(
  name: string,
  a: Point,
  b: Point,
  points: Point[],
  sides = points.map(point => findSideBySlope(a, b, point)),
): TestCase {
  return {
    name,
    input: formatLines([[...a, ...b], points.length, ...points]),
    expected: formatLines(sides),
  };
}

function createPoints(count: number, limit: number): Point[] {
  return random.array(count, (): Point => [
    random.integer(-limit, limit),
    random.integer(-limit, limit),
  ]);
}

export default defineCases({
  input:
    'Współrzędne dwóch różnych punktów $A$ i $B$, liczba $n$, a potem $n$ badanych punktów. Każdy punkt to para liczb całkowitych $x$, $y$ od $-10^9$ do $10^9$.',
  output:
    'Dla każdego badanego punktu wiersz `LEWO`, `PRAWO` albo `NA PROSTEJ`. Patrzymy z $A$ w stronę $B$, a oś $y$ biegnie w górę.',
  cases: [
    createCase(
      'worked example',
      [1, 1],
      [7, 4],
      [
        [2, 5],
        [8, 2],
        [9, 5],
      ],
    ),
    createCase(
      'reversed line and repeated points',
      [7, 4],
      [1, 1],
      [
        [2, 5],
        [2, 5],
        [1, 1],
        [7, 4],
        [8, 2],
      ],
    ),
    createCase('no points', [0, 0], [1, 0], []),
    createCase('vertical line', [1, 2], [1, -2], createPoints(30, 3)),
    createCase('horizontal line', [-2, -1], [3, -1], createPoints(30, 3)),
    createCase(
      'products beyond double precision',
      [-LIMIT, -LIMIT],
      [LIMIT, LIMIT - 1],
      [
        [LIMIT - 1, LIMIT - 2],
        [1 - LIMIT, 1 - LIMIT],
        [-LIMIT, LIMIT],
        [LIMIT, -LIMIT],
        [LIMIT, LIMIT - 1],
      ],
      ['PRAWO', 'LEWO', 'LEWO', 'PRAWO', 'NA PROSTEJ'],
    ),
    createCase('random points', [5, -3], [-4, 3], createPoints(2000, 30)),
  ],
});
