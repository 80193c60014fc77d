import {
  addLegend,
  drawArray,
  drawFlowchart,
  drawLabel,
  drawText,
  getCenter,
  overlay,
  type Drawing,
} from '@kit';
import {fillPascalTriangle} from './algorithm';
import {drawTriangle, getCellBox} from './drawing';

const N = 6;
const K = 3;
const LAYOUT = {cellWidth: 35, cellHeight: 28, gap: 4};

const steps = [...fillPascalTriangle(N)];
const {rows} = steps[steps.length - 1];

function drawLabeledTriangle(): Drawing {
  const labelX = getCellBox(N, 0, LAYOUT).x - 10;
  const cells = drawTriangle(
    rows,
    {
      [`${N - 1},${K - 1}`]: 'warning',
      [`${N - 1},${K}`]: 'info',
      [`${N},${K}`]: 'success',
    },
    LAYOUT,
  );
  const rowLabels = rows.map((_, row) =>
    drawText(
      `n = ${row}`,
      {x: labelX, y: getCenter(getCellBox(row, 0, LAYOUT)).y},
      {anchor: 'right', size: 12, color: 'text-secondary'},
    ),
  );
  const resultLabel = drawLabel(
    `k = ${K}`,
    getCellBox(N, K, LAYOUT),
    'bottom',
    {
      tone: 'success',
    },
  );
  return addLegend(overlay(cells, rowLabels, resultLabel), [
    {label: 'z czekoladą', tone: 'warning'},
    {label: 'bez czekolady', tone: 'info'},
    {label: 'razem', tone: 'success'},
  ]);
}

function drawProduct(): Drawing {
  const values = [1];
  for (let i = 1; i <= K; i++) {
    values.push((values[i - 1] * (N - i + 1)) / i);
  }
  return drawArray(values, {
    label: 'w',
    indexes: values.map((_, i) => (i === 0 ? 'start' : `i = ${i}`)),
    indexSide: 'bottom',
    cellWidth: 68,
    tones: {[K]: 'success'},
    arcs: values.slice(1).map((_, index) => ({
      from: index,
      to: index + 1,
      label: `· ${N - index} / ${index + 1}`,
      tone: 'primary',
    })),
  });
}

export const triangle = drawLabeledTriangle();

export const flowchart = drawFlowchart([
  {input: 'n, k'},
  'k ← min(k, n − k)\nw ← 1\ni ← 1',
  {while: 'i ≤ k', do: ['w ← w · (n − i + 1)\nw ← w div i\ni ← i + 1']},
  {output: 'w'},
]);

export const product = drawProduct();
