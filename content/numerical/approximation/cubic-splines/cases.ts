import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface CaseData {
  x: number[];
  y: number[];
  queries: number[];
  expected: number[];
}

function createCase(
  name: string,
  {x, y, queries, expected}: CaseData,
): TestCase {
  return {
    name,
    input: formatLines([
      [x.length, queries.length],
      ...x.map((node, i) => [node, y[i]]),
      queries,
    ]),
    expected: formatLines(expected.map(value => value.toFixed(6))),
  };
}

function sampleFunction(
  f: (t: number) => number,
  x: number[],
  queries: number[],
): CaseData {
  return {x, y: x.map(f), queries, expected: queries.map(f)};
}

function evaluateBSpline(t: number): number {
  const distance = Math.abs(t);
  return Math.max(0, 2 - distance) ** 3 - 4 * Math.max(0, 1 - distance) ** 3;
}

/**
 * A sum of cubic B-splines whose supports lie within the node range is a
 * natural spline, so interpolating it must reproduce it exactly.
 */
function sampleRandomSpline(nodeCount: number, queryCount: number): CaseData {
  const random = createRandom(1);
  const weights = random.integers(nodeCount - 4, -50, 50);
  return sampleFunction(
    t =>
      weights.reduce(
        (sum, weight, i) => sum + weight * evaluateBSpline(t - (i + 2)),
        0,
      ),
    Array.from({length: nodeCount}, (_, i) => i),
    random
      .integers(queryCount, 0, 100 * (nodeCount - 1))
      .map(value => value / 100),
  );
}

export default defineCases({
  input:
    'Liczba węzłów $n \\ge 2$ i liczba zapytań $q$, potem $n$ par $x_i$, $y_i$ o ściśle rosnących $x_i$ oraz $q$ argumentów z przedziału $[x_0, x_{n-1}]$. Wszystkie cyfry wyniku są wiarygodne dla $n \\le 10^4$, $|x_i| \\le 10^4$ z dwiema cyframi po kropce i funkcji o module do 1000 w całym przedziale.',
  output:
    'Dla każdego argumentu wiersz z wartością naturalnej funkcji sklejanej, z sześcioma cyframi po kropce.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', {
      x: [0, 1, 3, 4],
      y: [0, 4, 2, 2],
      queries: [2, 3.5],
      expected: [3.75, 1.8125],
    }),
    createCase(
      'two nodes',
      sampleFunction(t => 3 - 2 * t, [-1.5, 4], [-1.5, 0.25, 4]),
    ),
    createCase('one interior node', {
      x: [0, 1, 2],
      y: [0, 1, 0],
      queries: [0.5, 1.5],
      expected: [0.6875, 0.6875],
    }),
    createCase(
      'collinear points',
      sampleFunction(t => t / 4 - 1, [-8, -1, 0, 2.5, 100], [-5, 1, 60]),
    ),
    createCase(
      'queries at the nodes',
      sampleFunction(t => t ** 5, [-2, 0, 1, 3, 7], [7, 3, 1, 0, -2]),
    ),
    createCase('irregular nodes, values from SciPy CubicSpline', {
      x: [-2.5, -2.4, -0.75, 0, 0.01, 3.2, 10],
      y: [1.5, -0.25, 4, -3, -3.1, 2.75, 0],
      queries: [-2.45, -1, -0.3, 0.005, 1, 7.5, 9.99],
      expected: [
        0.593308, 3.676236, 0.372378, -3.050167, -7.624851, 7.506543, 0.034087,
      ],
    }),
    createCase('large random spline', sampleRandomSpline(2000, 1000)),
  ],
});
