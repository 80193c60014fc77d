import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 1e6;
const random = createRandom(5);

/** Sums `coefficients` weighted by the Bernstein basis polynomials at `t`. */
function evaluateBernsteinSum(coefficients: number[], t: number): number {
  const degree = coefficients.length - 1;
  let binomial = 1;
  let sum = 0;
  for (const [index, coefficient] of coefficients.entries()) {
    sum += binomial * t ** index * (1 - t) ** (degree - index) * coefficient;
    binomial = (binomial * (degree - index)) / (index + 1);
  }
  return sum;
}

function createCase(
  name: string,
  segmentCount: number,
  controlPoints: number[][],
): TestCase {
  const xs = controlPoints.map(([x]) => x);
  const ys = controlPoints.map(([, y]) => y);
  const polyline = Array.from({length: segmentCount + 1}, (_, index) => [
    evaluateBernsteinSum(xs, index / segmentCount).toFixed(4),
    evaluateBernsteinSum(ys, index / segmentCount).toFixed(4),
  ]);
  return {
    name,
    input: formatLines([
      [controlPoints.length - 1, segmentCount],
      ...controlPoints,
    ]),
    expected: formatLines(polyline),
  };
}

export default defineCases({
  input:
    'Stopień krzywej $n \\ge 0$ i liczba odcinków łamanej $k \\ge 1$, a potem $n + 1$ punktów kontrolnych: par liczb rzeczywistych od $-10^6$ do $10^6$.',
  output:
    'Punkty $B(j/k)$ dla $j = 0, 1, \\ldots, k$, po jednym w wierszu, z czterema cyframi po kropce.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', 4, [
      [1, 1],
      [3, 7],
      [9, 9],
      [11, 3],
    ]),
    createCase('degree zero', 2, [[5, -3]]),
    createCase('degree one', 3, [
      [1, 9],
      [11, 2],
    ]),
    createCase('single output segment', 1, [
      [1, 1],
      [6, 9],
      [11, 1],
    ]),
    createCase('repeated control points', 10, [
      [2, 2],
      [2, 2],
      [9, 7],
      [9, 7],
      [2, 2],
    ]),
    createCase('fractional coordinates', 100, [
      [-1, 0],
      [-1, 0.5523],
      [-0.5523, 1],
      [0, 1],
    ]),
    createCase(
      'random curve of degree 25',
      200,
      random.array(26, () => random.integers(2, -LIMIT, LIMIT)),
    ),
  ],
});
