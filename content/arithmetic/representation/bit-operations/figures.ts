import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawLabel,
  formatBits,
  overlay,
  type CellTone,
  type Drawing,
  type Tone,
} from '@kit';
import {BIT_COUNT, BIT_POSITIONS, clearLowestOnes} from './algorithm';

const A = 180;
const B = 108;
const BYTE_MASK = 0xff;

interface ByteRow {
  label: string;
  value: number;
  tones: CellTone[];
}

function drawBytes(rows: ByteRow[]): Drawing {
  const cells = drawArrayRows(
    rows.map(({label, value, tones}, row) => ({
      label,
      tones,
      values: formatBits(value, BIT_COUNT),
      indexes: row === 0 && BIT_POSITIONS.map(String),
    })),
    {font: 'mono', cellWidth: 26, cellHeight: 28},
  );
  const decimalLabels = rows.map(({value}, row) =>
    drawLabel(String(value), cells.getCellBox(row, BIT_COUNT - 1), 'right', {
      gap: 10,
    }),
  );
  return overlay(cells, decimalLabels);
}

function highlightOnes(label: string, value: number, tone: Tone): ByteRow {
  const bits = [...formatBits(value, BIT_COUNT)];
  return {label, value, tones: bits.map(bit => bit === '1' && tone)};
}

function drawCounting(): Drawing {
  const removals = [...clearLowestOnes(A)];
  const rows: ByteRow[] = removals.map(({before, position}, count) => ({
    label: `c = ${count}`,
    value: before,
    tones: BIT_POSITIONS.map(bit => bit === position && 'danger'),
  }));
  rows.push({label: `c = ${removals.length}`, value: 0, tones: []});
  return addLegend(drawBytes(rows), [
    {tone: 'danger', label: 'najmłodsza jedynka'},
  ]);
}

export const operators = addLegend(
  drawBytes([
    highlightOnes('a', A, 'primary'),
    highlightOnes('b', B, 'primary'),
    highlightOnes('a and b', A & B, 'success'),
    highlightOnes('a or b', A | B, 'success'),
    highlightOnes('a xor b', A ^ B, 'success'),
    highlightOnes('not a', ~A & BYTE_MASK, 'success'),
  ]),
  [
    {tone: 'primary', label: 'jedynka w danych'},
    {tone: 'success', label: 'jedynka w wyniku'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'x'},
  'c ← 0',
  {while: 'x ≠ 0', do: ['x ← x and (x − 1)\nc ← c + 1']},
  {output: 'c'},
]);

export const counting = drawCounting();
