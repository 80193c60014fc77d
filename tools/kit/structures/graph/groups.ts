import {
  drawPolygon,
  getCenter,
  type Drawing,
  type Point,
  type Tone,
} from '../../core';
import {closePolyline, getOutlines} from '../../core/outlines';
import {
  getCrossProduct,
  getSegmentDistance,
  inflateOutline,
  type Outline,
} from '../common/outline';

/** Returns the part of a group's area that surrounds `node`. */
export function getGroupOutline(node: Outline): Outline {
  return inflateOutline(node, Math.min(8, node.height / 4));
}

/** Andrew's monotone chain. */
function getConvexHull(points: readonly Point[]): Point[] {
  const buildChain = (ordered: readonly Point[]): Point[] => {
    const chain: Point[] = [];
    for (const point of ordered) {
      while (
        chain.length > 1 &&
        getCrossProduct(
          chain[chain.length - 2],
          chain[chain.length - 1],
          point,
        ) <= 0
      ) {
        chain.pop();
      }
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  const sorted = [...points].sort(
    (first, second) => first.x - second.x || first.y - second.y,
  );
  return [...buildChain(sorted), ...buildChain(sorted.reverse())];
}

function touchesHull(hull: readonly Point[], node: Outline): boolean {
  const center = getCenter(node);
  const sides = hull.map((point, index) => [
    point,
    hull[(index + 1) % hull.length],
  ]);
  return (
    sides.every(([from, to]) => getCrossProduct(from, to, center) >= -1e-6) ||
    sides.some(
      ([from, to]) => getSegmentDistance(center, from, to) < node.radius,
    )
  );
}

/**
 * Returns the convex hull of `members`. When the hull would take in one of
 * `outsiders`, returns a separate area for each member instead.
 */
export function getGroupAreas(
  members: readonly Outline[],
  outsiders: readonly Outline[],
): (readonly Point[])[] {
  const contours = members.flatMap(member =>
    getOutlines({type: 'rect', ...getGroupOutline(member)}),
  );
  const hull = getConvexHull(contours.flat());
  return members.length < 2 || outsiders.some(node => touchesHull(hull, node))
    ? contours
    : [closePolyline(hull)];
}

export function drawGroupArea(area: readonly Point[], tone: Tone): Drawing {
  return drawPolygon(area, {
    tone,
    fillOpacity: 0.55,
    strokeWidth: 0.75,
    dashed: true,
  });
}
