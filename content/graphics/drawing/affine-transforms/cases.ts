import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Operation =
  | [type: 'T', dx: number, dy: number]
  | [type: 'S', scaleX: number, scaleY: number]
  | [type: 'H', factor: number]
  | [type: 'R', degrees: number];

const SAMPLE_POINTS = [
  [4, 2],
  [7, 2],
  [4, 4],
];
const random = createRandom(6);

/** Uses no matrices; a rotation goes through polar coordinates. */
function applyOperation([x, y]: number[], operation: Operation): number[] {
  switch (operation[0]) {
    case 'T':
      return [x + operation[1], y + operation[2]];
    case 'S':
      return [x * operation[1], y * operation[2]];
    case 'H':
      return [x + operation[1] * y, y];
    case 'R': {
      const radius = Math.hypot(x, y);
      const angle = Math.atan2(y, x) + (operation[1] * Math.PI) / 180;
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    }
  }
}

function formatRow(values: number[]): string[] {
  return values.map(value => value.toFixed(4).replace('-0.0000', '0.0000'));
}

function createCase(
  name: string,
  operations: Operation[],
  points: number[][],
): TestCase {
  const transformPoint = (point: number[]): number[] =>
    operations.reduce(applyOperation, point);
  // The images of the origin and of both unit points determine the matrix.
  const origin = transformPoint([0, 0]);
  const unitX = transformPoint([1, 0]);
  const unitY = transformPoint([0, 1]);
  const matrixRows = origin.map((offset, axis) => [
    unitX[axis] - offset,
    unitY[axis] - offset,
    offset,
  ]);
  return {
    name,
    input: formatLines([
      [operations.length, points.length],
      ...operations,
      ...points,
    ]),
    expected: formatLines(
      [...matrixRows, ...points.map(transformPoint)].map(formatRow),
    ),
  };
}

function createRandomOperation(): Operation {
  const scaleFactors = [-1.25, -1, 0.8, 1.1];
  return random.pick<Operation>([
    ['T', random.integer(-100, 100), random.integer(-100, 100)],
    ['S', random.pick(scaleFactors), random.pick(scaleFactors)],
    ['H', random.integer(-5, 5) / 10],
    ['R', random.integer(-360, 360)],
  ]);
}

export default defineCases({
  input:
    'Liczby $k$ i $n$, potem $k$ przekształceń w kolejności wykonywania i $n$ punktów (par liczb rzeczywistych). Przekształcenie to `T e f` (przesunięcie), `S a d` (skalowanie), `H b` (pochylenie) albo `R` i kąt obrotu w stopniach. Zakładamy $k \\le 100$, moduły kątów do 1000, a pozostałych danych i wyników, także pośrednich, do $10^7$. Silne skalowanie i pochylenie powiększają błąd zaokrągleń.',
  output:
    'Dwa górne wiersze złożonej macierzy, a pod nimi $n$ przekształconych punktów. Każda liczba ma cztery cyfry po kropce.',
  tolerance: 1e-4,
  cases: [
    createCase(
      'worked example',
      [
        ['T', -4, -2],
        ['R', 90],
        ['T', 4, 2],
      ],
      SAMPLE_POINTS,
    ),
    createCase('no operations', [], [[-1.5, 2.25]]),
    createCase('no points', [['R', 30]], []),
    createCase(
      'operations that do not commute',
      [
        ['H', 0.5],
        ['T', 1, -3],
        ['S', -2, 3],
      ],
      SAMPLE_POINTS,
    ),
    createCase(
      'singular matrix',
      [
        ['R', 45],
        ['S', 1, 0],
      ],
      SAMPLE_POINTS,
    ),
    createCase(
      'angles outside 0 to 360 degrees',
      [
        ['R', -22.5],
        ['R', 765],
      ],
      [[1e6, -1e6]],
    ),
    createCase(
      'random operations and points',
      random.array(100, createRandomOperation),
      random.array(1000, () => random.integers(2, -1000, 1000)),
    ),
  ],
});
