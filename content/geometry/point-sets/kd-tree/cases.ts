import {
  createRandom,
  defineCases,
  formatLines,
  type Checker,
  type TestCase,
} from '@cases';

type Point = number[];

const LIMIT = 1e7;
const random = createRandom(264);

function parsePair(line: string): number[] {
  return line.trim().split(' ').map(Number);
}

function getSquaredDistance(a: Point, b: Point): number {
  return (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2;
}

/** Accepts any input point that is as near to the query as the expected one. */
const checkNearestPoints: Checker = ({input, output, expected = ''}) => {
  const [[n], ...pairs] = input.trim().split('\n').map(parsePair);
  const pointLines = new Set(pairs.slice(0, n).map(point => point.join(' ')));
  const queries = pairs.slice(n);
  const lines = output.trim().split('\n');
  const expectedLines = expected.trim().split('\n');
  if (lines.length !== queries.length) {
    return `Expected ${queries.length} lines, got ${lines.length}.`;
  }
  const wrongIndex = queries.findIndex(
    (query, index) =>
      !pointLines.has(lines[index]) ||
      getSquaredDistance(query, parsePair(lines[index])) !==
        getSquaredDistance(query, parsePair(expectedLines[index])),
  );
  return wrongIndex === -1
    ? null
    : `Line ${wrongIndex + 1}: "${lines[wrongIndex]}" is not a nearest point.`;
};

/** The reference scans all `points` for each query. */
function createCase(name: string, points: Point[], queries: Point[]): TestCase {
  const answers = queries.map(query =>
    points.reduce((best, point) =>
      getSquaredDistance(point, query) < getSquaredDistance(best, query)
        ? point
        : best,
    ),
  );
  return {
    name,
    input: formatLines([
      [points.length, queries.length],
      ...points,
      ...queries,
    ]),
    expected: formatLines(answers),
    check: checkNearestPoints,
  };
}

function createPoints(count: number, limit: number): Point[] {
  return random.array(count, () => random.integers(2, -limit, limit));
}

const circlePoints = Array.from({length: 100}, (_, angle) =>
  [Math.cos(angle), Math.sin(angle)].map(value => Math.round(value * LIMIT)),
);

const ROW_LENGTH = 25_000;

/** Two ascending runs of x, on which a middle-pivot quicksort is quadratic. */
const twoRows = [0, 5].flatMap(y =>
  Array.from({length: ROW_LENGTH}, (_, index): Point => [3 * index, y]),
);

export default defineCases({
  input:
    'Liczby $n$ i $q$, potem $n$ punktów zbioru i $q$ punktów zapytań. Każdy to para `x y` liczb całkowitych od $-10^7$ do $10^7$.',
  output:
    'Dla każdego zapytania wiersz ze współrzędnymi najbliższego punktu (przy remisie dowolnego z najbliższych) albo `BRAK`, gdy zbiór jest pusty.',
  cases: [
    {
      name: 'worked example',
      input: '7 2\n1 2\n3 9\n4 4\n6 2\n7 6\n9 3\n11 1\n5 7\n10 0\n',
      expected: '7 6\n11 1\n',
    },
    {name: 'no points', input: '0 2\n1 1\n-3 4\n', expected: 'BRAK\nBRAK\n'},
    createCase(
      'one point in a corner',
      [[-LIMIT, -LIMIT]],
      [
        [LIMIT, LIMIT],
        [-LIMIT, -LIMIT],
      ],
    ),
    createCase(
      'repeated points and ties',
      createPoints(80, 4),
      createPoints(200, 6),
    ),
    createCase(
      'points on a vertical line',
      random.array(100, () => [3, random.integer(-500, 500)]),
      createPoints(100, 500),
    ),
    createCase(
      'queries near the center of a circle',
      circlePoints,
      createPoints(30, 3),
    ),
    createCase(
      'large random',
      createPoints(3000, LIMIT),
      createPoints(1000, LIMIT),
    ),
    createCase('two long rows', twoRows, [[1000, 4]]),
  ],
});
