import type {Point} from '@kit';

export interface State {
  action: 'start' | 'assign' | 'move' | 'finish';
  points: Point[];
  centers: Point[];
  /** Each point's cluster index; empty in the `start` state. */
  assignment: number[];
  /** In a `move` state, the centers before the move. */
  previousCenters?: Point[];
  /** In an `assign` state, the indexes of the points that changed cluster. */
  reassigned?: number[];
}

export const HOUSES: Point[] = [
  {x: 1, y: 1},
  {x: 2, y: 3},
  {x: 3, y: 2},
  {x: 5, y: 5},
  {x: 6, y: 7},
  {x: 7, y: 6},
  {x: 9, y: 1},
  {x: 10, y: 3},
  {x: 11, y: 2},
];
export const INITIAL_CENTERS = [HOUSES[3], HOUSES[4], HOUSES[5]];
export const LOCAL_MINIMUM_CENTERS = [HOUSES[0], HOUSES[1], HOUSES[3]];

export function getPointName(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

function computeSquaredDistance(a: Point, b: Point): number {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2;
}

function findNearestCenter(point: Point, centers: Point[]): number {
  const distances = centers.map(center =>
    computeSquaredDistance(point, center),
  );
  return distances.indexOf(Math.min(...distances));
}

function moveCenters({points, centers, assignment}: State): Point[] {
  return centers.map((center, cluster) => {
    const members = points.filter((_, i) => assignment[i] === cluster);
    if (members.length === 0) {
      return center;
    }
    return {
      x: members.reduce((sum, {x}) => sum + x, 0) / members.length,
      y: members.reduce((sum, {y}) => sum + y, 0) / members.length,
    };
  });
}

export function computeCost({points, centers, assignment}: State): number {
  return assignment.reduce(
    (sum, cluster, i) =>
      sum + computeSquaredDistance(points[i], centers[cluster]),
    0,
  );
}

export function* runKMeans(
  points: Point[],
  initialCenters: Point[],
): Generator<State> {
  let state: State = {
    action: 'start',
    points,
    centers: initialCenters,
    assignment: [],
  };
  yield state;
  while (true) {
    const {centers, assignment: previous}: State = state;
    const assignment = points.map(point => findNearestCenter(point, centers));
    const reassigned = [...points.keys()].filter(
      i => assignment[i] !== previous[i],
    );
    if (reassigned.length === 0) {
      yield {action: 'finish', points, centers, assignment};
      return;
    }
    state = {action: 'assign', points, centers, assignment, reassigned};
    yield state;
    state = {
      action: 'move',
      points,
      centers: moveCenters(state),
      assignment,
      previousCenters: centers,
    };
    yield state;
  }
}
