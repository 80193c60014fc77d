import {addLegend, drawPlane, drawSteps, type Mark} from '@kit';
import {
  WORKED_EXAMPLE as POINTS,
  getPointName,
  isImprovement,
  runJarvisMarch,
} from './algorithm';

const states = [...runJarvisMarch(POINTS)];
const {hull} = states[states.length - 1];

/** The successive candidates of a pass; the last one is the next vertex. */
function listCandidates(passIndex: number): number[] {
  return states
    .filter(state => state.action === 'compare')
    .filter(state => state.hull.length === passIndex + 1)
    .filter(state => isImprovement(state.verdict))
    .map(state => state.tested);
}

function createPassMarks(passIndex: number): Mark[] {
  const vertices = hull.slice(0, passIndex + 1).map(index => POINTS[index]);
  const current = vertices[passIndex];
  const candidates = listCandidates(passIndex).map(index => POINTS[index]);
  return [
    {
      polylines: candidates.slice(0, -1).map(point => [current, point]),
      tone: 'neutral',
      dashed: true,
      strokeWidth: 1,
    },
    {polyline: vertices, tone: 'success'},
    {vector: [current, candidates[candidates.length - 1]], tone: 'primary'},
  ];
}

function createFirstPassPointMark(index: number): Mark {
  const point = POINTS[index];
  const name = getPointName(index);
  const candidateNumber = listCandidates(0).indexOf(index) + 1;
  if (candidateNumber > 0) {
    return {point, label: `${candidateNumber}. ${name}`, tone: 'primary'};
  }
  return index === hull[0]
    ? {point, label: `${name} (start)`, tone: 'success', labelSide: 'right'}
    : {point, label: name};
}

export const firstPass = drawPlane({x: [0, 12], y: [0, 8]}, [
  ...createPassMarks(0),
  ...POINTS.map((_, index) => createFirstPassPointMark(index)),
]);

/** Labels only the hull vertices and the candidates of the pass. */
function createWrappingPointMarks(passIndex: number): Mark[] {
  const labeledIndexes = [...hull, ...listCandidates(passIndex)];
  return POINTS.map((point, index) =>
    labeledIndexes.includes(index)
      ? {point, label: getPointName(index)}
      : {point, tone: 'muted'},
  );
}

export const wrapping = addLegend(
  drawSteps(
    hull.map((vertex, passIndex) => ({
      label: `z ${getPointName(vertex)} do ${getPointName(hull[(passIndex + 1) % hull.length])}`,
      drawing: drawPlane(
        {x: [0, 12], y: [0, 8], axes: false, maxWidth: 153, margin: 8},
        [...createPassMarks(passIndex), ...createWrappingPointMarks(passIndex)],
      ),
    })),
    {columns: 2},
  ),
  [
    {tone: 'success', label: 'gotowe boki', symbol: 'line'},
    {tone: 'primary', label: 'nowy bok', symbol: 'arrow'},
  ],
);
