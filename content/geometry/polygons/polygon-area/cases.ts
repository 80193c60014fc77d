import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {listLatticePoints} from './geometry';

type Vertex = [x: number, y: number];

const LIMIT = 1e6;

const random = createRandom(1);

function createCase(
  name: string,
  polygon: Vertex[],
  area: number,
  counts: [boundaryCount: number, interiorCount: number],
): TestCase {
  return {
    name,
    input: formatLines([polygon.length, ...polygon]),
    expected: formatLines([area.toFixed(1), counts]),
  };
}

/** Derives the area from enumerated points; the programs do the reverse. */
function createBruteForceCase(name: string, polygon: Vertex[]): TestCase {
  const {boundary, interior} = listLatticePoints(
    polygon.map(([x, y]) => ({x, y})),
  );
  const area = interior.length + boundary.length / 2 - 1;
  return createCase(name, polygon, area, [boundary.length, interior.length]);
}

function createMonotonePolygon(chainLength: number): Vertex[] {
  const createChain = (minY: number, maxY: number) =>
    random.array(chainLength, (index): Vertex => [
      2 * index - chainLength,
      random.integer(minY, maxY),
    ]);
  return [...createChain(-8, -1), ...createChain(1, 8).toReversed()];
}

export default defineCases({
  input:
    'Liczba $n$ ($3 \\le n \\le 10^5$), a po niej $n$ par $x$, $y$: kolejne wierzchołki wielokąta prostego. Współrzędne są całkowite, od $-10^6$ do $10^6$.',
  output:
    'Pole z jedną cyfrą po kropce, a w drugim wierszu liczby punktów kratowych na brzegu i we wnętrzu.',
  cases: [
    createCase(
      'worked example',
      [
        [4, 1],
        [8, 1],
        [6, 4],
        [7, 6],
        [1, 4],
      ],
      18.5,
      [11, 14],
    ),
    createCase(
      'smallest triangle, clockwise',
      [
        [0, 0],
        [0, 1],
        [1, 0],
      ],
      0.5,
      [3, 0],
    ),
    createBruteForceCase('collinear vertices', [
      [-3, -2],
      [0, -2],
      [3, -2],
      [3, 4],
      [1, 2],
      [-1, 0],
    ]),
    createBruteForceCase('first vertex repeated at the end', [
      [1, 1],
      [1, 4],
      [5, 2],
      [1, 1],
    ]),
    createCase(
      '64-bit area',
      [
        [-LIMIT, -LIMIT],
        [LIMIT, -LIMIT],
        [LIMIT, LIMIT],
        [-LIMIT, LIMIT],
      ],
      (2 * LIMIT) ** 2,
      [8 * LIMIT, (2 * LIMIT - 1) ** 2],
    ),
    createBruteForceCase(
      'small polygon far from the origin',
      createMonotonePolygon(10).map(([x, y]) => [x + 999900, y - 999900]),
    ),
    createBruteForceCase('random concave polygon', createMonotonePolygon(100)),
  ],
});
