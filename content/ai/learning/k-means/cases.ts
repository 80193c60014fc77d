import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** Coordinates are multiples of 0.5, so that sums and products are exact. */
type Point = number[];

/** The fraction `sum / size`, never divided before it is printed. */
interface Center {
  sum: Point;
  size: number;
}

const random = createRandom(1957);

function computeMean(members: Point[]): Center {
  return {
    sum: members[0].map((_, axis) =>
      members.reduce((sum, point) => sum + point[axis], 0),
    ),
    size: members.length,
  };
}

/** Returns the squared distance multiplied by `size` squared. */
function computeScaledDistance(point: Point, {sum, size}: Center): number {
  return point.reduce(
    (total, value, axis) => total + (value * size - sum[axis]) ** 2,
    0,
  );
}

function findNearestExactly(point: Point, centers: Center[]): number {
  return centers.findIndex(center =>
    centers.every(
      other =>
        computeScaledDistance(point, center) * other.size ** 2 <=
        computeScaledDistance(point, other) * center.size ** 2,
    ),
  );
}

/** Iterates in exact arithmetic until the centers are a fixed point. */
function findFixedPoint(points: Point[], centers: Center[]): Center[] {
  const assignment = points.map(point => findNearestExactly(point, centers));
  const nextCenters = centers.map((center, cluster) => {
    const members = points.filter((_, i) => assignment[i] === cluster);
    return members.length > 0 ? computeMean(members) : center;
  });
  return JSON.stringify(nextCenters) === JSON.stringify(centers)
    ? centers
    : findFixedPoint(points, nextCenters);
}

function createCase(
  name: string,
  points: Point[],
  initialCenters: Point[],
): TestCase {
  const centers = findFixedPoint(
    points,
    initialCenters.map(sum => ({sum, size: 1})),
  );
  const assignment = points.map(point => findNearestExactly(point, centers));
  const cost = points.reduce((total, point, i) => {
    const center = centers[assignment[i]];
    return total + computeScaledDistance(point, center) / center.size ** 2;
  }, 0);
  return {
    name,
    input: formatLines([
      [points.length, points[0].length, centers.length],
      ...points,
      ...initialCenters,
    ]),
    expected: formatLines([
      cost.toFixed(4),
      assignment,
      ...centers.map(({sum, size}) =>
        sum.map(value => (value / size).toFixed(4)),
      ),
    ]),
  };
}

function createRandomPoints(count: number, dimension: number): Point[] {
  return random.array(count, () => random.integers(dimension, -100, 100));
}

export default defineCases({
  input:
    'Dodatnie liczby $n$, $d$ i $k$, potem $n$ punktów, a na końcu $k$ środków początkowych. Każdy punkt i środek to $d$ liczb rzeczywistych. Moduły współrzędnych nie przekraczają $10^6$. Wszystkie cyfry kosztu są wiarygodne dla modułów do 1000 i $nd \\le 10^4$.',
  output:
    'Koszt $J$, pod nim numery skupień kolejnych punktów, a dalej $k$ środków, po jednym w wierszu. Liczby rzeczywiste mają cztery cyfry po kropce. Odległości są liczone w typie `double`, więc o remisie między środkami może rozstrzygnąć błąd zaokrąglenia.',
  tolerance: 1e-4,
  cases: [
    createCase(
      'worked example',
      [
        [1, 1],
        [2, 3],
        [3, 2],
        [5, 5],
        [6, 7],
        [7, 6],
        [9, 1],
        [10, 3],
        [11, 2],
      ],
      [
        [5, 5],
        [6, 7],
        [7, 6],
      ],
    ),
    createCase('one point and one center', [[-2.5]], [[7]]),
    createCase(
      'local minimum on a rectangle',
      [
        [1, 1],
        [11, 1],
        [1, 3],
        [11, 3],
      ],
      [
        [6, 1],
        [6, 3],
      ],
    ),
    createCase(
      'point equidistant from two centers',
      [[0], [2], [4]],
      [[3], [1]],
    ),
    createCase(
      'duplicates and empty clusters',
      [
        [1.5, -1],
        [1.5, -1],
      ],
      [
        [0, 0],
        [0, 0],
        [9, 9],
      ],
    ),
    createCase(
      '400 random points in three dimensions',
      createRandomPoints(400, 3),
      createRandomPoints(5, 3),
    ),
  ],
});
