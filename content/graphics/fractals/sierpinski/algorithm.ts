import {createRandom} from '@cases';
import {interpolatePoint, type Point} from '@kit';

export interface Cell {
  row: number;
  column: number;
}

export type Triangle = [Point, Point, Point];

/** `size` is a power of 2. Cells are listed in the order of the recursion. */
export function listTriangleCells(size: number, row = 0, column = 0): Cell[] {
  if (size === 1) {
    return [{row, column}];
  }
  const half = size / 2;
  return [
    ...listTriangleCells(half, row, column),
    ...listTriangleCells(half, row + half, column),
    ...listTriangleCells(half, row + half, column + half),
  ];
}

/** `size` is a power of 3. Cells are listed in the order of the recursion. */
export function listCarpetCells(size: number, row = 0, column = 0): Cell[] {
  if (size === 1) {
    return [{row, column}];
  }
  const third = size / 3;
  const cells: Cell[] = [];
  for (let i = 0; i < 3; i++) {
    for (let j = 0; j < 3; j++) {
      if (i !== 1 || j !== 1) {
        cells.push(
          ...listCarpetCells(third, row + i * third, column + j * third),
        );
      }
    }
  }
  return cells;
}

export function createEquilateralTriangle(side: number): Triangle {
  const height = (side * Math.sqrt(3)) / 2;
  return [
    {x: side / 2, y: 0},
    {x: 0, y: height},
    {x: side, y: height},
  ];
}

export function subdivideTriangle(
  [a, b, c]: Triangle,
  level: number,
): Triangle[] {
  if (level === 0) {
    return [[a, b, c]];
  }
  const ab = interpolatePoint(a, b, 0.5);
  const ac = interpolatePoint(a, c, 0.5);
  const bc = interpolatePoint(b, c, 0.5);
  return [
    ...subdivideTriangle([a, ab, ac], level - 1),
    ...subdivideTriangle([ab, b, bc], level - 1),
    ...subdivideTriangle([ac, bc, c], level - 1),
  ];
}

export function playChaosGame(
  triangle: Triangle,
  pointCount: number,
  seed: number,
): Point[] {
  const random = createRandom(seed);
  const points: Point[] = [];
  let position = triangle[0];
  while (points.length < pointCount) {
    position = interpolatePoint(position, random.pick(triangle), 0.5);
    points.push(position);
  }
  return points;
}
