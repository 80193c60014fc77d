import simplify from 'simplify-js';
import {
  drawPathSegments,
  overlay,
  type Box,
  type Drawing,
  type PathSegment,
  type Point,
  type StyleOptions,
} from '../core';
import {clipPolygon, clipPolyline, closePolygon, isInsideBox} from './clipping';

type PointLists = readonly (readonly Point[])[];

const SIMPLIFICATION_TOLERANCE = 0.05;

function createOpenSubpath(points: readonly Point[]): PathSegment[] {
  return simplify([...points], SIMPLIFICATION_TOLERANCE).map(
    (point, index) => ({
      command: index === 0 ? 'M' : 'L',
      points: [point],
    }),
  );
}

function createClosedSubpath(points: readonly Point[]): PathSegment[] {
  return points.length === 0
    ? []
    : [...createOpenSubpath(points), {command: 'Z', points: []}];
}

/** Draws all `polylines` as one path. */
export function drawClippedPolylines(
  polylines: PointLists,
  frame: Box,
  style: StyleOptions,
): Drawing {
  const parts = polylines.flatMap(points => clipPolyline(points, frame));
  return drawPathSegments(parts.flatMap(createOpenSubpath), {
    ...style,
    fill: undefined,
  });
}

/** Draws all `polygons` as one path, or as two if the frame cuts one of them. */
export function drawClippedPolygons(
  polygons: PointLists,
  frame: Box,
  style: StyleOptions,
): Drawing {
  if (
    polygons.every(points => points.every(point => isInsideBox(point, frame)))
  ) {
    return drawPathSegments(polygons.flatMap(createClosedSubpath), style);
  }
  // A separate outline leaves the cut edges without a stroke.
  const areas = polygons.flatMap(points =>
    createClosedSubpath(clipPolygon(points, frame)),
  );
  return overlay(
    style.fill !== 'none' &&
      drawPathSegments(areas, {...style, stroke: 'none'}),
    style.stroke !== 'none' &&
      drawClippedPolylines(polygons.map(closePolygon), frame, style),
  );
}
