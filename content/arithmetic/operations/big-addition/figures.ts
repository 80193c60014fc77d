import {
  drawArrayRows,
  drawFlowchart,
  drawLine,
  overlay,
  type Drawing,
} from '@kit';

const A = '9704';
const B = '586';
const ROW_GAP = 8;

interface Column {
  /** The carry or borrow that enters the column. */
  carry: number;
  digit: number;
}

function parseDigits(text: string): number[] {
  return [...text].reverse().map(Number);
}

/** Yields the columns of `A + sign * B`, least significant first. */
function* computeColumns(sign: 1 | -1): Generator<Column> {
  const a = parseDigits(A);
  const b = parseDigits(B);
  let carry = 0;
  for (let index = 0; index < a.length || carry > 0; index++) {
    const total = (a[index] ?? 0) + sign * ((b[index] ?? 0) + carry);
    yield {carry, digit: (total + 10) % 10};
    carry = total < 0 || total > 9 ? 1 : 0;
  }
}

function drawColumns(
  sign: 1 | -1,
  carryLabel: string,
  resultLabel: string,
): Drawing {
  const columns = [...computeColumns(sign)].reverse();
  const rows = drawArrayRows(
    [
      {
        label: carryLabel,
        values: columns.map(({carry}) => carry),
        tones: index => (columns[index].carry > 0 ? 'warning' : 'muted'),
        indexes: columns.map((_, index) => columns.length - 1 - index),
      },
      {label: 'a', values: A, offset: columns.length - A.length},
      {label: 'b', values: B, offset: columns.length - B.length},
      {
        label: resultLabel,
        values: columns.map(({digit}) => digit),
        tone: 'success',
      },
    ],
    {rowGap: ROW_GAP, font: 'mono'},
  );
  const first = rows.getCellBox(3, 0);
  const last = rows.getCellBox(3, columns.length - 1);
  const y = first.y - ROW_GAP / 2;
  return overlay(rows, drawLine({x: first.x, y}, {x: last.x + last.width, y}));
}

export const storage = drawArrayRows(
  [
    {label: `a = ${A}`, values: parseDigits(A), indexes: true},
    {
      label: `b = ${B}`,
      values: parseDigits(B.padStart(A.length, '0')),
      tones: index => index >= B.length && {tone: 'muted', dashed: true},
      notes: ['jedności', 'dziesiątki', 'setki', 'tysiące'],
    },
  ],
  {cellWidth: 60},
);

export const flowchart = drawFlowchart([
  {input: 'a, b, n'},
  'p ← 0\ni ← 0',
  {
    while: 'i < n',
    do: ['s ← a[i] + b[i] + p\nc[i] ← s mod 10\np ← s div 10\ni ← i + 1'],
  },
  {if: 'p = 1', then: ['c[n] ← 1']},
  {output: 'c od końca'},
]);

export const addition = drawColumns(1, 'przeniesienie', 'a + b');

export const subtraction = drawColumns(-1, 'pożyczka', 'a − b');
