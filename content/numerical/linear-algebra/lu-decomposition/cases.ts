import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  WORKED_EXAMPLE,
  computeDotProduct,
  splitFactors,
  type Decomposition,
  type Matrix,
} from './algorithm';

function formatRow(row: number[]): string[] {
  return row.map(value => value.toFixed(6));
}

/** Computes each right-hand side from its expected solution. */
function createCase(
  name: string,
  matrix: Matrix,
  {permutation, factors, solutions}: Decomposition & {solutions: Matrix},
): TestCase {
  const rightSides = solutions.map(x =>
    matrix.map(row => computeDotProduct(row, x)),
  );
  return {
    name,
    input: formatLines([
      [matrix.length, rightSides.length],
      ...matrix,
      ...rightSides,
    ]),
    expected: formatLines([
      permutation,
      ...[...factors, ...solutions].map(formatRow),
    ]),
  };
}

function createSingularCase(name: string, matrix: Matrix): TestCase {
  return {
    name,
    input: formatLines([[matrix.length, 1], ...matrix, matrix.map(() => 1)]),
    expected: formatLines(['BRAK']),
  };
}

/**
 * Builds A from random P, L and U. Every multiplier has a magnitude below 1,
 * so partial pivoting has no ties and must recover the same factors.
 */
function createRandomCase(
  name: string,
  n: number,
  systemCount: number,
): TestCase {
  const random = createRandom(n);
  const indexes = Array.from({length: n}, (_, index) => index);
  const factors = indexes.map(i => [
    ...random.integers(i, -3, 3).map(value => value / 8),
    random.pick([-1, 1]) * random.integer(10, 20),
    ...random.integers(n - 1 - i, -5, 5),
  ]);
  const {lower, upper} = splitFactors(factors);
  const upperColumns = indexes.map(j => upper.map(row => row[j]));
  const product = lower.map(row =>
    upperColumns.map(column => computeDotProduct(row, column)),
  );
  const permutation = random.shuffle(indexes);
  const matrix = indexes.map(index => product[permutation.indexOf(index)]);
  const solutions = random.array(systemCount, () => random.integers(n, -9, 9));
  return createCase(name, matrix, {permutation, factors, solutions});
}

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $q \\ge 0$, potem $n$ wierszy macierzy $A$ oraz $q$ prawych stron po $n$ liczb. Wszystkie cyfry wyniku są wiarygodne dla $n \\le 100$, gdy dane, wyniki i elementy macierzy odwrotnej mają moduły do 100.',
  output:
    'Tablica $p$, potem $n$ wierszy wspólnej tablicy czynników $L$ i $U$, a na końcu $q$ rozwiązań. Liczby rzeczywiste mają sześć cyfr po kropce, a `-0.000000` oznacza zero. Gdy moduł elementu głównego nie przekracza $10^{-11}$ największego modułu w tej samej kolumnie danych, jedynym wynikiem jest `BRAK`.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', WORKED_EXAMPLE, {
      permutation: [1, 2, 0],
      factors: [
        [4, 8, 4],
        [0.25, 4, 2],
        [0.5, -0.5, 3],
      ],
      solutions: [
        [3, 1, 2],
        [1, 1, 1],
      ],
    }),
    createCase('single entry', [[-2.5]], {
      permutation: [0],
      factors: [[-2.5]],
      solutions: [[0.5], [-4]],
    }),
    createCase(
      'zero pivot and no right-hand sides',
      [
        [0, 1],
        [-1, 0],
      ],
      {
        permutation: [1, 0],
        factors: [
          [-1, 0],
          [0, 1],
        ],
        solutions: [],
      },
    ),
    createCase(
      'ties keep the first row',
      [
        [1, 0, 1],
        [-1, 1, 1],
        [-1, -1, 1],
      ],
      {
        permutation: [0, 1, 2],
        factors: [
          [1, 0, 1],
          [-1, 1, 2],
          [-1, -1, 4],
        ],
        solutions: [[2, -3, 0.25]],
      },
    ),
    createSingularCase('zero column', [
      [0, 1],
      [0, 2],
    ]),
    createSingularCase('singular up to rounding', [
      [1, 2, 3],
      [4, 5, 6],
      [7, 8, 9],
    ]),
    createSingularCase('dependent rows with four-digit entries', [
      [2433, 4467, -2124],
      [-1348, -2477, -3695],
      [1085, 1990, -5819],
    ]),
    createCase(
      'regular matrix with tiny entries',
      [
        [2e-12, 1e-12],
        [1e-12, 3e-12],
      ],
      {
        permutation: [0, 1],
        factors: [
          [2e-12, 1e-12],
          [0.5, 2.5e-12],
        ],
        solutions: [[1, 2]],
      },
    ),
    createRandomCase('large matrix with many right-hand sides', 50, 30),
  ],
});
