import {
  drawArrow,
  drawCircle,
  drawText,
  overlay,
  reserveSpace,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import type {State} from './algorithm';

const RING_RADIUS = 66;
const CELL_RADIUS = 18;
const LABEL_RADIUS = 96;
const FRAME = {x: -104, y: -104, width: 208, height: 208};

function getCellTone(state: State, index: number): Tone {
  if (index === state.index) {
    return 'primary';
  }
  return state.cells[index] === null ? 'neutral' : 'warning';
}

/** Draws cell 0 at the top, and the following cells clockwise. */
export function drawRing(state: State): Drawing {
  const {cells, head} = state;
  function getPoint(index: number, radius: number): Point {
    const angle = (2 * Math.PI * index) / cells.length;
    return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
  }

  const center = {x: 0, y: 0};
  return overlay(
    reserveSpace(FRAME),
    drawCircle(center, RING_RADIUS, {
      fill: 'none',
      stroke: 'grid',
      strokeWidth: 6,
    }),
    cells.map((value, index) => [
      drawCircle(getPoint(index, RING_RADIUS), CELL_RADIUS, {
        tone: getCellTone(state, index),
      }),
      value !== null &&
        drawText(String(value), getPoint(index, RING_RADIUS), {
          size: 15,
          font: 'semibold',
        }),
      drawText(`[${index}]`, getPoint(index, LABEL_RADIUS), {
        size: 11,
        tone: 'muted',
      }),
    ]),
    drawText('p', center, {tone: 'primary', font: 'semibold', size: 15}),
    drawArrow(
      getPoint(head, 14),
      getPoint(head, RING_RADIUS - CELL_RADIUS - 3),
      {tone: 'primary'},
    ),
  );
}
