import {
  drawPolygon,
  drawRect,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '../core';
import type {CellAddress} from './arrayOptions';
import type {CellValue, GridDrawing} from './cells';
import {drawGrid} from './grid';
import {getGridTone, type GridOptions} from './gridOptions';
import {removeAbsent, type OptionalList} from './marks';

// The bundled fonts have no chess glyphs. Points are percentages of a square.
const PIECE_OUTLINES = {
  queen: '30,69 17,33 34,50 37,21 50,46 63,21 66,50 83,33 70,69',
  knight:
    '33,69 38,57 49,46 41,46 29,53 22,45 38,26 41,16 49,23 62,28 70,42 71,69',
  rook: '33,69 37,41 30,35 30,20 39,20 39,28 46,28 46,20 54,20 54,28 61,28 61,20 70,20 70,35 63,41 67,69',
};

export interface ChessPiece {
  cell: CellAddress;
  piece: keyof typeof PIECE_OUTLINES;
  tone?: Tone;
}

export interface ChessboardOptions extends Omit<GridOptions, 'variant'> {
  pieces?: OptionalList<ChessPiece>;
  /** Text on the squares, such as move numbers. A piece replaces its square's text. */
  values?: readonly (readonly CellValue[])[];
}

function drawPiece(
  {piece, tone}: ChessPiece,
  {x, y, width, height}: Box,
): Drawing {
  const points = PIECE_OUTLINES[piece].split(' ').map(pair => {
    const [left, top] = pair.split(',').map(Number);
    return {x: x + (width * left) / 100, y: y + (height * top) / 100};
  });
  const base = {
    x: x + 0.27 * width,
    y: y + 0.75 * height,
    width: 0.46 * width,
    height: 0.07 * height,
  };
  const style = {tone, solid: true, strokeWidth: 1};
  return overlay(drawPolygon(points, style), drawRect(base, style));
}

export function drawChessboard(
  size: number,
  options: ChessboardOptions = {},
): GridDrawing {
  const pieces = removeAbsent(options.pieces);
  const hasPiece = (row: number, column: number): boolean =>
    pieces.some(({cell}) => cell[0] === row && cell[1] === column);
  const values = Array.from({length: size}, (_row, row) =>
    Array.from({length: size}, (_cell, column) =>
      hasPiece(row, column) ? null : options.values?.[row]?.[column],
    ),
  );
  const board = drawGrid(values, {
    ...options,
    variant: 'lines',
    tones: (row, column) =>
      getGridTone(options.tones, row, column) ||
      ((row + column) % 2 === 1 && {fill: 'grid'}),
  });
  return {
    ...board,
    ...overlay(
      board,
      pieces.map(piece => drawPiece(piece, board.getCellBox(...piece.cell))),
    ),
  };
}

/** In `rows`, `#` is a wall, `.` and a space are free, and other characters are shown. */
export function drawMaze(
  rows: readonly string[],
  options: Omit<GridOptions, 'variant'> &
    Pick<ChessboardOptions, 'values'> = {},
): GridDrawing {
  const values = rows.map((characters, row) =>
    [...characters].map((character, column) =>
      character === '#'
        ? null
        : (options.values?.[row]?.[column] ?? character.replace(/[. ]/, '')),
    ),
  );
  return drawGrid(values, {
    ...options,
    variant: 'lines',
    tones: (row, column) =>
      rows[row][column] === '#'
        ? {fill: 'line'}
        : getGridTone(options.tones, row, column),
  });
}
