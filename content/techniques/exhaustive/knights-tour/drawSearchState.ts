import {
  drawChessboard,
  type CellTone,
  type CellValue,
  type GridDrawing,
} from '@kit';
import {numberCells, type State} from './algorithm';

/** Labels the moves with their exit counts, and a finished tour with its order. */
export function drawSearchState(
  {action, path, moves}: State,
  size: number,
  cellSize: number,
): GridDrawing {
  const layout = {
    rowHeaders: true,
    columnHeaders: true,
    cellWidth: cellSize,
    cellHeight: cellSize,
  };
  const currentCell = path[path.length - 1];
  if (action === 'finish') {
    return drawChessboard(size, {
      ...layout,
      values: numberCells(size, path),
      tones: {
        [path[0].join(',')]: 'primary',
        [currentCell.join(',')]: 'success',
      },
    });
  }

  const values = Array.from({length: size}, (): CellValue[] => []);
  const tones: Record<string, CellTone> = {};
  for (const cell of path) {
    tones[cell.join(',')] = 'primary';
  }
  const firstMoveTone = action === 'prune' ? 'danger' : 'success';
  moves.forEach(({cell: [row, column], exitCount}, index) => {
    values[row][column] = exitCount;
    tones[`${row},${column}`] =
      index === 0 ? {tone: firstMoveTone, solid: true} : 'warning';
  });
  return drawChessboard(size, {
    ...layout,
    values,
    tones,
    path,
    pieces: [
      {
        cell: currentCell,
        piece: 'knight',
        tone: action === 'backtrack' ? 'danger' : 'neutral',
      },
    ],
  });
}
