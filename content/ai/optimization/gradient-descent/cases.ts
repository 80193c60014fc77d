import {defineCases, formatLines, type TestCase} from '@cases';

type Pair = [x: number, y: number];

interface Problem {
  /** Rows of a coefficient, the exponent of x and the exponent of y. */
  terms: number[][];
  start: Pair;
  learningRate: number;
  tolerance: number;
  maxSteps: number;
}

const SAMPLE: Problem = {
  terms: [
    [1, 2, 0],
    [4, 0, 2],
  ],
  start: [4, 1],
  learningRate: 0.2,
  tolerance: 1,
  maxSteps: 60,
};

function formatResult(stepCount: number, point: Pair): string {
  return formatLines([stepCount, point.map(value => value.toFixed(6))]);
}

function createCase(
  name: string,
  problem: Problem,
  expected: string,
): TestCase {
  const {terms, start, learningRate, tolerance, maxSteps} = problem;
  return {
    name,
    input: formatLines([
      terms.length,
      ...terms,
      [...start, learningRate, tolerance, maxSteps],
    ]),
    expected,
  };
}

/** For a known minimum whose step count has no closed form. */
function createMinimumCase(
  name: string,
  problem: Problem,
  minimum: Pair,
): TestCase {
  return {
    ...createCase(name, problem, formatResult(problem.maxSteps, minimum)),
    check({output}) {
      const [stepCount, x, y] = output.split(/\s+/).map(Number);
      const distance = Math.hypot(x - minimum[0], y - minimum[1]);
      return stepCount <= problem.maxSteps && distance < 0.001
        ? null
        : `Expected a point near (${minimum}) within ${problem.maxSteps} steps.`;
    },
  };
}

export default defineCases({
  input:
    'Wielomian dwóch zmiennych: liczba wyrazów $m$ i $m$ trójek $c$, $i$, $j$, z których każda oznacza $c x^i y^j$ (wykładniki całkowite od $0$ do $4$). Potem współrzędne startu $x$ i $y$, współczynnik $\\eta$, dokładność $\\varepsilon$ i limit kroków $K$. Ułamki zapisujemy z kropką.',
  output:
    'Liczba wykonanych kroków, a pod nią współrzędne znalezionego punktu z sześcioma cyframi po kropce. Słowo `BRAK` oznacza, że $K$ kroków nie wystarczyło albo długość gradientu przekroczyła $10^9$, co uznajemy za rozbieżność.',
  tolerance: 2e-6,
  cases: [
    // Each step multiplies x by 0.6 and y by -0.6.
    createCase(
      'worked example',
      SAMPLE,
      formatResult(5, [4 * 0.6 ** 5, (-0.6) ** 5]),
    ),
    // For x² + xy + y² on the line y = x, each step multiplies both by 0.25.
    createCase(
      'mixed term, convergence at the step limit',
      {
        terms: [
          [1, 2, 0],
          [1, 1, 1],
          [1, 0, 2],
        ],
        start: [-2, -2],
        learningRate: 0.25,
        tolerance: 0.01,
        maxSteps: 5,
      },
      formatResult(5, [-2 * 0.25 ** 5, -2 * 0.25 ** 5]),
    ),
    createCase('step limit one too low', {...SAMPLE, maxSteps: 4}, 'BRAK'),
    createCase('oscillation', {...SAMPLE, learningRate: 0.25}, 'BRAK'),
    createCase('divergence', {...SAMPLE, terms: [[1, 4, 4]]}, 'BRAK'),
    createCase('no terms', {...SAMPLE, terms: []}, formatResult(0, [4, 1])),
    createCase(
      'start at a local maximum',
      {
        ...SAMPLE,
        terms: [
          [1, 4, 0],
          [-2, 2, 0],
          [7, 0, 0],
        ],
        start: [0, 0],
      },
      formatResult(0, [0, 0]),
    ),
    // The expansion of (1 - x)² + 100(y - x²)².
    createMinimumCase(
      'Rosenbrock function',
      {
        terms: [
          [1, 0, 0],
          [-2, 1, 0],
          [1, 2, 0],
          [100, 0, 2],
          [-200, 2, 1],
          [100, 4, 0],
        ],
        start: [-1.2, 1],
        learningRate: 0.0015,
        tolerance: 0.0001,
        maxSteps: 20000,
      },
      [1, 1],
    ),
  ],
});
