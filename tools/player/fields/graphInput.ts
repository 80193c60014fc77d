import {
  getDistance,
  interpolatePoint,
  type Box,
  type Point,
} from '@tools/kit/core';
import {clampNumber} from './limits';

/** Where vertex centers may lie, in drawing units. */
export const VERTEX_AREA: Box = {x: 0, y: 0, width: 270, height: 180};
export const VERTEX_RADIUS = 15;
const EDGE_CLEARANCE = VERTEX_RADIUS + 5;

export interface InputEdge {
  from: number;
  to: number;
  /** 1 in an unweighted graph. */
  weight: number;
}

/** Vertices are numbered from 0. */
export interface GraphInput {
  vertexCount: number;
  edges: InputEdge[];
  positions: Point[];
}

export interface GraphDescription {
  /** Default: the number of positions, or else the largest endpoint plus 1. */
  vertexCount?: number;
  /** `[from, to]` or `[from, to, weight]`. */
  edges: readonly (readonly number[])[];
  /** `[x, y]` in any unit, y down; stretched to fill the area. Default: an ellipse. */
  positions?: readonly (readonly number[])[];
}

export function layOutOnEllipse(vertexCount: number): Point[] {
  return Array.from({length: vertexCount}, (_, vertex) => {
    const angle = (2 * Math.PI * vertex) / vertexCount;
    return {
      x: Math.round((VERTEX_AREA.width / 2) * (1 - Math.cos(angle))),
      y: Math.round((VERTEX_AREA.height / 2) * (1 - Math.sin(angle))),
    };
  });
}

function stretchCoordinates(
  coordinates: readonly number[],
  length: number,
): number[] {
  const min = Math.min(...coordinates);
  const span = Math.max(...coordinates) - min;
  return coordinates.map(coordinate =>
    Math.round(span === 0 ? length / 2 : ((coordinate - min) / span) * length),
  );
}

export function fitPositions(
  positions: readonly (readonly number[])[],
): Point[] {
  const xs = stretchCoordinates(
    positions.map(([x]) => x),
    VERTEX_AREA.width,
  );
  const ys = stretchCoordinates(
    positions.map(([, y]) => y),
    VERTEX_AREA.height,
  );
  return xs.map((x, vertex) => ({x, y: ys[vertex]}));
}

export function createGraphInput(description: GraphDescription): GraphInput {
  const {positions} = description;
  const edges = description.edges.map(([from, to, weight = 1]) => ({
    from,
    to,
    weight,
  }));
  const vertexCount =
    description.vertexCount ??
    positions?.length ??
    edges.reduce((count, {from, to}) => Math.max(count, from + 1, to + 1), 0);
  return {
    vertexCount,
    edges,
    positions: positions
      ? fitPositions(positions)
      : layOutOnEllipse(vertexCount),
  };
}

export function isSameEdge(
  first: Omit<InputEdge, 'weight'>,
  second: Omit<InputEdge, 'weight'>,
  directed: boolean,
): boolean {
  return (
    (first.from === second.from && first.to === second.to) ||
    (!directed && first.from === second.to && first.to === second.from)
  );
}

/** Tells whether a straight edge would touch a vertex other than its endpoints. */
export function isEdgeObstructed(
  {from, to}: Omit<InputEdge, 'weight'>,
  positions: readonly Point[],
): boolean {
  const start = positions[from];
  const end = positions[to];
  return positions.some((point, vertex) => {
    if (from === to || vertex === from || vertex === to) {
      return false;
    }
    const dotProduct =
      (point.x - start.x) * (end.x - start.x) +
      (point.y - start.y) * (end.y - start.y);
    const ratio = clampNumber(dotProduct / getDistance(start, end) ** 2, 0, 1);
    return (
      getDistance(point, interpolatePoint(start, end, ratio)) < EDGE_CLEARANCE
    );
  });
}
