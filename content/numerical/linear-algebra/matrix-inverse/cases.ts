import {defineCases, formatLines, type TestCase} from '@cases';
import {WORKED_EXAMPLE, createMatrix, type Matrix} from './algorithm';

function createCase(
  name: string,
  matrix: Matrix,
  inverse: Matrix | null,
): TestCase {
  return {
    name,
    input: formatLines([matrix.length, ...matrix]),
    expected: formatLines(
      inverse?.map(row => row.map(value => value.toFixed(6))) ?? ['BRAK'],
    ),
  };
}

/** The DCT-II matrix is orthogonal, so its inverse is its transpose. */
function createOrthogonalCase(name: string, n: number): TestCase {
  const matrix = createMatrix(
    n,
    (i, j) =>
      Math.sqrt((i === 0 ? 1 : 2) / n) *
      Math.cos((Math.PI * i * (j + 0.5)) / n),
  );
  return createCase(
    name,
    matrix,
    createMatrix(n, (i, j) => matrix[j][i]),
  );
}

export default defineCases({
  input:
    'Rozmiar $n \\ge 1$, a po nim macierz: $n$ wierszy po $n$ liczb rzeczywistych. Wszystkie cyfry wyniku są wiarygodne dla $n \\le 100$, gdy elementy macierzy i jej odwrotności mają moduły do 100.',
  output:
    'Wiersze macierzy odwrotnej z sześcioma cyframi po kropce albo `BRAK`, gdy macierz jest osobliwa. Zapis `-0.000000` oznacza zero. Za osobliwą uznajemy macierz, dla której moduł obliczonego elementu głównego nie przekracza $10^{-11}$ największego modułu w tej samej kolumnie danych.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', WORKED_EXAMPLE, [
      [-1.5, 0, 1],
      [1, 0.5, -1],
      [-0.5, -0.5, 1],
    ]),
    createCase('single entry', [[-0.3]], [[-10 / 3]]),
    createCase('zero matrix', [[0]], null),
    createCase(
      'singular up to rounding',
      [
        [0.1, 0.2, 0.3],
        [0.4, 0.5, 0.6],
        [0.7, 0.8, 0.9],
      ],
      null,
    ),
    createCase(
      'tiny pivot above a negative entry',
      [
        [1e-17, 1],
        [-1, 1],
      ],
      [
        [1, -1],
        [1, 0],
      ],
    ),
    createCase(
      'Hilbert matrix',
      createMatrix(4, (i, j) => 1 / (i + j + 1)),
      [
        [16, -120, 240, -140],
        [-120, 1200, -2700, 1680],
        [240, -2700, 6480, -4200],
        [-140, 1680, -4200, 2800],
      ],
    ),
    createCase(
      'dependent rows with four-digit entries',
      [
        [2433, 4467, -2124],
        [-1348, -2477, -3695],
        [1085, 1990, -5819],
      ],
      null,
    ),
    createCase(
      'regular matrix with a tiny column',
      [
        [2 ** -32, 0],
        [0, 1],
      ],
      [
        [2 ** 32, 0],
        [0, 1],
      ],
    ),
    createOrthogonalCase('large orthogonal matrix', 45),
  ],
});
