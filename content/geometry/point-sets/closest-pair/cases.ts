import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const random = createRandom(7);

/** Measures every pair, and accepts each closest one in either order. */
function createCase(name: string, points: Point[]): TestCase {
  const sortedByY = points.toSorted(([, ay], [, by]) => ay - by);
  let minimum = Infinity;
  let answers: string[] = [];
  for (const [index, a] of sortedByY.entries()) {
    for (const b of sortedByY.slice(index + 1)) {
      const squaredDistance = (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2;
      if (squaredDistance < minimum) {
        minimum = squaredDistance;
        answers = [];
      }
      if (squaredDistance === minimum) {
        answers.push(
          formatLines([minimum, a, b]),
          formatLines([minimum, b, a]),
        );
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
        : `Expected ${minimum} and two input points at that squared distance.`,
  };
}

const ROW_LENGTH = 25_000;

/** Two ascending runs of x, on which a middle-pivot quicksort is quadratic. */
const twoRows = [0, 5].flatMap(y =>
  Array.from({length: ROW_LENGTH}, (_, index): Point => [3 * index, y]),
);

export default defineCases({
  input:
    'Liczba $n \\ge 2$ oraz $n$ punktów, każdy jako dwie liczby całkowite z zakresu od $-10^6$ do $10^6$.',
  output:
    'Kwadrat najmniejszej odległości, a w dwóch kolejnych wierszach punkty dowolnej pary, która ją osiąga. Punkt podany dwukrotnie daje odległość $0$.',
  cases: [
    createCase('worked example', [
      [1, 6],
      [2, 1],
      [5, 3],
      [6, 7],
      [7, 5],
      [9, 10],
      [12, 3],
      [12, 6],
    ]),
    createCase('two points at the coordinate limits', [
      [1e6, -1e6],
      [-1e6, 1e6],
    ]),
    createCase('repeated point', [
      [4, -1],
      [0, 0],
      [4, -1],
      [1, 0],
      [4, -1],
    ]),
    createCase('pair not adjacent in the strip', [
      [-1, 0],
      [-9, 40],
      [1, 20],
      [19, 10],
    ]),
    createCase(
      'vertical line',
      random.array(200, (): Point => [3, random.integer(-1e6, 1e6)]),
    ),
    createCase(
      'horizontal line',
      random.array(200, (): Point => [random.integer(-1e6, 1e6), -8]),
    ),
    createCase(
      'regular grid with tied pairs',
      random.shuffle(
        Array.from({length: 49}, (_, i): Point => [
          5 * (i % 7),
          5 * Math.floor(i / 7),
        ]),
      ),
    ),
    createCase(
      '2,000 random points',
      random.array(2000, (): Point => [
        random.integer(-1e6, 1e6),
        random.integer(-1e6, 1e6),
      ]),
    ),
    {
      name: 'two long rows and one point near the origin',
      input: formatLines([twoRows.length + 1, ...twoRows, [1, 1]]),
      expected: '2\n0 0\n1 1\n',
    },
  ],
});
