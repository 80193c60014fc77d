import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawPlot,
  formatCellValue,
  type ArrayRow,
} from '@kit';
import {findMaximumSubarray, type State} from './algorithm';

const VALUES = [3, -5, 4, -1, 6, -3, 5, -12, 7];

const states = [...findMaximumSubarray(VALUES)];
const {best} = states[states.length - 1];
const traceStates = states.filter(({action}) =>
  ['start', 'extend', 'restart'].includes(action),
);

function createTraceRow({current: {sum, left, right}}: State): ArrayRow {
  const currentTone = right === best.right ? 'success' : 'primary';
  return {
    label: `s_{${right}} = ${formatCellValue(sum)}`,
    values: VALUES,
    indexes: right === 0,
    tones: index => (index < left ? 'muted' : index <= right && currentTone),
  };
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  'wynik ← a[0]\nℓ ← 0, r ← 0\ns ← a[0], k ← 0',
  {
    for: 'i',
    from: 1,
    to: 'n − 1',
    do: [
      {if: 's > 0', then: ['s ← s + a[i]'], else: ['s ← a[i]\nk ← i']},
      {if: 's > wynik', then: ['wynik ← s\nℓ ← k, r ← i']},
    ],
  },
  {output: 'wynik, ℓ, r'},
]);

export const trace = addLegend(
  drawArrayRows(traceStates.map(createTraceRow), {cellHeight: 29, rowGap: 5}),
  [
    {tone: 'muted', label: 'porzucone'},
    {tone: 'primary', label: 'bieżący fragment'},
    {tone: 'success', label: 'wynik'},
  ],
);

const prefixPoints = [{x: 0, y: 0}];
VALUES.forEach((value, i) => {
  prefixPoints.push({x: i + 1, y: prefixPoints[i].y + value});
});
const startPoint = prefixPoints[best.left];
const endPoint = prefixPoints[best.right + 1];
const cornerPoint = {x: endPoint.x, y: startPoint.y};

export const prefixPlot = drawPlot(
  {
    x: {range: [0, 9.5], title: 'j', ticks: prefixPoints.map(({x}) => x)},
    y: {range: [-5, 11], title: 'p[j]'},
    height: 200,
  },
  [
    {polyline: prefixPoints, markers: true, tone: 'neutral'},
    {
      polyline: prefixPoints.slice(best.left, best.right + 2),
      markers: true,
      tone: 'success',
      name: `fragment a[${best.left}..${best.right}]`,
    },
    {segment: [startPoint, cornerPoint], dashed: true, tone: 'primary'},
    {segment: [cornerPoint, endPoint], tone: 'primary'},
    {
      text: `+${best.sum}`,
      at: [endPoint.x - 0.15, 1.5],
      anchor: 'right',
      tone: 'primary',
    },
    {
      points: [startPoint, endPoint],
      labels: [startPoint, endPoint].map(
        ({x, y}) => `p[${x}] = ${formatCellValue(y)}`,
      ),
      tone: 'success',
    },
  ],
);
