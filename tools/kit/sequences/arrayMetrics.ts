import {
  MAX_WIDTH,
  MIN_TEXT_SIZE,
  fitTextSize,
  measureWidestText,
  type FontOptions,
} from '../core';
import type {ArrayLayoutOptions, ArrayRow} from './arrayOptions';
import {formatCellValue} from './cells';
import {getIndexLabels, measureRowLabels} from './labels';
import {getPointerMargins} from './pointers';
import {clampToSpan, widenSpan, type Span} from './spans';

export const GROUP_GAP = 8;

const PREFERRED_CELL_SIZE = 36;
const PREFERRED_TEXT_SIZE = 15;
const MIN_CELL_WIDTH = 14;
const MIN_CELL_HEIGHT = 26;
const NARROW_GAP = 2;
const WIDE_GAP = 4;
const TEXT_MARGIN = 3;

export interface ArrayMetrics {
  cellWidth: number;
  cellHeight: number;
  /** From one cell's left edge to the next one's. */
  pitch: number;
  /** Cells in each line of a wrapped array. */
  columnCount: number;
  lineCount: number;
  /** The width that the row with the most gaps needs for them. */
  gapsWidth: number;
  fontOptions: FontOptions;
  limits: Span;
}

function getBalancedColumnCount(totalCount: number, maxCount: number): number {
  return Math.ceil(totalCount / Math.ceil(totalCount / Math.max(1, maxCount)));
}

/** Measures every value as if highlighted, so that cells keep their size between an example's steps. */
export function getArrayMetrics(
  rows: readonly ArrayRow[],
  options: ArrayLayoutOptions,
): ArrayMetrics {
  const {maxWidth = MAX_WIDTH, font = 'semibold'} = options;
  const texts = rows.flatMap(({values}) => [...values].map(formatCellValue));
  const captions = rows.flatMap(({values, indexes = false, notes = {}}) => [
    ...getIndexLabels(indexes, values.length),
    ...Object.values(notes).map(formatCellValue),
  ]);
  const totalCount = Math.max(
    1,
    ...rows.map(({values, offset = 0}) => offset + values.length),
  );
  const pointerMargins = rows.map(row =>
    getPointerMargins(row, row.values.length),
  );
  const leftMargin = Math.max(
    measureRowLabels(rows.map(({label}) => label)),
    ...pointerMargins.map(({left}) => left),
  );
  const rightMargin = Math.max(0, ...pointerMargins.map(({right}) => right));
  const gapsWidth =
    GROUP_GAP *
    Math.max(0, ...rows.map(({gapsBefore = []}) => gapsBefore.length));
  const availableWidth = maxWidth - leftMargin - rightMargin - gapsWidth;

  const minWidth =
    options.cellWidth ??
    Math.max(
      MIN_CELL_WIDTH,
      measureWidestText(texts, {size: MIN_TEXT_SIZE, font}) + TEXT_MARGIN,
      measureWidestText(captions, {size: MIN_TEXT_SIZE}) + NARROW_GAP,
    );
  const preferredWidth =
    options.cellWidth ??
    Math.max(
      PREFERRED_CELL_SIZE,
      measureWidestText(texts, {size: PREFERRED_TEXT_SIZE, font}) +
        4 * TEXT_MARGIN,
    );
  const maxColumnCount = Math.floor(
    (availableWidth + NARROW_GAP) / (minWidth + NARROW_GAP),
  );
  const columnCount = Math.min(
    totalCount,
    options.columns ?? getBalancedColumnCount(totalCount, maxColumnCount),
  );

  const getFittingWidth = (cellGap: number): number =>
    (availableWidth + cellGap) / columnCount - cellGap;
  const isSpacious =
    Math.min(preferredWidth, getFittingWidth(WIDE_GAP)) >=
    Math.max(minWidth, MIN_CELL_HEIGHT);
  const gap = isSpacious ? WIDE_GAP : NARROW_GAP;
  const cellWidth = clampToSpan(getFittingWidth(gap), {
    start: minWidth,
    end: preferredWidth,
  });
  const pitch = cellWidth + gap;
  return {
    cellWidth,
    cellHeight:
      options.cellHeight ??
      clampToSpan(Math.round(cellWidth), {
        start: MIN_CELL_HEIGHT,
        end: PREFERRED_CELL_SIZE,
      }),
    pitch,
    columnCount,
    lineCount: Math.ceil(totalCount / columnCount),
    gapsWidth,
    fontOptions: {
      font: options.font,
      size: fitTextSize(texts, cellWidth - 2 * TEXT_MARGIN, {
        size: isSpacious ? PREFERRED_TEXT_SIZE : 13,
        font,
      }),
    },
    limits: widenSpan(
      {
        start: -leftMargin,
        end: columnCount * pitch - gap + gapsWidth + rightMargin,
      },
      maxWidth,
    ),
  };
}
