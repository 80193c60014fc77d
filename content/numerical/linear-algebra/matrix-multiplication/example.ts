import {
  drawLabel,
  drawMatrix,
  overlay,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineMatrixField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  ORDERS,
  RECIPES,
  createEmptyProduct,
  generateTerms,
  type Matrix,
  type Term,
} from './algorithm';

const LIMITS = {min: -30, max: 30, maxRows: 4, maxColumns: 4};
const LEFT_CELL_WIDTH = 32;
const RIGHT_CELL_WIDTH = 44;
const CELL_HEIGHT = 30;
const MATRIX_GAP = 14;

interface State {
  product: Term['product'];
  term?: Term;
}

function formatFactor(value: number): string {
  return value < 0 ? `(${formatDecimal(value)})` : formatDecimal(value);
}

function describeTerm(a: Matrix, b: Matrix, term: Term): string {
  const {i, j, k, sum, isLast} = term;
  const factors = `${formatFactor(a[i][k])} · ${formatFactor(b[k][j])}`;
  const addition = `Wiersz ${i} razy kolumna ${j}: dodajemy ${factors}.`;
  return isLast
    ? `${addition} To ostatni składnik, więc c_{${i}${j}} = ${formatDecimal(sum)}.`
    : `${addition} Suma wynosi na razie ${formatDecimal(sum)}.`;
}

function getFactorTone(index: number, term: Term): CellTone {
  return index === term.k ? {tone: 'primary', solid: true} : 'primary';
}

/** Each entry of C lies right of its row of A and below its column of B. */
function drawScheme(a: Matrix, b: Matrix, {product, term}: State): Drawing {
  const left = drawMatrix(a, {
    origin: {x: -b.length * LEFT_CELL_WIDTH - MATRIX_GAP, y: 0},
    cellWidth: LEFT_CELL_WIDTH,
    cellHeight: CELL_HEIGHT,
    tones: (row, column) => row === term?.i && getFactorTone(column, term),
  });
  const top = drawMatrix(b, {
    origin: {x: 0, y: -b.length * CELL_HEIGHT - MATRIX_GAP},
    cellWidth: RIGHT_CELL_WIDTH,
    cellHeight: CELL_HEIGHT,
    tones: (row, column) => column === term?.j && getFactorTone(row, term),
  });
  const result = drawMatrix(product, {
    cellWidth: RIGHT_CELL_WIDTH,
    cellHeight: CELL_HEIGHT,
    tones(row, column) {
      if (row === term?.i && column === term.j && !term.isLast) {
        return 'warning';
      }
      return product[row][column] !== null && 'success';
    },
  });
  return overlay(
    left,
    top,
    result,
    drawLabel('A', left.bounds, 'bottom'),
    drawLabel('B', top.bounds, 'left'),
    drawLabel('C = AB', result.bounds, 'bottom'),
  );
}

export default defineExample({
  title: 'Mnożenie macierzy',
  fields: {
    a: defineMatrixField({label: 'Macierz A', default: ORDERS, ...LIMITS}),
    b: defineMatrixField({label: 'Macierz B', default: RECIPES, ...LIMITS}),
  },
  presets: {
    'Odwrotna kolejność': {a: RECIPES, b: ORDERS},
    'Kolumna razy wiersz': {a: [[1], [2], [3]], b: [[4, 5, 6]]},
    'Zerowy iloczyn': {
      a: [
        [1, 2],
        [2, 4],
      ],
      b: [
        [2, -6],
        [-1, 3],
      ],
    },
  },
  pseudocode: [
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  dla j = 0, 1, …, p − 1 wykonuj',
    '    s ← 0',
    '    dla k = 0, 1, …, m − 1 wykonuj',
    '      s ← s + a[i][k] · b[k][j]',
    '    c[i][j] ← s',
    'zwróć c',
  ],
  *run({a, b}): Steps<State> {
    if (a[0].length !== b.length) {
      throw new InputError(
        `Liczba kolumn macierzy A (${a[0].length}) musi być równa liczbie wierszy macierzy B (${b.length}).`,
        'b',
      );
    }
    const [n, m, p] = [a.length, b.length, b[0].length];
    let product = createEmptyProduct(a, b);
    let multiplicationCount = 0;
    yield {
      state: {product},
      line: 1,
      message: `Mnożymy macierz ${n} × ${m} przez macierz ${m} × ${p}, więc wynik ma wymiary ${n} × ${p}. Wiersze i kolumny numerujemy od zera.`,
      counters: {Mnożenia: multiplicationCount},
    };
    for (const term of generateTerms(a, b)) {
      product = term.product;
      multiplicationCount++;
      yield {
        state: {product, term},
        line: term.isLast ? [5, 6] : 5,
        message: describeTerm(a, b, term),
        counters: {Mnożenia: multiplicationCount},
      };
    }
    const cost = formatCount(
      multiplicationCount,
      'mnożenie',
      'mnożenia',
      'mnożeń',
    );
    yield {
      state: {product},
      line: 7,
      message: `Iloczyn jest gotowy. Kosztował ${n} · ${m} · ${p} = ${cost}.`,
    };
  },
  draw: (state, {input}) => drawScheme(input.a, input.b, state),
  legend: {
    primary: 'mnożony wiersz i kolumna',
    warning: 'suma częściowa',
    success: 'gotowy element',
  },
  programs: {
    parseInput(text) {
      const [n, m, p, ...values] = readNumbers(text);
      const a = Array.from({length: n}, () => values.splice(0, m));
      const b = Array.from({length: m}, () => values.splice(0, p));
      return {a, b};
    },
    formatOutput: ({product}) => product.map(row => row.join(' ')).join('\n'),
  },
});
