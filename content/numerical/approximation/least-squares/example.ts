import {createPlane, drawPlane, overlay, type Mark, type Point} from '@kit';
import {
  InputError,
  defineExample,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_POINTS,
  computeSquaredError,
  evaluateLine,
  fitLeastSquares,
  type Line,
} from './algorithm';

interface State {
  centroid: Point;
  current: Point | null;
  line: Line | null;
}

const plane = createPlane({x: [0, 10], y: [0, 8]});

function formatValue(value: number): string {
  return formatDecimal(value, 3);
}

function describeProduct(product: number): string {
  if (product === 0) {
    return 'Ich iloczyn to 0, więc S_{xy} się nie zmienia.';
  }
  const direction = product > 0 ? 'rosnącą' : 'malejącą';
  return `Iloczyn ${formatValue(product)} przemawia za prostą ${direction}.`;
}

function createFitMarks(points: Point[], line: Line): Mark[] {
  return [
    ...points.map((point): Mark => ({
      segment: [point, [point.x, evaluateLine(line, point.x)]],
      tone: 'warning',
      strokeWidth: 2,
    })),
    {fn: x => evaluateLine(line, x), tone: 'success', strokeWidth: 2},
  ];
}

export default defineExample({
  title: 'Dopasowanie prostej',
  fields: {
    points: definePointsField({
      label: 'Pomiary',
      default: SAMPLE_POINTS,
      x: plane.x,
      y: plane.y,
      minCount: 2,
      maxCount: 12,
    }),
  },
  presets: {
    'Pomiar odstający': {points: [...SAMPLE_POINTS.slice(0, -1), {x: 9, y: 0}]},
    'Punkty na paraboli': {
      points: [1, 3, 5, 7, 9].map(x => ({x, y: (x - 5) ** 2 / 2})),
    },
  },
  hint: 'Przeciągnij pomiar i obserwuj prostą. Dotknięcie dodaje pomiar albo go usuwa.',
  afterTap: 'finish',
  pseudocode: [
    'mx ← średnia(x)',
    'my ← średnia(y)',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  u ← x[i] − mx',
    '  v ← y[i] − my',
    '  S_{xx} ← S_{xx} + u · u',
    '  S_{xy} ← S_{xy} + u · v',
    'a ← S_{xy} / S_{xx}',
    'zwróć a, my − a · mx',
  ],
  *run({points}): Steps<State> {
    if (points.every(({x}) => x === points[0].x)) {
      throw new InputError(
        `Wszystkie pomiary mają x = ${points[0].x}, więc nie da się wyznaczyć nachylenia.`,
        'points',
      );
    }
    const {centroid, steps, line} = fitLeastSquares(points);
    yield {
      state: {centroid, current: null, line: null},
      line: [1, 2],
      message: `Prosta przejdzie przez środek ciężkości (${formatValue(centroid.x)}; ${formatValue(centroid.y)}). Obie sumy zaczynamy od zera.`,
      counters: {'Suma u²': 0, 'Suma u · v': 0},
    };
    for (const [index, {u, v, sumXx, sumXy}] of steps.entries()) {
      const current = points[index];
      yield {
        state: {centroid, current, line: null},
        line: [4, 5, 6, 7],
        message: `Punkt (${current.x}; ${current.y}) ma odchylenia u = ${formatValue(u)} i v = ${formatValue(v)}. ${describeProduct(u * v)}`,
        counters: {
          'Suma u²': formatValue(sumXx),
          'Suma u · v': formatValue(sumXy),
        },
      };
    }
    const {sumXx, sumXy} = steps[steps.length - 1];
    const error = computeSquaredError(points, line);
    yield {
      state: {centroid, current: null, line},
      line: [8, 9],
      message: `Nachylenie to a = ${formatValue(sumXy)} / ${formatValue(sumXx)} = ${formatValue(line.slope)}, a wyraz wolny b = ${formatValue(line.intercept)}. Suma kwadratów reszt wynosi ${formatValue(error)}.`,
    };
  },
  draw({centroid, current, line}, stage) {
    const {points} = stage.input;
    return overlay(
      drawPlane(plane, [
        current && {rect: [centroid, current], tone: 'primary'},
        ...(line ? createFitMarks(points, line) : []),
        {point: centroid, tone: 'accent', hollow: true, radius: 6},
        {points},
        current && {point: current, tone: 'primary', radius: 5},
      ]),
      stage.editPoints('points', plane.toDrawing),
    );
  },
  legend: {
    accent: 'środek ciężkości',
    primary: 'odchylenia',
    success: 'prosta',
    warning: 'reszty',
  },
  programs: {
    parseInput(text) {
      const [n, ...values] = readNumbers(text);
      return {
        points: Array.from({length: n}, (_, i) => ({
          x: values[2 * i],
          y: values[2 * i + 1],
        })),
      };
    },
    formatOutput({line}, {points}) {
      if (line === null) {
        return 'BRAK';
      }
      const error = computeSquaredError(points, line);
      return `${line.slope.toFixed(6)} ${line.intercept.toFixed(6)}\n${error.toFixed(6)}`;
    },
  },
});
