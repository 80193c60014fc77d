import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const random = createRandom(1973);

function createCase(name: string, points: Point[], hull: Point[]): TestCase {
  return {
    name,
    input: formatLines([points.length, ...points]),
    expected: formatLines([hull.length, ...hull]),
  };
}

/** `hull` is the answer by construction: it must contain all `coveredPoints`. */
function createShuffledCase(
  name: string,
  hull: Point[],
  coveredPoints: Point[],
): TestCase {
  return createCase(name, random.shuffle([...hull, ...coveredPoints]), hull);
}

const parabola = Array.from({length: 150}, (_, x): Point => [x, x * x]);

export default defineCases({
  input:
    'Najpierw $n \\ge 1$, potem $n$ punktów $x$, $y$, także powtórzonych. Współrzędne są całkowite, o wartości bezwzględnej do $10^6$.',
  output:
    'W pierwszym wierszu $h$, w następnych wierzchołki w kolejności owijania. Gdy wszystkie punkty się pokrywają, $h = 1$, a gdy otoczka jest odcinkiem, $h = 2$.',
  cases: [
    createCase(
      'worked example',
      [
        [5, 4],
        [1, 3],
        [9, 3],
        [3, 7],
        [7, 1],
        [11, 5],
        [7, 5],
      ],
      [
        [7, 1],
        [11, 5],
        [3, 7],
        [1, 3],
      ],
    ),
    createCase('one point', [[0, -7]], [[0, -7]]),
    createCase(
      'two copies of one point',
      [
        [5, 5],
        [5, 5],
      ],
      [[5, 5]],
    ),
    createCase(
      'vertical line with a duplicate start',
      [
        [2, 0],
        [2, -4],
        [2, 9],
        [2, -4],
        [2, 3],
      ],
      [
        [2, -4],
        [2, 9],
      ],
    ),
    createCase(
      'first lowest point inside an edge',
      [
        [2, 0],
        [4, 0],
        [0, 0],
        [2, 3],
      ],
      [
        [0, 0],
        [4, 0],
        [2, 3],
      ],
    ),
    createShuffledCase(
      'dense grid with collinear and repeated points',
      [
        [-2, -2],
        [2, -2],
        [2, 2],
        [-2, 2],
      ],
      random.array(100, (): Point => [
        random.integer(-2, 2),
        random.integer(-2, 2),
      ]),
    ),
    createShuffledCase('every point is a vertex', parabola, []),
    createShuffledCase(
      '5,000 points in a rhombus at the coordinate limits',
      [
        [0, -1e6],
        [1e6, 0],
        [0, 1e6],
        [-1e6, 0],
      ],
      random.array(5000, (): Point => [
        random.integer(-5e5, 5e5),
        random.integer(-5e5, 5e5),
      ]),
    ),
  ],
});
