import {
  drawPath,
  drawPathSegments,
  drawPolygon,
  overlay,
  type Drawing,
  type PathSegment,
  type Point,
} from '@kit';
import type {Cell, Triangle} from './algorithm';

/** A single path has no antialiasing seams between adjacent polygons. */
export function drawPolygons(polygons: Point[][]): Drawing {
  const segments = polygons.flatMap(([first, ...rest]): PathSegment[] => [
    {command: 'M', points: [first]},
    ...rest.map((vertex): PathSegment => ({command: 'L', points: [vertex]})),
    {command: 'Z', points: []},
  ]);
  return drawPathSegments(segments, {fill: 'primary', stroke: 'none'});
}

export function drawCells(cells: Cell[], cellSize: number): Drawing {
  return drawPolygons(
    cells.map(({row, column}) => {
      const x = column * cellSize;
      const y = row * cellSize;
      return [
        {x, y},
        {x: x + cellSize, y},
        {x: x + cellSize, y: y + cellSize},
        {x, y: y + cellSize},
      ];
    }),
  );
}

/** Each dot is a short stroke at integer coordinates, which keeps the SVG small. */
export function drawChaosGame(triangle: Triangle, points: Point[]): Drawing {
  const subpaths = points.map(
    ({x, y}) => `M${Math.round(x)} ${Math.round(y)}h0.1`,
  );
  return overlay(
    drawPolygon(triangle, {fill: 'none', stroke: 'grid'}),
    drawPath(subpaths.join(''), {tone: 'primary', strokeWidth: 1.8}),
  );
}
