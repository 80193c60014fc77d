import {formatLines} from '@cases';
import {createPlane, drawPlane, overlay, type Point} from '@kit';
import {
  defineExample,
  definePointsField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_ENDPOINTS,
  getExtents,
  traceLine,
  type TracedPixel,
} from './algorithm';

interface State {
  pixels: Point[];
  currentPixel?: Point;
}

const plane = createPlane({x: [0, 10], y: [0, 7], grid: 'cells'});

function createInput([ax, ay, bx, by]: number[]): {endpoints: Point[]} {
  return {
    endpoints: [
      {x: ax, y: ay},
      {x: bx, y: by},
    ],
  };
}

function formatPixel({x, y}: Point): string {
  return `(${x}, ${y})`;
}

function describeChoice(decision: number): string {
  if (decision === 0) {
    return 'Wartość d = 0 oznacza remis, przy którym idziemy prosto';
  }
  return decision > 0
    ? `Wartość d = ${decision} jest dodatnia, więc idziemy na ukos`
    : `Wartość d = ${formatDecimal(decision)} jest ujemna, więc idziemy prosto`;
}

function describeStep(previous: TracedPixel, current: TracedPixel): string {
  return `${describeChoice(previous.decision)}. Zapalamy ${formatPixel(current)} i mamy d = ${formatDecimal(current.decision)}.`;
}

export default defineExample({
  title: 'Algorytm Bresenhama',
  fields: {
    endpoints: definePointsField({
      label: 'Końce A i B',
      default: SAMPLE_ENDPOINTS,
      x: [0, 10],
      y: [0, 7],
      minCount: 2,
      maxCount: 2,
    }),
  },
  presets: {
    'W przeciwną stronę': createInput([8, 3, 0, 0]),
    Stromy: createInput([6, 0, 3, 7]),
    'Prawie poziomy': createInput([0, 4, 10, 3]),
    Przekątna: createInput([2, 1, 7, 6]),
  },
  pseudocode: [
    'P ← A, d ← 2m − n, zapal(P)',
    'dla i = 1, 2, …, n wykonuj',
    '  jeżeli d > 0 to',
    '    P ← P + ukos, d ← d + 2(m − n)',
    '  w przeciwnym razie',
    '    P ← P + prosto, d ← d + 2m',
    '  zapal(P)',
  ],
  *run({endpoints: [a, b]}): Steps<State> {
    const {n, m} = getExtents(a, b);
    const pixels = traceLine(a, b);
    let diagonalCount = 0;
    yield {
      state: {pixels: [a], currentPixel: a},
      line: 1,
      message: `Zapalamy A = ${formatPixel(a)}. Mamy n = ${n} i m = ${m}, więc zaczynamy od d = ${formatDecimal(pixels[0].decision)}.`,
      counters: {Prosto: 0, 'Na ukos': 0},
    };
    for (let i = 1; i <= n; i++) {
      const isDiagonal = pixels[i - 1].decision > 0;
      if (isDiagonal) {
        diagonalCount++;
      }
      yield {
        state: {pixels: pixels.slice(0, i + 1), currentPixel: pixels[i]},
        line: isDiagonal ? [3, 4, 7] : [5, 6, 7],
        message: describeStep(pixels[i - 1], pixels[i]),
        counters: {Prosto: i - diagonalCount, 'Na ukos': diagonalCount},
      };
    }
    yield {
      state: {pixels},
      line: 2,
      message: `Jesteśmy w B = ${formatPixel(b)}. Odcinek ma ${formatCount(pixels.length, 'piksel', 'piksele', 'pikseli')}.`,
    };
  },
  draw({pixels, currentPixel}, stage) {
    const [a, b] = stage.input.endpoints;
    return overlay(
      drawPlane(plane, [
        {cells: currentPixel ? pixels.slice(0, -1) : pixels, tone: 'success'},
        currentPixel && {
          cells: [currentPixel],
          tone: 'primary',
          strokeWidth: 2.5,
        },
        {segment: [a, b], strokeWidth: 1.5},
        {points: [a, b], labels: ['A', 'B'], radius: 5},
      ]),
      stage.editPoints('endpoints', plane.toDrawing),
    );
  },
  legend: {primary: 'bieżący piksel P', success: 'zapalone piksele'},
  hint: 'Przeciągnij koniec A lub B na inny piksel.',
  afterTap: 'finish',
  programs: {
    parseInput(text) {
      const [segmentCount, ...coordinates] = readNumbers(text);
      return segmentCount === 1 ? createInput(coordinates) : null;
    },
    formatOutput: ({pixels}) =>
      formatLines([pixels.length, ...pixels.map(({x, y}) => [x, y])]),
  },
});
