import {drawPolylineArrow, overlay, type Drawing, type Point} from '../core';

/** The corners of an edge made of horizontal and vertical segments. */
export type Route = readonly Point[];

export function getRouteEnd(route: Route): Point {
  return route[route.length - 1];
}

export function extendToX(routes: readonly Route[], x: number): Route[] {
  return routes.map(route => [...route, {x, y: getRouteEnd(route).y}]);
}

export function extendToY(routes: readonly Route[], y: number): Route[] {
  return routes.map(route => [...route, {x: getRouteEnd(route).x, y}]);
}

function removeCollinearPoints(route: Route): Point[] {
  const corners: Point[] = [];
  for (const point of route) {
    const lastTwo = corners.slice(-2);
    const isCollinear =
      lastTwo.every(({x}) => x === point.x) ||
      lastTwo.every(({y}) => y === point.y);
    if (lastTwo.length === 2 && isCollinear) {
      corners.pop();
    }
    corners.push(point);
  }
  return corners;
}

export function drawEdges(routes: readonly Route[]): Drawing {
  return overlay(
    routes.map(route =>
      drawPolylineArrow(removeCollinearPoints(route), {
        strokeWidth: 1.25,
        radius: 5,
      }),
    ),
  );
}
