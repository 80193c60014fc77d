import {
  addLegend,
  connectBoxes,
  drawFlowchart,
  drawLabel,
  drawTable,
  drawTextBox,
  overlay,
  type Drawing,
} from '@kit';
import {tracePower} from './algorithm';

const BASE = 3n;
const EXPONENT = 13;
const COLUMN_PITCH = 84;
const RESULT_BOX = {x: 74, y: 100, width: 160, height: 36};

const states = [...tracePower(BASE, EXPONENT)];
const bitCount = states.length - 1;

function getSquareBox(bitIndex: number) {
  const x = (bitCount - 1 - bitIndex) * COLUMN_PITCH;
  return {x, y: 0, width: 56, height: 48};
}

function drawSquares(): Drawing {
  const layers: Drawing[] = [];
  states.slice(0, bitCount).forEach(({k, p}, bitIndex) => {
    const box = getSquareBox(bitIndex);
    const isUsed = k % 2 === 1;
    layers.push(
      drawTextBox(`${BASE}^{${2 ** bitIndex}}\n${p}`, box, {
        tone: isUsed ? 'primary' : 'neutral',
      }),
      drawLabel(String(k % 2), box, 'top', {font: 'mono', size: 16}),
    );
    if (bitIndex > 0) {
      layers.push(connectBoxes(getSquareBox(bitIndex - 1), box));
    }
    if (isUsed) {
      layers.push(connectBoxes(box, RESULT_BOX, {tone: 'primary'}));
    }
  });
  const result = `${BASE}^{${EXPONENT}} = ${states[bitCount].w}`;
  return overlay(layers, drawTextBox(result, RESULT_BOX, {tone: 'success'}));
}

function drawTrace(): Drawing {
  const table = drawTable(
    states.map(({k, p, w}) => [k, k > 0 ? k % 2 : '–', p, w]),
    {
      headers: ['k', 'k mod 2', 'p', 'w'],
      align: 'right',
      tones(row, column) {
        if (row === bitCount) {
          return column === 3 && 'success';
        }
        return column === 2 && states[row].k % 2 === 1 && 'primary';
      },
    },
  );
  return addLegend(table, [
    {tone: 'primary', label: 'wchodzi do iloczynu'},
    {tone: 'success', label: 'wynik'},
  ]);
}

export const squares = drawSquares();

export const flowchart = drawFlowchart([
  {input: 'a, n'},
  'w ← 1\np ← a\nk ← n',
  {
    while: 'k > 0',
    do: [
      {if: 'k mod 2 = 1', then: ['w ← w · p']},
      'k ← k div 2',
      {if: 'k > 0', then: ['p ← p · p']},
    ],
  },
  {output: 'w'},
]);

export const trace = drawTrace();
