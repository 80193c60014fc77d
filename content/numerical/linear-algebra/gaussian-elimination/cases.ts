import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {RECEIPTS, type Matrix} from './algorithm';

function createCase(
  name: string,
  system: Matrix,
  solution: number[] | 'BRAK' | 'INF',
): TestCase {
  return {
    name,
    input: formatLines([system.length, ...system]),
    expected: formatLines([
      Array.isArray(solution)
        ? solution.map(value => value.toFixed(6))
        : solution,
    ]),
  };
}

/** Draws the solution first, and computes the right-hand side from it. */
function createRandomCase(name: string, n: number): TestCase {
  const random = createRandom(n);
  const solution = random.integers(n, -80, 80).map(value => value / 8);
  const system = random.array(n, () => {
    const row = random.integers(n, -50, 50);
    return [
      ...row,
      row.reduce((sum, value, j) => sum + value * solution[j], 0),
    ];
  });
  return createCase(name, system, solution);
}

export default defineCases({
  input:
    'Liczba równań $n \\ge 1$, a potem dla każdego równania $n$ współczynników i wyraz wolny. Ułamki zapisujemy z kropką. Wszystkie cyfry wyniku są wiarygodne dla $n \\le 100$, gdy dane, wyniki i elementy macierzy odwrotnej mają moduły do 100.',
  output:
    'Niewiadome z sześcioma cyframi po kropce, `BRAK` dla układu sprzecznego albo `INF` dla nieoznaczonego. Zapis `-0.000000` oznacza zero. Ustalając rodzaj układu, za zero uznajemy liczbę, której moduł nie przekracza $10^{-11}$ największego modułu w tej samej kolumnie danych.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', RECEIPTS, [3, 2, 5]),
    createCase('single equation', [[-1.5, 0.5]], [-1 / 3]),
    createCase(
      'zero pivot above a negative entry',
      [
        [0, 2, 3],
        [-5, 1, 4],
      ],
      [-0.5, 1.5],
    ),
    createCase(
      'tiny pivot',
      [
        [1e-17, 1, 1],
        [1, 1, 2],
      ],
      [1, 1],
    ),
    createCase(
      'singular up to rounding',
      [
        [0.1, 0.2, 0.3, 0.6],
        [0.4, 0.5, 0.6, 1.5],
        [0.7, 0.8, 0.9, 2.4],
      ],
      'INF',
    ),
    createCase(
      'middle column without a pivot',
      [
        [1, 2, 1, 4],
        [2, 4, 4, 10],
        [1, 2, 3, 6],
      ],
      'INF',
    ),
    createCase(
      'inconsistent row above a zero row',
      [
        [2, 2, 2, 2],
        [1, 1, 1, 4],
        [1, 1, 1, 1],
      ],
      'BRAK',
    ),
    createCase(
      'dependent rows with four-digit coefficients',
      [
        [2433, 4467, -2124, -3073],
        [-1348, -2477, -3695, -2210],
        [1085, 1990, -5819, -5283],
      ],
      'INF',
    ),
    createCase(
      'regular system with tiny coefficients',
      [
        [2e-12, 1e-12, 4e-12],
        [1e-12, 3e-12, 7e-12],
      ],
      [1, 2],
    ),
    createCase(
      'inconsistent system with tiny constants',
      [
        [1, 1, 1e-12],
        [1, 1, 2e-12],
      ],
      'BRAK',
    ),
    createRandomCase('large system', 70),
  ],
});
