import {drawPlot, type Interval} from '@kit';
import {
  InputError,
  defineChoiceField,
  defineExample,
  defineIntegerField,
  defineRealField,
  defineRealListField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_INTEGRAL,
  evaluatePolynomial,
  integrateExactly,
  listSubintervals,
  listVertices,
  sumAreas,
  type Integral,
  type Rule,
  type Subinterval,
} from './algorithm';

interface State {
  completed: Subinterval[];
  current: Subinterval | null;
}

const MIN_INTERVAL_LENGTH = 0.25;
const RANGE_SAMPLE_COUNT = 100;

/** Covers the graph and the x axis, and is never empty. */
function computeValueRange(integral: Integral): Interval {
  const heights = listSubintervals(
    integral,
    'trapezoid',
    RANGE_SAMPLE_COUNT,
  ).flatMap(({startHeight, endHeight}) => [startHeight, endHeight]);
  return [1.1 * Math.min(0, ...heights), 1.1 * Math.max(1, ...heights)];
}

function formatValue(value: number): string {
  return formatDecimal(value, 4);
}

function describeSubinterval(
  {start, end, startHeight, endHeight, area}: Subinterval,
  rule: Rule,
): string {
  const range = `od ${formatValue(start)} do ${formatValue(end)}`;
  return rule === 'trapezoid'
    ? `Na brzegach paska ${range} funkcja ma wartości ${formatValue(startHeight)} i ${formatValue(endHeight)}. Trapez wnosi ${formatValue(area)}.`
    : `Dla paska ${range} bierzemy wartość funkcji ${formatValue(startHeight)}. Prostokąt wnosi ${formatValue(area)}.`;
}

const HEIGHT_FORMULAS: Record<Rule, string> = {
  left: 'f(x)',
  right: 'f(x + h)',
  midpoint: 'f(x + h / 2)',
  trapezoid: '(f(x) + f(x + h)) / 2',
};

export default defineExample({
  title: 'Prostokąty i trapezy',
  fields: {
    rule: defineChoiceField({
      label: 'Metoda',
      default: 'trapezoid',
      options: {
        trapezoid: 'Trapezy',
        midpoint: 'Środki',
        left: 'Lewe brzegi',
        right: 'Prawe brzegi',
      },
    }),
    coefficients: defineRealListField({
      label: 'Współczynniki wielomianu, od najwyższej potęgi',
      default: SAMPLE_INTEGRAL.coefficients,
      min: -20,
      max: 20,
      maxLength: 5,
      random: random => random.integers(4, -5, 5),
    }),
    a: defineRealField({
      label: 'Początek a',
      default: SAMPLE_INTEGRAL.a,
      min: -10,
      max: 10,
      random: random => random.integer(-2, 0),
    }),
    b: defineRealField({
      label: 'Koniec b',
      default: SAMPLE_INTEGRAL.b,
      min: -10,
      max: 10,
      random: random => random.integer(1, 3),
    }),
    n: defineIntegerField({
      label: 'Liczba pasków',
      default: 4,
      min: 1,
      max: 40,
      random: false,
    }),
  },
  presets: {
    'Szesnaście pasków': {n: 16},
    'Wykres pod osią': {coefficients: [1, 0, -4, 0], a: -2, b: 2, n: 8},
    'Funkcja liniowa': {coefficients: [2, 1], a: 0, b: 3, n: 3},
  },
  pseudocode: ({rule}) => [
    'h ← (b − a) / n',
    's ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  x ← a + i · h',
    `  s ← s + h · ${HEIGHT_FORMULAS[rule]}`,
    'zwróć s',
  ],
  *run(input): Steps<State> {
    const {rule, a, b, n} = input;
    if (b - a < MIN_INTERVAL_LENGTH) {
      throw new InputError(
        `Koniec przedziału musi być większy od początku co najmniej o ${formatDecimal(MIN_INTERVAL_LENGTH)}.`,
        'b',
      );
    }
    yield {
      state: {completed: [], current: null},
      line: [1, 2],
      message: `Przedział od ${formatValue(a)} do ${formatValue(b)} to ${formatCount(n, 'pasek', 'paski', 'pasków')} o szerokości ${formatValue((b - a) / n)}.`,
      counters: {Paski: 0, 'Suma s': 0},
    };
    const subintervals = listSubintervals(input, rule, n);
    let sum = 0;
    for (const [index, current] of subintervals.entries()) {
      sum += current.area;
      yield {
        state: {completed: subintervals.slice(0, index), current},
        line: [4, 5],
        message: describeSubinterval(current, rule),
        counters: {Paski: index + 1, 'Suma s': formatValue(sum)},
      };
    }
    const exact = integrateExactly(input);
    yield {
      state: {completed: subintervals, current: null},
      line: 6,
      message: `Przybliżenie to ${formatValue(sum)}, a dokładna całka ${formatValue(exact)}. Błąd wynosi ${formatValue(Math.abs(sum - exact))}.`,
    };
  },
  draw: ({completed, current}, {input}) =>
    drawPlot(
      {
        x: {range: [input.a, input.b]},
        y: {range: computeValueRange(input)},
        height: 220,
      },
      [
        {
          polygons: completed.map(listVertices),
          tone: 'success',
          strokeWidth: 1,
        },
        current && {polygon: listVertices(current), tone: 'primary'},
        {
          fn: x => evaluatePolynomial(input.coefficients, x),
          tone: 'neutral',
          stroke: 'text',
        },
      ],
    ),
  legend: {primary: 'bieżący pasek', success: 'dodane paski'},
  programs: {
    parseInput(text) {
      const [degree, ...values] = readNumbers(text);
      const [a, b, n] = values.slice(degree + 1);
      return {coefficients: values.slice(0, degree + 1), a, b, n};
    },
    formatOutput({completed}, input) {
      const midpointSum = sumAreas(
        listSubintervals(input, 'midpoint', input.n),
      );
      return `${midpointSum.toFixed(6)}\n${sumAreas(completed).toFixed(6)}`;
    },
  },
});
