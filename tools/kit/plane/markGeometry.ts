import {
  getCenter,
  getDistance,
  moveToward,
  type Box,
  type Point,
} from '../core';
import {
  getBarTops,
  toPoint,
  type Coordinates,
  type Mark,
  type Viewport,
} from './marks';
import {clampValue, sampleArc, sampleCurve, sampleFunction} from './sampling';

const DEFAULT_BAR_WIDTH = 0.8;

function extendPastFrame(from: Point, through: Point, frame: Box): Point {
  return moveToward(
    from,
    through,
    getDistance(from, getCenter(frame)) + frame.width + frame.height,
  );
}

function getRectangle(first: Point, second: Point): Point[] {
  return [first, {x: second.x, y: first.y}, second, {x: first.x, y: second.y}];
}

/** Where bars and areas start: y = 0, or the nearest edge of the frame. */
function getBaseline({x, y, toDrawing}: Viewport): number {
  return toDrawing([x[0], clampValue(0, ...y)]).y;
}

/** Returns a line mark in drawing coordinates, or null for any other mark. */
export function getMarkPolylines(
  mark: Mark,
  viewport: Viewport,
): Point[][] | null {
  const {toDrawing, frame} = viewport;
  if ('segment' in mark) {
    return [mark.segment.map(toDrawing)];
  }
  if ('line' in mark) {
    const [first, second] = mark.line.map(toDrawing);
    return [
      [
        extendPastFrame(second, first, frame),
        extendPastFrame(first, second, frame),
      ],
    ];
  }
  if ('ray' in mark) {
    const [start, through] = mark.ray.map(toDrawing);
    return [[start, extendPastFrame(start, through, frame)]];
  }
  if ('horizontal' in mark) {
    return [viewport.x.map(x => toDrawing([x, mark.horizontal]))];
  }
  if ('vertical' in mark) {
    return [viewport.y.map(y => toDrawing([mark.vertical, y]))];
  }
  if ('polyline' in mark) {
    return [mark.polyline.map(toDrawing)];
  }
  if ('polylines' in mark) {
    return mark.polylines.map(points => points.map(toDrawing));
  }
  if ('steps' in mark) {
    const points = mark.steps.map(toDrawing);
    return [
      points.flatMap((point, index) =>
        index === 0 ? [point] : [{x: point.x, y: points[index - 1].y}, point],
      ),
    ];
  }
  if ('fn' in mark) {
    return [sampleFunction(mark.fn, mark.range, viewport)];
  }
  if ('curve' in mark) {
    return [sampleCurve(mark.curve, mark.range ?? [0, 1], viewport)];
  }
  if ('arc' in mark) {
    return [sampleArc(mark.arc, mark.radius, mark.degrees).map(toDrawing)];
  }
  return null;
}

/** Returns an area mark in drawing coordinates. Any other mark has no polygons. */
export function getMarkPolygons(mark: Mark, viewport: Viewport): Point[][] {
  const {toDrawing} = viewport;
  if ('polygon' in mark) {
    return [mark.polygon.map(toDrawing)];
  }
  if ('polygons' in mark) {
    return mark.polygons.map(points => points.map(toDrawing));
  }
  if ('circle' in mark) {
    return [sampleArc(mark.circle, mark.radius, [0, 360]).map(toDrawing)];
  }
  if ('rect' in mark) {
    return [getRectangle(toDrawing(mark.rect[0]), toDrawing(mark.rect[1]))];
  }
  if ('cells' in mark) {
    return mark.cells.map(cell => getCellPolygon(cell, viewport));
  }
  if ('bars' in mark) {
    return getBarTops(mark.bars).map(top =>
      getBarPolygon(top, mark.width ?? DEFAULT_BAR_WIDTH, viewport),
    );
  }
  if ('area' in mark) {
    const outline =
      typeof mark.area === 'function'
        ? sampleFunction(mark.area, mark.range, viewport)
        : mark.area.map(toDrawing);
    return [closeToBaseline(outline, viewport)];
  }
  return [];
}

function getCellPolygon(cell: Coordinates, {toDrawing}: Viewport): Point[] {
  const {x, y} = toPoint(cell);
  return getRectangle(
    toDrawing([x - 0.5, y - 0.5]),
    toDrawing([x + 0.5, y + 0.5]),
  );
}

function getBarPolygon(top: Point, width: number, viewport: Viewport): Point[] {
  const y = clampValue(top.y, ...viewport.y);
  const right = viewport.toDrawing([top.x + width / 2, y]).x;
  return getRectangle(viewport.toDrawing([top.x - width / 2, y]), {
    x: right,
    y: getBaseline(viewport),
  });
}

function closeToBaseline(
  outline: readonly Point[],
  viewport: Viewport,
): Point[] {
  const points = outline.filter(({y}) => Number.isFinite(y));
  const ends = [...points.slice(-1), ...points.slice(0, 1)];
  return [...points, ...ends.map(({x}) => ({x, y: getBaseline(viewport)}))];
}
