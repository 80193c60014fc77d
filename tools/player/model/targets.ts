import type {Box, Drawing, Point, RectShape} from '@kit';

/**
 * Handlers return a new value, or undefined for no change. A gesture uses the
 * handlers from its first touch throughout, so they see the input of that moment.
 */
export interface Gestures<Value> {
  onTap?(position: Point): Value | undefined;
  /** `path` holds every position so far, from `start` to `position`. */
  onDrag?(
    position: Point,
    start: Point,
    path: readonly Point[],
  ): Value | undefined;
  /** Where it returns false, the finger scrolls the page. */
  canDrag?(start: Point): boolean;
}

export interface Target<Value> extends Gestures<Value> {
  /** In the coordinates of the handlers, before any layout moved the target. */
  box: Box;
  /** Makes the target a button with this accessible name. */
  label?: string;
  /** The field whose editor this target replaces. */
  fieldName?: string;
}

export interface TargetShape<Value> extends RectShape {
  target: Target<Value>;
}

/** The target travels as an unpainted rectangle, so the kit's layouts move it. */
export function createTarget<Value>(target: Target<Value>): Drawing {
  const {x, y, width, height} = target.box;
  const shape: TargetShape<Value> = {type: 'rect', x, y, width, height, target};
  return {shapes: [shape], bounds: {x, y, width, height}, kind: 'image'};
}

export interface Scene<Value> {
  drawing: Drawing;
  targets: TargetShape<Value>[];
}

export function extractTargets<Value>(drawing: Drawing): Scene<Value> {
  return {
    drawing: {
      ...drawing,
      shapes: drawing.shapes.filter(shape => !('target' in shape)),
    },
    targets: drawing.shapes.filter(
      (shape): shape is TargetShape<Value> => 'target' in shape,
    ),
  };
}

/** Converts `point` from the final drawing's coordinates to the handlers'. */
export function convertToTargetPoint(
  shape: TargetShape<unknown>,
  point: Point,
): Point {
  const {box} = shape.target;
  return {
    x: box.x + ((point.x - shape.x) * box.width) / shape.width,
    y: box.y + ((point.y - shape.y) * box.height) / shape.height,
  };
}
