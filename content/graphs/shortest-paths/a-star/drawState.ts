import {
  drawMaze,
  drawPath,
  overlay,
  type Box,
  type CellTone,
  type Drawing,
} from '@kit';
import {restorePath, type State} from './algorithm';

function getCellTone(
  {action, records, entry}: State,
  row: number,
  column: number,
): CellTone {
  const record = records[row][column];
  if (!record) {
    return false;
  }
  const isCurrent = row === entry.cell[0] && column === entry.cell[1];
  if (isCurrent && action !== 'start' && action !== 'unreachable') {
    return 'primary';
  }
  return record.isClosed ? 'success' : 'warning';
}

/** A wave along the bottom of `box`, clear of the cell's text. */
function drawSwampMark({x, y, width, height}: Box): Drawing {
  const step = (width - 8) / 4;
  return drawPath(
    `M${x + 4} ${y + height - 4}q${step / 2} -3.5 ${step} 0t${step} 0t${step} 0t${step} 0`,
    {tone: 'info', strokeWidth: 1.75},
  );
}

/** Each reached cell, other than the source and the target, shows its f. */
export function drawState(
  state: State,
  board: string[],
): ReturnType<typeof drawMaze> {
  const maze = drawMaze(board, {
    rowHeaders: true,
    columnHeaders: true,
    cellWidth: 33,
    values: state.records.map((records, row) =>
      records.map((record, column) => {
        const symbol = board[row][column];
        if (symbol === 'S' || symbol === 'M') {
          return symbol;
        }
        return record ? record.g + record.h : '';
      }),
    ),
    tones: (row, column) => getCellTone(state, row, column),
    path: state.action === 'found' ? restorePath(state) : [],
  });
  const swampMarks = board.map((symbols, row) =>
    [...symbols].map(
      (symbol, column) =>
        symbol === '~' && drawSwampMark(maze.getCellBox(row, column)),
    ),
  );
  return {...maze, ...overlay(maze, swampMarks)};
}
