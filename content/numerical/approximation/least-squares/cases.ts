import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function computeDotProduct(left: number[], right: number[]): bigint {
  return left.reduce(
    (sum, value, i) => sum + BigInt(value) * BigInt(right[i]),
    0n,
  );
}

/** Applies Cramer's rule in exact arithmetic; `x` and `y` must be integers. */
function solveNormalEquations(x: number[], y: number[]): string[] {
  const ones = x.map(() => 1);
  const n = BigInt(x.length);
  const sumX = computeDotProduct(x, ones);
  const sumY = computeDotProduct(y, ones);
  const sumXx = computeDotProduct(x, x);
  const sumXy = computeDotProduct(x, y);
  const determinant = n * sumXx - sumX * sumX;
  const slopeNumerator = n * sumXy - sumX * sumY;
  const interceptNumerator = sumXx * sumY - sumX * sumXy;
  const errorNumerator =
    computeDotProduct(y, y) * determinant -
    slopeNumerator * sumXy -
    interceptNumerator * sumY;
  const [slope, intercept, error] = [
    slopeNumerator,
    interceptNumerator,
    errorNumerator,
  ].map(numerator => (Number(numerator) / Number(determinant)).toFixed(6));
  return [`${slope} ${intercept}`, error];
}

function createCase(
  name: string,
  x: number[],
  y: number[],
  expected = solveNormalEquations(x, y),
): TestCase {
  return {
    name,
    input: formatLines([x.length, ...x.map((value, i) => [value, y[i]])]),
    expected: formatLines(expected),
  };
}

const SAMPLE_X = [1, 3, 5, 7, 9];
const SAMPLE_Y = [2, 2, 5, 4, 7];
const random = createRandom(1);
const randomX = random.integers(5000, -1000, 1000);

export default defineCases({
  input:
    'Liczba pomiarów $n$, a po niej $n$ par liczb rzeczywistych $x_i$, $y_i$. Dane mają do 13 cyfr, w tym do 9 po kropce. Wszystkie cyfry wyniku są wiarygodne dla $n \\le 1000$ i danych o modułach do 100 z jedną cyfrą po kropce. Przy dużych $x_i$ dokładność traci zwłaszcza $b$.',
  output:
    'W pierwszym wierszu $a$ i $b$, w drugim suma kwadratów reszt, z sześcioma cyframi po kropce. Jeśli nie ma dwóch różnych $x_i$, słowo `BRAK`.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', SAMPLE_X, SAMPLE_Y, [
      '0.600000 1.000000',
      '3.600000',
    ]),
    createCase(
      'two real points',
      [-0.5, 1.5],
      [2.25, -0.75],
      ['-1.500000 1.500000', '0.000000'],
    ),
    createCase('repeated x', [2, 2, 6, 6, 2], [1, 4, 8, 3, 4]),
    createCase('no points', [], [], ['BRAK']),
    createCase('single point', [4], [7], ['BRAK']),
    createCase(
      'equal x with an inexact mean',
      [0.1, 0.1, 0.1],
      [1, 2, 4],
      ['BRAK'],
    ),
    createCase(
      'large x offset',
      SAMPLE_X.map(x => x + 1e9),
      [2, 2, 5, 4, 6],
    ),
    createCase(
      'residuals at millisecond timestamps',
      [1, 2, 4, 9].map(x => x + 1.7e12),
      [1, 2, 5, 8],
    ),
    createCase(
      'many noisy points',
      randomX,
      randomX.map(x => 40 - 3 * x + random.integer(-10, 10)),
    ),
  ],
});
