import {
  addCaption,
  addLegend,
  drawFlowchart,
  drawPlane,
  stackHorizontally,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';

type Condition = 'line' | 'x' | 'y';

const FAILURE_LABELS: Record<Condition, string> = {
  line: 'det ≠ 0',
  x: 'x poza zakresem',
  y: 'y poza zakresem',
};

/** Returns undefined if `p` lies on the segment from `a` to `b`. */
function findFailedCondition(
  a: Point,
  b: Point,
  p: Point,
): Condition | undefined {
  if ((b.x - a.x) * (p.y - a.y) !== (b.y - a.y) * (p.x - a.x)) {
    return 'line';
  }
  return (['x', 'y'] as const).find(
    axis =>
      p[axis] < Math.min(a[axis], b[axis]) ||
      p[axis] > Math.max(a[axis], b[axis]),
  );
}

function describeResult(a: Point, b: Point, p: Point): string {
  const condition = findFailedCondition(a, b, p);
  return condition ? FAILURE_LABELS[condition] : 'należy';
}

function drawStakes(): Drawing {
  const a = {x: 2, y: 1};
  const b = {x: 8, y: 5};
  const points = {C: {x: 5, y: 3}, D: {x: 11, y: 7}, E: {x: 4, y: 4}};
  return addLegend(
    drawPlane({x: [0, 12], y: [0, 8]}, [
      {rect: [a, b], tone: 'info', stroke: 'none'},
      {line: [a, b], dashed: true, strokeWidth: 1},
      {segment: [a, b], tone: 'primary', strokeWidth: 3},
      {points: [a, b], labels: ['A', 'B'], tone: 'primary'},
      ...Object.entries(points).map(([name, point]): Mark => ({
        point,
        label: `${name}: ${describeResult(a, b, point)}`,
        tone: findFailedCondition(a, b, point) ? 'danger' : 'success',
      })),
    ]),
    [
      {label: 'odcinek', tone: 'primary', symbol: 'line'},
      {label: 'prostokąt ograniczający', tone: 'info'},
    ],
  );
}

function drawAxisAligned(a: Point, b: Point, p: Point): Drawing {
  return addCaption(
    drawPlane({x: [0, 5], y: [0, 5], maxWidth: 154}, [
      {line: [a, b], dashed: true, strokeWidth: 1},
      {segment: [a, b], tone: 'primary', strokeWidth: 3},
      {points: [a, b], labels: ['A', 'B'], tone: 'primary'},
      {point: p, label: 'P', tone: 'danger'},
    ]),
    describeResult(a, b, p),
  );
}

export const flowchart = drawFlowchart([
  {input: 'A, B, P'},
  {if: 'det(A, B, P) ≠ 0', then: [{return: 'fałsz'}]},
  {if: 'P.x poza zakresem', then: [{return: 'fałsz'}]},
  {if: 'P.y poza zakresem', then: [{return: 'fałsz'}]},
  {return: 'prawda'},
]);

export const stakes = drawStakes();

export const axisAligned = stackHorizontally([
  drawAxisAligned({x: 2, y: 1}, {x: 2, y: 3}, {x: 2, y: 4}),
  drawAxisAligned({x: 1, y: 2}, {x: 3, y: 2}, {x: 4, y: 2}),
]);
