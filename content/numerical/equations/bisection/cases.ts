import {defineCases, formatLines, type TestCase} from '@cases';

interface Problem {
  coefficients: number[];
  interval: [a: number, b: number];
  epsilon?: number;
}

function createCase(
  name: string,
  {coefficients, interval, epsilon = 1e-12}: Problem,
  expectedRoot: number | null,
): TestCase {
  return {
    name,
    input: formatLines([
      coefficients.length - 1,
      coefficients,
      [...interval, epsilon],
    ]),
    expected: formatLines([expectedRoot?.toFixed(10) ?? 'BRAK']),
  };
}

export default defineCases({
  input:
    'Funkcją $f$ jest wielomian. Podajemy jego stopień $n$ i $n + 1$ współczynników od najwyższej potęgi, a potem końce przedziału $a < b$ oraz dokładność $\\varepsilon > 0$. Moduły końców nie przekraczają $10^9$. Dokładność $10^{-10}$ jest osiągalna dla $n \\le 5$ i całkowitych współczynników o modułach do 100, o ile pierwiastki nie są wielokrotne ani bardzo bliskie.',
  output:
    'Przybliżenie miejsca zerowego z dziesięcioma cyframi po kropce albo `BRAK`, gdy wartości na końcach są obie dodatnie lub obie ujemne. Wartości są liczone w typie `double`, więc zaokrąglenie może ukryć miejsce zerowe leżące na samym końcu przedziału.',
  tolerance: 1e-10,
  cases: [
    createCase(
      'worked example',
      {coefficients: [1, 1, 0, -5], interval: [1, 2], epsilon: 0.02},
      1.421875,
    ),
    createCase(
      'no sign change',
      {coefficients: [1, 0, -1], interval: [-2, 3]},
      null,
    ),
    createCase(
      'root at the left endpoint',
      {coefficients: [1, 0, -4], interval: [2, 5]},
      2,
    ),
    createCase(
      'root at the right endpoint',
      {coefficients: [1, 0, -4], interval: [-1, 2], epsilon: 0.1},
      2,
    ),
    createCase(
      'root at a midpoint',
      {coefficients: [4, 0, -9], interval: [0, 4], epsilon: 0.01},
      1.5,
    ),
    createCase(
      'decreasing function on a wide interval',
      {coefficients: [-1, 0, 0, -7], interval: [-1e9, 1e9]},
      Math.cbrt(-7),
    ),
    createCase(
      'product of values underflows',
      {coefficients: [1e-200, 0, -3e-200], interval: [0, 5]},
      Math.sqrt(3),
    ),
    createCase(
      'epsilon below the spacing of doubles',
      {coefficients: [1, 0, -2], interval: [1, 2], epsilon: 1e-30},
      Math.SQRT2,
    ),
  ],
});
