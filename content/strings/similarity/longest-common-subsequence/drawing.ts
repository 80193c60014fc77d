import {drawGrid, type CellTone, type Drawing, type GridOptions} from '@kit';
import type {State} from './algorithm';

function getTones(state: State): Record<string, CellTone> {
  const {action, cell, takenCells} = state;
  const [i, j] = cell;
  if (action === 'match') {
    return {[`${i},${j}`]: 'primary', [`${i - 1},${j - 1}`]: 'warning'};
  }
  if (action === 'mismatch') {
    return {
      [`${i},${j}`]: 'primary',
      [`${i - 1},${j}`]: 'warning',
      [`${i},${j - 1}`]: 'warning',
    };
  }
  return Object.fromEntries(
    takenCells.map(takenCell => [takenCell.join(','), 'success']),
  );
}

export function drawLengthTable(
  state: State,
  {a, b}: {a: string; b: string},
  options: GridOptions = {},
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
