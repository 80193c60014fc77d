import {
  LINE_HEIGHT,
  MAX_WIDTH,
  drawLine,
  drawRect,
  drawText,
  getAnchorPoint,
  inflateBox,
  overlay,
  wrapText,
  type Box,
  type FontName,
  type TextOptions,
} from '../core';
import {
  assertIndex,
  formatCellValue,
  getCellTextOptions,
  type CellValue,
  type GridDrawing,
} from './cells';
import {getGridStyle, getGridTone, type GridTones} from './gridOptions';
import {getPrefixSums} from './spans';
import {layOutColumns} from './tableColumns';

const VERTICAL_PADDING = 6;
const HEADER_ROW = -1;

type ColumnAlignment = 'left' | 'center' | 'right';

export interface TableOptions {
  headers?: readonly CellValue[];
  /** For all columns, or for each. Default: center. */
  align?: ColumnAlignment | readonly ColumnAlignment[];
  font?: FontName | readonly (FontName | undefined)[];
  tones?: GridTones;
  maxWidth?: number;
}

/** Draws ruled rows with columns as wide as their text. The header is row −1. */
export function drawTable(
  rows: readonly (readonly CellValue[])[],
  options: TableOptions = {},
): GridDrawing {
  const {headers, align, font, tones, maxWidth = MAX_WIDTH} = options;
  const columnCount = Math.max(
    headers?.length ?? 0,
    ...rows.map(row => row.length),
  );
  const columns = Array.from({length: columnCount}, (_, column) => ({
    header: formatCellValue(headers?.[column]),
    texts: rows.map(row => formatCellValue(row[column])),
    font: typeof font === 'object' ? font[column] : font,
    anchor: (typeof align === 'object' ? align[column] : align) ?? 'center',
  }));
  const {textWidths, padding, textSize} = layOutColumns(columns, maxWidth);

  const getText = (row: number, column: number): string =>
    row === HEADER_ROW ? columns[column].header : columns[column].texts[row];
  const getTextOptions = (row: number, column: number): TextOptions => ({
    ...(row === HEADER_ROW
      ? {font: 'semibold', tone: 'muted'}
      : getCellTextOptions(getGridStyle(tones, row, column), columns[column])),
    size: textSize,
    anchor: columns[column].anchor,
    maxWidth: textWidths[column],
  });
  const getRowHeight = (row: number): number => {
    const lineCounts = textWidths.map(
      (width, column) =>
        wrapText(getText(row, column), width, getTextOptions(row, column))
          .length,
    );
    return (
      Math.max(1, ...lineCounts) * textSize * LINE_HEIGHT + 2 * VERTICAL_PADDING
    );
  };

  const firstRow = headers ? HEADER_ROW : 0;
  const rowIndexes = Array.from(
    {length: rows.length - firstRow},
    (_, index) => firstRow + index,
  );
  const lefts = getPrefixSums(textWidths.map(width => width + 2 * padding));
  const tops = getPrefixSums(rowIndexes.map(getRowHeight));
  const tableWidth = lefts[columnCount];
  const getCellBox = (row: number, column: number): Box => {
    assertIndex('row', row, firstRow, rows.length - 1);
    assertIndex('column', column, 0, columnCount - 1);
    const [top, bottom] = tops.slice(row - firstRow);
    return {
      x: lefts[column],
      y: top,
      width: lefts[column + 1] - lefts[column],
      height: bottom - top,
    };
  };

  const cells = rowIndexes.map(row =>
    columns.map(({anchor}, column) => {
      const box = getCellBox(row, column);
      const hasTone =
        row !== HEADER_ROW && Boolean(getGridTone(tones, row, column));
      return [
        hasTone &&
          drawRect(inflateBox(box, -1, -2), {
            stroke: 'none',
            radius: 5,
            ...getGridStyle(tones, row, column),
          }),
        drawText(
          getText(row, column),
          getAnchorPoint(inflateBox(box, -padding, 0), anchor),
          getTextOptions(row, column),
        ),
      ];
    }),
  );
  const drawing = overlay(
    headers &&
      drawRect(
        {x: 0, y: 0, width: tableWidth, height: tops[1]},
        {stroke: 'none'},
      ),
    tops
      .slice(headers ? 2 : 0)
      .map(y =>
        drawLine(
          {x: 0, y},
          {x: tableWidth, y},
          {tone: 'muted', strokeWidth: 1},
        ),
      ),
    cells,
  );
  return {...drawing, getCellBox};
}
