import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Problem {
  c: number[];
  /** Each row holds its coefficients, then its right-hand side. */
  constraints: number[][];
}

const TOLERANCE = 1e-5;

function computeDotProduct(x: number[], row: number[]): number {
  return x.reduce((sum, value, j) => sum + value * row[j], 0);
}

function formatProblem({c, constraints}: Problem): string {
  return formatLines([[c.length, constraints.length], c, ...constraints]);
}

/** `answer` is the unique optimal point, or the word for a missing optimum. */
function createCase(
  name: string,
  problem: Problem,
  answer: number[] | 'BRAK' | 'INF',
): TestCase {
  const lines =
    typeof answer === 'string'
      ? [answer]
      : [
          computeDotProduct(answer, problem.c).toFixed(6),
          answer.map(value => value.toFixed(6)),
        ];
  return {name, input: formatProblem(problem), expected: formatLines(lines)};
}

/**
 * The objective is the sum of `size` independent constraints that are tight
 * at x, so x is the unique optimum by linear programming duality.
 */
function createKnownOptimumCase(size: number): TestCase {
  const random = createRandom(1947);
  const x = random.integers(size, 1, 9);
  const a = random.array(2 * size, () => random.integers(size, -9, 9));
  const tightRows = a.slice(0, size);
  const c = x.map((_, j) => tightRows.reduce((sum, row) => sum + row[j], 0));
  const constraints = a.map((row, i) => {
    const slack = i < size ? 0 : random.integer(1, 50);
    return [...row, computeDotProduct(x, row) + slack];
  });
  return createCase(
    'random with a known optimum',
    {c, constraints: random.shuffle(constraints)},
    x,
  );
}

/** Accepts any point of the edge x0 + x1 = 4 with 0 ≤ x0 ≤ 3. */
function checkOptimalEdge({output}: {output: string}): string | null {
  const values = output.split(/\s+/).map(Number);
  const [objective, x0, x1] = values;
  const isOptimal =
    values.length === 3 &&
    Math.abs(objective - 8) <= TOLERANCE &&
    Math.abs(x0 + x1 - 4) <= TOLERANCE &&
    x0 >= -TOLERANCE &&
    x0 <= 3 + TOLERANCE;
  return isOptimal
    ? null
    : `Expected the value 8 and a point on the optimal edge, got ${values.join(' ')}.`;
}

export default defineCases({
  input:
    'Liczba zmiennych $n \\ge 1$ i liczba ograniczeń $m \\ge 1$. Potem $n$ współczynników maksymalizowanej funkcji celu oraz $m$ nierówności ze znakiem $\\le$: po $n$ współczynników i prawa strona, która może być ujemna. Zmienne są nieujemne. Wszystkie cyfry wyniku są wiarygodne dla $n, m \\le 15$, danych całkowitych o modułach do 100 i wyników do $10^4$. Liczby o module do $10^{-9}$ program uznaje za zero.',
  output:
    'Maksimum funkcji celu, a pod nim wartości zmiennych, wszystko z sześcioma cyframi po kropce. Dla sprzecznych ograniczeń `BRAK`, a dla nieograniczonej funkcji celu `INF`.',
  tolerance: TOLERANCE,
  cases: [
    createCase(
      'worked example',
      {
        c: [2, 3],
        constraints: [
          [1, 0, 6],
          [1, 1, 8],
          [1, 3, 18],
        ],
      },
      [3, 5],
    ),
    createCase(
      'one variable fixed by two inequalities',
      {
        c: [-3],
        constraints: [
          [2, 5],
          [-2, -5],
          [0, 0],
        ],
      },
      [2.5],
    ),
    createCase(
      'minimization with an infeasible origin',
      {
        c: [-2, -3],
        constraints: [
          [-1, -2, -4],
          [-3, -1, -6],
        ],
      },
      [1.6, 1.2],
    ),
    createCase(
      'infeasible',
      {
        c: [1, 1],
        constraints: [
          [1, 1, 3],
          [-1, -1, -5],
        ],
      },
      'BRAK',
    ),
    createCase(
      'unbounded',
      {
        c: [1, 1],
        constraints: [
          [1, -1, 2],
          [-1, 1, 2],
        ],
      },
      'INF',
    ),
    createCase(
      "Beale's cycling example",
      {
        c: [0.75, -20, 0.5, -6],
        constraints: [
          [0.25, -8, -1, 9, 0],
          [0.5, -12, -0.5, 3, 0],
          [0, 0, 1, 0, 1],
        ],
      },
      [1, 0, 1, 0],
    ),
    {
      name: 'multiple optima',
      input: formatProblem({
        c: [2, 2],
        constraints: [
          [1, 1, 4],
          [1, 0, 3],
        ],
      }),
      check: checkOptimalEdge,
    },
    createKnownOptimumCase(15),
  ],
});
