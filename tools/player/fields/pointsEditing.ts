import {getBoundingBox, getDistance, type Point} from '@tools/kit/core';
import type {Target} from '../model/targets';
import {clampNumber, roundToStep} from './limits';
import type {PointLimits} from './pointsField';

export const GRAB_RADIUS = 24;
// Smaller than GRAB_RADIUS, so that a point can be added next to another.
const REMOVE_RADIUS = 12;

export function findNearestIndex(
  points: readonly Point[],
  position: Point,
  radius: number,
): number {
  const distances = points.map(point => getDistance(point, position));
  const nearest = Math.min(...distances);
  return nearest <= radius ? distances.indexOf(nearest) : -1;
}

export function snapPoint({x, y}: Point, limits: PointLimits): Point {
  return {
    x: clampNumber(roundToStep(x, limits.step), ...limits.x),
    y: clampNumber(roundToStep(y, limits.step), ...limits.y),
  };
}

/** `project` must scale and shift each axis independently. */
export function createPointsTarget(
  limits: PointLimits,
  points: readonly Point[],
  project: (point: Point) => Point,
): Target<Point[]> {
  const [minX, maxX] = limits.x;
  const [minY, maxY] = limits.y;
  const minCorner = project({x: minX, y: minY});
  const maxCorner = project({x: maxX, y: maxY});
  const positions = points.map(point => project(point));

  const unproject = ({x, y}: Point): Point =>
    snapPoint(
      {
        x:
          minX +
          ((x - minCorner.x) / (maxCorner.x - minCorner.x)) * (maxX - minX),
        y:
          minY +
          ((y - minCorner.y) / (maxCorner.y - minCorner.y)) * (maxY - minY),
      },
      limits,
    );
  const moveNearestPoint = (position: Point, start: Point): Point[] => {
    const movedIndex = findNearestIndex(positions, start, Infinity);
    return points.map((point, index) =>
      index === movedIndex ? unproject(position) : point,
    );
  };

  return {
    box: getBoundingBox([minCorner, maxCorner]),
    canDrag: start => findNearestIndex(positions, start, GRAB_RADIUS) !== -1,
    onDrag: moveNearestPoint,
    onTap(position) {
      if (limits.minCount === limits.maxCount) {
        return moveNearestPoint(position, position);
      }
      const added = unproject(position);
      const tappedIndex = findNearestIndex(positions, position, REMOVE_RADIUS);
      const removedIndex =
        tappedIndex === -1 ? findNearestIndex(points, added, 0) : tappedIndex;
      return removedIndex === -1
        ? [...points, added]
        : points.filter((_, index) => index !== removedIndex);
    },
  };
}
