import {createPlane, drawPlane, overlay, type Drawing, type Point} from '@kit';
import {
  defineExample,
  definePointsField,
  defineRealField,
  defineRowsField,
  defineSliderField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_POLYNOMIAL,
  SAMPLE_SETTINGS,
  SAMPLE_START,
  createPolynomial,
  evaluatePolynomial,
  gradientDescent,
  type Iteration,
  type Term,
} from './algorithm';
import {traceContours} from './contours';

interface State {
  path: Point[];
  status: Iteration['status'];
  /** Where the step from the last point of `path` leads. */
  nextPoint?: Point;
}

const MAX_STEPS = SAMPLE_SETTINGS.maxSteps;
const LINES: Record<Iteration['status'], number[]> = {
  running: [2, 5],
  converged: [3, 4],
  diverged: [6],
  limitReached: [6],
};

const plane = createPlane({x: [-5, 5], y: [-3, 3], grid: false});
const contourCache = new WeakMap<Term[], Point[][]>();

function getContours(terms: Term[]): Point[][] {
  const contours =
    contourCache.get(terms) ??
    traceContours(point => evaluatePolynomial(terms, point), plane.x, plane.y);
  contourCache.set(terms, contours);
  return contours;
}

function formatPoint({x, y}: Point): string {
  return `(${formatDecimal(x, 3)};\u00a0${formatDecimal(y, 3)})`;
}

function describeIteration(iterations: Iteration[], stepCount: number): string {
  const {point, gradient, gradientLength, status} = iterations[stepCount];
  switch (status) {
    case 'running':
      return `W punkcie ${formatPoint(point)} gradient wynosi ${formatPoint(gradient)}. Idziemy przeciwnie, do ${formatPoint(iterations[stepCount + 1].point)}.`;
    case 'converged':
      return `Gradient ma długość ${formatDecimal(gradientLength, 5)}, mniejszą niż ε. Kończymy w punkcie ${formatPoint(point)}.`;
    case 'diverged':
      return `Po ${formatCount(stepCount, 'kroku', 'krokach', 'krokach')} długość gradientu przekracza miliard. Albo η jest za duże, albo funkcja opada bez końca.`;
    case 'limitReached':
      return `Limit ${MAX_STEPS} kroków się wyczerpał, a gradient ma wciąż długość ${formatDecimal(gradientLength, 3)}. Spróbuj zmienić η.`;
  }
}

function drawState({path, status, nextPoint}: State, terms: Term[]): Drawing {
  const point = path[path.length - 1];
  return drawPlane(plane, [
    {polylines: getContours(terms), tone: 'info', strokeWidth: 0.75},
    {polyline: path, tone: 'accent'},
    nextPoint && {
      vector: [point, nextPoint],
      tone: 'warning',
      strokeWidth: 2.5,
    },
    {points: path, tone: 'accent', radius: 2.5},
    {point: path[0], tone: 'accent', radius: 7, hollow: true},
    {point, tone: status === 'converged' ? 'success' : 'primary'},
  ]);
}

export default defineExample({
  title: 'Metoda gradientu prostego',
  fields: {
    learningRate: defineSliderField({
      label: 'Współczynnik uczenia η',
      default: SAMPLE_SETTINGS.learningRate,
      min: 0.01,
      max: 0.5,
      step: 0.01,
    }),
    tolerance: defineRealField({
      label: 'Dokładność ε',
      default: SAMPLE_SETTINGS.tolerance,
      min: 0.001,
      max: 1,
      random: false,
    }),
    start: definePointsField({
      label: 'Punkt startowy',
      hint: 'Dwie liczby: x od −4,5 do 4,5 oraz y od −2,5 do 2,5.',
      default: [SAMPLE_START],
      x: [-4.5, 4.5],
      y: [-2.5, 2.5],
      step: 0.25,
      maxCount: 1,
    }),
    terms: defineRowsField({
      label: 'Wyrazy wielomianu f(x, y)',
      columns: {
        coefficient: {label: 'współczynnik', min: -100, max: 100, real: true},
        xPower: {label: 'wykładnik x', min: 0, max: 4},
        yPower: {label: 'wykładnik y', min: 0, max: 4},
      },
      default: SAMPLE_POLYNOMIAL,
      maxRows: 8,
      // These ranges keep the quadratic form positive definite.
      random: random =>
        createPolynomial([
          [random.integer(1, 3), 2, 0],
          [random.pick([-1.5, -1, 1, 1.5]), 1, 1],
          [random.integer(1, 4), 0, 2],
        ]),
    }),
  },
  presets: {
    'Za krótki krok': {
      terms: SAMPLE_POLYNOMIAL,
      start: [SAMPLE_START],
      learningRate: 0.02,
      tolerance: 0.1,
    },
    'Za długi krok': {
      terms: SAMPLE_POLYNOMIAL,
      start: [SAMPLE_START],
      learningRate: 0.26,
      tolerance: 0.1,
    },
    'Dwa minima': {
      terms: createPolynomial([
        [0.05, 4, 0],
        [-0.8, 2, 0],
        [0.2, 1, 0],
        [1, 0, 2],
      ]),
      start: [{x: 0.5, y: 2.5}],
      learningRate: 0.2,
      tolerance: 0.1,
    },
    Siodło: {
      terms: createPolynomial([
        [1, 2, 0],
        [-1, 0, 2],
      ]),
      start: [{x: 4, y: 0}],
      learningRate: 0.2,
      tolerance: 0.1,
    },
  },
  pseudocode: [
    'dla k = 0, 1, …, K wykonuj',
    '  g ← gradient f w punkcie p',
    '  jeżeli długość(g) < ε to',
    '    zwróć p',
    '  p ← p − η · g',
    'zwróć brak',
  ],
  *run({terms, start, learningRate, tolerance}): Steps<State> {
    const settings = {learningRate, tolerance, maxSteps: MAX_STEPS};
    const iterations = [...gradientDescent(terms, start[0], settings)];
    const path: Point[] = [];
    for (const [stepCount, {point, status}] of iterations.entries()) {
      path.push(point);
      yield {
        state: {path, status, nextPoint: iterations[stepCount + 1]?.point},
        line: LINES[status],
        message: describeIteration(iterations, stepCount),
        counters: {
          Kroki: stepCount,
          'Wartość f':
            status === 'diverged'
              ? 'poza skalą'
              : formatDecimal(evaluatePolynomial(terms, point), 3),
        },
      };
    }
  },
  draw: (state, stage) =>
    overlay(
      drawState(state, stage.input.terms),
      stage.editPoints('start', plane.toDrawing),
    ),
  hint: 'Przeciągnij punkt startowy, czyli duże kółko.',
  afterTap: 'finish',
  legend: {
    info: 'poziomice',
    accent: 'przebyta droga',
    warning: 'następny krok',
    success: 'wynik',
  },
  programs: {
    parseInput(text) {
      const rows = text
        .trim()
        .split('\n')
        .map(row => readNumbers(row));
      const [x, y, learningRate, tolerance, maxSteps] = rows[rows.length - 1];
      const terms = createPolynomial(rows.slice(1, -1));
      return maxSteps === MAX_STEPS
        ? {terms, start: [{x, y}], learningRate, tolerance}
        : null;
    },
    formatOutput({path, status}) {
      const stepCount = path.length - 1;
      const {x, y} = path[stepCount];
      return status === 'converged'
        ? `${stepCount}\n${x.toFixed(6)} ${y.toFixed(6)}`
        : 'BRAK';
    },
  },
});
