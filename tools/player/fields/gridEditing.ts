import {
  getDistance,
  interpolatePoint,
  type Box,
  type Point,
} from '@tools/kit/core';
import type {Gestures} from '../model/targets';
import type {GridCell, GridField} from './gridField';
import {clampNumber} from './limits';

const SAMPLE_SPACING = 4;

/** Fills the gaps that a fast finger leaves between pointer events. */
function resamplePath(path: readonly Point[]): Point[] {
  return path.flatMap((point, index) => {
    const previous = path[index - 1] ?? point;
    const length = Math.max(
      1,
      Math.ceil(getDistance(previous, point) / SAMPLE_SPACING),
    );
    return Array.from({length}, (_, sample) =>
      interpolatePoint(previous, point, (sample + 1) / length),
    );
  });
}

export function createGridGestures(
  {brushes}: GridField,
  rows: readonly string[],
  box: Box,
  selectedSymbol: string = brushes[1].symbol,
): Gestures<string[]> {
  const emptySymbol = brushes[0].symbol;
  const columnCount = rows[0].length;
  const isUnique = (symbol: string): boolean =>
    brushes.some(brush => brush.unique && brush.symbol === symbol);
  const getSymbol = ({row, column}: GridCell): string => rows[row][column];
  const getCell = ({x, y}: Point): GridCell => ({
    row: clampNumber(
      Math.floor(((y - box.y) / box.height) * rows.length),
      0,
      rows.length - 1,
    ),
    column: clampNumber(
      Math.floor(((x - box.x) / box.width) * columnCount),
      0,
      columnCount - 1,
    ),
  });

  // A stroke moves the unique cell that it starts on, or erases its own symbol.
  function getStrokeSymbol(startSymbol: string): string {
    if (isUnique(startSymbol)) {
      return startSymbol;
    }
    return startSymbol === selectedSymbol ? emptySymbol : selectedSymbol;
  }

  function paintPath(path: readonly Point[]): string[] {
    const symbol = getStrokeSymbol(getSymbol(getCell(path[0])));
    const cells = resamplePath(path)
      .map(getCell)
      .filter(cell => getSymbol(cell) === symbol || !isUnique(getSymbol(cell)));
    const painted = rows.map(row => [
      ...(isUnique(symbol) ? row.replace(symbol, emptySymbol) : row),
    ]);
    for (const {row, column} of isUnique(symbol) ? cells.slice(-1) : cells) {
      painted[row][column] = symbol;
    }
    return painted.map(row => row.join(''));
  }

  return {
    onTap: position => paintPath([position]),
    onDrag: (_position, _start, path) => paintPath(path),
  };
}
