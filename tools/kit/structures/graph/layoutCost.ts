import type {Point} from '../../core';
import {
  getCrossProduct,
  getSegmentDistance,
  getVectorLength,
  sumBy,
} from '../common/outline';
import type {IndexPair} from './types';

const CROSSING_COST = 200;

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

function hasCrossing(
  points: readonly Point[],
  first: IndexPair,
  second: IndexPair,
): boolean {
  const separates = (line: IndexPair, ends: IndexPair): boolean =>
    getCrossProduct(points[line[0]], points[line[1]], points[ends[0]]) *
      getCrossProduct(points[line[0]], points[line[1]], points[ends[1]]) <
    0;
  return separates(first, second) && separates(second, first);
}

/** Sums the crossings and the crowding that depend on the position of `vertex`. */
export function getVertexCost(
  problem: LayoutProblem,
  points: readonly Point[],
  vertex: number,
): number {
  const {pairs, minEdgeLength, minVertexDistance, minEdgeDistance} = problem;
  const getDistanceTo = (other: number): number =>
    getVectorLength(
      points[other].x - points[vertex].x,
      points[other].y - points[vertex].y,
    );
  const getProximityCost = (index: number, pair: IndexPair): number =>
    index === pair[0] || index === pair[1]
      ? 0
      : 3 *
        getShortfallCost(
          getSegmentDistance(points[index], points[pair[0]], points[pair[1]]),
          minEdgeDistance,
        );

  let cost = sumBy(points, (_, other) =>
    other === vertex
      ? 0
      : getShortfallCost(getDistanceTo(other), minVertexDistance),
  );
  for (const pair of pairs) {
    if (pair[0] === vertex || pair[1] === vertex) {
      const neighbor = pair[0] === vertex ? pair[1] : pair[0];
      cost += getShortfallCost(getDistanceTo(neighbor), minEdgeLength);
      cost += sumBy(points, (_, other) => getProximityCost(other, pair));
      cost +=
        CROSSING_COST *
        sumBy(pairs, other => Number(hasCrossing(points, pair, other)));
    } else {
      cost += getProximityCost(vertex, pair);
    }
  }
  return cost;
}

export function getLayoutCost(
  problem: LayoutProblem,
  points: readonly Point[],
): number {
  return sumBy(points, (_, vertex) => getVertexCost(problem, points, vertex));
}
