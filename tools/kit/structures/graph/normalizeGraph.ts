import {formatCellValue} from '../../sequences/cells';
import {getNodeValue} from '../common/nodes';
import type {GraphData, GraphEdge, IndexPair, VertexId} from './types';

export interface NormalizedGraph<V extends VertexId> {
  vertices: readonly V[];
  directed: boolean;
  labels: string[];
  edges: GraphEdge<V>[];
  pairs: IndexPair[];
  getIndex(vertex: VertexId): number;
}

function normalizeEdge<V extends VertexId>(
  edge: GraphData<V>['edges'][number],
): GraphEdge<V> {
  if ('from' in edge) {
    return edge;
  }
  const [from, to, label] = edge;
  return {
    from: from as V,
    to: to as V,
    label,
    weight: typeof label === 'number' ? label : undefined,
  };
}

export function normalizeGraph<V extends VertexId>(
  graph: GraphData<V>,
): NormalizedGraph<V> {
  const edges = graph.edges.map(edge => normalizeEdge<V>(edge));
  const vertices =
    typeof graph.vertices === 'number'
      ? Array.from({length: graph.vertices}, (_, index) => index as V)
      : (graph.vertices ?? [
          ...new Set(edges.flatMap(({from, to}) => [from, to])),
        ]);
  const indexById = new Map(
    vertices.map((vertex, index) => [String(vertex), index]),
  );

  function getIndex(vertex: VertexId): number {
    const index = indexById.get(String(vertex));
    if (index === undefined) {
      throw new RangeError(
        `Vertex ${vertex} is not in vertices: ${vertices.join(', ')}.`,
      );
    }
    return index;
  }

  return {
    vertices,
    directed: graph.directed ?? false,
    labels: vertices.map(vertex =>
      formatCellValue(getNodeValue(graph.labels, vertex, vertex) ?? vertex),
    ),
    edges,
    pairs: edges.map(({from, to}) => [getIndex(from), getIndex(to)]),
    getIndex,
  };
}

export function getPairKey([from, to]: IndexPair): string {
  return from < to ? `${from} ${to}` : `${to} ${from}`;
}

/** Drops loops, and all but one of the edges between each two vertices. */
export function simplifyPairs(pairs: readonly IndexPair[]): IndexPair[] {
  const pairByKey = new Map(pairs.map(pair => [getPairKey(pair), pair]));
  return [...pairByKey.values()].filter(([from, to]) => from !== to);
}

/** Returns the edge counts of all shortest paths, ignoring direction (Floyd–Warshall). */
export function getHopCounts(
  vertexCount: number,
  pairs: readonly IndexPair[],
): number[][] {
  const hops = Array.from({length: vertexCount}, (_row, from) =>
    Array.from({length: vertexCount}, (_column, to) =>
      from === to ? 0 : Infinity,
    ),
  );
  for (const [from, to] of simplifyPairs(pairs)) {
    hops[from][to] = hops[to][from] = 1;
  }
  for (let via = 0; via < vertexCount; via++) {
    for (const row of hops) {
      for (let to = 0; to < vertexCount; to++) {
        row[to] = Math.min(row[to], row[via] + hops[via][to]);
      }
    }
  }
  return hops;
}
