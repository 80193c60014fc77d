import {
  drawArrow,
  drawText,
  hasOverlap,
  inflateBox,
  measureText,
  overlay,
  translate,
  type Drawing,
  type Point,
} from '../../core';
import {clampNumber} from '../common/outline';
import type {ListPointer} from './types';

const ARROW_LENGTH = 14;
const LABEL_PITCH = 15.5;
const LABEL_FONT = {size: 12, font: 'semibold'} as const;

/** Draws named arrows to each `tip`. Names that would collide are stacked outward. */
export function drawListPointers(
  pointers: readonly (ListPointer & {tip: Point})[],
  side: 'top' | 'bottom',
  left: number,
  right: number,
): Drawing {
  const outward = side === 'top' ? -1 : 1;
  const labels: Drawing[] = [];
  const arrows = pointers.map(({label, tip, tone = 'primary'}, index) => {
    const halfWidth = measureText(label, LABEL_FONT) / 2;
    const position = {
      x: clampNumber(tip.x, left + halfWidth, right - halfWidth),
      y: tip.y,
    };
    const text = drawText(label, position, {
      ...LABEL_FONT,
      tone,
      anchor: side === 'top' ? 'bottom' : 'top',
    });
    const collidesAt = (length: number): boolean =>
      labels.some(({bounds}) =>
        hasOverlap(
          inflateBox(bounds, 4, 0),
          translate(text, 0, outward * length).bounds,
        ),
      );
    let distance = ARROW_LENGTH;
    while (collidesAt(distance)) {
      distance += LABEL_PITCH;
    }
    labels.push(translate(text, 0, outward * distance));
    const isFirstAtTip =
      pointers.findIndex(other => other.tip.x === tip.x) === index;
    return (
      isFirstAtTip &&
      drawArrow({x: tip.x, y: tip.y + outward * (distance - 1)}, tip, {tone})
    );
  });
  return overlay(arrows, labels);
}
