import {drawGrid, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {horner} from './algorithm';

/** A cell is null until its value is computed. */
type Row = [product: number | null, coefficient: number, value: number | null];

interface State {
  rows: Row[];
  /** Keyed by `row,column`. */
  tones: Record<string, CellTone>;
}

function formatOperand(value: number): string {
  return value < 0 ? `(${formatDecimal(value)})` : formatDecimal(value);
}

function drawState({rows, tones}: State): Drawing {
  return drawGrid(rows, {
    rowHeaders: rows.map((_, index) => `i = ${index}`),
    columnHeaders: ['w · x', 'a[i]', 'nowe w'],
    cellWidth: 90,
    cellHeight: 32,
    tones,
  });
}

export default defineExample({
  title: 'Schemat Hornera',
  fields: {
    coefficients: defineIntegerListField({
      label: 'Współczynniki od najwyższej potęgi',
      default: [2, -5, 0, 4, -7],
      min: -99,
      max: 99,
      maxLength: 7,
      random: random => [random.integer(1, 5), ...random.integers(4, -9, 9)],
    }),
    x: defineIntegerField({label: 'Punkt x', default: 3, min: -10, max: 10}),
  },
  presets: {
    'Pierwiastek wielomianu': {coefficients: [1, 0, -7, 6], x: -3},
    'Liczba dwójkowa 1101': {coefficients: [1, 1, 0, 1], x: 2},
  },
  pseudocode: [
    'w ← a[0]',
    'dla i = 1, 2, …, n wykonuj',
    '  w ← w · x + a[i]',
    'zwróć w',
  ],
  *run({coefficients, x}): Steps<State> {
    const steps = [...horner(coefficients, x)];
    const rows = steps.map(({coefficient}): Row => [null, coefficient, null]);
    for (const [index, {coefficient, product, value}] of steps.entries()) {
      if (product === null) {
        rows[index] = [null, coefficient, value];
        yield {
          state: {rows, tones: {'0,1': 'warning', '0,2': 'primary'}},
          line: 1,
          message: `Przepisujemy pierwszy współczynnik: w = ${formatDecimal(value)}.`,
          counters: {Mnożenia: 0, Dodawania: 0},
        };
        continue;
      }
      const previous = formatDecimal(steps[index - 1].value);
      rows[index] = [product, coefficient, null];
      yield {
        state: {
          rows,
          tones: {[`${index - 1},2`]: 'warning', [`${index},0`]: 'primary'},
        },
        line: 3,
        message: `Mnożymy dotychczasowy wynik przez x: ${previous} · ${formatOperand(x)} = ${formatDecimal(product)}.`,
        counters: {Mnożenia: index},
      };
      rows[index] = [product, coefficient, value];
      yield {
        state: {
          rows,
          tones: {
            [`${index},0`]: 'warning',
            [`${index},1`]: 'warning',
            [`${index},2`]: 'primary',
          },
        },
        line: 3,
        message: `Dodajemy współczynnik a[${index}]: ${formatDecimal(product)} + ${formatOperand(coefficient)} = ${formatDecimal(value)}.`,
        counters: {Dodawania: index},
      };
    }
    const degree = steps.length - 1;
    const {value} = steps[degree];
    const point = formatDecimal(x);
    yield {
      state: {rows, tones: {[`${degree},2`]: 'success'}},
      line: 4,
      message:
        value === 0
          ? `W(${point}) = 0, więc ${point} jest pierwiastkiem wielomianu.`
          : `Nie ma więcej współczynników: W(${point}) = ${formatDecimal(value)}.`,
    };
  },
  draw: drawState,
  legend: {warning: 'używana', primary: 'obliczona', success: 'wynik'},
  programs: {
    parseInput(text) {
      const numbers = readNumbers(text);
      return {
        coefficients: numbers.slice(1, -1),
        x: numbers[numbers.length - 1],
      };
    },
    formatOutput({rows}) {
      const values = rows.map(([, , value]) => value);
      const result = values[values.length - 1];
      return `${result}\n${result}\n${values.slice(0, -1).join(' ')}`;
    },
  },
});
