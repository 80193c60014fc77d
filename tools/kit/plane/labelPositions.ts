import {
  ORIGIN,
  getAnchorPoint,
  getDistance,
  moveToward,
  offsetPoint,
  rotatePoint,
  type Anchor,
  type Point,
  type Size,
} from '../core';

/** A possible center of a label. A lower penalty is better. */
export interface LabelPosition extends Point {
  penalty: number;
}

export type PositionGenerator = (size: Size) => LabelPosition[];

const GAP = 3;
const DIRECTION_COUNT = 16;

/** How far along `direction` a box of `size` reaches from its center. */
function getReach({width, height}: Size, direction: Point): number {
  return (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2;
}

function getDirection(from: Point, to: Point): Point {
  return moveToward(ORIGIN, offsetPoint(to, -from.x, -from.y), 1);
}

function listDirections(side: Anchor | undefined): Point[] {
  if (side) {
    return [
      getDirection(
        ORIGIN,
        getAnchorPoint({x: -1, y: -1, width: 2, height: 2}, side),
      ),
    ];
  }
  return Array.from({length: DIRECTION_COUNT}, (_, index) =>
    rotatePoint({x: 0, y: -1}, ORIGIN, (360 * index) / DIRECTION_COUNT),
  );
}

/** Prefers the side of `point` that faces away from `center`. */
export function positionAroundPoint(
  point: Point,
  radius: number,
  center: Point,
  side?: Anchor,
): PositionGenerator {
  const outward = getDirection(center, point);
  return ({width, height}) =>
    [0, 5].flatMap(extraGap =>
      listDirections(side).map(({x, y}) => {
        const distance = radius + GAP + extraGap;
        const norm = Math.max(Math.abs(x), Math.abs(y));
        return {
          x: point.x + x * (distance + width / 2 / norm),
          y: point.y + y * (distance + height / 2 / norm),
          penalty: 2 * extraGap + 1 - (x * outward.x + y * outward.y),
        };
      }),
    );
}

/** Prefers `preferredRatio` of the length, and the side away from `center`. */
export function positionAlongPolyline(
  points: readonly Point[],
  preferredRatio: number,
  center: Point,
): PositionGenerator {
  const offsets = [0];
  points
    .slice(1)
    .forEach((point, index) =>
      offsets.push(offsets[index] + getDistance(points[index], point)),
    );
  const ratios = Array.from({length: 19}, (_, index) => (index + 1) / 20);
  return size =>
    ratios.flatMap(ratio => {
      const offset = ratio * offsets[offsets.length - 1];
      const end = offsets.findIndex(
        (value, index) => index > 0 && value >= offset,
      );
      const point = moveToward(
        points[end - 1],
        points[end],
        offset - offsets[end - 1],
      );
      const outward = getDirection(center, point);
      return [-90, 90].map(degrees => {
        const normal = rotatePoint(
          getDirection(points[end - 1], points[end]),
          ORIGIN,
          degrees,
        );
        const distance = GAP + getReach(size, normal);
        return {
          ...offsetPoint(point, normal.x * distance, normal.y * distance),
          penalty:
            12 * Math.abs(ratio - preferredRatio) +
            1 -
            (normal.x * outward.x + normal.y * outward.y),
        };
      });
    });
}

/** Positions a label on the ray from `vertex`, past `point`. */
export function positionAlongRay(
  vertex: Point,
  point: Point,
): PositionGenerator {
  return size =>
    [0, 5, 10, 16, 24].map(extraGap => ({
      ...moveToward(
        point,
        vertex,
        -(GAP + extraGap + getReach(size, getDirection(vertex, point))),
      ),
      penalty: extraGap,
    }));
}

/** Prefers `point` itself. */
export function positionNearPoint(point: Point): PositionGenerator {
  return () =>
    [0, 8, 16].flatMap(distance =>
      listDirections(undefined).map(({x, y}) => ({
        ...offsetPoint(point, x * distance, y * distance),
        penalty: distance,
      })),
    );
}

/** Puts the label's `anchor` on `point`. */
export function positionAtPoint(
  point: Point,
  anchor: Anchor = 'center',
): PositionGenerator {
  return size => {
    const {x, y} = getAnchorPoint(
      {
        x: -size.width / 2,
        y: -size.height / 2,
        width: size.width,
        height: size.height,
      },
      anchor,
    );
    return [{...offsetPoint(point, -x, -y), penalty: 0}];
  };
}
