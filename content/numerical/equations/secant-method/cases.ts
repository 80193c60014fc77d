import {defineCases, formatLines, type TestCase} from '@cases';

interface Problem {
  coefficients: number[];
  starts: [x0: number, x1: number];
  epsilon?: number;
  delta?: number;
}

/** x³⁰ − 2. */
const HIGH_DEGREE_COEFFICIENTS = [1, ...Array<number>(29).fill(0), -2];

function createCase(
  name: string,
  {coefficients, starts, epsilon = 1e-8, delta = 1e-10}: Problem,
  expectedRoot: number | null,
): TestCase {
  return {
    name,
    input: formatLines([
      coefficients.length - 1,
      coefficients,
      starts,
      [epsilon, delta],
    ]),
    expected: formatLines([expectedRoot?.toFixed(10) ?? 'BRAK']),
  };
}

export default defineCases({
  input:
    'Wielomian $f$, czyli stopień i współczynniki od najwyższej potęgi. Dalej punkty startowe $x_0$ i $x_1$ oraz dodatnie dokładności $\\varepsilon$ i $\\delta$.',
  output:
    'Znalezione miejsce zerowe z dziesięcioma cyframi po kropce. Jeśli sieczna okaże się pozioma, nastąpi przepełnienie albo nie wystarczy 100 iteracji, program wypisuje `BRAK`.',
  tolerance: 1e-10,
  cases: [
    createCase(
      'worked example',
      {
        coefficients: [1, 1, 1, 1, -5],
        starts: [2, 1.5],
        epsilon: 1e-5,
        delta: 1e-5,
      },
      1.091280626867581,
    ),
    createCase(
      'linear function',
      {coefficients: [-4, -10], starts: [7, 3]},
      -2.5,
    ),
    createCase(
      'horizontal secant',
      {coefficients: [1, 0, -2], starts: [-3, 3]},
      null,
    ),
    createCase(
      'both starting points are roots',
      {coefficients: [1, 0, -9], starts: [-3, 3]},
      3,
    ),
    createCase(
      'small step with no real root',
      {coefficients: [1, 0, 0, 0, 1], starts: [1000, 1]},
      null,
    ),
    createCase(
      'small values far from the root',
      {coefficients: [1e-20, 0, -2e-20], starts: [5, 4]},
      Math.SQRT2,
    ),
    createCase('overflow', {coefficients: [1, 0, 1], starts: [1, 1e200]}, null),
    createCase(
      'degree thirty',
      {coefficients: HIGH_DEGREE_COEFFICIENTS, starts: [2, 1.9]},
      2 ** (1 / 30),
    ),
  ],
});
