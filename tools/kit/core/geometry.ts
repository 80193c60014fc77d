import type {Anchor, Box, Point} from './types';

export const ORIGIN: Point = {x: 0, y: 0};

export function getAnchorPoint(box: Box, anchor: Anchor): Point {
  const getRatio = (start: string, end: string): number => {
    if (anchor.includes(start)) {
      return 0;
    }
    return anchor.includes(end) ? 1 : 0.5;
  };
  return {
    x: box.x + box.width * getRatio('left', 'right'),
    y: box.y + box.height * getRatio('top', 'bottom'),
  };
}

export function getCenter(box: Box): Point {
  return getAnchorPoint(box, 'center');
}

export function offsetPoint(point: Point, dx: number, dy: number): Point {
  return {x: point.x + dx, y: point.y + dy};
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return offsetPoint(from, (to.x - from.x) * ratio, (to.y - from.y) * ratio);
}

export function moveToward(from: Point, to: Point, distance: number): Point {
  const length = getDistance(from, to);
  return interpolatePoint(from, to, length === 0 ? 0 : distance / length);
}

/** Positive `degrees` turn clockwise on the screen. */
export function rotatePoint(
  point: Point,
  center: Point,
  degrees: number,
): Point {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const dx = point.x - center.x;
  const dy = point.y - center.y;
  return offsetPoint(center, dx * cosine - dy * sine, dx * sine + dy * cosine);
}

export function getCorners({x, y, width, height}: Box): Point[] {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}

export function getBoundingBox(points: readonly Point[]): Box {
  let {x: left, y: top} = points[0] ?? ORIGIN;
  let right = left;
  let bottom = top;
  for (const {x, y} of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return {x: left, y: top, width: right - left, height: bottom - top};
}

export function uniteBoxes(boxes: readonly Box[]): Box {
  return getBoundingBox(boxes.flatMap(getCorners));
}

export function inflateBox(box: Box, dx: number, dy: number = dx): Box {
  return {
    x: box.x - dx,
    y: box.y - dy,
    width: box.width + 2 * dx,
    height: box.height + 2 * dy,
  };
}

/** Boxes that only touch do not overlap. */
export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
