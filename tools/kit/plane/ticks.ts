import {
  drawText,
  hasOverlap,
  inflateBox,
  overlay,
  type Box,
  type Drawing,
  type TextOptions,
} from '../core';
import {drawClippedPolylines} from './clippedPaths';

export const TICK_TEXT: TextOptions = {size: 11, tone: 'muted'};
export const TICK_GAP = 6;

const TICK_FORMAT = new Intl.NumberFormat('pl-PL', {
  maximumSignificantDigits: 15,
});

export interface Tick {
  /** The drawing's x or y. */
  position: number;
  text: string;
}

/** Uses a decimal comma and a real minus sign, and hides rounding errors. */
export function formatTick(value: number): string {
  return TICK_FORMAT.format(value).replace(/^-0$/, '0').replace('-', '−');
}

/** Keeps every n-th label, for the least n at which none collide. */
function thinLabels(labels: readonly Drawing[]): Drawing {
  for (let stride = 1; ; stride++) {
    const kept = labels.filter((_, index) => index % stride === 0);
    const hasCollision = kept.some(
      (label, index) =>
        index > 0 &&
        hasOverlap(inflateBox(label.bounds, 1, -2), kept[index - 1].bounds),
    );
    if (!hasCollision) {
      return overlay(kept);
    }
  }
}

/** Draws the labels outside `frame`, where no mark can cross them. */
export function drawTickLabels(
  xTicks: readonly Tick[],
  yTicks: readonly Tick[],
  frame: Box,
): Drawing {
  return overlay(
    thinLabels(
      xTicks.map(({position, text}) =>
        drawText(
          text,
          {x: position, y: frame.height + TICK_GAP - 1},
          {...TICK_TEXT, anchor: 'top'},
        ),
      ),
    ),
    thinLabels(
      yTicks.map(({position, text}) =>
        drawText(
          text,
          {x: -TICK_GAP, y: position},
          {...TICK_TEXT, anchor: 'right'},
        ),
      ),
    ),
  );
}

/** Draws lines across `frame`, at the given drawing coordinates. */
export function drawGridLines(
  xs: readonly number[],
  ys: readonly number[],
  frame: Box,
  stroke: 'grid' | 'line' = 'grid',
): Drawing {
  const lines = [
    ...xs.map(x => [
      {x, y: 0},
      {x, y: frame.height},
    ]),
    ...ys.map(y => [
      {x: 0, y},
      {x: frame.width, y},
    ]),
  ];
  return drawClippedPolylines(lines, frame, {stroke, strokeWidth: 1});
}
