import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawLabel,
  overlay,
  type ArrayRow,
} from '@kit';
import {findLongestWindow, type State} from './algorithm';

const VALUES = [4, 2, 7, 1, 3, 2, 3, 6];
const LIMIT = 10;
const SORTED_VALUES = [1, 3, 4, 6, 10, 12, 15];
const TARGET_SUM = 14;

const windowStates = [...findLongestWindow(VALUES, LIMIT)].filter(
  ({action}) => action === 'improve' || action === 'keep',
);
const maxLength = Math.max(...windowStates.map(state => state.bestLength));

function createWindowRow({left, right}: State): ArrayRow {
  const windowTone = right - left + 1 === maxLength ? 'success' : 'primary';
  return {
    label: `r = ${right}`,
    values: VALUES,
    indexes: right === 0,
    tones: index => (index < left ? 'muted' : index <= right && windowTone),
  };
}

function createPairRows(values: number[], targetSum: number): ArrayRow[] {
  const rows: ArrayRow[] = [];
  let left = 0;
  let right = values.length - 1;
  while (left < right) {
    const sum = values[left] + values[right];
    if (sum === targetSum) {
      rows.push(
        createPairRow(values, left, right, `= ${targetSum}`, 'success'),
      );
      break;
    }
    if (sum < targetSum) {
      rows.push(
        createPairRow(values, left, right, `< ${targetSum}`, 'warning'),
      );
      left++;
    } else {
      rows.push(
        createPairRow(values, left, right, `> ${targetSum}`, 'warning'),
      );
      right--;
    }
  }
  return rows;
}

function createPairRow(
  values: number[],
  left: number,
  right: number,
  comparison: string,
  pairTone: 'warning' | 'success',
): ArrayRow {
  return {
    label: `${values[left]} + ${values[right]} ${comparison}`,
    values,
    tones: index =>
      index < left || index > right
        ? 'muted'
        : (index === left || index === right) && pairTone,
  };
}

export const flowchart = drawFlowchart([
  {input: 'n, M, a'},
  'ℓ ← 0\ns ← 0\nwynik ← 0',
  {
    for: 'r',
    from: 0,
    to: 'n − 1',
    do: [
      's ← s + a[r]',
      {while: 's > M', do: ['s ← s − a[ℓ]\nℓ ← ℓ + 1']},
      'wynik ← max(wynik, r − ℓ + 1)',
    ],
  },
  {output: 'wynik'},
]);

const windowRows = drawArrayRows(windowStates.map(createWindowRow), {
  cellWidth: 27,
  cellHeight: 29,
  rowGap: 5,
});

export const windows = addLegend(
  overlay(
    windowRows,
    windowStates.map(({sum}, row) =>
      drawLabel(
        `s = ${sum}`,
        windowRows.getCellBox(row, VALUES.length - 1),
        'right',
        {gap: 8},
      ),
    ),
  ),
  [
    {tone: 'muted', label: 'za ogonem'},
    {tone: 'primary', label: 'gąsienica'},
    {tone: 'success', label: 'najdłuższa'},
  ],
);

export const pairSearch = addLegend(
  drawArrayRows(createPairRows(SORTED_VALUES, TARGET_SUM)),
  [
    {tone: 'warning', label: 'a[ℓ] oraz a[r]'},
    {tone: 'muted', label: 'wykluczone'},
    {tone: 'success', label: 'szukana para'},
  ],
);
