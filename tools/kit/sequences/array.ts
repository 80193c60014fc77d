import {
  ORIGIN,
  drawArrow,
  getAnchorPoint,
  inflateBox,
  offsetPoint,
  overlay,
  translate,
  type Box,
  type Drawing,
} from '../core';
import {drawArrayLine} from './arrayLine';
import {getArrayMetrics} from './arrayMetrics';
import type {
  ArrayOptions,
  ArrayRow,
  ArrayRowsOptions,
  CellArrow,
} from './arrayOptions';
import {
  assertIndex,
  getBoxAt,
  type CellValue,
  type GridDrawing,
  type SequenceDrawing,
} from './cells';

const ROW_GAP = 8;
const ARROW_ROW_GAP = 34;
const LINE_GAP = 6;

function drawRowArrow(from: Box, to: Box, arrow: CellArrow): Drawing {
  const isDownward = from.y < to.y;
  return drawArrow(
    getAnchorPoint(inflateBox(from, 2), isDownward ? 'bottom' : 'top'),
    getAnchorPoint(inflateBox(to, 2), isDownward ? 'top' : 'bottom'),
    arrow,
  );
}

/** Draws arrays whose columns are aligned, such as a text and a shifted pattern. */
export function drawArrayRows(
  rows: readonly ArrayRow[],
  options: ArrayRowsOptions = {},
): GridDrawing {
  rows.forEach(({offset = 0}) => assertIndex('offset', offset, 0, Infinity));
  const {
    origin = ORIGIN,
    arrows,
    rowGap = arrows ? ARROW_ROW_GAP : ROW_GAP,
  } = options;
  const metrics = getArrayMetrics(rows, options);
  const cellBoxes = rows.map((): Box[] => []);
  const lines: Drawing[] = [];
  for (let lineIndex = 0; lineIndex < metrics.lineCount; lineIndex++) {
    rows.forEach((row, rowIndex) => {
      const indexSide =
        row.indexSide ?? (rowIndex === 0 && rows.length > 1 ? 'top' : 'bottom');
      const line = drawArrayLine({...row, indexSide}, lineIndex, metrics);
      if (!line) {
        return;
      }
      const previous = lines.at(-1)?.bounds;
      const gap = rowIndex === 0 ? rowGap + LINE_GAP : rowGap;
      const y = previous
        ? previous.y + previous.height + gap - line.drawing.bounds.y
        : origin.y;
      lines.push(translate(line.drawing, origin.x, y));
      cellBoxes[rowIndex].push(
        ...line.cellBoxes.map(box => ({
          ...box,
          ...offsetPoint(box, origin.x, y),
        })),
      );
    });
  }
  const getCellBox = (row: number, index: number): Box => {
    assertIndex('row', row, 0, rows.length - 1);
    return getBoxAt(cellBoxes[row], index);
  };
  const arrowLayers = arrows?.map(
    arrow =>
      arrow &&
      drawRowArrow(getCellBox(...arrow.from), getCellBox(...arrow.to), arrow),
  );
  return {...overlay(lines, arrowLayers), getCellBox};
}

export function drawArray(
  values: string | readonly CellValue[],
  options: ArrayOptions = {},
): SequenceDrawing {
  const drawing = drawArrayRows(
    [{...options, indexes: options.indexes ?? true, values}],
    options,
  );
  return {...drawing, getCellBox: index => drawing.getCellBox(0, index)};
}
