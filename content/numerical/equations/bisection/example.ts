import {drawPlot, type Drawing, type Interval} from '@kit';
import {
  defineExample,
  defineRealField,
  defineRealListField,
  formatDecimal,
  InputError,
  readNumbers,
  type Steps,
} from '@player';
import {
  createPolynomial,
  getMidpoint,
  listBrackets,
  type Bracket,
  type RealFunction,
} from './algorithm';

const ITERATIONS_PER_ZOOM = 3;
const SAMPLE_COUNT = 60;

interface State {
  bracket: Bracket;
  /** The earlier bracket to which the plot is zoomed. */
  viewport: Bracket;
  midpoint?: number;
  root?: number;
}

function formatArgument(x: number): string {
  return formatDecimal(x, 7);
}

function formatValue(value: number): string {
  const [mantissa, exponent] = value.toExponential(2).split('e').map(Number);
  return exponent >= -3 && exponent < 6
    ? formatDecimal(value, 5)
    : `${formatDecimal(mantissa)} · 10^{${formatDecimal(exponent)}}`;
}

function validateBracket(f: RealFunction, {a, b}: Bracket): void {
  if (a >= b) {
    throw new InputError('Prawy koniec musi być większy od lewego.', 'b');
  }
  if (f(a) !== 0 && Math.sign(f(a)) === Math.sign(f(b))) {
    throw new InputError(
      `Wielomian jest ${f(a) < 0 ? 'ujemny' : 'dodatni'} na obu końcach przedziału. Wybierz końce, na których ma różne znaki.`,
    );
  }
}

function computeValueRange(f: RealFunction, [min, max]: Interval): Interval {
  const values = Array.from({length: SAMPLE_COUNT + 1}, (_, index) =>
    f(min + ((max - min) * index) / SAMPLE_COUNT),
  );
  const lowest = Math.min(0, ...values);
  const highest = Math.max(0, ...values);
  const margin = highest > lowest ? (highest - lowest) / 6 : 1;
  return [lowest - margin, highest + margin];
}

function drawState(
  {bracket: {a, b}, viewport, midpoint, root}: State,
  f: RealFunction,
): Drawing {
  const margin = (viewport.b - viewport.a) / 6;
  const xRange: Interval = [viewport.a - margin, viewport.b + margin];
  const yRange = computeValueRange(f, xRange);
  return drawPlot(
    {
      x: {
        range: xRange,
        ticks: [viewport.a, getMidpoint(viewport), viewport.b],
        format: formatArgument,
      },
      y: {range: yRange, ticks: [0]},
      height: 210,
    },
    [
      {
        rect: [
          [a, yRange[0]],
          [b, yRange[1]],
        ],
        tone: 'primary',
        stroke: 'none',
      },
      {fn: f, tone: 'neutral'},
      {
        points: [
          [a, f(a)],
          [b, f(b)],
        ],
        labels: ['a', 'b'],
        tone: 'primary',
      },
      midpoint !== undefined && {
        vertical: midpoint,
        tone: 'warning',
        dashed: true,
      },
      midpoint !== undefined && {
        point: [midpoint, f(midpoint)],
        label: 's',
        tone: 'warning',
      },
      root !== undefined && {point: [root, 0], tone: 'success'},
    ],
  );
}

export default defineExample({
  title: 'Metoda bisekcji',
  fields: {
    coefficients: defineRealListField({
      label: 'Współczynniki wielomianu od najwyższej potęgi',
      default: [1, 1, 0, -5],
      min: -99,
      max: 99,
      minLength: 2,
      maxLength: 6,
      random: random => [random.pick([-1, 1]), ...random.integers(3, -6, 6)],
    }),
    a: defineRealField({
      label: 'Lewy koniec a',
      default: 1,
      min: -100,
      max: 100,
      random: random => random.integer(-5, 0),
    }),
    b: defineRealField({
      label: 'Prawy koniec b',
      default: 2,
      min: -100,
      max: 100,
      random: random => random.integer(1, 5),
    }),
    epsilon: defineRealField({
      label: 'Dokładność ε',
      default: 0.02,
      min: 0.000001,
      max: 1,
      random: false,
    }),
  },
  presets: {
    'Trzy miejsca zerowe': {coefficients: [1, 0, -1, 0], a: -1.25, b: 1.5},
    'Funkcja malejąca': {coefficients: [-1, 0, 7], a: 0, b: 4},
    'Dokładne trafienie': {coefficients: [4, 0, -9], a: 0, b: 4},
  },
  pseudocode: [
    'z ← znak(f(a))',
    'dopóki b − a > 2 · ε wykonuj',
    '  s ← (a + b) / 2',
    '  y ← f(s)',
    '  jeżeli y = 0 to zwróć s',
    '  jeżeli znak(y) = z to a ← s',
    '  w przeciwnym razie b ← s',
    'zwróć (a + b) / 2',
  ],
  *run({coefficients, a, b, epsilon}): Steps<State> {
    const f = createPolynomial(coefficients);
    let bracket = {a, b};
    let viewport = bracket;
    validateBracket(f, bracket);
    const endpointRoot = [a, b].find(x => f(x) === 0);
    if (endpointRoot !== undefined) {
      yield {
        state: {bracket, viewport, root: endpointRoot},
        message: `Koniec przedziału, ${formatArgument(endpointRoot)}, sam jest miejscem zerowym, więc nie trzeba niczego dzielić.`,
      };
      return;
    }
    yield {
      state: {bracket, viewport},
      line: 1,
      message: `Na końcach mamy f(a) = ${formatValue(f(a))} oraz f(b) = ${formatValue(f(b))}. Znaki są różne, więc pomiędzy leży miejsce zerowe.`,
      counters: {Iteracje: 0, Długość: formatArgument(b - a)},
    };
    const halves = listBrackets(f, bracket, epsilon).slice(1);
    for (const [index, half] of halves.entries()) {
      const shouldZoom = index > 0 && index % ITERATIONS_PER_ZOOM === 0;
      if (shouldZoom) {
        viewport = bracket;
      }
      const midpoint = getMidpoint(bracket);
      yield {
        state: {bracket, viewport, midpoint},
        line: [3, 4],
        message: `${shouldZoom ? 'Powiększamy wykres. ' : ''}W środku s = ${formatArgument(midpoint)} funkcja ma wartość ${formatValue(f(midpoint))}.`,
      };
      bracket = half;
      const isRightHalf = half.a === midpoint;
      yield {
        state: {bracket, viewport},
        line: isRightHalf ? 6 : 7,
        message: `Wartość jest ${f(midpoint) < 0 ? 'ujemna' : 'dodatnia'}, tak jak na ${isRightHalf ? 'lewym' : 'prawym'} końcu. Zostaje przedział od ${formatArgument(half.a)} do ${formatArgument(half.b)}.`,
        counters: {
          Iteracje: index + 1,
          Długość: formatArgument(half.b - half.a),
        },
      };
    }
    const root = getMidpoint(bracket);
    const isExactRoot = bracket.b - bracket.a > 2 * epsilon;
    yield {
      state: {bracket, viewport, root},
      line: isExactRoot ? [3, 4, 5] : 8,
      message: isExactRoot
        ? `W środku s = ${formatArgument(root)} funkcja ma wartość 0. Trafiliśmy w miejsce zerowe.`
        : `Długość przedziału nie przekracza 2ε = ${formatArgument(2 * epsilon)}. Wynikiem jest jego środek: ${formatArgument(root)}.`,
      counters: {Iteracje: isExactRoot ? halves.length + 1 : halves.length},
    };
  },
  draw: (state, {input}) =>
    drawState(state, createPolynomial(input.coefficients)),
  legend: {primary: 'bieżący przedział', warning: 'środek', success: 'wynik'},
  programs: {
    parseInput(text) {
      const numbers = readNumbers(text);
      const [a, b, epsilon] = numbers.slice(-3);
      return {coefficients: numbers.slice(1, -3), a, b, epsilon};
    },
    formatOutput: ({root}) => root?.toFixed(10) ?? 'BRAK',
  },
});
