import {
  getBezierPoint,
  getCenter,
  getDistance,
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
import {getRadialPoint, sumBy, type Outline} from '../common/outline';
import {getPairKey} from './normalizeGraph';
import type {IndexPair} from './types';

const DETOUR_BENDS = [0, 10, 16, 22, 28, 36, 44, 54, 66, 80];
const PARALLEL_SPACING = 18;
const MIN_MIDPOINT_DISTANCE = 14;
const START_ARROW_LENGTH = 16;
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

function createStartArrow(node: Outline, angle: number): Route {
  return [
    getRadialPoint(node, angle, START_ARROW_LENGTH),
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
  const arcMidpoints: Point[] = [];
  const usedAngles = nodes.map((): number[] => []);
  const parallelBends = getParallelBends(requests);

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
        getRouteCost(candidate, foreignNodes, frame) + 2 * proximity + detour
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
    createCandidate: (node: Outline, angle: number) => Route,
  ): Route {
    const foreignNodes = nodes.filter((_, index) => index !== vertex);
    const bestAngle = findCheapest(
      listAngles(16),
      angle =>
        getRouteCost(
          createCandidate(nodes[vertex], angle),
          foreignNodes,
          frame,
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
      routes[index] = routeBetween(request, parallelBends[index]);
    }
  });
  const startRoute =
    startIndex === undefined
      ? undefined
      : routeOnFreeSide(startIndex, Math.PI, createStartArrow);
  requests.forEach((request, index) => {
    if (isLoop(request)) {
      routes[index] = routeOnFreeSide(request.pair[0], UP, (node, angle) =>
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
