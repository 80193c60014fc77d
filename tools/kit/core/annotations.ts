import {drawArrow, type BentArrowOptions} from './arrow';
import {overlay} from './drawing';
import {
  getAnchorPoint,
  getCenter,
  inflateBox,
  interpolatePoint,
  moveToward,
  offsetPoint,
  rotatePoint,
} from './geometry';
import {drawPathSegments} from './shapes';
import {drawText, type TextOptions} from './text';
import {isHighlightTone, type Tone} from './tones';
import type {Box, Drawing, Point, Side} from './types';

export const BRACE_DEPTH = 8;

const OPPOSITE_SIDES: Record<Side, Side> = {
  top: 'bottom',
  bottom: 'top',
  left: 'right',
  right: 'left',
};

export interface BraceOptions {
  label?: string | number;
  tone?: Tone;
  /** Distance from the box. */
  gap?: number;
  /** Wraps the label. */
  maxWidth?: number;
}

/** Draws `text` outside `box`, at the middle of its `side`. */
export function drawLabel(
  text: string | number,
  box: Box,
  side: Side,
  options: TextOptions & {gap?: number} = {},
): Drawing {
  const position = getAnchorPoint(inflateBox(box, options.gap ?? 4), side);
  return drawText(text, position, {
    size: 12,
    ...options,
    anchor: OPPOSITE_SIDES[side],
  });
}

/** Draws a curly brace outside `box`, along its `side`. */
export function drawBrace(
  box: Box,
  side: Side,
  options: BraceOptions = {},
): Drawing {
  const {label, tone = 'muted', gap = 3, maxWidth} = options;
  const isHorizontal = side === 'top' || side === 'bottom';
  const outward = side === 'top' || side === 'left' ? -1 : 1;
  const middle = getAnchorPoint(inflateBox(box, gap), side);
  const half = (isHorizontal ? box.width : box.height) / 2;
  const curl = Math.min(5, half / 2);
  const getPoint = (along: number, depthRatio: number): Point => {
    const across = outward * depthRatio * BRACE_DEPTH;
    return isHorizontal
      ? offsetPoint(middle, along, across)
      : offsetPoint(middle, across, along);
  };
  const brace = drawPathSegments(
    [
      {command: 'M', points: [getPoint(-half, 0)]},
      {
        command: 'Q',
        points: [getPoint(-half, 0.5), getPoint(curl - half, 0.5)],
      },
      {command: 'L', points: [getPoint(-curl, 0.5)]},
      {command: 'Q', points: [getPoint(0, 0.5), getPoint(0, 1)]},
      {command: 'Q', points: [getPoint(0, 0.5), getPoint(curl, 0.5)]},
      {command: 'L', points: [getPoint(half - curl, 0.5)]},
      {command: 'Q', points: [getPoint(half, 0.5), getPoint(half, 0)]},
    ],
    {tone: isHighlightTone(tone) ? tone : 'neutral', strokeWidth: 1.25},
  );
  return overlay(
    brace,
    label !== undefined &&
      drawLabel(label, brace.bounds, side, {
        tone,
        maxWidth,
        gap: isHorizontal ? 1 : 4,
      }),
  );
}

function getBorderPoint(box: Box, target: Point): Point {
  const center = getCenter(box);
  const ratio = Math.min(
    1,
    box.width / 2 / Math.abs(target.x - center.x),
    box.height / 2 / Math.abs(target.y - center.y),
  );
  return interpolatePoint(center, target, ratio);
}

/** Draws an arrow from the border of one box to the border of another. */
export function connectBoxes(
  from: Box,
  to: Box,
  options: BentArrowOptions = {},
): Drawing {
  const middle = interpolatePoint(getCenter(from), getCenter(to), 0.5);
  const control = rotatePoint(
    moveToward(middle, getCenter(to), 2 * (options.bend ?? 0)),
    middle,
    -90,
  );
  return drawArrow(
    getBorderPoint(inflateBox(from, 2), options.bend ? control : getCenter(to)),
    getBorderPoint(inflateBox(to, 2), options.bend ? control : getCenter(from)),
    options,
  );
}
