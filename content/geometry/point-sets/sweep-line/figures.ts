import {
  addLegend,
  drawPlane,
  drawSteps,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';
import {sweepSegments, type QueryState, type Segment} from './algorithm';

const SEGMENTS: Record<string, Segment> = {
  A: [1, 2, 9, 2],
  B: [2, 5, 7, 5],
  C: [5, 4, 11, 4],
  D: [7, 6, 12, 6],
  P: [3, 1, 3, 6],
  Q: [7, 3, 7, 7],
  R: [10, 1, 10, 5],
};

function getEndpoints([x1, y1, x2, y2]: Segment): [Point, Point] {
  return [
    {x: x1, y: y1},
    {x: x2, y: y2},
  ];
}

function drawQuery({query, active, crossed}: QueryState): Drawing {
  const [x] = query;
  return drawPlane({x: [0, 13], y: [0, 8], maxHeight: 190}, [
    {vertical: x, dashed: true, tone: 'primary'},
    ...Object.entries(SEGMENTS).map(([label, segment]): Mark => {
      const mark = {segment: getEndpoints(segment), label};
      if (segment === query) {
        return {...mark, tone: 'primary', strokeWidth: 3};
      }
      return active.includes(segment)
        ? {...mark, tone: 'warning', strokeWidth: 3}
        : mark;
    }),
    {points: crossed.map(([, y]) => ({x, y})), tone: 'success', radius: 5},
  ]);
}

export const queries = addLegend(
  drawSteps(
    Array.from(sweepSegments(Object.values(SEGMENTS)), state => ({
      label: `x = ${state.query[0]}, nowe przecięcia: ${state.crossed.length}`,
      drawing: drawQuery(state),
    })),
    {columns: 1},
  ),
  [
    {tone: 'primary', symbol: 'line', dashed: true, label: 'miotła'},
    {tone: 'warning', symbol: 'line', label: 'aktywny'},
    {tone: 'success', symbol: 'circle', solid: true, label: 'przecięcie'},
  ],
);

export const neighbors = drawPlane({x: [0, 13], y: [0, 7], axes: false}, [
  {vertical: 5, dashed: true, tone: 'primary', label: 'miotła'},
  {
    segment: getEndpoints([1, 1, 11, 6]),
    tone: 'warning',
    strokeWidth: 3,
    label: 'a',
  },
  {segment: getEndpoints([0.5, 3, 5, 4]), label: 'b'},
  {
    segment: getEndpoints([2, 6, 12.5, 4.5]),
    tone: 'warning',
    strokeWidth: 3,
    label: 'c',
  },
  {point: [5, 4], tone: 'primary', hollow: true},
  {
    point: [9, 5],
    tone: 'success',
    radius: 5,
  },
  {text: 'przecięcie', at: [10.2, 3.8], tone: 'success'},
]);
