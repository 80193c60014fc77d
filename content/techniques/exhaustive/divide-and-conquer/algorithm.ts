import type {CellAddress} from '@kit';

export interface Square {
  top: number;
  left: number;
  size: number;
}

export interface Tile {
  /** The square whose center the tile covers. */
  square: Square;
  /** The only cell of `square` that was occupied before this tile. */
  occupiedCell: CellAddress;
  /** The quadrant of `occupiedCell`, from 0 to 3 in row-major order. */
  skippedQuadrant: number;
}

/** Returns the tiles in placement order. `square.size` is a power of two. */
export function tileSquare(square: Square, occupiedCell: CellAddress): Tile[] {
  if (square.size === 1) {
    return [];
  }
  const {top, left} = square;
  const half = square.size / 2;
  const [row, column] = occupiedCell;
  const skippedQuadrant =
    (row < top + half ? 0 : 2) + (column < left + half ? 0 : 1);

  const tiles = [{square, occupiedCell, skippedQuadrant}];
  for (let index = 0; index < 4; index++) {
    const rowOffset = Math.floor(index / 2);
    const columnOffset = index % 2;
    const quadrant = {
      top: top + rowOffset * half,
      left: left + columnOffset * half,
      size: half,
    };
    const innerCorner: CellAddress = [
      top + half - 1 + rowOffset,
      left + half - 1 + columnOffset,
    ];
    const quadrantCell = index === skippedQuadrant ? occupiedCell : innerCorner;
    tiles.push(...tileSquare(quadrant, quadrantCell));
  }
  return tiles;
}
