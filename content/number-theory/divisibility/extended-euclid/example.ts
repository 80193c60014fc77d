import {drawGrid, type Drawing, type Tone} from '@kit';
import {
  defineExample,
  defineIntegerField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {traceExtendedEuclid, type Row} from './algorithm';

const MAX_VALUE = 9999;
const VISIBLE_ROW_COUNT = 6;
const QUOTIENT_COLUMN = 0;
const VARIABLE_NAMES = ['u', 'v', 'w'];
const VARIABLE_TONES: Tone[] = ['primary', 'accent', 'warning'];

interface State {
  rows: Row[];
  /** The index of row `u`; rows `v` and `w` follow it. */
  previousIndex: number;
  isFinished: boolean;
}

function formatFactor(value: number): string {
  return value < 0 ? `(${formatDecimal(value)})` : formatDecimal(value);
}

function describeSubtraction(previous: Row, current: Row, next: Row): string {
  const formatColumn = (column: 'remainder' | 'x' | 'y') =>
    `${formatDecimal(previous[column])} − ${next.quotient} · ${formatFactor(current[column])} = ${formatDecimal(next[column])}`;
  return `Nowy wiersz to r = ${formatColumn('remainder')}, x = ${formatColumn('x')}, y = ${formatColumn('y')}.`;
}

function drawState({rows, previousIndex, isFinished}: State): Drawing {
  const firstIndex = Math.max(0, rows.length - VISIBLE_ROW_COUNT);
  const visibleRows = rows.slice(firstIndex);
  const previousRow = previousIndex - firstIndex;
  return drawGrid(
    visibleRows.map(({quotient, remainder, x, y}) => [
      quotient,
      remainder,
      x,
      y,
    ]),
    {
      columnHeaders: ['iloraz q', 'reszta r', 'x', 'y'],
      rowHeaders: visibleRows.map(
        (_, row) => VARIABLE_NAMES[row - previousRow] ?? '',
      ),
      tones(row, column) {
        if (column === QUOTIENT_COLUMN) {
          return null;
        }
        return isFinished
          ? row === previousRow && 'success'
          : VARIABLE_TONES[row - previousRow];
      },
      cellWidth: 68,
      cellHeight: 32,
    },
  );
}

export default defineExample({
  title: 'Rozszerzony algorytm Euklidesa',
  fields: {
    a: defineIntegerField({
      label: 'Liczba a',
      default: 26,
      min: 0,
      max: MAX_VALUE,
    }),
    b: defineIntegerField({
      label: 'Liczba b',
      default: 7,
      min: 0,
      max: MAX_VALUE,
    }),
  },
  presets: {
    'NWD większy od 1': {a: 141, b: 39},
    'Liczby Fibonacciego': {a: 89, b: 55},
    'Jedna dzieli drugą': {a: 12, b: 36},
  },
  random: random => ({a: random.integer(100, 400), b: random.integer(20, 99)}),
  pseudocode: [
    'u ← (a, 1, 0)',
    'v ← (b, 0, 1)',
    'dopóki v.r ≠ 0 wykonuj',
    '  q ← u.r div v.r',
    '  w ← u − q · v',
    '  u ← v',
    '  v ← w',
    'zwróć u',
  ],
  *run({a, b}): Steps<State> {
    const rows = traceExtendedEuclid(a, b);
    const state = {rows: rows.slice(0, 2), previousIndex: 0, isFinished: false};
    yield {
      state,
      line: [1, 2],
      message: `Zaczynamy od dwóch wierszy, które spełniają równość r = ${a} · x + ${b} · y.`,
      counters: {Dzielenia: 0},
    };
    for (const next of rows.slice(2)) {
      const [previous, current] = state.rows.slice(-2);
      yield {
        state,
        line: 4,
        message: `Dzielimy ${previous.remainder} przez ${current.remainder} i dostajemy iloraz całkowity q = ${next.quotient}.`,
        counters: {Dzielenia: state.previousIndex + 1},
      };
      state.rows.push(next);
      yield {
        state,
        line: 5,
        message: describeSubtraction(previous, current, next),
      };
      state.previousIndex++;
      yield {
        state,
        line: [6, 7],
        message: `Dalej potrzebne są tylko wiersze z resztami ${current.remainder} i ${next.remainder}.`,
      };
    }
    state.isFinished = true;
    const {remainder: gcd, x, y} = rows[state.previousIndex];
    yield {
      state,
      line: 8,
      message: `W wierszu v reszta wynosi 0, więc NWD(${a}, ${b}) = ${gcd} = ${a} · ${formatFactor(x)} + ${b} · ${formatFactor(y)}.`,
    };
  },
  draw: drawState,
  legend: {
    primary: 'dzielna',
    accent: 'dzielnik',
    warning: 'nowy wiersz',
    success: 'wynik',
  },
  programs: {
    parseInput(text) {
      const [queryCount, a, b] = readNumbers(text);
      return queryCount === 1 ? {a, b} : null;
    },
    formatOutput({rows, previousIndex}) {
      const {remainder, x, y} = rows[previousIndex];
      const line = `${remainder} ${x} ${y}`;
      return `${line}\n${line}`;
    },
  },
});
