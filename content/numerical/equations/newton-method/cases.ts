import {defineCases, formatLines, type TestCase} from '@cases';

interface Problem {
  coefficients: number[];
  start: number;
  epsilon?: number;
}

/** The Chebyshev polynomial T₈, whose largest root is cos(π/16). */
const CHEBYSHEV_COEFFICIENTS = [128, 0, -256, 0, 160, 0, -32, 0, 1];

function createCase(
  name: string,
  {coefficients, start, epsilon = 1e-6}: Problem,
  expectedRoot: number | null,
): TestCase {
  return {
    name,
    input: formatLines([
      coefficients.length - 1,
      coefficients,
      [start, epsilon],
    ]),
    expected: formatLines([expectedRoot?.toFixed(10) ?? 'BRAK']),
  };
}

export default defineCases({
  input:
    'Stopień wielomianu $f$, jego współczynniki od najwyższej potęgi, punkt startowy $x_0$ i dokładność $\\varepsilon > 0$. Pochodną program wyznacza sam.',
  output:
    'Ostatnie przybliżenie z dziesięcioma cyframi po kropce. Słowo `BRAK` oznacza poziomą styczną, przepełnienie albo wyczerpanie limitu 100 iteracji.',
  tolerance: 1e-10,
  cases: [
    createCase(
      'worked example',
      {coefficients: [2, 0, 1, -2], start: 2},
      0.8351223484813665,
    ),
    createCase('zero derivative', {coefficients: [1, 0, -2], start: 0}, null),
    createCase('constant polynomial', {coefficients: [3], start: 1}, null),
    createCase(
      'start at a double root',
      {coefficients: [1, -6, 9], start: 3},
      3,
    ),
    createCase(
      'cycle of length two',
      {coefficients: [1, 0, -5, 0], start: 1},
      null,
    ),
    createCase(
      'convergence to the farthest root',
      {coefficients: [1, 0, -5, 0], start: 1.2},
      -Math.sqrt(5),
    ),
    // The iterates alternate between the two doubles nearest to sqrt(2).
    createCase(
      'epsilon below the spacing of doubles',
      {coefficients: [1, 0, -2], start: 1, epsilon: 1e-20},
      null,
    ),
    createCase(
      'overflow with no real root',
      {coefficients: [1, 0, 1], start: 1e-200},
      null,
    ),
    createCase(
      'degree eight with a distant start',
      {coefficients: CHEBYSHEV_COEFFICIENTS, start: 1000, epsilon: 1e-12},
      Math.cos(Math.PI / 16),
    ),
  ],
});
