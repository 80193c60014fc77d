import {
  drawCircle,
  drawLine,
  getToneColors,
  offsetPoint,
  type Drawing,
  type Point,
  type Tone,
} from '../../core';

/** The start of a link, inside its pointer field. */
export function drawFieldDot(point: Point, tone?: Tone): Drawing {
  return drawCircle(point, 2.25, {
    fill: getToneColors(tone).line,
    stroke: 'none',
  });
}

/** The slash that marks a pointer field as null. */
export function drawNullSlash(center: Point): Drawing {
  return drawLine(offsetPoint(center, -2.5, 5), offsetPoint(center, 2.5, -5), {
    strokeWidth: 1.25,
  });
}
