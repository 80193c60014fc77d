import {
  addLegend,
  drawChessboard,
  drawFlowchart,
  drawSteps,
  stackHorizontally,
} from '@kit';
import {findKnightsTour, isExcludedByParity, numberCells} from './algorithm';
import {drawSearchState} from './drawSearchState';

const SIZE = 5;
const INDEXES = [0, 1, 2, 3, 4];

const states = [...findKnightsTour(SIZE, [0, 0])];
const {path} = states[states.length - 1];
const endTones = {
  [path[0].join(',')]: 'primary',
  [path[path.length - 1].join(',')]: 'success',
} as const;

export const flowchart = drawFlowchart(
  [
    'T[u] ← k',
    {if: 'k = n · n', then: [{return: 'prawda'}]},
    'R ← wyjścia pola u\nwedług reguły',
    {
      while: 'R niepuste',
      do: [
        'wyjmij pierwsze v z R',
        {if: 'skacz(v, k + 1)', then: [{return: 'prawda'}]},
        {if: 'v bez wyjść', then: [{break: true}]},
      ],
    },
    'T[u] ← 0',
    {return: 'fałsz'},
  ],
  {start: 'skacz(u, k)'},
);

export const choices = addLegend(
  drawSteps(
    states
      .filter(state => [1, 2, 4, 6].includes(state.path.length))
      .map(state => ({
        label: `numer ${state.path.length + 1}: pole (${state.moves[0].cell.join(', ')})`,
        drawing: drawSearchState(state, SIZE, 26),
      })),
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'primary', label: 'odwiedzone'},
    {tone: 'warning', label: 'dostępne'},
    {tone: 'success', solid: true, label: 'wybrane'},
  ],
);

export const tour = stackHorizontally([
  drawChessboard(SIZE, {
    values: numberCells(SIZE, path),
    tones: endTones,
    cellWidth: 30,
  }),
  drawChessboard(SIZE, {path, tones: endTones, cellWidth: 30}),
]);

export const parity = drawChessboard(SIZE, {
  values: INDEXES.map(row =>
    INDEXES.map(column =>
      isExcludedByParity(SIZE, [row, column]) ? '✗' : '✓',
    ),
  ),
  rowHeaders: true,
  columnHeaders: true,
  cellWidth: 32,
});
