import {createRandom, type Random} from '../../../cases/random';
import {
  ORIGIN,
  getBoundingBox,
  getCenter,
  rotatePoint,
  type Point,
  type Size,
} from '../../core';
import {findCheapest} from '../common/edges';
import {
  clampNumber,
  getPolarPoint,
  getVectorLength,
  sumBy,
} from '../common/outline';
import {fitPoints} from './fitPoints';
import {getLayoutCost, getVertexCost, type LayoutProblem} from './layoutCost';
import {getHopCounts} from './normalizeGraph';

const START_COUNT = 8;
const REFINED_START_COUNT = 3;
const STRESS_PASS_COUNT = 50;
const REFINEMENT_PASS_COUNT = 24;
const MOVE_COUNT = 8;
const MAX_EDGE_LENGTH = 105;
const STRESS_COST = 20;
const SNAP_DISTANCE = 5;

interface DistanceConstraint {
  first: number;
  second: number;
  distance: number;
}

function createConstraints({
  vertexCount,
  pairs,
}: LayoutProblem): DistanceConstraint[] {
  const hops = getHopCounts(vertexCount, pairs);
  // The cap curls long paths, which would not fit the width when straight.
  const maxDistance = 1.5 + Math.sqrt(vertexCount);
  const componentDistance = 0.7 * Math.sqrt(vertexCount);
  return hops.flatMap((row, first) =>
    row.slice(0, first).map((hopCount, second) => ({
      first,
      second,
      distance:
        hopCount === Infinity
          ? componentDistance
          : Math.min(hopCount, maxDistance),
    })),
  );
}

/** Minimizes stress by stochastic gradient descent. An edge is about 1 long. */
function minimizeStress(
  vertexCount: number,
  constraints: readonly DistanceConstraint[],
  random: Random,
): Point[] {
  const points = random.array(vertexCount, () => ({
    x: random.real(),
    y: random.real(),
  }));
  const shuffled = random.shuffle(constraints);
  for (let pass = 0; pass < STRESS_PASS_COUNT; pass++) {
    const stepSize = 10 * 0.88 ** pass;
    for (const {first, second, distance} of shuffled) {
      const dx = points[first].x - points[second].x;
      const dy = points[first].y - points[second].y;
      const length = getVectorLength(dx, dy) || 1;
      const ratio =
        (Math.min(1, stepSize / distance ** 2) * (length - distance)) /
        (2 * length);
      points[first].x -= ratio * dx;
      points[first].y -= ratio * dy;
      points[second].x += ratio * dx;
      points[second].y += ratio * dy;
    }
  }
  return points;
}

function getStress(
  points: readonly Point[],
  constraints: readonly DistanceConstraint[],
): number {
  return sumBy(constraints, ({first, second, distance}) => {
    const length = getVectorLength(
      points[first].x - points[second].x,
      points[first].y - points[second].y,
    );
    return (length / distance - 1) ** 2;
  });
}

/** Rotates to the least height, with vertex 0 on the left and vertex 1 at the top. */
function orientPoints(points: readonly Point[]): Point[] {
  const rotations = Array.from({length: 180}, (_, degrees) =>
    points.map(point => rotatePoint(point, ORIGIN, degrees)),
  );
  const rotated = findCheapest(
    rotations,
    rotation => getBoundingBox(rotation).height,
  );
  const center = getCenter(getBoundingBox(rotated));
  const signX = rotated[0].x > center.x ? -1 : 1;
  const signY = rotated[1].y > center.y ? -1 : 1;
  return rotated.map(({x, y}) => ({x: signX * x, y: signY * y}));
}

/** Moves only the vertices that have a crossing or are crowded, so that symmetry survives. */
function refinePoints(
  problem: LayoutProblem,
  start: readonly Point[],
  area: Size,
  random: Random,
): Point[] {
  const points = [...start];
  for (let pass = 0; pass < REFINEMENT_PASS_COUNT; pass++) {
    const maxStep = 0.5 * area.width * 0.87 ** pass;
    points.forEach((current, vertex) => {
      const moves = random.array(MOVE_COUNT, () => {
        const {x, y} = getPolarPoint(
          current,
          random.real(0, 2 * Math.PI),
          random.real(0, maxStep),
        );
        return {
          x: clampNumber(x, 0, area.width),
          y: clampNumber(y, 0, area.height),
        };
      });
      points[vertex] = findCheapest([current, ...moves], move => {
        points[vertex] = move;
        const displacement = getVectorLength(
          move.x - start[vertex].x,
          move.y - start[vertex].y,
        );
        return getVertexCost(problem, points, vertex) + displacement;
      });
    });
  }
  return points;
}

/** Makes nearly equal coordinates equal: a slightly tilted edge looks like a mistake. */
function alignPoints(points: readonly Point[]): Point[] {
  const aligned: Point[] = [];
  for (const point of points) {
    const snapCoordinate = (axis: keyof Point): number =>
      (aligned.find(
        other => Math.abs(other[axis] - point[axis]) < SNAP_DISTANCE,
      ) ?? point)[axis];
    aligned.push({x: snapCoordinate('x'), y: snapCoordinate('y')});
  }
  return aligned;
}

export function computeStressLayout(
  problem: LayoutProblem,
  area: Size,
): Point[] {
  const random = createRandom(1);
  const constraints = createConstraints(problem);
  const starts = random.array(START_COUNT, () => {
    const unscaled = minimizeStress(problem.vertexCount, constraints, random);
    const points = fitPoints(orientPoints(unscaled), area, {
      maxScale: MAX_EDGE_LENGTH,
      maxStretch: 1.5,
    });
    return {
      points,
      cost:
        getLayoutCost(problem, points) +
        STRESS_COST * getStress(unscaled, constraints),
    };
  });
  starts.sort((first, second) => first.cost - second.cost);
  const refined = starts
    .slice(0, REFINED_START_COUNT)
    .map(({points}) =>
      alignPoints(refinePoints(problem, points, area, random)),
    );
  return findCheapest(refined, points => getLayoutCost(problem, points));
}
