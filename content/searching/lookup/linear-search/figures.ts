import {
  addLegend,
  drawArray,
  drawArrayRows,
  drawFlowchart,
  drawSteps,
  type ArrayRow,
  type Drawing,
} from '@kit';
import {linearSearch, sentinelSearch, type State} from './algorithm';

const VALUES = [14, 3, 27, 8, 19, 8, 5];
const PRESENT_KEY = 8;
const ABSENT_KEY = 10;

function createComparisonRow({index}: State): ArrayRow {
  const tone = VALUES[index] === PRESENT_KEY ? 'success' : 'warning';
  return {
    label: `i = ${index}`,
    values: VALUES,
    indexes: index === 0,
    tones: cell => (cell < index ? 'muted' : cell === index && tone),
  };
}

function drawSentinelResult(key: number): Drawing {
  const states = [...sentinelSearch(VALUES, key)];
  const {index} = states[states.length - 1];
  return drawArray([...VALUES, key], {
    cellWidth: 34,
    gapsBefore: [VALUES.length],
    tones: cell =>
      cell === VALUES.length ? 'accent' : cell === index && 'success',
    pointers: [{index, label: `i = ${index}`}],
  });
}

export const flowchart = drawFlowchart([
  {input: 'n, a, x'},
  'i ← 0',
  {while: 'i < n', do: [{if: 'a[i] = x', then: [{return: 'i'}]}, 'i ← i + 1']},
  {return: '−1'},
]);

export const scan = addLegend(
  drawArrayRows(
    [...linearSearch(VALUES, PRESENT_KEY)]
      .filter(({action}) => action === 'compare')
      .map(createComparisonRow),
  ),
  [
    {tone: 'warning', label: 'porównywany'},
    {tone: 'muted', label: 'odrzucony'},
    {tone: 'success', label: 'znaleziony'},
  ],
);

export const sentinel = addLegend(
  drawSteps(
    [PRESENT_KEY, ABSENT_KEY].map(key => ({
      label: `klucz ${key}`,
      drawing: drawSentinelResult(key),
    })),
    {columns: 1, numbered: false},
  ),
  [
    {tone: 'success', label: 'znaleziony'},
    {tone: 'accent', label: 'wartownik'},
  ],
);
