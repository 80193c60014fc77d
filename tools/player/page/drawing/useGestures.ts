import type {JSX} from 'preact';
import {useRef} from 'preact/hooks';
import {getDistance, inflateBox, type Box, type Point} from '@tools/kit/core';
import {convertToTargetPoint, type TargetShape} from '../../model/targets';

const DRAG_THRESHOLD = 6;
// A finger may land this far outside a target.
const HIT_MARGIN = 14;

type PointerEventOnSvg = JSX.TargetedPointerEvent<SVGSVGElement>;

interface ActiveGesture<Value> {
  pointerId: number;
  shape: TargetShape<Value>;
  /** Fixed at the first touch, because the drag itself may resize the drawing. */
  screenToDrawing: DOMMatrix;
  path: Point[];
  canDrag: boolean;
  hasMoved: boolean;
}

export interface GestureCallbacks<Value> {
  onChange(value: Value): void;
  onDraggingChange?(isDragging: boolean): void;
}

function containsPoint({x, y, width, height}: Box, point: Point): boolean {
  return (
    point.x >= x &&
    point.x <= x + width &&
    point.y >= y &&
    point.y <= y + height
  );
}

function getDrawingPoint(
  {clientX, clientY}: PointerEventOnSvg,
  screenToDrawing: DOMMatrix,
): Point {
  return new DOMPoint(clientX, clientY).matrixTransform(screenToDrawing);
}

/** Returns the event handlers of an `<svg>` that holds `targets`. */
export function useGestures<Value>(
  targets: readonly TargetShape<Value>[],
  {onChange, onDraggingChange}: GestureCallbacks<Value>,
): JSX.DOMAttributes<SVGSVGElement> {
  const active = useRef<ActiveGesture<Value>>();

  function emitChange(value: Value | undefined): void {
    if (value !== undefined) {
      onChange(value);
    }
  }

  function endGesture(event: PointerEventOnSvg): void {
    const gesture = active.current;
    if (gesture?.pointerId !== event.pointerId) {
      return;
    }
    active.current = undefined;
    onDraggingChange?.(false);
    if (event.type === 'pointerup' && !gesture.hasMoved) {
      emitChange(gesture.shape.target.onTap?.(gesture.path[0]));
    }
  }

  return {
    onPointerDown(event) {
      const screenToDrawing = event.currentTarget.getScreenCTM()?.inverse();
      const isOnButton = (event.target as Element).matches('[role=button]');
      if (
        !screenToDrawing ||
        !event.isPrimary ||
        event.button !== 0 ||
        isOnButton
      ) {
        return;
      }
      const point = getDrawingPoint(event, screenToDrawing);
      const shape =
        targets.findLast(target => containsPoint(target, point)) ??
        targets.findLast(target =>
          containsPoint(inflateBox(target, 0, HIT_MARGIN), point),
        ) ??
        targets.findLast(target =>
          containsPoint(inflateBox(target, HIT_MARGIN), point),
        );
      if (shape) {
        const start = convertToTargetPoint(shape, point);
        const canDrag =
          shape.target.onDrag !== undefined &&
          (shape.target.canDrag?.(start) ?? true);
        active.current = {
          pointerId: event.pointerId,
          shape,
          screenToDrawing,
          path: [start],
          canDrag,
          hasMoved: false,
        };
        event.currentTarget.setPointerCapture(event.pointerId);
      }
    },
    onPointerMove(event) {
      const gesture = active.current;
      if (gesture?.pointerId !== event.pointerId) {
        return;
      }
      const {shape, path} = gesture;
      const position = convertToTargetPoint(
        shape,
        getDrawingPoint(event, gesture.screenToDrawing),
      );
      path.push(position);
      gesture.hasMoved ||= getDistance(path[0], position) > DRAG_THRESHOLD;
      if (gesture.hasMoved && gesture.canDrag) {
        onDraggingChange?.(true);
        emitChange(shape.target.onDrag?.(position, path[0], path));
      }
    },
    onPointerUp: endGesture,
    onPointerCancel: endGesture,
    // touch-action cannot depend on where the finger lands; this runs after onPointerDown.
    onTouchStart(event) {
      if (active.current?.canDrag && event.cancelable) {
        event.preventDefault();
      }
    },
  };
}
