import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawLabel,
  drawTable,
  overlay,
  type Drawing,
} from '@kit';

const EXAMPLE_NUMBER = 40725;

interface Iteration {
  /** The value before its last digit is removed. */
  n: number;
  digit: number;
  sum: number;
  reversed: number;
}

function* extractDigits(n: number): Generator<Iteration> {
  let sum = 0;
  let reversed = 0;
  while (n > 0) {
    const digit = n % 10;
    sum += digit;
    reversed = 10 * reversed + digit;
    yield {n, digit, sum, reversed};
    n = Math.floor(n / 10);
  }
}

const iterations = [...extractDigits(EXAMPLE_NUMBER)];
const lastIndex = iterations.length - 1;

function drawSumming(): Drawing {
  const rows = drawArrayRows(
    iterations.map(({n}, row) => ({
      label: `obrót ${row + 1}`,
      values: String(n),
      tones: {[lastIndex - row]: 'primary'},
    })),
    {cellWidth: 30, cellHeight: 32},
  );
  const lastColumn = rows.getCellBox(0, lastIndex);
  const sums = iterations.map(({digit, sum}, row) =>
    drawLabel(
      `${sum - digit} + ${digit} = ${sum}`,
      {...lastColumn, y: rows.getCellBox(row, 0).y},
      'right',
      {gap: 14, size: 14, tone: row === lastIndex ? 'success' : undefined},
    ),
  );
  return addLegend(overlay(rows, sums), [
    {tone: 'primary', label: 'odcinana cyfra c'},
  ]);
}

export const flowchart = drawFlowchart([
  {input: 'n'},
  's ← 0',
  {while: 'n > 0', do: ['c ← n mod 10\ns ← s + c\nn ← n div 10']},
  {output: 's'},
]);

export const summing = drawSumming();

export const reversal = drawTable(
  iterations.map(({n, digit, reversed}) => [
    n,
    `10 · ${(reversed - digit) / 10} + ${digit}`,
    reversed,
  ]),
  {
    headers: ['n', 'działanie', 'nowe r'],
    align: 'left',
    tones: {[`${lastIndex},2`]: 'success'},
  },
);
