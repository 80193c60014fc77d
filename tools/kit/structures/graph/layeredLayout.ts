import type {Point} from '../../core';
import {sumBy} from '../common/outline';
import {getVertexCost, type LayoutProblem} from './layoutCost';
import {getHopCounts} from './normalizeGraph';
import type {IndexPair} from './types';

const SWAP_PASS_COUNT = 4;

function groupByRank(ranks: readonly number[]): number[][] {
  const layers: number[][] = [];
  ranks.forEach((rank, vertex) => (layers[rank] ??= []).push(vertex));
  return layers.filter(layer => layer.length > 0);
}

/** Returns each vertex's distance from the first vertex of its component. */
function getDepths(vertexCount: number, pairs: readonly IndexPair[]): number[] {
  return getHopCounts(vertexCount, pairs).map(
    row => row.find(Number.isFinite) ?? 0,
  );
}

/** Ranks by the longest path from a source, ignoring the edges that close a cycle. */
function getLongestPathRanks(
  vertexCount: number,
  pairs: readonly IndexPair[],
): number[] {
  const visited = new Set<number>();
  const order: number[] = [];
  const getSuccessors = (vertex: number): number[] =>
    pairs.filter(([from]) => from === vertex).map(([, to]) => to);

  function visitVertex(vertex: number): void {
    if (!visited.has(vertex)) {
      visited.add(vertex);
      getSuccessors(vertex).forEach(visitVertex);
      order.unshift(vertex);
    }
  }

  const ranks = new Array<number>(vertexCount).fill(0);
  ranks.forEach((_, vertex) => visitVertex(vertex));
  order.forEach((vertex, index) => {
    for (const successor of getSuccessors(vertex)) {
      if (order.indexOf(successor) > index) {
        ranks[successor] = Math.max(ranks[successor], ranks[vertex] + 1);
      }
    }
  });
  return ranks;
}

export function getBipartiteLayers(
  vertexCount: number,
  pairs: readonly IndexPair[],
): number[][] {
  return groupByRank(getDepths(vertexCount, pairs).map(depth => depth % 2));
}

/** Sorts each layer by the mean index of its vertices' neighbors in the previous one. */
export function getRankedLayers(
  vertexCount: number,
  pairs: readonly IndexPair[],
  directed: boolean,
): number[][] {
  const hops = getHopCounts(vertexCount, pairs);
  const layers = groupByRank(
    directed
      ? getLongestPathRanks(vertexCount, pairs)
      : getDepths(vertexCount, pairs),
  );
  layers.slice(1).forEach((layer, previousIndex) => {
    const getBarycenter = (vertex: number): number => {
      const indexes = layers[previousIndex].flatMap((other, index) =>
        hops[vertex][other] === 1 ? [index] : [],
      );
      return sumBy(indexes, index => index) / indexes.length;
    };
    layer.sort((first, second) => getBarycenter(first) - getBarycenter(second));
  });
  return layers;
}

/** Swaps vertices within their layers while that removes crossings. */
export function reduceCrossings(
  problem: LayoutProblem,
  layers: readonly (readonly number[])[],
  start: readonly Point[],
): Point[] {
  let points = [...start];
  const swaps = layers.flatMap(layer =>
    layer.flatMap((first, index) =>
      layer.slice(index + 1).map(second => [first, second]),
    ),
  );
  for (let pass = 0; pass < SWAP_PASS_COUNT; pass++) {
    for (const [first, second] of swaps) {
      const getCost = (candidate: readonly Point[]): number =>
        getVertexCost(problem, candidate, first) +
        getVertexCost(problem, candidate, second);
      const swapped = [...points];
      [swapped[first], swapped[second]] = [points[second], points[first]];
      if (getCost(swapped) < getCost(points) - 1) {
        points = swapped;
      }
    }
  }
  return points;
}
