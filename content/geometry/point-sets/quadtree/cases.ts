import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Scenario {
  size: number;
  capacity: number;
  points: number[][];
  queries: number[][];
}

const MAX_SIZE = 2 ** 30;
const MAX_COORDINATE = MAX_SIZE - 1;
const random = createRandom(265);

/** The reference tests every point against every query. */
function createCase(
  name: string,
  {size, capacity, points, queries}: Scenario,
): TestCase {
  const answers = queries.map(([x1, y1, x2, y2]) => {
    const ids = [...points.keys()].filter(id => {
      const [x, y] = points[id];
      return x1 <= x && x <= x2 && y1 <= y && y <= y2;
    });
    return [ids.length, ...ids];
  });
  return {
    name,
    input: formatLines([
      [size, capacity, points.length, queries.length],
      ...points,
      ...queries,
    ]),
    expected: formatLines(answers),
  };
}

function createPoints(count: number, size: number): number[][] {
  return random.array(count, () => random.integers(2, 0, size - 1));
}

/** Some of the rectangles extend beyond the board or lie outside it. */
function createQueries(
  count: number,
  size: number,
  maxSide: number,
): number[][] {
  return random.array(count, () => {
    const corner = random.integers(2, -maxSide, size);
    return [...corner, ...corner.map(low => low + random.integer(0, maxSide))];
  });
}

export default defineCases({
  input:
    'Bok planszy $S$ (potęga dwójki do $2^{30}$), pojemność $c \\ge 1$ oraz liczby $n$ i $q$. Dalej $n$ punktów `x y` o współrzędnych od 0 do $S - 1$ i $q$ okien `x1 y1 x2 y2`: róg lewy dolny, potem prawy górny.',
  output:
    'Dla każdego okna wiersz z liczbą leżących w nim punktów i ich numerami w kolejności rosnącej. Pierwszy punkt wejścia ma numer 0.',
  cases: [
    {
      name: 'worked example',
      input:
        '16 2 10 1\n2 12\n12 3\n10 10\n4 4\n14 14\n9 13\n8 9\n11 8\n6 1\n5 9\n4 9 10 14\n',
      expected: '4 2 5 6 9\n',
    },
    createCase('no points', {
      size: 16,
      capacity: 1,
      points: [],
      queries: [[0, 0, 15, 15]],
    }),
    createCase('a board with one cell', {
      size: 1,
      capacity: 1,
      points: createPoints(3, 1),
      queries: [
        [0, 0, 0, 0],
        [1, 0, 1, 0],
      ],
    }),
    createCase('repeated points on both split lines', {
      size: 16,
      capacity: 2,
      points: [...random.array(20, () => [8, 8]), [7, 8], [8, 7]],
      queries: [[8, 8, 8, 8]],
    }),
    createCase('adjacent points at the maximum depth', {
      size: MAX_SIZE,
      capacity: 1,
      points: [
        [MAX_COORDINATE, MAX_COORDINATE],
        [MAX_COORDINATE - 1, MAX_COORDINATE],
        [0, 0],
      ],
      queries: [
        [0, 0, MAX_COORDINATE, MAX_COORDINATE],
        [MAX_COORDINATE, 0, MAX_COORDINATE, MAX_COORDINATE],
      ],
    }),
    createCase('a dense board', {
      size: 8,
      capacity: 3,
      points: createPoints(100, 8),
      queries: createQueries(200, 8, 5),
    }),
    createCase('large random', {
      size: MAX_SIZE,
      capacity: 4,
      points: createPoints(4000, MAX_SIZE),
      queries: createQueries(400, MAX_SIZE, MAX_SIZE / 8),
    }),
  ],
});
