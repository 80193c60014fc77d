import {defineCases, formatLines, type TestCase} from '@cases';
import {
  SAMPLE_INTEGRAL,
  evaluatePolynomial,
  integrateExactly,
  type Integral,
} from './algorithm';

function differentiatePolynomial(coefficients: number[]): number[] {
  const degree = coefficients.length - 1;
  return coefficients.slice(0, -1).map((value, i) => value * (degree - i));
}

/**
 * Returns the midpoint and trapezoid sums from the Euler-Maclaurin formula.
 * Its first two correction terms are exact up to degree 5.
 */
function computeClosedFormSums(integral: Integral, n: number): number[] {
  const {coefficients, a, b} = integral;
  const h = (b - a) / n;
  const firstDerivative = differentiatePolynomial(coefficients);
  const thirdDerivative = differentiatePolynomial(
    differentiatePolynomial(firstDerivative),
  );
  const [firstDelta, thirdDelta] = [firstDerivative, thirdDerivative].map(
    derivative =>
      evaluatePolynomial(derivative, b) - evaluatePolynomial(derivative, a),
  );
  const exact = integrateExactly(integral);
  return [
    exact - (h ** 2 * firstDelta) / 24 + (7 * h ** 4 * thirdDelta) / 5760,
    exact + (h ** 2 * firstDelta) / 12 - (h ** 4 * thirdDelta) / 720,
  ];
}

function createCase(
  name: string,
  integral: Integral,
  n: number,
  expected = computeClosedFormSums(integral, n),
): TestCase {
  const {coefficients, a, b} = integral;
  return {
    name,
    input: formatLines([coefficients.length - 1, coefficients, [a, b, n]]),
    expected: formatLines(expected.map(value => value.toFixed(6))),
  };
}

export default defineCases({
  input:
    'Stopień całkowanego wielomianu, jego współczynniki od najwyższej potęgi, a potem granice $a$ i $b$ oraz liczba pasków $n \\ge 1$. Zakładamy stopień do 5, $n \\le 10^5$ oraz współczynniki i granice o modułach do 10.',
  output:
    'Wynik metody prostokątów środkowych, a pod nim wynik metody trapezów, oba z sześcioma cyframi po kropce.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', SAMPLE_INTEGRAL, 4, [27, 26]),
    createCase(
      'single subinterval',
      {coefficients: [1, 0, 0], a: 1, b: 3},
      1,
      [8, 10],
    ),
    createCase(
      'negative constant with an inexact step',
      {coefficients: [-2.5], a: 0, b: 1},
      10,
    ),
    createCase(
      'odd function on a symmetric interval',
      {coefficients: [1, 0, -4, 0], a: -2, b: 2},
      7,
    ),
    createCase(
      'zero-length interval',
      {coefficients: [3, 1], a: 1.5, b: 1.5},
      5,
    ),
    createCase(
      'reversed limits',
      {...SAMPLE_INTEGRAL, a: 4, b: 0},
      4,
      [-27, -26],
    ),
    createCase(
      'quintic on a coarse grid',
      {coefficients: [0.5, -2, 0, 3.25, -1, 7], a: -1.5, b: 4.2},
      3,
    ),
    createCase(
      'many subintervals',
      {coefficients: [1, -3, 0, 2, 5], a: -5, b: 10},
      30000,
    ),
  ],
});
