import {
  addLegend,
  drawBrace,
  drawCircle,
  drawLine,
  drawPlane,
  drawRect,
  drawText,
  overlay,
  type Drawing,
} from '@kit';
import {findClosestPair} from './algorithm';

const POINTS = [
  {x: 1, y: 6},
  {x: 2, y: 1},
  {x: 5, y: 3},
  {x: 6, y: 7},
  {x: 7, y: 5},
  {x: 9, y: 10},
  {x: 12, y: 3},
  {x: 12, y: 6},
];

const splits = [...findClosestPair(POINTS)];
const {middleX, leftPair, rightPair, best} = splits[splits.length - 1];
const halfWidth = Math.sqrt(
  Math.min(leftPair.squaredDistance, rightPair.squaredDistance),
);

export const strip = addLegend(
  drawPlane({x: [0, 14], y: [0, 11]}, [
    {
      rect: [
        [middleX - halfWidth, 0],
        [middleX + halfWidth, 11],
      ],
      tone: 'warning',
      stroke: 'none',
    },
    {vertical: middleX, dashed: true, tone: 'neutral'},
    {text: `m = ${middleX}`, at: [middleX + 0.2, 1], anchor: 'left'},
    {segment: leftPair.ends, tone: 'primary'},
    {segment: rightPair.ends, tone: 'primary', label: `d = ${halfWidth}`},
    {segment: best.ends, tone: 'success', strokeWidth: 3},
    {points: POINTS, labels: [...'ABCDEFGH']},
  ]),
  [
    {tone: 'warning', label: 'pas'},
    {tone: 'primary', label: 'najbliższe w połowie', symbol: 'line'},
    {tone: 'success', label: 'wynik', symbol: 'line'},
  ],
);

const SQUARE_SIDE = 66;
const RECTANGLE = {x: 0, y: 0, width: 4 * SQUARE_SIDE, height: 2 * SQUARE_SIDE};
const DIVIDER_X = RECTANGLE.width / 2;
const LEFT_HALF = {...RECTANGLE, width: DIVIDER_X};
const RIGHT_HALF = {...LEFT_HALF, x: DIVIDER_X};
const POINT_A = {x: 1.4 * SQUARE_SIDE, y: RECTANGLE.height};

function drawSquare(row: number, column: number): Drawing {
  return drawRect(
    {
      x: column * SQUARE_SIDE,
      y: row * SQUARE_SIDE,
      width: SQUARE_SIDE,
      height: SQUARE_SIDE,
    },
    {tone: column < 2 ? 'info' : 'accent', radius: 0},
  );
}

export const packing = overlay(
  [0, 1].map(row => [0, 1, 2, 3].map(column => drawSquare(row, column))),
  drawLine(
    {x: DIVIDER_X, y: 0},
    {x: DIVIDER_X, y: RECTANGLE.height + 18},
    {stroke: 'text', dashed: true},
  ),
  drawText('x = m', {x: DIVIDER_X, y: RECTANGLE.height + 28}),
  drawLine({x: 0, y: SQUARE_SIDE}, {x: SQUARE_SIDE, y: 0}, {stroke: 'text'}),
  drawText('< d', {x: 19, y: 18}),
  drawBrace(LEFT_HALF, 'top', {label: 'lewa połowa: d'}),
  drawBrace(RIGHT_HALF, 'top', {label: 'prawa połowa: d'}),
  drawBrace(RECTANGLE, 'right', {label: 'd'}),
  drawCircle(POINT_A, 5, {tone: 'primary', solid: true}),
  drawText('a', {x: POINT_A.x, y: POINT_A.y + 15}, {tone: 'primary'}),
);
