import {
  getBoundingBox,
  getCorners,
  inflateBox,
  interpolatePoint,
  offsetPoint,
  rotatePoint,
} from './geometry';
import {CAP_HEIGHT, LINE_HEIGHT, measureText} from './textMetrics';
import type {Box, PathSegment, Point, Shape, TextShape} from './types';

const CURVE_SAMPLE_COUNT = 16;
const ALIGN_RATIOS = {start: 0, middle: 0.5, end: 1};

/** Evaluates a Bézier curve of any degree with de Casteljau's algorithm. */
export function getBezierPoint(
  controls: readonly Point[],
  ratio: number,
): Point {
  if (controls.length === 1) {
    return controls[0];
  }
  const reduced = controls
    .slice(1)
    .map((point, index) => interpolatePoint(controls[index], point, ratio));
  return getBezierPoint(reduced, ratio);
}

/** Approximates each subpath with a polyline. */
export function flattenPath(segments: readonly PathSegment[]): Point[][] {
  const subpaths: Point[][] = [];
  for (const {command, points} of segments) {
    const subpath = subpaths[subpaths.length - 1];
    if (command === 'M') {
      subpaths.push([points[0]]);
    } else if (command === 'L') {
      subpath.push(points[0]);
    } else if (command === 'Z') {
      subpath.push(subpath[0]);
    } else {
      const controls = [subpath[subpath.length - 1], ...points];
      for (let step = 1; step <= CURVE_SAMPLE_COUNT; step++) {
        subpath.push(getBezierPoint(controls, step / CURVE_SAMPLE_COUNT));
      }
    }
  }
  return subpaths;
}

/** Returns the line box before rotation. Capitals are centered in it. */
export function getLineBox(shape: TextShape): Box {
  const width = measureText(shape.text, shape);
  return {
    x: shape.x - width * ALIGN_RATIOS[shape.align],
    y: shape.y - (shape.size * (LINE_HEIGHT + CAP_HEIGHT)) / 2,
    width,
    height: shape.size * LINE_HEIGHT,
  };
}

export function getShapeBounds(shape: Shape): Box {
  switch (shape.type) {
    case 'rect':
    case 'image':
      return getBoundingBox(getCorners(shape));
    case 'circle':
      return inflateBox(getBoundingBox([shape]), shape.radius);
    case 'ellipse':
      return inflateBox(getBoundingBox([shape]), shape.radiusX, shape.radiusY);
    case 'polyline':
    case 'polygon':
      return getBoundingBox(shape.points);
    case 'path':
      return getBoundingBox(flattenPath(shape.segments).flat());
    case 'text':
      return getBoundingBox(
        getCorners(getLineBox(shape)).map(corner =>
          rotatePoint(corner, shape, shape.rotation ?? 0),
        ),
      );
  }
}

export function translateShape(shape: Shape, dx: number, dy: number): Shape {
  const offsetPoints = (points: readonly Point[]): Point[] =>
    points.map(point => offsetPoint(point, dx, dy));
  switch (shape.type) {
    case 'polyline':
    case 'polygon':
      return {...shape, points: offsetPoints(shape.points)};
    case 'path':
      return {
        ...shape,
        segments: shape.segments.map(({command, points}) => ({
          command,
          points: offsetPoints(points),
        })),
      };
    default:
      return {...shape, ...offsetPoint(shape, dx, dy)};
  }
}
