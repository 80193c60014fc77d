import {
  addTitle,
  drawArray,
  drawFlowchart,
  drawGrid,
  drawLabel,
  overlay,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';

/** The digits of 478 and 63, least significant first. */
const A = [8, 7, 4];
const B = [3, 6];
const PRODUCT_LENGTH = A.length + B.length;
const COLUMN_TONES: Tone[] = ['primary', 'warning', 'accent', 'info'];

interface Step {
  factors: [number, number];
  digits: number[];
  writtenIndexes: number[];
  carry: number;
}

function* multiplyBig(a: number[], b: number[]): Generator<Step> {
  const digits = new Array<number>(a.length + b.length).fill(0);
  for (let j = 0; j < b.length; j++) {
    let carry = 0;
    for (let i = 0; i < a.length; i++) {
      const column = digits[i + j] + a[i] * b[j] + carry;
      digits[i + j] = column % 10;
      carry = Math.floor(column / 10);
      const writtenIndexes = [i + j];
      if (i === a.length - 1) {
        digits[a.length + j] = carry;
        writtenIndexes.push(a.length + j);
      }
      yield {factors: [a[i], b[j]], digits: [...digits], writtenIndexes, carry};
    }
  }
}

function copyReversed<Item>(items: Item[]): Item[] {
  return [...items].reverse();
}

function drawProducts(): Drawing {
  const rows = B.map(bDigit => A.map(aDigit => aDigit * bDigit));
  const columnSums = COLUMN_TONES.map((_, column) =>
    rows.reduce((sum, row, j) => sum + (row[column - j] ?? 0), 0),
  );
  const grid = drawGrid(rows.map(copyReversed), {
    rowHeaders: B.map((digit, j) => `b[${j}] = ${digit}`),
    columnHeaders: A.map((digit, i) => `a[${i}] = ${digit}`).reverse(),
    tones: (j, column) => COLUMN_TONES[A.length - 1 - column + j],
    cellWidth: 64,
    cellHeight: 36,
  });
  const sums = drawArray(copyReversed(columnSums), {
    indexes: ['tysiące', 'setki', 'dziesiątki', 'jedności'],
    tones: copyReversed(COLUMN_TONES),
    cellWidth: 64,
  });
  return stackVertically([grid, addTitle(sums, 'sumy w kolumnach')], {gap: 18});
}

function drawTrace(): Drawing {
  const steps = [...multiplyBig(A, B)];
  const lastColumn = PRODUCT_LENGTH - 1;
  const grid = drawGrid(
    steps.map(({digits}) => copyReversed(digits)),
    {
      rowHeaders: steps.map(({factors}) => factors.join(' · ')),
      columnHeaders: steps[0].digits.map((_, index) => `c[${index}]`).reverse(),
      tones: (row, column) =>
        steps[row].writtenIndexes.includes(lastColumn - column) && 'primary',
      cellWidth: 40,
      cellHeight: 34,
    },
  );
  return overlay(
    grid,
    steps.map(({carry}, row) =>
      drawLabel(`p = ${carry}`, grid.getCellBox(row, lastColumn), 'right', {
        gap: 10,
      }),
    ),
  );
}

export const products = drawProducts();

export const flowchart = drawFlowchart([
  {input: 'a, n, b, m'},
  'c ← tablica n + m zer\nj ← 0',
  {
    while: 'j < m',
    do: [
      'p ← 0\ni ← 0',
      {
        while: 'i < n',
        do: [
          's ← c[i + j] + a[i] · b[j] + p\nc[i + j] ← s mod B\np ← s div B\ni ← i + 1',
        ],
      },
      'c[n + j] ← p\nj ← j + 1',
    ],
  },
  'usuń zera wiodące z c',
  {output: 'c od końca'},
]);

export const trace = drawTrace();
