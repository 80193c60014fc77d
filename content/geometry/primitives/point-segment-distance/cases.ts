import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 1e6;
const ITERATION_COUNT = 200;
// Exceeds the parameter t of the projection in every query below.
const LINE_PARAMETER_LIMIT = 1e7;
const random = createRandom(3);

/** Minimizes the distance to A + t(B - A) over [low, high] by ternary search. */
function searchMinDistance(
  [ax, ay, bx, by, x, y]: number[],
  low: number,
  high: number,
): number {
  const getDistanceAt = (t: number): number =>
    Math.hypot(ax + t * (bx - ax) - x, ay + t * (by - ay) - y);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const third = (high - low) / 3;
    if (getDistanceAt(low + third) < getDistanceAt(high - third)) {
      high -= third;
    } else {
      low += third;
    }
  }
  return getDistanceAt(low);
}

function answerQuery(query: number[]): string[] {
  const [ax, ay, bx, by] = query;
  const lineDistance =
    ax === bx && ay === by
      ? 'BRAK'
      : searchMinDistance(
          query,
          -LINE_PARAMETER_LIMIT,
          LINE_PARAMETER_LIMIT,
        ).toFixed(4);
  return [searchMinDistance(query, 0, 1).toFixed(4), lineDistance];
}

function createCase(name: string, queries: number[][]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(answerQuery)),
  };
}

export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ wierszy ze współrzędnymi punktów $A$, $B$ i $P$: po sześć liczb całkowitych od $-10^6$ do $10^6$.',
  output:
    'W każdym wierszu odległość $P$ od odcinka $AB$, a po niej odległość od prostej $AB$, z czterema cyframi po kropce. Gdy $A = B$, zamiast drugiej liczby stoi `BRAK`.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', [
      [4, 2, 8, 5, 4, 6],
      [4, 2, 8, 5, 1, 2],
      [4, 2, 8, 5, 11, 6],
    ]),
    createCase('collinear points', [
      [4, 2, 8, 5, 12, 8],
      [4, 2, 8, 5, 0, -1],
      [0, -1, 8, 5, 4, 2],
      [4, 2, 8, 5, 8, 5],
    ]),
    createCase('projection at an endpoint', [
      [4, 2, 8, 5, 11, 1],
      [0, 0, 0, 5, -3, 0],
      [5, 0, -5, 0, -5, 7],
    ]),
    createCase('zero-length segment', [
      [1, 1, 1, 1, 4, 5],
      [-2, 3, -2, 3, -2, 3],
    ]),
    createCase('no queries', []),
    createCase('64-bit products', [
      [-LIMIT, -LIMIT, LIMIT, LIMIT, LIMIT, -LIMIT],
      [-LIMIT, -LIMIT, LIMIT, LIMIT - 1, LIMIT - 1, LIMIT - 2],
      [-LIMIT, -LIMIT, 1 - LIMIT, -LIMIT, LIMIT, LIMIT],
    ]),
    createCase(
      'random queries',
      random.array(500, () => random.integers(6, -20, 20)),
    ),
  ],
});
