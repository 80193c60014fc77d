import {
  InputError,
  defineExample,
  defineIntegerField,
  readNumbers,
  type Steps,
} from '@player';
import {fillPascalTriangle, type Triangle} from './algorithm';
import {drawTriangle, type TriangleTones} from './drawing';

const LAYOUT = {cellWidth: 30, cellHeight: 26, gap: 2};

interface State {
  rows: Triangle;
  tones: TriangleTones;
}

export default defineExample({
  title: 'Trójkąt Pascala',
  fields: {
    n: defineIntegerField({label: 'Wiersz n', default: 6, min: 0, max: 9}),
    k: defineIntegerField({label: 'Pozycja k', default: 3, min: 0, max: 9}),
  },
  presets: {
    'Pary z pięciu osób': {n: 5, k: 2},
    'Największy trójkąt': {n: 9, k: 4},
  },
  random(random) {
    const n = random.integer(3, 9);
    return {n, k: random.integer(1, n - 1)};
  },
  pseudocode: [
    'dla i = 0, 1, …, n wykonuj',
    '  T[i][0] ← 1',
    '  T[i][i] ← 1',
    '  dla j = 1, …, i − 1 wykonuj',
    '    lewa ← T[i − 1][j − 1]',
    '    prawa ← T[i − 1][j]',
    '    T[i][j] ← lewa + prawa',
    'zwróć T[n][k]',
  ],
  *run({n, k}): Steps<State> {
    if (k > n) {
      throw new InputError(
        `Wiersz ${n} kończy się na pozycji ${n}. Zmniejsz k albo zwiększ n.`,
        'k',
      );
    }
    const state: State = {rows: [], tones: {}};
    let additionCount = 0;
    for (const step of fillPascalTriangle(n)) {
      const {rows, row} = step;
      state.rows = rows;
      if (step.type === 'edges') {
        state.tones = {[`${row},0`]: 'primary', [`${row},${row}`]: 'primary'};
        yield {
          state,
          line: [2, 3],
          message:
            row === 0
              ? 'Wiersz 0 to sama jedynka: zbiór pusty ma jeden podzbiór.'
              : `Na obu końcach wiersza ${row} wpisujemy jedynki.`,
          counters: {Dodawania: additionCount},
        };
        continue;
      }
      const {column} = step;
      const [left, right] = rows[row - 1].slice(column - 1);
      additionCount++;
      state.tones = {
        [`${row - 1},${column - 1}`]: 'warning',
        [`${row - 1},${column}`]: 'warning',
        [`${row},${column}`]: 'primary',
      };
      yield {
        state,
        line: [5, 6, 7],
        message: `W wierszu ${row} na pozycji ${column} wpisujemy ${left} + ${right} = ${rows[row][column]}.`,
        counters: {Dodawania: additionCount},
      };
    }
    state.tones = {[`${n},${k}`]: 'success'};
    yield {
      state,
      line: 8,
      message: `Odczytujemy wynik: symbol „${n} po ${k}” jest równy ${state.rows[n][k]}.`,
    };
  },
  draw: ({rows, tones}) => drawTriangle(rows, tones, LAYOUT),
  legend: {warning: 'składniki', primary: 'nowa liczba', success: 'wynik'},
  programs: {
    parseInput(text) {
      const [n, k] = readNumbers(text);
      return k > n ? null : {n, k};
    },
    formatOutput: ({rows}, {n, k}) => `${rows[n][k]}\n${rows[n].join(' ')}`,
  },
});
