import {getBoundingBox, getCorners, hasOverlap, inflateBox} from './geometry';
import {flattenPath} from './shapeGeometry';
import type {Box, ImageShape, Point, VectorShape} from './types';

const QUARTER_SAMPLE_COUNT = 6;

/** Traces `box` grown by a quarter of an ellipse at each corner. */
function traceRoundedBox(box: Box, radiusX: number, radiusY: number): Point[] {
  const points = getCorners(box).flatMap((corner, cornerIndex) =>
    Array.from({length: QUARTER_SAMPLE_COUNT + 1}, (_, step) => {
      const angle =
        (Math.PI / 2) * (cornerIndex + 2 + step / QUARTER_SAMPLE_COUNT);
      return {
        x: corner.x + radiusX * Math.cos(angle),
        y: corner.y + radiusY * Math.sin(angle),
      };
    }),
  );
  return closePolyline(points);
}

export function closePolyline(points: readonly Point[]): Point[] {
  return [...points, ...points.slice(0, 1)];
}

/** Approximates the outline of `shape` with polylines. */
export function getOutlines(
  shape: VectorShape | ImageShape,
): (readonly Point[])[] {
  switch (shape.type) {
    case 'image':
      return [closePolyline(getCorners(shape))];
    case 'rect': {
      const radius = shape.radius ?? 0;
      return [traceRoundedBox(inflateBox(shape, -radius), radius, radius)];
    }
    case 'circle':
      return [
        traceRoundedBox(getBoundingBox([shape]), shape.radius, shape.radius),
      ];
    case 'ellipse':
      return [
        traceRoundedBox(getBoundingBox([shape]), shape.radiusX, shape.radiusY),
      ];
    case 'polygon':
      return [closePolyline(shape.points)];
    case 'polyline':
      return [shape.points];
    case 'path':
      return flattenPath(shape.segments);
  }
}

function getCrossProduct(from: Point, to: Point, point: Point): number {
  return (
    (to.x - from.x) * (point.y - from.y) - (point.x - from.x) * (to.y - from.y)
  );
}

/** Uses the nonzero winding rule, as SVG does. */
export function containsPoint(
  outlines: readonly (readonly Point[])[],
  point: Point,
): boolean {
  let windingNumber = 0;
  for (const outline of outlines) {
    outline.forEach((from, index) => {
      const to = outline[(index + 1) % outline.length];
      const side = getCrossProduct(from, to, point);
      if (from.y <= point.y && point.y < to.y && side > 0) {
        windingNumber++;
      } else if (to.y <= point.y && point.y < from.y && side < 0) {
        windingNumber--;
      }
    });
  }
  return windingNumber !== 0;
}

function intersectsSegment(box: Box, from: Point, to: Point): boolean {
  if (!hasOverlap(box, getBoundingBox([from, to]))) {
    return false;
  }
  const sides = getCorners(box).map(corner =>
    getCrossProduct(from, to, corner),
  );
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}

export function intersectsOutlines(
  box: Box,
  outlines: readonly (readonly Point[])[],
): boolean {
  return outlines.some(outline =>
    outline
      .slice(1)
      .some((to, index) => intersectsSegment(box, outline[index], to)),
  );
}
