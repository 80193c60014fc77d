import {
  drawLine,
  drawRect,
  drawTable,
  overlay,
  stackVertically,
  type CellTone,
  type Drawing,
  type Tone,
} from '@kit';
import {
  defineExample,
  defineIntegerField,
  readNumbers,
  type Steps,
} from '@player';
import {euclid} from './algorithm';

const MAX_BAR_WIDTH = 300;
const BAR_HEIGHT = 20;
const MAX_TICK_COUNT = 50;
const VISIBLE_ROW_COUNT = 5;

/** `remainder` is null until `a` is divided by `b`. */
type Row = [a: number, b: number, remainder: number | null];

function drawBar(x: number, width: number, tone: Tone): Drawing {
  return drawRect({x, y: 0, width, height: BAR_HEIGHT}, {tone, radius: 0});
}

function drawDivision([a, b, remainder]: Row): Drawing {
  const scale = MAX_BAR_WIDTH / Math.max(a, b, 1);
  const dividend = [drawBar(0, a * scale, b === 0 ? 'success' : 'primary')];
  if (remainder !== null && a / b <= MAX_TICK_COUNT) {
    for (let multiple = b; multiple < a; multiple += b) {
      const x = multiple * scale;
      dividend.push(drawLine({x, y: 0}, {x, y: BAR_HEIGHT}, {tone: 'primary'}));
    }
  }
  if (remainder) {
    dividend.push(
      drawBar((a - remainder) * scale, remainder * scale, 'warning'),
    );
  }
  return stackVertically([overlay(dividend), drawBar(0, b * scale, 'accent')], {
    gap: 6,
    align: 'start',
  });
}

function drawState(rows: Row[]): Drawing {
  const visibleRows = rows.slice(-VISIBLE_ROW_COUNT);
  const current = rows[rows.length - 1];
  const [, b, remainder] = current;
  const tones: CellTone[] =
    b === 0
      ? ['success']
      : ['primary', 'accent', remainder !== null && 'warning'];
  return stackVertically([
    drawDivision(current),
    drawTable(visibleRows, {
      headers: ['dzielna a', 'dzielnik b', 'reszta r'],
      tones: (row, column) => row === visibleRows.length - 1 && tones[column],
    }),
  ]);
}

export default defineExample({
  title: 'Algorytm Euklidesa',
  fields: {
    a: defineIntegerField({label: 'Liczba a', default: 96, min: 0, max: 1e9}),
    b: defineIntegerField({label: 'Liczba b', default: 42, min: 0, max: 1e9}),
  },
  presets: {
    'Liczby Fibonacciego': {a: 89, b: 55},
    'Mniejsza najpierw': {a: 42, b: 96},
  },
  random(random) {
    const factor = random.integer(2, 12);
    return {
      a: factor * random.integer(20, 40),
      b: factor * random.integer(5, 19),
    };
  },
  pseudocode: [
    'dopóki b ≠ 0 wykonuj',
    '  r ← a mod b',
    '  a ← b',
    '  b ← r',
    'zwróć a',
  ],
  *run(input): Steps<Row[]> {
    const state: Row[] = [[input.a, input.b, null]];
    const goal = `NWD(${input.a}, ${input.b})`;
    yield {
      state,
      line: 1,
      message: `Szukamy ${goal}.`,
      counters: {Dzielenia: 0},
    };
    for (const {a, b, quotient, remainder} of euclid(input.a, input.b)) {
      state[state.length - 1] = [a, b, remainder];
      yield {
        state,
        line: 2,
        message: `${a} = ${quotient} · ${b} + ${remainder}, więc reszta wynosi ${remainder}.`,
        counters: {Dzielenia: state.length},
      };
      state.push([b, remainder, null]);
      yield {
        state,
        line: [3, 4],
        message: `Przechodzimy do pary (${b}, ${remainder}), która ma te same wspólne dzielniki.`,
      };
    }
    const [gcd] = state[state.length - 1];
    yield {state, line: 5, message: `Teraz b = 0, więc ${goal} = ${gcd}.`};
  },
  draw: drawState,
  programs: {
    parseInput(text) {
      const [a, b] = readNumbers(text);
      return {a, b};
    },
    formatOutput(rows) {
      const [gcd] = rows[rows.length - 1];
      return `${gcd}\n${gcd}`;
    },
  },
});
