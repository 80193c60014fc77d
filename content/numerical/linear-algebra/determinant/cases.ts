import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {WORKED_EXAMPLE, type Matrix} from './algorithm';

const random = createRandom(4);

function expandByCofactors(matrix: Matrix): number {
  if (matrix.length === 0) {
    return 1;
  }
  return matrix.reduce((sum, [value], i) => {
    const minor = matrix
      .filter((_, index) => index !== i)
      .map(row => row.slice(1));
    return sum + (-1) ** i * value * expandByCofactors(minor);
  }, 0);
}

function createCase(
  name: string,
  matrix: Matrix,
  determinant = expandByCofactors(matrix),
): TestCase {
  return {
    name,
    input: formatLines([matrix.length, ...matrix]),
    expected: formatLines([determinant.toFixed(6)]),
  };
}

/** By the matrix determinant lemma, det(I + u vᵀ) = 1 + u · v. */
function createRankOneUpdateCase(name: string, n: number): TestCase {
  const u = random.integers(n, -3, 3);
  const v = random.integers(n, -3, 3);
  const matrix = u.map((x, i) => v.map((y, j) => x * y + Number(i === j)));
  return createCase(
    name,
    matrix,
    u.reduce((sum, x, i) => sum + x * v[i], 1),
  );
}

export default defineCases({
  input:
    'Liczba $n \\ge 1$ i $n$ wierszy po $n$ liczb rzeczywistych. Wszystkie cyfry wyniku są wiarygodne dla $n \\le 6$ i elementów o modułach do 10 albo dla $n \\le 3$ i modułów do 100.',
  output:
    'Wyznacznik z sześcioma cyframi po kropce. Dla macierzy osobliwej błąd zaokrągleń może dać `-0.000000`, a przy dużych elementach także wynik wyraźnie różny od zera.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', WORKED_EXAMPLE, -24),
    createCase('single entry', [[-2.5]]),
    createCase('zero pivots and two swaps', [
      [0, 0, 2],
      [-3, 0, 0],
      [0, -5, 0],
    ]),
    createCase('column without a pivot', [
      [1, 2, 3],
      [2, 4, 1],
      [4, 8, 5],
    ]),
    createCase('singular up to rounding', [
      [1, 2, 3],
      [4, 5, 6],
      [7, 8, 9],
    ]),
    createCase('tiny pivot is not zero', [
      [1e-12, 1],
      [0, 3e12],
    ]),
    createCase(
      'random matrix',
      random.array(7, () => random.integers(7, -5, 5)),
    ),
    createRankOneUpdateCase('large matrix', 70),
  ],
});
