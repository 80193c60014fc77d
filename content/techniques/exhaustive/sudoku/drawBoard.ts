import {drawGrid, type CellTone, type GridDrawing} from '@kit';
import type {Cell} from './algorithm';

export function drawBoard(
  board: number[][],
  getTone: (cell: Cell) => CellTone,
  cellHeight = 33,
): GridDrawing {
  return drawGrid(
    board.map(digits => digits.map(digit => (digit === 0 ? null : digit))),
    {
      variant: 'lines',
      blockSize: [3, 3],
      rowHeaders: true,
      columnHeaders: true,
      cellWidth: 33,
      cellHeight,
      tones: (row, column) => getTone({row, column}),
    },
  );
}
