import {drawGrid, drawLabel, overlay, type Drawing} from '@kit';
import type {Query} from './algorithm';

const ROW_WIDTH = 300;
const MAX_CELL_WIDTH = 38;
const CELL_HEIGHT = 36;
const ROW_GAP = 4;
const INDEX_STYLE = {size: 11, color: 'text-secondary'} as const;

/**
 * Draws each prefix sum under the boundary between two values, and highlights
 * `range` with the sums at its ends. `prefixSums` may be incomplete.
 */
export function drawPrefixSums(
  values: readonly number[],
  prefixSums: readonly number[],
  range?: Query,
): Drawing {
  const sumCells = Array.from(
    {length: values.length + 1},
    (_, index) => prefixSums[index] ?? null,
  );
  const cellWidth = Math.min(MAX_CELL_WIDTH, ROW_WIDTH / sumCells.length);
  const valueRow = drawGrid([values], {
    rowHeaders: ['a'],
    cellWidth,
    cellHeight: CELL_HEIGHT,
    origin: {x: cellWidth / 2, y: 0},
    tones: (_, index) =>
      range && range.left <= index && index <= range.right && 'warning',
  });
  const sumRow = drawGrid([sumCells], {
    rowHeaders: ['p'],
    cellWidth,
    cellHeight: CELL_HEIGHT,
    origin: {x: 0, y: CELL_HEIGHT + ROW_GAP},
    tones: range && {
      [`0,${range.left}`]: 'accent',
      [`0,${range.right + 1}`]: 'primary',
    },
  });
  return overlay(
    valueRow,
    sumRow,
    values.map((_, index) =>
      drawLabel(`${index}`, valueRow.getCellBox(0, index), 'top', INDEX_STYLE),
    ),
    sumCells.map((_, index) =>
      drawLabel(`${index}`, sumRow.getCellBox(0, index), 'bottom', INDEX_STYLE),
    ),
  );
}
