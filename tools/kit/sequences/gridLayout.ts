import {
  MAX_WIDTH,
  ORIGIN,
  drawLabel,
  fitTextSize,
  measureWidestText,
  overlay,
  reserveSpace,
  type Box,
  type Drawing,
  type Size,
} from '../core';
import {assertIndex} from './cells';
import type {GridOptions} from './gridOptions';
import {drawRowLabel, getIndexLabels, measureRowLabels} from './labels';
import {dropCollidingLabels} from './spans';

const PREFERRED_CELL_SIZE = 38;
const PREFERRED_TEXT_SIZE = 14;
const ROW_TITLE_WIDTH = 19;
const ARROW_SPACE = 16;

export interface GridLayout {
  rowCount: number;
  columnCount: number;
  /** All cells, without the headers. */
  box: Box;
  cellSize: Size;
  textSize: number;
  getCellBox(row: number, column: number): Box;
}

export function layOutGrid(
  texts: readonly (readonly string[])[],
  options: GridOptions,
): GridLayout {
  const {
    origin = ORIGIN,
    maxWidth = MAX_WIDTH,
    font = 'semibold',
    rowHeaders = false,
    columnHeaders = false,
  } = options;
  const rowCount = texts.length;
  const columnCount = Math.max(0, ...texts.map(row => row.length));
  const headerWidth =
    measureRowLabels(getIndexLabels(rowHeaders, rowCount)) +
    (options.rowTitle ? ROW_TITLE_WIDTH : 0);
  const textWidth = measureWidestText(
    [...texts.flat(), ...getIndexLabels(columnHeaders, columnCount)],
    {size: PREFERRED_TEXT_SIZE, font},
  );
  const preferredWidth = Math.max(PREFERRED_CELL_SIZE, textWidth + ARROW_SPACE);
  // Whole pixels leave no seams between filled squares.
  const width =
    options.cellWidth ??
    Math.floor(
      Math.min(preferredWidth, (maxWidth - headerWidth) / columnCount),
    );
  const height = options.cellHeight ?? Math.min(width, PREFERRED_CELL_SIZE);
  return {
    rowCount,
    columnCount,
    box: {
      x: origin.x,
      y: origin.y,
      width: columnCount * width,
      height: rowCount * height,
    },
    cellSize: {width, height},
    textSize: fitTextSize(
      texts.flat(),
      width - (options.arrows ? ARROW_SPACE : 10),
      {size: PREFERRED_TEXT_SIZE, font},
    ),
    getCellBox(row, column) {
      assertIndex('row', row, 0, rowCount - 1);
      assertIndex('column', column, 0, columnCount - 1);
      return {
        x: origin.x + column * width,
        y: origin.y + row * height,
        width,
        height,
      };
    },
  };
}

export function drawGridHeaders(
  layout: GridLayout,
  options: GridOptions,
): Drawing {
  const {
    rowHeaders = false,
    columnHeaders = false,
    rowTitle = '',
    columnTitle = '',
  } = options;
  const {box, cellSize} = layout;
  const columnLabels = getIndexLabels(columnHeaders, layout.columnCount);
  const size = fitTextSize(columnLabels, cellSize.width - 3, {
    size: 12,
    font: 'semibold',
  });
  const above = overlay(
    reserveSpace(box),
    dropCollidingLabels(
      columnLabels.map((label, column) =>
        drawLabel(label, layout.getCellBox(0, column), 'top', {
          size,
          font: 'semibold',
          tone: 'muted',
          gap: 3,
        }),
      ),
    ),
  );
  const beside = overlay(
    reserveSpace(box),
    getIndexLabels(rowHeaders, layout.rowCount).map((label, row) =>
      drawRowLabel(label, {
        x: box.x,
        y: box.y + row * cellSize.height,
        ...cellSize,
      }),
    ),
  );
  return overlay(
    above,
    beside,
    drawLabel(columnTitle, above.bounds, 'top', {tone: 'muted', gap: 2}),
    drawLabel(rowTitle, beside.bounds, 'left', {tone: 'muted', rotation: -90}),
  );
}
