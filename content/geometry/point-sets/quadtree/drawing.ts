import {
  createPlane,
  offsetPoint,
  type Mark,
  type MarkStyle,
  type Plane,
  type Point,
} from '@kit';
import {
  BOARD_SIZE,
  getBounds,
  listLeaves,
  type QuadNode,
  type Rectangle,
} from './algorithm';

export function createBoard(maxHeight: number): Plane {
  const range = [0, BOARD_SIZE - 1] as const;
  return createPlane({x: range, y: range, grid: 'cells', maxHeight});
}

/** Integer points are cell centers, so borders lie half a unit beyond them. */
export function getOuterCorners({min, max}: Rectangle): [Point, Point] {
  return [offsetPoint(min, -0.5, -0.5), offsetPoint(max, 0.5, 0.5)];
}

export function markSquare(node: QuadNode, style: MarkStyle): Mark {
  return {rect: getOuterCorners(getBounds(node)), ...style};
}

export function markLeafBorders(root: QuadNode): Mark[] {
  return listLeaves(root).map(leaf =>
    markSquare(leaf, {
      fill: 'none',
      stroke: 'text-secondary',
      strokeWidth: 1.25,
    }),
  );
}

export function markQuery(query: Rectangle): Mark {
  return {
    rect: getOuterCorners(query),
    tone: 'accent',
    fill: 'none',
    dashed: true,
    strokeWidth: 2,
  };
}
