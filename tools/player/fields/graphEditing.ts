import {getDistance, type Point} from '@tools/kit/core';
import {
  VERTEX_AREA,
  VERTEX_RADIUS,
  isSameEdge,
  type GraphInput,
  type InputEdge,
} from './graphInput';
import {clampNumber} from './limits';

const MIN_VERTEX_DISTANCE = 2 * VERTEX_RADIUS + 6;

function clampPosition({x, y}: Point): Point {
  return {
    x: clampNumber(Math.round(x), 0, VERTEX_AREA.width),
    y: clampNumber(Math.round(y), 0, VERTEX_AREA.height),
  };
}

function isPositionFree(position: Point, occupied: readonly Point[]): boolean {
  return occupied.every(
    other => getDistance(other, position) >= MIN_VERTEX_DISTANCE,
  );
}

/** Returns `graph` itself when the new vertex would overlap another. */
export function addVertex(graph: GraphInput, position: Point): GraphInput {
  const clamped = clampPosition(position);
  if (!isPositionFree(clamped, graph.positions)) {
    return graph;
  }
  return {
    ...graph,
    vertexCount: graph.vertexCount + 1,
    positions: [...graph.positions, clamped],
  };
}

/** Moves `vertex` to the last position on `path` where it overlaps no other. */
export function moveVertex(
  graph: GraphInput,
  vertex: number,
  path: readonly Point[],
): GraphInput {
  const others = graph.positions.toSpliced(vertex, 1);
  const position = path
    .map(clampPosition)
    .findLast(point => isPositionFree(point, others));
  return position
    ? {...graph, positions: graph.positions.with(vertex, position)}
    : graph;
}

/** Later vertices are renumbered, so that the numbers stay consecutive. */
export function removeVertex(graph: GraphInput, vertex: number): GraphInput {
  const renumberVertex = (other: number): number =>
    other > vertex ? other - 1 : other;
  return {
    vertexCount: graph.vertexCount - 1,
    positions: graph.positions.toSpliced(vertex, 1),
    edges: graph.edges
      .filter(({from, to}) => from !== vertex && to !== vertex)
      .map(({from, to, weight}) => ({
        from: renumberVertex(from),
        to: renumberVertex(to),
        weight,
      })),
  };
}

export function toggleEdge(
  graph: GraphInput,
  edge: InputEdge,
  directed: boolean,
): GraphInput {
  const otherEdges = graph.edges.filter(
    other => !isSameEdge(edge, other, directed),
  );
  return {
    ...graph,
    edges:
      otherEdges.length < graph.edges.length
        ? otherEdges
        : [...graph.edges, edge],
  };
}
