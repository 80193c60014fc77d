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
  placeAt,
  type Drawing,
} from '../core';
import {arrangeInGrid, stackHorizontally, stackVertically} from './stack';

const BADGE_RADIUS = 10;
const COLUMN_GAP = 18;
const HEADER_GAP = 8;
const MAX_ALIGNMENT_SPACE = 40;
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
    stepNumber !== undefined && drawBadge(stepNumber),
    drawText(
      label,
      {x: indent, y: 2},
      {anchor: 'top-left', maxWidth: width - indent},
    ),
  );
}

/** Returns the y from which a row's states share their coordinates, if that wastes little height. */
function findCommonTop(drawings: readonly Drawing[]): number | undefined {
  const {y, height} = overlay(drawings).bounds;
  const maxHeight = Math.max(...drawings.map(({bounds}) => bounds.height));
  return height <= maxHeight + MAX_ALIGNMENT_SPACE ? y : undefined;
}

/** Draws states under numbered headers. States stay aligned where they fit. */
export function drawSteps(
  steps: readonly FigureStep[],
  options: StepsOptions = {},
): Drawing {
  const {columns = 1, numbered = true, firstNumber = 1, gap = 16} = options;
  const columnWidth = (MAX_WIDTH + COLUMN_GAP) / columns - COLUMN_GAP;
  const drawings = steps.map(({drawing}) => drawing);
  const commonBounds = overlay(drawings).bounds;
  const headers = steps.map(({label = ''}, index) =>
    drawHeader(label, numbered ? firstNumber + index : undefined, columnWidth),
  );
  const width = Math.min(
    columnWidth,
    Math.max(commonBounds.width, overlay(headers).bounds.width),
  );
  const cells = drawings.map((drawing, index) => {
    const rowStart = index - (index % columns);
    const rowEnd = rowStart + columns;
    const headerHeight = overlay(headers.slice(rowStart, rowEnd)).bounds.height;
    const top =
      findCommonTop(drawings.slice(rowStart, rowEnd)) ?? drawing.bounds.y;
    const center = getCenter(
      commonBounds.width <= width ? commonBounds : drawing.bounds,
    );
    return overlay(
      reserveSpace({...ORIGIN, width, height: 0}),
      headers[index],
      translate(drawing, width / 2 - center.x, headerHeight + HEADER_GAP - top),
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
