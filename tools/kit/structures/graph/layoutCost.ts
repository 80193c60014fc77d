import type {Point} from '../../core';
import {
  getCrossProduct,
  getSegmentDistance,
  getVectorLength,
  sumBy,
} from '../common/outline';
import type {IndexPair} from './types';

const CROSSING_COST = 300;
const PROXIMITY_WEIGHT = 3;

export interface LayoutProblem {
  vertexCount: number;
  /** Without loops and parallel edges. */
  pairs: readonly IndexPair[];
  /** The least distances between centers, and from a center to a foreign edge. */
  minEdgeLength: number;
  minVertexDistance: number;
  minEdgeDistance: number;
}

function getShortfallCost(distance: number, minimum: number): number {
  return distance < minimum ? (minimum - distance) ** 2 : 0;
}

function separatesEnds(
  points: readonly Point[],
  line: IndexPair,
  ends: IndexPair,
): boolean {
  const from = points[line[0]];
  const to = points[line[1]];
  return (
    getCrossProduct(from, to, points[ends[0]]) *
      getCrossProduct(from, to, points[ends[1]]) <
    0
  );
}

function getSpacingCost(first: Point, second: Point, minimum: number): number {
  return getShortfallCost(
    getVectorLength(first.x - second.x, first.y - second.y),
    minimum,
  );
}

function getProximityCost(
  problem: LayoutProblem,
  points: readonly Point[],
  vertex: number,
  pair: IndexPair,
): number {
  if (vertex === pair[0] || vertex === pair[1]) {
    return 0;
  }
  const distance = getSegmentDistance(
    points[vertex],
    points[pair[0]],
    points[pair[1]],
  );
  return PROXIMITY_WEIGHT * getShortfallCost(distance, problem.minEdgeDistance);
}

function getEdgeCost(
  problem: LayoutProblem,
  points: readonly Point[],
  pair: IndexPair,
): number {
  let cost = getSpacingCost(
    points[pair[0]],
    points[pair[1]],
    problem.minEdgeLength,
  );
  for (let vertex = 0; vertex < points.length; vertex++) {
    cost += getProximityCost(problem, points, vertex, pair);
  }
  for (const other of problem.pairs) {
    if (
      separatesEnds(points, pair, other) &&
      separatesEnds(points, other, pair)
    ) {
      cost += CROSSING_COST;
    }
  }
  return cost;
}

/** Sums the crossings and the crowding that depend on the position of `vertex`. */
export function getVertexCost(
  problem: LayoutProblem,
  points: readonly Point[],
  vertex: number,
): number {
  let cost = 0;
  for (let other = 0; other < points.length; other++) {
    if (other !== vertex) {
      cost += getSpacingCost(
        points[vertex],
        points[other],
        problem.minVertexDistance,
      );
    }
  }
  for (const pair of problem.pairs) {
    cost +=
      pair[0] === vertex || pair[1] === vertex
        ? getEdgeCost(problem, points, pair)
        : getProximityCost(problem, points, vertex, pair);
  }
  return cost;
}

export function getLayoutCost(
  problem: LayoutProblem,
  points: readonly Point[],
): number {
  return sumBy(points, (_, vertex) => getVertexCost(problem, points, vertex));
}
