import {drawPlot, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineRealField,
  defineRealListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {computeTangent, evaluatePolynomial, type Tangent} from './algorithm';

const MAX_PLOTTED_ARGUMENT = 1e9;
const HALF_WIDTH_PER_STEP = 1.5;
const MIN_HALF_WIDTH = 1e-5;
const MIN_HALF_HEIGHT = 1e-100;
/** The viewport stays still while a step spans between these parts of it. */
const MIN_EXTENT_RATIO = 0.1;
const MAX_EXTENT_RATIO = 0.85;

interface Viewport {
  centerX: number;
  halfWidth: number;
  halfHeight: number;
}

interface State {
  viewport: Viewport;
  x: number;
  /** The subscript of `x`. */
  index: number;
  nextX?: number;
  outcome?: 'success' | 'failure';
}

const OUTCOME_TONES = {success: 'success', failure: 'danger'} as const;

function formatValue(value: number): string {
  const [mantissa, exponent] = value.toExponential(1).split('e').map(Number);
  return exponent >= -3 && exponent < 6
    ? formatDecimal(value, 5)
    : `${formatDecimal(mantissa)} · 10^{${formatDecimal(exponent)}}`;
}

function formatApproximation({x, index}: State): string {
  return `x_{${index}} = ${formatDecimal(x, 10)}`;
}

function isTangentPlottable({nextX}: Tangent): boolean {
  return Math.abs(nextX) <= MAX_PLOTTED_ARGUMENT;
}

function createPointViewport({x, value}: Tangent): Viewport {
  return {
    centerX: x,
    halfWidth: 2,
    halfHeight: Math.max(2 * Math.abs(value), 1),
  };
}

/** The tangent runs along the diagonal of the returned viewport. */
function createTangentViewport({x, slope, nextX}: Tangent): Viewport {
  const halfWidth = Math.max(
    HALF_WIDTH_PER_STEP * Math.abs(nextX - x),
    MIN_HALF_WIDTH,
  );
  const halfHeight = Math.max(Math.abs(slope) * halfWidth, MIN_HALF_HEIGHT);
  return {centerX: nextX, halfWidth, halfHeight};
}

function isTangentLegible(
  {centerX, halfWidth, halfHeight}: Viewport,
  {x, value, nextX}: Tangent,
): boolean {
  const fitsInside =
    Math.abs(nextX - centerX) <= MAX_EXTENT_RATIO * halfWidth &&
    Math.abs(value) <= MAX_EXTENT_RATIO * halfHeight;
  const isLargeEnough =
    Math.abs(nextX - x) >= MIN_EXTENT_RATIO * halfWidth &&
    Math.abs(value) >= MIN_EXTENT_RATIO * halfHeight;
  return fitsInside && isLargeEnough;
}

function chooseViewport(tangent: Tangent, current?: Viewport): Viewport {
  if (!isTangentPlottable(tangent)) {
    return createPointViewport(tangent);
  }
  return current !== undefined && isTangentLegible(current, tangent)
    ? current
    : createTangentViewport(tangent);
}

function drawState(
  {viewport, x, index, nextX, outcome}: State,
  coefficients: number[],
): Drawing {
  const {value, slope} = computeTangent(coefficients, x);
  const tone = outcome === undefined ? 'primary' : OUTCOME_TONES[outcome];
  const {centerX, halfWidth, halfHeight} = viewport;
  return drawPlot(
    {
      x: {range: [centerX - halfWidth, centerX + halfWidth], ticks: 4},
      y: {range: [-halfHeight, halfHeight], ticks: [0]},
      height: 220,
    },
    [
      {
        fn: argument => evaluatePolynomial(coefficients, argument),
        tone: 'neutral',
      },
      {
        segment: [
          [x, 0],
          [x, value],
        ],
        tone,
        dashed: true,
        strokeWidth: 1,
      },
      nextX !== undefined && {
        fn: argument => value + slope * (argument - x),
        tone: 'warning',
      },
      {point: [x, value], tone, radius: 3},
      {point: [x, 0], tone, label: `x_{${index}}`},
      nextX !== undefined && {
        point: [nextX, 0],
        tone: 'warning',
        label: `x_{${index + 1}}`,
      },
    ],
  );
}

export default defineExample({
  title: 'Metoda Newtona',
  fields: {
    coefficients: defineRealListField({
      label: 'Współczynniki wielomianu od najwyższej potęgi',
      default: [2, 0, 1, -2],
      min: -99,
      max: 99,
      minLength: 2,
      maxLength: 6,
      random: random => [random.integer(1, 3), ...random.integers(3, -6, 6)],
    }),
    start: defineRealField({
      label: 'Punkt startowy x_{0}',
      default: 2,
      min: -100,
      max: 100,
      random: random => random.integer(-8, 8) / 2,
    }),
    epsilon: defineRealField({
      label: 'Dokładność ε',
      default: 0.000001,
      min: 0.000001,
      max: 1,
      random: false,
    }),
    maxIterations: defineIntegerField({
      label: 'Limit iteracji N',
      default: 20,
      min: 1,
      max: 100,
      random: false,
    }),
  },
  presets: {
    Cykl: {coefficients: [1, 0, -5, 0], start: 1},
    'Daleki skok': {coefficients: [1, 0, -5, 0], start: 1.2},
    'Styczna pozioma': {coefficients: [1, 0, -2], start: 0},
    'Pierwiastek podwójny': {coefficients: [1, 0, 0], start: 1},
  },
  pseudocode: [
    'dla k = 1, 2, …, N wykonuj',
    '  y ← f(x)',
    '  jeżeli y = 0 to zwróć x',
    '  p ← f′(x)',
    '  jeżeli p = 0 to zwróć brak',
    '  h ← y / p',
    '  x ← x − h',
    '  jeżeli |h| ≤ ε to zwróć x',
    'zwróć brak',
  ],
  *run({coefficients, start, epsilon, maxIterations}): Steps<State> {
    const viewport = chooseViewport(computeTangent(coefficients, start));
    let state: State = {viewport, x: start, index: 0};
    while (state.index < maxIterations) {
      const tangent = computeTangent(coefficients, state.x);
      const {value, slope, nextX} = tangent;
      if (value === 0) {
        yield {
          state: {...state, outcome: 'success'},
          line: [2, 3],
          message: `W punkcie ${formatApproximation(state)} obliczona wartość funkcji to 0, więc to nasz wynik.`,
        };
        return;
      }
      const nextViewport = chooseViewport(tangent, state.viewport);
      const isRescaled = state.index > 0 && nextViewport !== state.viewport;
      state.viewport = nextViewport;
      yield {
        state,
        line: [2, 4],
        message: `${isRescaled ? 'Dopasowujemy widok. ' : ''}W punkcie ${formatApproximation(state)} funkcja ma wartość ${formatValue(value)}, a jej pochodna wynosi ${formatValue(slope)}.`,
        counters: {Iteracje: state.index},
      };
      if (!isTangentPlottable(tangent)) {
        yield {
          state: {...state, outcome: 'failure'},
          line: slope === 0 ? 5 : 6,
          message:
            slope === 0
              ? 'Pochodna wynosi 0, więc styczna jest pozioma i nie przecina osi. Wybierz inny punkt startowy.'
              : 'Styczna jest prawie pozioma i przecina oś ponad miliard jednostek od zera. Tak daleko wykres nie sięga, więc wybierz inny punkt startowy.',
        };
        return;
      }
      const step = value / slope;
      const nextState = {...state, x: nextX, index: state.index + 1};
      yield {
        state: {...state, nextX},
        line: [6, 7],
        message: `Krok wynosi h = ${formatValue(step)}, więc styczna przecina oś w punkcie ${formatApproximation(nextState)}.`,
        counters: {Iteracje: nextState.index},
      };
      state = nextState;
      if (Math.abs(step) <= epsilon) {
        yield {
          state: {...state, outcome: 'success'},
          line: 8,
          message: `Długość kroku nie przekracza ε = ${formatDecimal(epsilon)}. Wynikiem jest ${formatApproximation(state)}.`,
        };
        return;
      }
    }
    yield {
      state: {...state, outcome: 'failure'},
      line: 9,
      message: `Wyczerpaliśmy limit N = ${maxIterations}, a krok nadal jest dłuższy niż ε. Zmień punkt startowy albo zwiększ limit.`,
    };
  },
  draw: (state, {input}) => drawState(state, input.coefficients),
  legend: {
    primary: 'przybliżenie',
    warning: 'styczna',
    success: 'wynik',
    danger: 'brak wyniku',
  },
  programs: {
    parseInput(text) {
      const numbers = readNumbers(text);
      const [start, epsilon] = numbers.slice(-2);
      return {
        coefficients: numbers.slice(1, -2),
        start,
        epsilon,
        maxIterations: 100,
      };
    },
    formatOutput: ({x, outcome}) =>
      outcome === 'success' ? x.toFixed(10) : 'BRAK',
  },
});
