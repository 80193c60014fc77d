import {
  drawGrid,
  type CellTone,
  type Drawing,
  type GridOptions,
  type Tone,
} from '@kit';
import type {Operation, State} from './algorithm';

export const OPERATION_TONES: Record<Operation, Tone> = {
  keep: 'success',
  replace: 'accent',
  delete: 'danger',
  insert: 'info',
};

function getTones(state: State): Record<string, CellTone> {
  const {action, cell, path, edits} = state;
  if (action === 'fill') {
    const [i, j] = cell;
    return {
      [`${i},${j}`]: 'primary',
      [`${i - 1},${j - 1}`]: 'warning',
      [`${i - 1},${j}`]: 'warning',
      [`${i},${j - 1}`]: 'warning',
    };
  }
  return Object.fromEntries(
    [...edits]
      .reverse()
      .map(({operation}, index) => [
        path[index].join(','),
        OPERATION_TONES[operation],
      ]),
  );
}

export function drawDistanceTable(
  state: State,
  {a, b}: {a: string; b: string},
  options: GridOptions,
): Drawing {
  const {table, path} = state;
  const rows = table.map(row => table[0].map((_, j) => row[j] ?? null));
  return drawGrid(rows, {
    rowHeaders: ['ε', ...a],
    columnHeaders: ['ε', ...b],
    tones: getTones(state),
    arrows: path.slice(1).map((to, index) => ({from: path[index], to})),
    ...options,
  });
}
