import {addLegend, drawFlowchart, drawGrid, drawTree, type Drawing} from '@kit';

const N = 5;
const K = 3;
const VALUES = Array.from({length: N}, (_, index) => index + 1);

interface Step {
  combination: number[];
  /** The index of the incremented element; null in the first combination. */
  movedIndex: number | null;
}

function getUpperBound(index: number): number {
  return N - K + 1 + index;
}

function* generateCombinations(): Generator<Step> {
  const combination = VALUES.slice(0, K);
  yield {combination: [...combination], movedIndex: null};
  while (combination[0] < getUpperBound(0)) {
    const movedIndex = combination.findLastIndex(
      (value, index) => value < getUpperBound(index),
    );
    combination[movedIndex]++;
    for (let j = movedIndex + 1; j < K; j++) {
      combination[j] = combination[j - 1] + 1;
    }
    yield {combination: [...combination], movedIndex};
  }
}

function getCellStyle({combination, movedIndex}: Step, value: number) {
  const index = combination.indexOf(value);
  if (index < 0) {
    return {symbol: null, tone: 'muted'} as const;
  }
  if (movedIndex === null || index < movedIndex) {
    return {symbol: '●', tone: 'neutral'} as const;
  }
  if (index === movedIndex) {
    return {symbol: '▶', tone: 'primary'} as const;
  }
  return {symbol: '○', tone: 'warning'} as const;
}

function drawLineups(): Drawing {
  const steps = [...generateCombinations()];
  const cells = steps.map(step =>
    VALUES.map(value => getCellStyle(step, value)),
  );
  const grid = drawGrid(
    cells.map(row => row.map(({symbol}) => symbol)),
    {
      columnHeaders: VALUES,
      rowHeaders: steps.map(({combination}) => combination.join(' ')),
      tones: (row, column) => cells[row][column].tone,
      cellWidth: 40,
      cellHeight: 30,
    },
  );
  return addLegend(grid, [
    {tone: 'primary', label: '▶ przesunięty'},
    {tone: 'warning', label: '○ ustawiony tuż za nim'},
  ]);
}

export const flowchart = drawFlowchart(
  [
    'i ← k − 1',
    {while: 'i ≥ 0 oraz\nc[i] = n − k + 1 + i', do: ['i ← i − 1']},
    {if: 'i < 0', then: [{return: 'fałsz'}]},
    'c[i] ← c[i] + 1\nj ← i + 1',
    {while: 'j < k', do: ['c[j] ← c[j − 1] + 1\nj ← j + 1']},
    {return: 'prawda'},
  ],
  {start: 'następna(c, n, k)'},
);

export const lineups = drawLineups();

export const choiceTree = drawTree<string>('', {
  children: prefix =>
    prefix.length === K
      ? []
      : VALUES.filter(
          value =>
            value > Number(prefix.slice(-1)) &&
            value <= getUpperBound(prefix.length),
        ).map(value => prefix + value),
  labels: prefix => prefix.slice(-1),
  tones: prefix => prefix.length === K && 'success',
  levelNotes: ['', 'c[0]', 'c[1]', 'c[2]'],
});
