import {
  drawGrid,
  type CellTone,
  type GridDrawing,
  type GridOptions,
} from '@kit';
import type {Item, State} from './algorithm';

export function getItemName(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

function getTones(state: State, items: Item[]): Record<string, CellTone> {
  const {action, cell, path, chosenIndexes} = state;
  const [row, column] = cell;
  const tones: Record<string, CellTone> = {};
  if (action === 'copy' || action === 'compare') {
    tones[`${row},${column}`] = 'primary';
    tones[`${row - 1},${column}`] = 'warning';
  }
  if (action === 'compare') {
    tones[`${row - 1},${column - items[row - 1].weight}`] = 'success';
  }
  for (const [i, c] of path) {
    if (i > 0) {
      tones[`${i},${c}`] = chosenIndexes.includes(i - 1)
        ? 'success'
        : 'warning';
    }
  }
  return tones;
}

export function drawKnapsackTable(
  state: State,
  {items, capacity}: {items: Item[]; capacity: number},
  options: GridOptions = {},
): GridDrawing {
  const rows = Array.from({length: items.length + 1}, (_row, i) =>
    Array.from(
      {length: capacity + 1},
      (_cell, c) => state.table[i]?.[c] ?? null,
    ),
  );
  return drawGrid(rows, {
    rowHeaders: ['0', ...items.map((_, i) => `${i + 1} (${getItemName(i)})`)],
    columnHeaders: true,
    columnTitle: 'pojemność c',
    tones: getTones(state, items),
    ...options,
  });
}
