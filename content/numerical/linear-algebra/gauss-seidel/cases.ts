import {defineCases, formatLines, type TestCase} from '@cases';

interface Problem {
  a: number[][];
  b: number[];
  tolerance?: number;
  maxIterations?: number;
}

const DEFAULTS = {tolerance: 1e-9, maxIterations: 1000};
const LARGE_SIZE = 60;

function multiplyByVector(a: number[][], x: number[]): number[] {
  return a.map(row => row.reduce((sum, value, j) => sum + value * x[j], 0));
}

function formatResult(iterationCount: number, x: number[]): string {
  return [iterationCount, ...x.map(value => value.toFixed(6))].join(' ');
}

function createCase(
  name: string,
  problem: Problem,
  expectedLines: [jacobi: string, gaussSeidel: string],
): TestCase {
  const {a, b, tolerance, maxIterations} = {...DEFAULTS, ...problem};
  return {
    name,
    input: formatLines([
      [a.length, tolerance, maxIterations],
      ...a.map((row, i) => [...row, b[i]]),
    ]),
    expected: formatLines(expectedLines),
  };
}

function createLargeCase(): TestCase {
  const indexes = [...Array(LARGE_SIZE).keys()];
  const a = indexes.map(i =>
    indexes.map(j => (i === j ? 250 : ((3 * i + 7 * j) % 11) - 7)),
  );
  const x = indexes.map(i => (i - 30) / 4);
  return createCase('dense dominant matrix', {a, b: multiplyByVector(a, x)}, [
    formatResult(26, x),
    formatResult(18, x),
  ]);
}

const rooms = {
  a: [
    [2, -1],
    [-1, 2],
  ],
  b: [16, 28],
  tolerance: 0.001,
};

// The iteration counts come from the matrix form x += M⁻¹(b − Ax), run with
// SciPy's solve_triangular for M = diag(A) and for M = tril(A).
export default defineCases({
  input:
    'Liczba równań $n \\ge 1$, dokładność $\\varepsilon$ i limit iteracji. Potem $n$ wierszy, a w każdym $n$ współczynników i prawa strona równania.',
  output:
    'Wiersz dla metody Jacobiego i wiersz dla metody Gaussa-Seidla: liczba iteracji, a po niej niewiadome z sześcioma cyframi po kropce. `BRAK` oznacza zero na przekątnej, rozbieżność albo wyczerpany limit.',
  tolerance: 1e-6,
  cases: [
    createCase('worked example', {...rooms, maxIterations: 100}, [
      formatResult(15, [19.999268, 23.99939]),
      formatResult(9, [19.999817, 23.999908]),
    ]),
    createCase('iteration limit', {...rooms, maxIterations: 9}, [
      'BRAK',
      formatResult(9, [19.999817, 23.999908]),
    ]),
    createCase('single equation', {a: [[-2.5]], b: [1]}, [
      formatResult(2, [-0.4]),
      formatResult(2, [-0.4]),
    ]),
    createCase(
      'zero on the diagonal',
      {
        a: [
          [3, 1],
          [2, 0],
        ],
        b: [5, 2],
      },
      ['BRAK', 'BRAK'],
    ),
    createCase(
      'singular inconsistent system',
      {
        a: [
          [1, 2],
          [2, 4],
        ],
        b: [3, 7],
      },
      ['BRAK', 'BRAK'],
    ),
    createCase(
      'Gauss-Seidel would overflow',
      {
        a: [
          [1, 2, -2],
          [1, 1, 1],
          [2, 2, 1],
        ],
        b: [-1, 6, 9],
        maxIterations: 5000,
      },
      [formatResult(4, [1, 2, 3]), 'BRAK'],
    ),
    createCase(
      'Jacobi diverges on a positive definite matrix',
      {
        a: [
          [4, 3, 3],
          [3, 4, 3],
          [3, 3, 4],
        ],
        b: [7, 4, 9],
      },
      ['BRAK', formatResult(50, [1, -2, 3])],
    ),
    createLargeCase(),
  ],
});
