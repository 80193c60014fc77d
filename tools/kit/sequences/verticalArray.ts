import {
  ORIGIN,
  drawArrow,
  drawLabel,
  drawPolylineArrow,
  getAnchorPoint,
  getCorners,
  inflateBox,
  measureWidestText,
  offsetPoint,
  overlay,
  uniteBoxes,
  type Box,
  type Drawing,
} from '../core';
import type {ArrayOptions} from './arrayOptions';
import {
  drawCell,
  formatCellValue,
  getBoxAt,
  getStyleAt,
  type CellValue,
  type SequenceDrawing,
} from './cells';
import {drawIndexLabel, getIndexLabels} from './labels';
import {resolveMarks, type IndexPointer} from './marks';

const CELL_GAP = 3;
const CONTAINER_PADDING = 4;
const TEXT_SIZE = 14;
const LABEL_TEXT = {font: 'semibold', tone: 'muted'} as const;

export type VerticalArrayOptions = Pick<
  ArrayOptions,
  | 'label'
  | 'tone'
  | 'tones'
  | 'indexes'
  | 'pointers'
  | 'origin'
  | 'cellWidth'
  | 'cellHeight'
  | 'font'
>;

function drawSidePointer(pointers: readonly IndexPointer[], box: Box): Drawing {
  const {tone = 'primary'} = pointers[0];
  const tip = offsetPoint(
    getAnchorPoint(box, 'right'),
    CONTAINER_PADDING + 3,
    0,
  );
  const arrow = drawArrow(offsetPoint(tip, 14, 0), tip, {tone});
  const text = pointers.map(({label}) => label).join(', ');
  return overlay(
    arrow,
    drawLabel(text, arrow.bounds, 'right', {tone, font: 'semibold'}),
  );
}

/** Returns a function that gives the box of the cell in a row, counted from the top. */
function createRowLocator(
  values: readonly CellValue[],
  options: VerticalArrayOptions,
): (row: number) => Box {
  const {origin = ORIGIN, cellHeight = 28, font = 'semibold'} = options;
  const width =
    options.cellWidth ??
    Math.max(
      48,
      measureWidestText(values.map(formatCellValue), {size: TEXT_SIZE, font}) +
        16,
    );
  return row => ({
    ...offsetPoint(origin, 0, row * (cellHeight + CELL_GAP)),
    width,
    height: cellHeight,
  });
}

function drawColumn(
  values: readonly CellValue[],
  getBox: (index: number) => Box,
  options: VerticalArrayOptions,
): SequenceDrawing {
  const boxes = values.map((_, index) => getBox(index));
  const indexLabels = getIndexLabels(options.indexes ?? false, values.length);
  const {pointers} = resolveMarks(options, values.length);
  const drawing = overlay(
    boxes.map((box, index) => [
      drawCell(values[index], box, getStyleAt(index, options), {
        size: TEXT_SIZE,
        font: options.font,
      }),
      drawIndexLabel(indexLabels[index], box, 'left'),
    ]),
    [...new Set(pointers.map(({index}) => index))].map(index =>
      drawSidePointer(
        pointers.filter(pointer => pointer.index === index),
        getBox(index),
      ),
    ),
  );
  return {...drawing, getCellBox: index => getBoxAt(boxes, index)};
}

/** Draws `values[0]` at the top. */
export function drawVerticalArray(
  values: readonly CellValue[],
  options: VerticalArrayOptions = {},
): SequenceDrawing {
  const getRowBox = createRowLocator(values, options);
  const column = drawColumn(values, getRowBox, {
    ...options,
    indexes: options.indexes ?? true,
  });
  return {
    ...column,
    ...overlay(
      column,
      drawLabel(options.label ?? '', getRowBox(0), 'top', LABEL_TEXT),
    ),
  };
}

/** Draws `values[0]` at the bottom of an open container with room for `capacity` cells. */
export function drawStack(
  values: readonly CellValue[],
  options: VerticalArrayOptions & {capacity?: number} = {},
): SequenceDrawing {
  const lastRow = Math.max(1, values.length, options.capacity ?? 0) - 1;
  const getRowBox = createRowLocator(values, options);
  const column = drawColumn(
    values,
    index => getRowBox(lastRow - index),
    options,
  );
  const box = inflateBox(
    uniteBoxes([getRowBox(0), getRowBox(lastRow)]),
    CONTAINER_PADDING,
  );
  const [topLeft, topRight, bottomRight, bottomLeft] = getCorners(box);
  const container = drawPolylineArrow(
    [topLeft, bottomLeft, bottomRight, topRight],
    {heads: 'none', radius: 12},
  );
  return {
    ...column,
    ...overlay(
      container,
      drawLabel(options.label ?? '', box, 'bottom', LABEL_TEXT),
      column,
    ),
  };
}
