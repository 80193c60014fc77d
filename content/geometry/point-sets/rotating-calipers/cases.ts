import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const random = createRandom(125);

/**
 * Measures every pair of `candidates`, and accepts each farthest one in either
 * order. `candidates` must include all hull vertices of `points`.
 */
function createCase(
  name: string,
  points: Point[],
  candidates = points,
): TestCase {
  let maximum = 0;
  let answers: string[] = [];
  for (const second of candidates) {
    for (const first of candidates) {
      const squaredDistance =
        (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2;
      if (squaredDistance > maximum) {
        maximum = squaredDistance;
        answers = [];
      }
      if (squaredDistance === maximum) {
        answers.push(formatLines([maximum, first, second]));
      }
    }
  }
  return {
    name,
    input: formatLines([points.length, ...points]),
    expected: answers[0],
    check: ({output}) =>
      answers.some(answer => answer.trimEnd() === output)
        ? null
        : `Expected ${maximum} and two input points at that squared distance.`,
  };
}

function createPointNearCircle(): Point {
  const angle = random.real(0, 2 * Math.PI);
  return [Math.round(1e6 * Math.cos(angle)), Math.round(1e6 * Math.sin(angle))];
}

const ROW_LENGTH = 25_000;

/** Two ascending runs of x, on which a middle-pivot quicksort is quadratic. */
const twoRows = [0, 5].flatMap(y =>
  Array.from({length: ROW_LENGTH}, (_, index): Point => [3 * index, y]),
);

export default defineCases({
  input:
    'Liczba punktów $n \\ge 2$, a dalej ich całkowite współrzędne $x$ i $y$, od $-10^6$ do $10^6$. Otoczkę program wyznacza sam.',
  output:
    'Kwadrat średnicy zbioru, a pod nim oba jej końce, każdy w osobnym wierszu. Z kilku równie odległych par program wypisuje jedną.',
  cases: [
    createCase('worked example', [
      [1, 3],
      [5, 1],
      [9, 1],
      [12, 5],
      [8, 8],
      [3, 7],
      [5, 4],
      [8, 3],
      [7, 6],
    ]),
    createCase('copies of one point', [
      [-3, 4],
      [-3, 4],
      [-3, 4],
    ]),
    createCase('two points at the coordinate limits', [
      [1e6, 1e6],
      [-1e6, -1e6],
    ]),
    createCase('collinear points with duplicates', [
      [1, 2],
      [1, -5],
      [1, 8],
      [1, 0],
      [1, 8],
    ]),
    createCase('parallelogram with unequal diagonals', [
      [0, 3],
      [5, 0],
      [9, 0],
      [4, 3],
    ]),
    createCase('mutually farthest points are not the diameter', [
      [0, -3],
      [0, 3],
      [-4, 0],
      [4, 0],
    ]),
    createCase(
      'dense grid',
      random.array(60, (): Point => [
        random.integer(-4, 4),
        random.integer(-4, 4),
      ]),
    ),
    createCase(
      '1,500 points near a circle',
      random.array(1500, createPointNearCircle),
    ),
    createCase(
      'two long rows',
      twoRows,
      twoRows.filter(([x]) => x === 0 || x === 3 * (ROW_LENGTH - 1)),
    ),
  ],
});
