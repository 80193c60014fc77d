import {
  MAX_WIDTH,
  drawLabel,
  drawLine,
  drawPolyline,
  getCorners,
  inflateBox,
  measureText,
  measureWidestText,
  offsetPoint,
  overlay,
  uniteBoxes,
  type Drawing,
  type Point,
} from '../core';
import {formatCellValue, type CellValue, type GridDrawing} from './cells';
import {drawGrid} from './grid';
import type {GridOptions} from './gridOptions';

const BRACKET_GAP = 2;
const SERIF_LENGTH = 5;
const LABEL_TEXT = {size: 14, gap: 6};

export interface MatrixOptions extends Pick<
  GridOptions,
  | 'tones'
  | 'arrows'
  | 'regions'
  | 'origin'
  | 'cellWidth'
  | 'cellHeight'
  | 'maxWidth'
  | 'font'
> {
  /** Stands left of the matrix, such as `A =`. */
  label?: string;
  /** `bars` marks a determinant. */
  brackets?: 'square' | 'bars';
  /** The column before which an augmented matrix has its rule. */
  dividerBefore?: number;
}

function drawBracket(top: Point, bottom: Point, serifLength: number): Drawing {
  return drawPolyline(
    [
      offsetPoint(top, serifLength, 0),
      top,
      bottom,
      offsetPoint(bottom, serifLength, 0),
    ],
    {stroke: 'neutral'},
  );
}

export function drawMatrix(
  values: readonly (readonly CellValue[])[],
  options: MatrixOptions = {},
): GridDrawing {
  const {
    label = '',
    brackets = 'square',
    dividerBefore,
    maxWidth = MAX_WIDTH,
  } = options;
  const columnCount = values[0]?.length ?? 0;
  if (columnCount === 0) {
    throw new RangeError('`values` must have at least one row and one column.');
  }
  const labelWidth = label
    ? measureText(label, LABEL_TEXT) + LABEL_TEXT.gap
    : 0;
  const textWidth = measureWidestText(values.flat().map(formatCellValue), {
    size: 14,
    font: options.font ?? 'semibold',
  });
  const cellWidth = Math.min(
    Math.max(26, textWidth + 12),
    (maxWidth - labelWidth - 2 * BRACKET_GAP) / columnCount,
  );
  const grid = drawGrid(values, {
    cellWidth,
    cellHeight: 26,
    ...options,
    variant: 'plain',
  });
  const box = inflateBox(
    uniteBoxes([
      grid.getCellBox(0, 0),
      grid.getCellBox(values.length - 1, columnCount - 1),
    ]),
    BRACKET_GAP,
  );
  const [topLeft, topRight, bottomRight, bottomLeft] = getCorners(box);
  const serifLength = brackets === 'square' ? SERIF_LENGTH : 0;
  const dividerX =
    dividerBefore === undefined
      ? undefined
      : grid.getCellBox(0, dividerBefore).x;
  const drawing = overlay(
    grid,
    drawBracket(topLeft, bottomLeft, serifLength),
    drawBracket(topRight, bottomRight, -serifLength),
    dividerX !== undefined &&
      drawLine(
        {x: dividerX, y: topLeft.y},
        {x: dividerX, y: bottomLeft.y},
        {strokeWidth: 1},
      ),
    drawLabel(label, box, 'left', LABEL_TEXT),
  );
  return {...drawing, getCellBox: grid.getCellBox};
}
