import {
  MAX_WIDTH,
  ORIGIN,
  drawArrow,
  drawCircle,
  drawLabel,
  drawText,
  getCenter,
  overlay,
  reserveSpace,
  translate,
  uniteBoxes,
  placeAt,
  type Drawing,
} from '../core';
import {arrangeInGrid, stackHorizontally, stackVertically} from './stack';

const BADGE_RADIUS = 10;
const COLUMN_GAP = 12;
const HEADER_GAP = 8;
const ARROW_LENGTH = 26;

export interface FigureStep {
  drawing: Drawing;
  label?: string;
}

export interface StepsOptions {
  columns?: number;
  numbered?: boolean;
  firstNumber?: number;
  /** Between rows. */
  gap?: number;
}

export interface BeforeAfterOptions {
  label?: string;
  /** Default: horizontal when both drawings fit side by side. */
  direction?: 'horizontal' | 'vertical';
}

function drawBadge(stepNumber: number): Drawing {
  const center = {x: BADGE_RADIUS, y: BADGE_RADIUS};
  return overlay(
    drawCircle(center, BADGE_RADIUS, {tone: 'primary', stroke: 'none'}),
    drawText(stepNumber, center, {tone: 'primary', font: 'semibold', size: 11}),
  );
}

function drawHeader(
  label: string,
  stepNumber: number | undefined,
  width: number,
): Drawing {
  const indent = stepNumber === undefined ? 0 : 2 * BADGE_RADIUS + 6;
  return overlay(
    reserveSpace({...ORIGIN, width, height: 0}),
    stepNumber !== undefined && drawBadge(stepNumber),
    drawText(
      label,
      {x: indent, y: 2},
      {anchor: 'top-left', maxWidth: width - indent},
    ),
  );
}

/** Draws states under numbered headers. States keep a common x axis where it fits. */
export function drawSteps(
  steps: readonly FigureStep[],
  options: StepsOptions = {},
): Drawing {
  const {columns = 1, numbered = true, firstNumber = 1, gap = 16} = options;
  const width = (MAX_WIDTH + COLUMN_GAP) / columns - COLUMN_GAP;
  const commonBounds = uniteBoxes(steps.map(({drawing}) => drawing.bounds));
  const headers = steps.map(({label = ''}, index) =>
    drawHeader(label, numbered ? firstNumber + index : undefined, width),
  );
  const cells = steps.map(({drawing}, index) => {
    const rowStart = index - (index % columns);
    const headerHeight = overlay(headers.slice(rowStart, rowStart + columns))
      .bounds.height;
    const center = getCenter(
      commonBounds.width <= width ? commonBounds : drawing.bounds,
    );
    return overlay(
      headers[index],
      translate(
        drawing,
        width / 2 - center.x,
        headerHeight + HEADER_GAP - drawing.bounds.y,
      ),
    );
  });
  return arrangeInGrid(cells, {columns, gap: COLUMN_GAP, rowGap: gap});
}

function drawTransitionArrow(
  direction: 'horizontal' | 'vertical',
  label: string,
): Drawing {
  const isHorizontal = direction === 'horizontal';
  const tip = isHorizontal ? {x: ARROW_LENGTH, y: 0} : {x: 0, y: ARROW_LENGTH};
  const arrow = drawArrow(ORIGIN, tip, {strokeWidth: 2});
  return overlay(
    arrow,
    drawLabel(label, arrow.bounds, isHorizontal ? 'top' : 'right', {
      tone: 'muted',
      maxWidth: isHorizontal ? 60 : 150,
    }),
  );
}

export function drawBeforeAfter(
  before: Drawing,
  after: Drawing,
  {label = '', direction}: BeforeAfterOptions = {},
): Drawing {
  if (direction === undefined) {
    const sideBySide = drawBeforeAfter(before, after, {
      label,
      direction: 'horizontal',
    });
    return sideBySide.bounds.width <= MAX_WIDTH
      ? sideBySide
      : drawBeforeAfter(before, after, {label, direction: 'vertical'});
  }
  const stack =
    direction === 'horizontal' ? stackHorizontally : stackVertically;
  return stack(
    [
      placeAt(before, ORIGIN),
      drawTransitionArrow(direction, label),
      placeAt(after, ORIGIN),
    ],
    {gap: 8, align: 'origin'},
  );
}
