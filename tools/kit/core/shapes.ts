import {createDrawing} from './drawing';
import {
  resolveAreaStyle,
  resolveLineStyle,
  type LineOptions,
  type StyleOptions,
} from './tones';
import type {Box, Drawing, PathSegment, Point} from './types';

const DEFAULT_CORNER_RADIUS = 6;

export interface RectOptions extends StyleOptions {
  radius?: number;
}

export function drawRect(
  {x, y, width, height}: Box,
  options: RectOptions = {},
): Drawing {
  const radius = Math.min(
    options.radius ?? DEFAULT_CORNER_RADIUS,
    width / 2,
    height / 2,
  );
  return createDrawing([
    {type: 'rect', x, y, width, height, radius, ...resolveAreaStyle(options)},
  ]);
}

export function drawCircle(
  {x, y}: Point,
  radius: number,
  options: StyleOptions = {},
): Drawing {
  return createDrawing([
    {type: 'circle', x, y, radius, ...resolveAreaStyle(options)},
  ]);
}

export function drawEllipse(
  {x, y}: Point,
  radiusX: number,
  radiusY: number,
  options: StyleOptions = {},
): Drawing {
  return createDrawing([
    {type: 'ellipse', x, y, radiusX, radiusY, ...resolveAreaStyle(options)},
  ]);
}

export function drawPolygon(
  points: readonly Point[],
  options: StyleOptions = {},
): Drawing {
  return createDrawing(
    points.length === 0
      ? []
      : [{type: 'polygon', points, ...resolveAreaStyle(options)}],
  );
}

export function drawPolyline(
  points: readonly Point[],
  options: LineOptions = {},
): Drawing {
  return createDrawing(
    points.length === 0
      ? []
      : [{type: 'polyline', points, ...resolveLineStyle(options)}],
  );
}

export function drawLine(
  from: Point,
  to: Point,
  options: LineOptions = {},
): Drawing {
  return drawPolyline([from, to], options);
}

/** A path is an area when it has a `Z` command or a `fill`, otherwise a line. */
export function drawPathSegments(
  segments: readonly PathSegment[],
  options: StyleOptions = {},
): Drawing {
  const isArea =
    options.fill !== undefined || segments.some(({command}) => command === 'Z');
  const style = isArea ? resolveAreaStyle(options) : resolveLineStyle(options);
  return createDrawing(
    segments.length === 0 ? [] : [{type: 'path', segments, ...style}],
  );
}
