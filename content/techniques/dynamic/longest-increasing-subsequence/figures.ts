import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawGrid,
  type CellTone,
} from '@kit';
import {SAMPLE_VALUES, findLongestIncreasing} from './algorithm';

/** The quadratic method: `lengthsByEnd[i]` is the article's d[i]. */
function solveQuadratically(values: number[]) {
  const lengthsByEnd = values.map(() => 1);
  const previous = values.map(() => -1);
  for (let i = 0; i < values.length; i++) {
    for (let j = 0; j < i; j++) {
      if (values[j] < values[i] && lengthsByEnd[j] + 1 > lengthsByEnd[i]) {
        lengthsByEnd[i] = lengthsByEnd[j] + 1;
        previous[i] = j;
      }
    }
  }
  const resultIndexes: number[] = [];
  const lastIndex = lengthsByEnd.indexOf(Math.max(...lengthsByEnd));
  for (let i = lastIndex; i >= 0; i = previous[i]) {
    resultIndexes.unshift(i);
  }
  return {lengthsByEnd, previous, resultIndexes};
}

const solution = solveQuadratically(SAMPLE_VALUES);

function getResultTone(index: number): CellTone {
  return solution.resultIndexes.includes(index) && 'success';
}

export const lengths = addLegend(
  drawArrayRows([
    {
      label: 'a',
      values: SAMPLE_VALUES,
      tones: getResultTone,
      arcs: solution.resultIndexes.slice(1).map(index => ({
        from: index,
        to: solution.previous[index],
        tone: 'success',
      })),
    },
    {
      label: 'd',
      values: solution.lengthsByEnd,
      indexes: true,
      tones: getResultTone,
    },
  ]),
  [{tone: 'success', label: 'najdłuższy podciąg rosnący'}],
);

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  'wynik ← 0',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [
      'd[i] ← 1',
      {
        for: 'j',
        from: 0,
        to: 'i − 1',
        do: [{if: 'a[j] < a[i]', then: ['d[i] ← max(d[i], d[j] + 1)']}],
      },
      'wynik ← max(wynik, d[i])',
    ],
  },
  {output: 'wynik'},
]);

const updates = [...findLongestIncreasing(SAMPLE_VALUES)].filter(
  ({action}) => action === 'append' || action === 'replace',
);

export const tails = addLegend(
  drawGrid(
    updates.map(({tailIndexes}) => tailIndexes.map(i => SAMPLE_VALUES[i])),
    {
      rowHeaders: SAMPLE_VALUES.map(value => `x = ${value}`),
      columnHeaders: 1,
      columnTitle: 'długość podciągu',
      cellWidth: 46,
      cellHeight: 32,
      tones(row, column) {
        const {action, position} = updates[row];
        return (
          column === position && (action === 'append' ? 'primary' : 'warning')
        );
      },
    },
  ),
  [
    {tone: 'primary', label: 'nowa długość'},
    {tone: 'warning', label: 'obniżona końcówka'},
  ],
);
