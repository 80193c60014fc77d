import {
  MAX_WIDTH,
  ORIGIN,
  getBoundingBox,
  getDistance,
  offsetPoint,
  type Point,
  type Size,
} from '../../core';
import {formatCellValue} from '../../sequences/cells';
import {measureLabel} from '../common/labels';
import {getNodeValue, measureRoundNode} from '../common/nodes';
import {clampNumber, getPolarPoint} from '../common/outline';
import {fitPoints} from './fitPoints';
import {
  getBipartiteLayers,
  getRankedLayers,
  reduceCrossings,
} from './layeredLayout';
import type {LayoutProblem} from './layoutCost';
import {
  normalizeGraph,
  simplifyPairs,
  type NormalizedGraph,
} from './normalizeGraph';
import {computeStressLayout} from './stressLayout';
import type {
  GraphData,
  GraphLayout,
  GraphLayoutOptions,
  VertexId,
} from './types';

const SMALL_WIDTH = 200;
const DEFAULT_MARGIN = 16;
const MAX_NEIGHBOR_DISTANCE = 110;

/** The room for vertex centers. Without a `height`, each method picks its own. */
interface Area {
  width: number;
  height?: number;
  vertexSize: Size;
}

export function getVertexTextSize(radius: number): number {
  return clampNumber(Math.round(radius - 1), 11, 14);
}

function getDefaultRadius(vertexCount: number, width: number): number {
  if (width < SMALL_WIDTH) {
    return vertexCount > 6 ? 10 : 12;
  }
  return vertexCount > 9 ? 13 : 15;
}

function createProblem<V extends VertexId>(
  graph: NormalizedGraph<V>,
  {width, height}: Size,
): LayoutProblem {
  const labelWidth = Math.max(
    0,
    ...graph.edges.map(
      ({label, weight}) =>
        measureLabel(formatCellValue(label ?? weight ?? ''), 12).width,
    ),
  );
  return {
    vertexCount: graph.vertices.length,
    pairs: simplifyPairs(graph.pairs),
    minEdgeLength: width + 0.8 * height + labelWidth,
    minVertexDistance: width + 0.8 * height,
    minEdgeDistance: (width + height) / 2,
  };
}

function readPositions<V extends VertexId>(
  vertices: readonly V[],
  positions: GraphLayoutOptions<V>['positions'],
): Point[] {
  return vertices.map(vertex => {
    const position = getNodeValue(positions, vertex, vertex);
    if (!position) {
      throw new RangeError(`positions has no entry for vertex ${vertex}.`);
    }
    return 'x' in position ? position : {x: position[0], y: position[1]};
  });
}

function scalePositions(
  points: readonly Point[],
  {width, height}: Area,
): Point[] {
  if (height !== undefined) {
    return fitPoints(points, {width, height});
  }
  const distances = points.flatMap((point, index) =>
    points.slice(0, index).map(other => getDistance(point, other)),
  );
  return fitPoints(
    points,
    {width, height: 1.1 * width},
    {maxScale: MAX_NEIGHBOR_DISTANCE / Math.min(...distances), maxStretch: 1},
  );
}

function computeCircleLayout(
  vertexCount: number,
  {width, height}: Area,
): Point[] {
  const step = (2 * Math.PI) / vertexCount;
  // An even polygon stands on a side, like an odd one.
  const startAngle = -Math.PI / 2 - (vertexCount % 2 === 0 ? step / 2 : 0);
  const points = Array.from({length: vertexCount}, (_, index) =>
    getPolarPoint(ORIGIN, startAngle + index * step, 1),
  );
  return fitPoints(
    points,
    {width, height: height ?? width},
    height === undefined
      ? {maxScale: 25 + 14 * vertexCount, maxStretch: 1}
      : {maxStretch: 1.5},
  );
}

function positionLayers(
  layers: readonly (readonly number[])[],
  problem: LayoutProblem,
  area: Area,
  direction?: 'right' | 'down',
): Point[] {
  const {minEdgeLength, minVertexDistance} = problem;
  const fitsAcross = (layers.length - 1) * (minEdgeLength - 12) <= area.width;
  const isRightward = direction ? direction === 'right' : fitsAcross;
  const points: Point[] = [];
  layers.forEach((layer, rank) =>
    layer.forEach((vertex, index) => {
      const offset = index - (layer.length - 1) / 2;
      points[vertex] = isRightward
        ? {x: rank, y: offset}
        : {x: offset, y: rank};
    }),
  );
  const extent = getBoundingBox(points);
  const rowPitch = isRightward
    ? clampNumber(
        (0.6 * area.width) / extent.height,
        1.6 * area.vertexSize.height,
        1.8 * minVertexDistance,
      )
    : area.vertexSize.height +
      Math.min(46, minEdgeLength - area.vertexSize.width + 6);
  return fitPoints(points, {
    width: Math.min(area.width, 60 + MAX_NEIGHBOR_DISTANCE * extent.width),
    height: area.height ?? rowPitch * extent.height,
  });
}

function readLayers<V extends VertexId>(
  graph: NormalizedGraph<V>,
  layers: readonly (readonly V[])[],
): number[][] {
  const indexLayers = layers.map(layer => layer.map(graph.getIndex));
  const listed = new Set(indexLayers.flat());
  const missing = graph.vertices.filter((_, index) => !listed.has(index));
  if (missing.length > 0) {
    throw new RangeError(`layers lacks the vertices: ${missing.join(', ')}.`);
  }
  return indexLayers;
}

function computeCenters<V extends VertexId>(
  graph: NormalizedGraph<V>,

  area: Area,
  {positions, layers, method = 'stress', direction}: GraphLayoutOptions<V>,
): Point[] {
  const problem = createProblem(graph, area.vertexSize);
  const {vertexCount} = problem;
  if (vertexCount < 2) {
    return graph.vertices.map(() => ORIGIN);
  }
  if (positions) {
    return scalePositions(readPositions(graph.vertices, positions), area);
  }
  if (layers) {
    return positionLayers(
      readLayers(graph, layers),
      problem,
      area,
      direction ?? 'right',
    );
  }
  switch (method) {
    case 'circle':
      return computeCircleLayout(vertexCount, area);
    case 'line':
      return positionLayers(
        graph.vertices.map((_, index) => [index]),
        problem,
        area,
        direction ?? 'right',
      );
    case 'bipartite':
      return positionLayers(
        getBipartiteLayers(vertexCount, graph.pairs),
        problem,
        area,
        direction,
      );
    case 'layered': {
      const rankedLayers = getRankedLayers(
        vertexCount,
        graph.pairs,
        graph.directed,
      );
      return reduceCrossings(
        problem,
        rankedLayers,
        positionLayers(rankedLayers, problem, area, direction),
      );
    }
    case 'stress': {
      const elementCount = vertexCount + problem.pairs.length;
      const height = Math.min(1.2 * area.width, 60 + 7 * elementCount);
      return computeStressLayout(problem, {
        width: area.width,
        height: area.height ?? height,
      });
    }
  }
}

export function computeGraphLayout<V extends VertexId>(
  graph: NormalizedGraph<V>,
  options: GraphLayoutOptions<V>,
): GraphLayout {
  const {maxWidth = MAX_WIDTH, height, margin = DEFAULT_MARGIN} = options;
  const {radius = getDefaultRadius(graph.vertices.length, maxWidth)} = options;
  const sizes = graph.labels.map(label =>
    measureRoundNode(label, 2 * radius, getVertexTextSize(radius)),
  );
  const vertexSize = {
    width: Math.max(2 * radius, ...sizes.map(size => size.width)),
    height: Math.max(2 * radius, ...sizes.map(size => size.height)),
  };
  // A small drawing has no width to spare: its notes go above and below.
  const sideMargin = options.margin ?? (maxWidth < SMALL_WIDTH ? 6 : margin);
  const paddingX = vertexSize.width + 2 * sideMargin;
  const paddingY = vertexSize.height + 2 * margin;
  const area = {
    width: maxWidth - paddingX,
    height: height && height - paddingY,
    vertexSize,
  };
  const points = computeCenters(graph, area, options);
  const extent = getBoundingBox(points);
  const frame = {
    ...ORIGIN,
    width: Math.min(maxWidth, Math.ceil(extent.width + paddingX + 2 * margin)),
    height: height ?? Math.ceil(extent.height + paddingY),
  };
  const dx = (frame.width - extent.width) / 2 - extent.x;
  const dy = (frame.height - extent.height) / 2 - extent.y;
  const centers = Object.fromEntries(
    graph.vertices.map((vertex, index) => [
      vertex,
      offsetPoint(points[index], dx, dy),
    ]),
  );
  return {centers, radius, frame};
}

/** Is deterministic. Pass the result to `drawGraph` to keep positions between steps. */
export function layoutGraph(
  data: GraphData<number>,
  options?: GraphLayoutOptions<number>,
): GraphLayout;
export function layoutGraph(
  data: GraphData<string>,
  options?: GraphLayoutOptions<string>,
): GraphLayout;
export function layoutGraph(
  data: GraphData<VertexId>,
  options?: GraphLayoutOptions<VertexId>,
): GraphLayout;
export function layoutGraph<V extends VertexId>(
  data: GraphData<V>,
  options: GraphLayoutOptions<V> = {},
): GraphLayout {
  return computeGraphLayout(normalizeGraph(data), options);
}
