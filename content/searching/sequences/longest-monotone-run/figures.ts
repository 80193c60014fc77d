import {addLegend, drawArrayRows, drawFlowchart, drawPlot} from '@kit';

const VALUES = [5, 8, 3, 4, 4, 9, 2, 3, 6, 6, 7];

interface State {
  start: number;
  length: number;
  bestStart: number;
  bestLength: number;
}

/** Returns the state after each iteration. */
function traceLongestRun(values: number[]): State[] {
  let start = 0;
  let bestStart = 0;
  let bestLength = 0;
  return values.map((value, i) => {
    if (i > 0 && value < values[i - 1]) {
      start = i;
    }
    const length = i - start + 1;
    if (length > bestLength) {
      bestStart = start;
      bestLength = length;
    }
    return {start, length, bestStart, bestLength};
  });
}

const states = traceLongestRun(VALUES);
const finalState = states[states.length - 1];
const runStarts = [...new Set(states.map(({start}) => start))];
const descentIndexes = runStarts.slice(1);
const points = VALUES.map((y, x) => ({x, y}));

export const runPlot = addLegend(
  drawPlot(
    {
      x: {range: [-0.5, 10.5], title: 'indeks', ticks: [...VALUES.keys()]},
      y: {range: [0, 10], title: 'temperatura (°C)'},
      height: 160,
    },
    [
      ...descentIndexes.map(index => ({
        polyline: points.slice(index - 1, index + 1),
        dashed: true,
        tone: 'danger' as const,
      })),
      ...runStarts.map(
        start =>
          ({
            polyline: points.filter(({x}) => states[x].start === start),
            markers: true,
            tone: start === finalState.bestStart ? 'success' : 'primary',
          }) as const,
      ),
    ],
  ),
  [
    {tone: 'primary', label: 'seria', symbol: 'line'},
    {tone: 'danger', label: 'spadek', symbol: 'line', dashed: true},
    {tone: 'success', label: 'najdłuższa seria', symbol: 'line'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  'rekord ← 0\npoczątek ← 0\nk ← 0',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [
      {if: 'i > 0 oraz\na[i] < a[i − 1]', then: ['k ← i']},
      {if: 'i − k + 1 > rekord', then: ['rekord ← i − k + 1\npoczątek ← k']},
    ],
  },
  {output: 'rekord, początek'},
]);

export const trace = addLegend(
  drawArrayRows([
    {
      label: 'a[i]',
      values: VALUES,
      indexes: true,
      tones: index => descentIndexes.includes(index) && 'danger',
    },
    {label: 'k', values: states.map(({start}) => start)},
    {label: 'długość', values: states.map(({length}) => length)},
    {
      label: 'rekord',
      values: states.map(({bestLength}) => bestLength),
      tones: index =>
        states[index].start === states[index].bestStart && 'success',
    },
  ]),
  [
    {tone: 'danger', label: 'spadek'},
    {tone: 'success', label: 'nowy rekord'},
  ],
);
