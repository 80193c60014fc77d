import {
  drawArrow,
  drawText,
  getCenter,
  overlay,
  reserveSpace,
  type Drawing,
} from '../core';
import {
  getOutwardSign,
  removeAbsent,
  type IndexPointer,
  type MarkOptions,
  type Track,
} from './marks';
import {clampToSpan, spreadLabels} from './spans';

const TIP_GAP = 2;
const ARROW_LENGTH = 13;
const ARROW_HALF_WIDTH = 4;
const LABEL_HEIGHT = 15;
const OUTSIDE_MARGIN = 10;

/** Returns the room that pointers to index −1 and to `cellCount` need beside the cells. */
export function getPointerMargins(
  {pointers}: MarkOptions,
  cellCount: number,
): {left: number; right: number} {
  const getMargin = (outsideIndex: number): number =>
    removeAbsent(pointers).some(({index}) => index === outsideIndex)
      ? OUTSIDE_MARGIN
      : 0;
  return {left: getMargin(-1), right: getMargin(cellCount)};
}

function getTipX({slots, limits}: Track, index: number): number {
  const nearestIndex = clampToSpan(index, {start: 0, end: slots.length - 1});
  const slot = slots[nearestIndex];
  return clampToSpan(getCenter(slot).x + (index - nearestIndex) * slot.width, {
    start: limits.start + ARROW_HALF_WIDTH,
    end: limits.end - ARROW_HALF_WIDTH,
  });
}

/** Pointers to one cell share an arrow; neighboring labels move apart. */
export function drawPointers(
  pointers: readonly IndexPointer[],
  track: Track,
  baseY: number,
): Drawing {
  const outward = getOutwardSign(track.side);
  const tipY = baseY + outward * TIP_GAP;
  const tailY = tipY + outward * ARROW_LENGTH;
  const groups = [...new Set(pointers.map(({index}) => index))]
    .sort((first, second) => first - second)
    .map(index => pointers.filter(pointer => pointer.index === index));
  const labelColumns = groups.map(group =>
    overlay(
      // Gives an arrow with an empty label its position.
      reserveSpace({
        x: getTipX(track, group[0].index) - ARROW_HALF_WIDTH,
        y: tailY,
        width: 2 * ARROW_HALF_WIDTH,
        height: 0,
      }),
      group.map(({index, label, tone = 'primary'}, row) =>
        drawText(
          label,
          {
            x: getTipX(track, index),
            y: tailY + outward * (1 + (row + 0.5) * LABEL_HEIGHT),
          },
          {tone, size: 12, font: 'semibold'},
        ),
      ),
    ),
  );
  const labels = spreadLabels(labelColumns, track.limits);
  const arrows = groups.map(([{index, tone = 'primary'}], groupIndex) =>
    drawArrow(
      {x: getCenter(labels[groupIndex].bounds).x, y: tailY},
      {x: getTipX(track, index), y: tipY},
      {tone},
    ),
  );
  return overlay(arrows, labels);
}
