import {
  createPlane,
  drawPlane,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';
import type {Construction} from './algorithm';

export const plane = createPlane({x: [0, 12], y: [0, 10]});

function createRoundMarks(points: Point[], roundIndex: number): Mark[] {
  const tone = roundIndex % 2 === 0 ? 'warning' : 'accent';
  return [
    {polyline: points, tone, strokeWidth: 1.5},
    {points, tone, radius: 3.5},
  ];
}

export function drawConstruction(
  controlPoints: Point[],
  polyline: Point[],
  {intermediateRounds, curvePoint}: Construction,
): Drawing {
  return drawPlane(plane, [
    {polyline: controlPoints, dashed: true, strokeWidth: 1},
    {polyline, tone: 'success', strokeWidth: 3},
    ...intermediateRounds.flatMap(createRoundMarks),
    {
      points: controlPoints,
      labels: controlPoints.map((_, index) => `P_{${index}}`),
      radius: 5,
    },
    {point: curvePoint, label: 'B', tone: 'primary', radius: 6},
  ]);
}
