import {
  addLegend,
  drawPlane,
  drawSteps,
  drawTree,
  getDistance,
  stackVertically,
  type Drawing,
  type Mark,
  type Point,
  type Tone,
} from '@kit';
import {
  buildKdTree,
  getSquaredDistance,
  isLeaf,
  traceSearch,
  type KdNode,
  type LabeledPoint,
  type SearchState,
} from './algorithm';

const POINTS: LabeledPoint[] = [
  {label: 'A', x: 1, y: 2},
  {label: 'B', x: 3, y: 9},
  {label: 'C', x: 4, y: 4},
  {label: 'D', x: 6, y: 2},
  {label: 'E', x: 7, y: 6},
  {label: 'F', x: 9, y: 3},
  {label: 'G', x: 11, y: 1},
];
const QUERY = {x: 5, y: 7};
const MIN = {x: 0, y: 0};
const MAX = {x: 12, y: 10};
const PLANE = {x: [MIN.x, MAX.x], y: [MIN.y, MAX.y], maxHeight: 250} as const;
const AXIS_TONES = {x: 'accent', y: 'info'} as const;

/** `min` and `max` are opposite corners of the region of `node`. */
function listSplitLines(node: KdNode | null, min: Point, max: Point): Mark[] {
  if (!node || isLeaf(node)) {
    return [];
  }
  const {point, axis, left, right} = node;
  const from = {...min, [axis]: point[axis]};
  const to = {...max, [axis]: point[axis]};
  return [
    {segment: [from, to], tone: AXIS_TONES[axis]},
    ...listSplitLines(left, min, to),
    ...listSplitLines(right, from, max),
  ];
}

const root = buildKdTree(POINTS, 'x')!;
const splitLines = listSplitLines(root, MIN, MAX);

export const partition = stackVertically([
  drawPlane(PLANE, [
    ...splitLines,
    {points: POINTS, labels: POINTS.map(({label}) => label)},
  ]),
  drawTree<KdNode>(root, {
    children: node => [node.left, node.right].filter(child => child !== null),
    labels: node => node.point.label,
    tones: node => !isLeaf(node) && AXIS_TONES[node.axis],
    notes: node => !isLeaf(node) && `${node.axis} = ${node.point[node.axis]}`,
  }),
]);

function drawSearchState({visited, best}: SearchState): Drawing {
  function getTone(point: LabeledPoint): Tone {
    if (point === best) {
      return 'success';
    }
    return visited.includes(point) ? 'warning' : 'neutral';
  }

  return drawPlane(PLANE, [
    {
      circle: QUERY,
      radius: getDistance(QUERY, best),
      tone: 'primary',
      filled: true,
      dashed: true,
    },
    ...splitLines,
    ...POINTS.map(point => ({
      point,
      label: point.label,
      tone: getTone(point),
      hollow: !visited.includes(point),
    })),
    {point: QUERY, label: 'Z', tone: 'primary'},
  ]);
}

export const search = addLegend(
  drawSteps(
    traceSearch(root, QUERY).map(state => ({
      label: `kandydat ${state.best.label}, kwadrat odległości ${getSquaredDistance(state.best, QUERY)}`,
      drawing: drawSearchState(state),
    })),
    {columns: 1, numbered: false},
  ),
  [
    {tone: 'success', symbol: 'circle', solid: true, label: 'kandydat'},
    {tone: 'warning', symbol: 'circle', solid: true, label: 'obejrzany'},
    {tone: 'neutral', symbol: 'circle', label: 'pozostałe'},
  ],
);
