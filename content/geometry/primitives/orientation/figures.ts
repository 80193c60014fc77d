import {
  addCaption,
  drawFlowchart,
  drawPlane,
  formatCellValue,
  stackHorizontally,
  type Drawing,
  type Point,
} from '@kit';
import {SAMPLE_POINTS, computeCrossProduct} from './algorithm';

const MAX_X = 12;
const MAX_Y = 8;

function drawBuoys(): Drawing {
  const [a, b, ...points] = SAMPLE_POINTS;
  const getLinePoint = (x: number): Point => ({
    x,
    y: a.y + ((x - a.x) * (b.y - a.y)) / (b.x - a.x),
  });
  const labels = points.map(
    (point, index) =>
      `${'CDE'[index]}: ${formatCellValue(computeCrossProduct(a, b, point))}`,
  );
  return drawPlane({x: [0, MAX_X], y: [0, MAX_Y]}, [
    {
      polygon: [
        getLinePoint(0),
        getLinePoint(MAX_X),
        [MAX_X, MAX_Y],
        [0, MAX_Y],
      ],
      tone: 'info',
      stroke: 'none',
    },
    {line: [a, b], dashed: true, tone: 'primary', strokeWidth: 1},
    {vector: [a, b], tone: 'primary', label: 'u'},
    {points: [a, b], labels: ['A', 'B'], tone: 'primary', radius: 3},
    {points, labels},
    {text: 'lewa strona: det > 0', at: [4, 7.3], tone: 'info'},
    {text: 'prawa strona: det < 0', at: [8.5, 0.6]},
  ]);
}

function drawTurn(p: Point, caption: string): Drawing {
  const a = {x: 0, y: 0};
  const b = {x: 0, y: 2};
  return addCaption(
    drawPlane(
      {x: [-1.5, 1.5], y: [0, 4], grid: false, axes: false, maxWidth: 100},
      [
        {line: [a, b], dashed: true, strokeWidth: 1},
        {vector: [a, b], tone: 'primary'},
        {vector: [b, p], tone: 'warning'},
        {points: [a, p], labels: ['A', 'P'], radius: 2.5},
        {
          point: b,
          label: 'B',
          labelSide: p.x > b.x ? 'left' : 'right',
          radius: 2.5,
        },
      ],
    ),
    caption,
  );
}

export const flowchart = drawFlowchart([
  {input: 'A, B, P'},
  'd ← det(A, B, P)',
  {if: 'd > 0', then: [{return: '„lewo”'}]},
  {if: 'd < 0', then: [{return: '„prawo”'}]},
  {return: '„na prostej”'},
]);

export const buoys = drawBuoys();

export const turns = stackHorizontally(
  [
    drawTurn({x: -1.4, y: 3.4}, 'w lewo\ndet > 0'),
    drawTurn({x: 0, y: 4}, 'prosto\ndet = 0'),
    drawTurn({x: 1.4, y: 3.4}, 'w prawo\ndet < 0'),
  ],
  {gap: 8},
);
