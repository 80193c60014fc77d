import type {Point} from '@kit';
import {listEdges, type Edge} from './algorithm';

interface LatticePoints {
  boundary: Point[];
  interior: Point[];
}

function computeCross([a, b]: Edge, p: Point): number {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

function computeDot([a, b]: Edge, p: Point): number {
  return (a.x - p.x) * (b.x - p.x) + (a.y - p.y) * (b.y - p.y);
}

function isOnEdge(edge: Edge, p: Point): boolean {
  return computeCross(edge, p) === 0 && computeDot(edge, p) <= 0;
}

function areOnOppositeSides(edge: Edge, [p, q]: Edge): boolean {
  return computeCross(edge, p) * computeCross(edge, q) < 0;
}

export function isSimplePolygon(polygon: Point[]): boolean {
  const edges = listEdges(polygon);
  const hasVertexOnEdge = edges.some(edge =>
    polygon.some(vertex => !edge.includes(vertex) && isOnEdge(edge, vertex)),
  );
  const hasCrossing = edges.some(first =>
    edges.some(
      second =>
        areOnOppositeSides(first, second) && areOnOppositeSides(second, first),
    ),
  );
  return !hasVertexOnEdge && !hasCrossing;
}

/** Returns ±2π for an interior point `p`, and 0 for an exterior one. */
function sumSubtendedAngles(edges: Edge[], p: Point): number {
  return edges.reduce(
    (sum, edge) => sum + Math.atan2(computeCross(edge, p), computeDot(edge, p)),
    0,
  );
}

/** Tests every lattice point of the bounding box, without Pick's theorem. */
export function listLatticePoints(polygon: Point[]): LatticePoints {
  const edges = listEdges(polygon);
  const xs = polygon.map(({x}) => x);
  const ys = polygon.map(({y}) => y);
  const points: LatticePoints = {boundary: [], interior: []};
  for (let x = Math.min(...xs); x <= Math.max(...xs); x++) {
    for (let y = Math.min(...ys); y <= Math.max(...ys); y++) {
      const point = {x, y};
      if (edges.some(edge => isOnEdge(edge, point))) {
        points.boundary.push(point);
      } else if (Math.abs(sumSubtendedAngles(edges, point)) > Math.PI) {
        points.interior.push(point);
      }
    }
  }
  return points;
}
