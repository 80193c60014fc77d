import {defineCases, formatLines, type TestCase} from '@cases';

interface Problem {
  a: number;
  b: number;
  y0: number;
  n: number;
}

/**
 * For y' = t - y, a step multiplies y - (t - 1) by the Taylor polynomial of
 * exp(-h): of degree 1 in Euler's method, and of degree 4 in RK4.
 */
function computeClosedFormResults({a, b, y0, n}: Problem): number[] {
  const h = (b - a) / n;
  const eulerFactor = 1 - h;
  const rungeKuttaFactor = 1 - h + h ** 2 / 2 - h ** 3 / 6 + h ** 4 / 24;
  return [eulerFactor, rungeKuttaFactor].map(
    factor => b - 1 + (y0 - (a - 1)) * factor ** n,
  );
}

function createCase(
  name: string,
  problem: Problem,
  expected = computeClosedFormResults(problem),
): TestCase {
  const {a, b, y0, n} = problem;
  return {
    name,
    input: formatLines([[a, b, y0, n]]),
    expected: formatLines(expected.map(value => value.toFixed(6))),
  };
}

export default defineCases({
  input:
    'Chwila początkowa $a$, chwila końcowa $b$, wartość $y(a)$ i liczba kroków $n \\ge 1$. Wszystkie cyfry wyniku są wiarygodne dla $a \\le b$, $n \\le 10^5$, kroku do 1 i danych o modułach do $10^4$. Przy zbyt długim kroku przybliżenia rosną wykładniczo.',
  output:
    "Wartość $y(b)$ dla równania $y' = t - y$ według metody Eulera, a w drugim wierszu według RK4, z sześcioma cyframi po kropce.",
  tolerance: 1e-6,
  cases: [
    createCase('worked example', {a: 0, b: 2, y0: 2, n: 2}, [1, 1.421875]),
    createCase('single step', {a: 0, b: 0.5, y0: 2, n: 1}),
    createCase(
      'zero-length interval',
      {a: 3, b: 3, y0: -4.5, n: 5},
      [-4.5, -4.5],
    ),
    createCase('linear solution', {a: -2.5, b: 4, y0: -3.5, n: 7}, [3, 3]),
    createCase('backward in time', {a: 1.5, b: -1, y0: 0.25, n: 10}),
    createCase('unstable step size', {a: 0, b: 30, y0: 2, n: 10}),
    createCase('many steps', {a: -1, b: 2, y0: 100, n: 30000}),
  ],
});
