import {
  drawGrid,
  drawPolygon,
  drawRect,
  drawText,
  offsetPoint,
  overlay,
  rotatePoint,
  type CellAddress,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import type {Square, Tile} from './algorithm';

/** A tile that skips the top left quadrant, in cells from its square's center. */
const TILE_OUTLINE = [
  [0.1, 0.1],
  [0.1, -0.9],
  [0.9, -0.9],
  [0.9, 0.9],
  [-0.9, 0.9],
  [-0.9, 0.1],
];
const DEGREES_BY_QUADRANT = [0, 90, 270, 180];
const TONES_BY_SQUARE_SIZE: Record<number, Tone> = {
  2: 'success',
  4: 'info',
  8: 'accent',
};

interface TilingOptions {
  size: number;
  drain: CellAddress;
  cellSize: number;
  currentSquare?: Square;
  hasHeaders?: boolean;
  hasNumbers?: boolean;
}

function drawTile(tile: Tile, label: string, cellSize: number): Drawing {
  const {top, left, size} = tile.square;
  const center = {
    x: (left + size / 2) * cellSize,
    y: (top + size / 2) * cellSize,
  };
  const projectOffset = ([dx, dy]: number[]): Point =>
    rotatePoint(
      offsetPoint(center, dx * cellSize, dy * cellSize),
      center,
      DEGREES_BY_QUADRANT[tile.skippedQuadrant],
    );
  return overlay(
    drawPolygon(TILE_OUTLINE.map(projectOffset), {
      tone: TONES_BY_SQUARE_SIZE[size],
    }),
    drawText(label, projectOffset([0.45, 0.45]), {font: 'semibold'}),
  );
}

/** The board's top left corner is at the origin. */
export function drawTiling(tiles: Tile[], options: TilingOptions): Drawing {
  const {size, drain, cellSize, currentSquare, hasHeaders, hasNumbers} =
    options;
  const emptyRows = Array.from({length: size}, () => Array(size).fill(null));
  return overlay(
    drawGrid(emptyRows, {
      variant: 'lines',
      blockSize: [size / 2, size / 2],
      cellWidth: cellSize,
      cellHeight: cellSize,
      rowHeaders: hasHeaders,
      columnHeaders: hasHeaders,
      tones: {[drain.join(',')]: {solid: true}},
    }),
    tiles.map((tile, index) =>
      drawTile(tile, hasNumbers ? String(index + 1) : '', cellSize),
    ),
    currentSquare &&
      drawRect(
        {
          x: currentSquare.left * cellSize,
          y: currentSquare.top * cellSize,
          width: currentSquare.size * cellSize,
          height: currentSquare.size * cellSize,
        },
        {tone: 'primary', fill: 'none', strokeWidth: 2.5, radius: 1},
      ),
  );
}
