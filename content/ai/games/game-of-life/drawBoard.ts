import {drawGrid, type CellTone} from '@kit';
import {countNeighbors, isAlive, mapCells, type Board} from './algorithm';

interface BoardOptions {
  cellSize: number;
  /** Marks the births and deaths since this generation. */
  previous?: Board;
  showsCounts?: boolean;
  showsHeaders?: boolean;
  isTorus?: boolean;
}

function getCellTone(wasAlive: boolean, isAliveNow: boolean): CellTone {
  if (isAliveNow) {
    return {tone: wasAlive ? 'primary' : 'success', solid: true};
  }
  return wasAlive && 'danger';
}

export function drawBoard(
  board: Board,
  {
    cellSize,
    previous = board,
    showsCounts,
    showsHeaders,
    isTorus,
  }: BoardOptions,
): ReturnType<typeof drawGrid> {
  function getLabel(row: number, column: number): number | null {
    const count = countNeighbors(board, row, column, isTorus);
    return showsCounts && count > 0 ? count : null;
  }

  return drawGrid(mapCells(board, getLabel), {
    variant: 'lines',
    cellWidth: cellSize,
    cellHeight: cellSize,
    rowHeaders: showsHeaders,
    columnHeaders: showsHeaders,
    tones: (row, column) =>
      getCellTone(isAlive(previous, row, column), isAlive(board, row, column)),
  });
}
