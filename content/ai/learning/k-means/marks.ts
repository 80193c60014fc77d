import {getDistance, type Mark, type Tone} from '@kit';
import {getPointName, type State} from './algorithm';

/** The points that change cluster in the worked example. */
const MOVING_POINTS = ['D', 'F'];
export const CLUSTER_TONES: Tone[] = [
  'primary',
  'warning',
  'success',
  'accent',
];

/** In world units; a shorter move would be hidden by the center's marker. */
const MIN_VISIBLE_MOVE = 0.5;

export function createClusterMarks(
  {points, centers, assignment}: State,
  {isCompact}: {isCompact: boolean},
): Mark[] {
  const segmentMarks = assignment.map((cluster, index): Mark => ({
    segment: [points[index], centers[cluster]],
    tone: CLUSTER_TONES[cluster],
    strokeWidth: 1,
  }));
  const centerMarks = centers.map((center, cluster): Mark => ({
    point: center,
    label: `c_{${cluster}}`,
    tone: CLUSTER_TONES[cluster],
    hollow: true,
    radius: isCompact ? 5.5 : 7,
  }));
  const pointMarks = points.map((point, index): Mark => ({
    point,
    label:
      !isCompact || MOVING_POINTS.includes(getPointName(index))
        ? getPointName(index)
        : undefined,
    tone: assignment.length > 0 ? CLUSTER_TONES[assignment[index]] : 'neutral',
    radius: isCompact ? 3 : 4,
  }));
  return [...segmentMarks, ...centerMarks, ...pointMarks];
}

export function createMoveMarks({
  centers,
  previousCenters = [],
}: State): Mark[] {
  return previousCenters.flatMap((previous, cluster): Mark[] =>
    getDistance(previous, centers[cluster]) < MIN_VISIBLE_MOVE
      ? []
      : [
          {segment: [previous, centers[cluster]], dashed: true},
          {point: previous, tone: 'muted', hollow: true, radius: 7},
        ],
  );
}
