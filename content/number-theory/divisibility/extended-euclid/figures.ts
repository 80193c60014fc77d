import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawTable,
  formatCellValue,
  type Drawing,
} from '@kit';
import {traceExtendedEuclid} from './algorithm';

const A = 26;
const B = 7;
const QUOTIENT_COLUMN = 0;

interface Call {
  a: number;
  b: number;
  x: number;
  y: number;
}

/** Returns each call's arguments and coefficients, the outermost first. */
function traceCalls(a: number, b: number): Call[] {
  if (b === 0) {
    return [{a, b, x: 1, y: 0}];
  }
  const innerCalls = traceCalls(b, a % b);
  const {x, y} = innerCalls[0];
  return [{a, b, x: y, y: x - Math.floor(a / b) * y}, ...innerCalls];
}

function formatSum(first: number, second: number): string {
  const operator = second < 0 ? '−' : '+';
  return `${formatCellValue(first)} ${operator} ${Math.abs(second)}`;
}

function drawTrace(): Drawing {
  const rows = traceExtendedEuclid(A, B);
  const table = drawTable(
    rows.map(({quotient, remainder, x, y}) => [
      quotient,
      remainder,
      x,
      y,
      formatSum(A * x, B * y),
    ]),
    {
      headers: ['iloraz q', 'reszta r', 'x', 'y', `${A} · x + ${B} · y`],
      tones: (row, column) =>
        row === rows.length - 2 && column !== QUOTIENT_COLUMN && 'success',
    },
  );
  return addLegend(table, [{tone: 'success', label: 'wynik'}]);
}

function drawRecursion(): Drawing {
  const calls = traceCalls(A, B);
  const rows = drawArrayRows(
    calls.map(({a, b, x, y}, depth) => ({
      values: [a, b, x, y],
      indexes: depth === 0 && ['a', 'b', 'x', 'y'],
      gapsBefore: [2],
      tones: (column: number) => depth === 0 && column >= 2 && 'success',
    })),
    {
      cellWidth: 56,
      arrows: calls.slice(1).flatMap((_, depth) => [
        {from: [depth, 1], to: [depth + 1, 0], tone: 'primary'},
        {from: [depth + 1, 3], to: [depth, 2], tone: 'success'},
      ]),
    },
  );
  return addLegend(rows, [
    {tone: 'primary', label: 'wywołanie', symbol: 'arrow'},
    {tone: 'success', label: 'powrót', symbol: 'arrow'},
  ]);
}

export const flowchart = drawFlowchart([
  {input: 'a, b'},
  'u ← (a, 1, 0)\nv ← (b, 0, 1)',
  {while: 'v.r ≠ 0', do: ['q ← u.r div v.r\nw ← u − q · v\nu ← v\nv ← w']},
  {output: 'u'},
]);

export const trace = drawTrace();

export const recursion = drawRecursion();
