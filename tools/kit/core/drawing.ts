import {getAnchorPoint, inflateBox, uniteBoxes} from './geometry';
import {getShapeBounds, translateShape} from './shapeGeometry';
import type {Anchor, Box, Drawing, DrawingKind, Point, Shape} from './types';

/** Absent layers are skipped, so that `condition && drawing` is a layer. */
export type Layer = Drawing | false | null | undefined | readonly Layer[];

export function createDrawing(
  shapes: readonly Shape[],
  kind: DrawingKind = 'image',
): Drawing {
  return {shapes, bounds: uniteBoxes(shapes.map(getShapeBounds)), kind};
}

export function isDrawing(value: unknown): value is Drawing {
  return (
    typeof value === 'object' &&
    value !== null &&
    'shapes' in value &&
    'bounds' in value &&
    'kind' in value
  );
}

function isEmpty({shapes, bounds}: Drawing): boolean {
  return shapes.length === 0 && bounds.width === 0 && bounds.height === 0;
}

/** Lists the drawings of `layer`, without the absent and the empty ones. */
export function flattenLayers(layer: Layer): Drawing[] {
  if (!layer) {
    return [];
  }
  if (isDrawing(layer)) {
    return isEmpty(layer) ? [] : [layer];
  }
  return layer.flatMap(flattenLayers);
}

/** Combines drawings in shared coordinates. Later layers are on top. */
export function overlay(...layers: Layer[]): Drawing {
  const drawings = flattenLayers(layers);
  return {
    shapes: drawings.flatMap(drawing => drawing.shapes),
    bounds: uniteBoxes(drawings.map(drawing => drawing.bounds)),
    kind: drawings.find(drawing => drawing.kind !== 'image')?.kind ?? 'image',
  };
}

export function translate(drawing: Drawing, dx: number, dy: number): Drawing {
  const {shapes, bounds, kind} = drawing;
  return {
    shapes: shapes.map(shape => translateShape(shape, dx, dy)),
    bounds: {...bounds, x: bounds.x + dx, y: bounds.y + dy},
    kind,
  };
}

/** Moves `drawing` so that the `anchor` of its bounds lies on `point`. */
export function placeAt(
  drawing: Drawing,
  point: Point,
  anchor: Anchor = 'center',
): Drawing {
  const current = getAnchorPoint(drawing.bounds, anchor);
  return translate(drawing, point.x - current.x, point.y - current.y);
}

export function addPadding(
  drawing: Drawing,
  dx: number,
  dy: number = dx,
): Drawing {
  return {...drawing, bounds: inflateBox(drawing.bounds, dx, dy)};
}

/** An invisible drawing that keeps `box` inside the bounds of an overlay. */
export function reserveSpace(box: Box): Drawing {
  return {shapes: [], bounds: box, kind: 'image'};
}

export function setKind(drawing: Drawing, kind: DrawingKind): Drawing {
  return {...drawing, kind};
}
