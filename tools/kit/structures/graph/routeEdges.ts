import {
  getBezierPoint,
  getBoundingBox,
  getCenter,
  getDistance,
  inflateBox,
  type Box,
  type Point,
} from '../../core';
import {
  TIP_GAP,
  createLoop,
  createRoute,
  findCheapest,
  getRouteCost,
  type Route,
} from '../common/edges';
import {
  clampNumber,
  getRadialPoint,
  sumBy,
  type Outline,
} from '../common/outline';
import {getPairKey} from './normalizeGraph';
import type {IndexPair} from './types';

const DETOUR_BENDS = [0, 10, 16, 22, 28, 36, 44, 54, 66, 80];
const PARALLEL_SPACING = 18;
const MIN_MIDPOINT_DISTANCE = 14;
const MIN_START_ARROW_LENGTH = 12;
const MAX_START_ARROW_LENGTH = 20;
const ARROWHEAD_HALF_WIDTH = 4;
const UP = -Math.PI / 2;

export interface RoutingRequest {
  pair: IndexPair;
  directed: boolean;
  bend?: number;
}

export interface Routing {
  routes: Route[];
  startRoute?: Route;
  /** For each vertex, the direction that is farthest from its edges. */
  freeAngles: number[];
}

function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

function listAngles(count: number): number[] {
  return Array.from(
    {length: count},
    (_, index) => UP + (2 * Math.PI * index) / count,
  );
}

/** Grows steeply as `angle` nears one of `usedAngles`. */
function getCrowdingCost(angle: number, usedAngles: readonly number[]): number {
  return sumBy(usedAngles, used => (1 + Math.cos(angle - used)) ** 4);
}

/** Spreads the edges between the same two vertices symmetrically. */
function getParallelBends(requests: readonly RoutingRequest[]): number[] {
  const keys = requests.map(({pair}) => getPairKey(pair));
  return requests.map((request, index) => {
    const bundle = requests
      .filter((_, other) => keys[other] === keys[index])
      .sort((first, second) => first.pair[0] - second.pair[0]);
    const offset =
      PARALLEL_SPACING * ((bundle.length - 1) / 2 - bundle.indexOf(request));
    return request.pair[0] < request.pair[1] ? offset : -offset;
  });
}

/** Longer arcs are steeper, so that arcs from one vertex leave it apart. */
function getArcHeight(span: number): number {
  return span * (0.2 + span / 2000);
}

/** With all vertices in a row, forward edges arch above it and backward edges below. */
function getRowBends(
  requests: readonly RoutingRequest[],
  nodes: readonly Outline[],
): number[] {
  const centers = nodes.map(node => getCenter(node).x);
  return requests.map(({pair: [from, to], directed}, index) => {
    const dx = centers[to] - centers[from];
    const skipsVertex = centers.some(
      x => (x - centers[from]) * (x - centers[to]) < 0,
    );
    const isArc = skipsVertex || (directed && dx < 0);
    const parallelCount = requests
      .slice(0, index)
      .filter(
        ({pair}) =>
          getPairKey(pair) === getPairKey([from, to]) &&
          (!directed || pair[0] === from),
      ).length;
    return (
      (isArc ? getArcHeight(Math.abs(dx)) : 0) +
      PARALLEL_SPACING * parallelCount
    );
  });
}

function createStartArrow(node: Outline, angle: number): Route {
  // The frame starts at x = 0, so `node.x` is the room on the left.
  const length = clampNumber(
    node.x - 0.5,
    MIN_START_ARROW_LENGTH,
    MAX_START_ARROW_LENGTH,
  );
  return [
    getRadialPoint(node, angle, length),
    getRadialPoint(node, angle, TIP_GAP),
  ];
}

/** Bends edges around foreign vertices, and turns loops to a free side. */
export function routeEdges(
  requests: readonly RoutingRequest[],
  nodes: readonly Outline[],
  frame: Box,
  startIndex?: number,
): Routing {
  const routes: Route[] = [];
  const innerFrame = inflateBox(frame, -ARROWHEAD_HALF_WIDTH);
  const arcMidpoints: Point[] = [];
  const usedAngles = nodes.map((): number[] => []);
  const isRow =
    nodes.length > 2 && getBoundingBox(nodes.map(getCenter)).height < 1;
  const baseBends = isRow
    ? getRowBends(requests, nodes)
    : getParallelBends(requests);

  function recordAngle(vertex: number, point: Point): void {
    usedAngles[vertex].push(getAngle(getCenter(nodes[vertex]), point));
  }

  function routeBetween(
    {pair: [from, to], directed, bend}: RoutingRequest,
    baseBend: number,
  ): Route {
    const foreignNodes = nodes.filter(
      (_, index) => index !== from && index !== to,
    );
    const createCandidate = (height: number): Route =>
      createRoute(nodes[from], nodes[to], height, directed ? TIP_GAP : 0);
    const getCost = (height: number): number => {
      const candidate = createCandidate(height);
      const midpoint = getBezierPoint(candidate, 0.5);
      const proximity = sumBy(height === 0 ? [] : arcMidpoints, other =>
        Math.max(0, MIN_MIDPOINT_DISTANCE - getDistance(midpoint, other)),
      );
      // A slight preference for the left keeps equal detours on one side.
      const detour =
        Math.abs(height - baseBend) * (height < baseBend ? 1.1 : 1);
      return (
        getRouteCost(candidate, foreignNodes, innerFrame) +
        2 * proximity +
        detour
      );
    };
    const bends = DETOUR_BENDS.flatMap(detour => [
      baseBend + detour,
      baseBend - detour,
    ]);
    const route = createCandidate(bend ?? findCheapest(bends, getCost));
    if (route.length > 2) {
      arcMidpoints.push(getBezierPoint(route, 0.5));
    }
    recordAngle(from, route[0]);
    recordAngle(to, route[route.length - 1]);
    return route;
  }

  function routeOnFreeSide(
    vertex: number,
    preferredAngle: number,
    limits: Box,
    createCandidate: (node: Outline, angle: number) => Route,
  ): Route {
    const foreignNodes = nodes.filter((_, index) => index !== vertex);
    const bestAngle = findCheapest(
      listAngles(16),
      angle =>
        getRouteCost(
          createCandidate(nodes[vertex], angle),
          foreignNodes,
          limits,
        ) +
        getCrowdingCost(angle, usedAngles[vertex]) +
        2 * Math.abs(Math.sin((angle - preferredAngle) / 2)) ** 0.5,
    );
    const route = createCandidate(nodes[vertex], bestAngle);
    recordAngle(vertex, route[0]);
    recordAngle(vertex, route[route.length - 1]);
    return route;
  }

  const isLoop = ({pair}: RoutingRequest): boolean => pair[0] === pair[1];
  requests.forEach((request, index) => {
    if (!isLoop(request)) {
      routes[index] = routeBetween(request, baseBends[index]);
    }
  });
  const startRoute =
    startIndex === undefined
      ? undefined
      : routeOnFreeSide(startIndex, Math.PI, frame, createStartArrow);
  requests.forEach((request, index) => {
    if (isLoop(request)) {
      routes[index] = routeOnFreeSide(
        request.pair[0],
        UP,
        innerFrame,
        (node, angle) =>
          createLoop(node, angle, request.directed ? TIP_GAP : 0),
      );
    }
  });
  const freeAngles = usedAngles.map(angles =>
    findCheapest(
      listAngles(8),
      angle => getCrowdingCost(angle, angles) + 0.1 * (1 + Math.sin(angle)),
    ),
  );
  return {routes, startRoute, freeAngles};
}
