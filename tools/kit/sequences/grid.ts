import {
  connectBoxes,
  drawPolylineArrow,
  drawRect,
  drawText,
  getBoundingBox,
  getCenter,
  getDistance,
  inflateBox,
  isHighlightTone,
  measureText,
  moveToward,
  overlay,
  resolveAreaStyle,
  type Box,
  type Drawing,
} from '../core';
import {getOutlines, intersectsOutlines} from '../core/outlines';
import type {CellAddress} from './arrayOptions';
import {
  formatCellValue,
  getCellTextOptions,
  resolveCellStyle,
  type CellStyle,
  type CellTone,
  type CellValue,
  type GridDrawing,
} from './cells';
import {drawGridBorders} from './gridBorders';
import {drawGridHeaders, layOutGrid} from './gridLayout';
import {getGridTone, type GridOptions} from './gridOptions';
import {removeAbsent} from './marks';

const TILE_INSET = 1.5;

function getCellStyle(
  tone: CellTone,
  variant: GridOptions['variant'],
): CellStyle {
  const style = resolveCellStyle(tone);
  if (variant === 'tiles') {
    const hasOutline =
      isHighlightTone(style.tone) || style.solid || style.dashed;
    return hasOutline ? style : {stroke: 'grid', ...style};
  }
  return tone ? {stroke: 'none', ...style} : {fill: 'none', stroke: 'none'};
}

function drawBackground(
  box: Box,
  style: CellStyle,
  variant: GridOptions['variant'],
): Drawing | undefined {
  if (style.fill === 'none' && style.stroke === 'none') {
    return undefined;
  }
  return variant === 'lines'
    ? drawRect(box, {radius: 0, ...style})
    : drawRect(inflateBox(box, -Math.min(TILE_INSET, box.width / 20)), {
        radius: Math.min(6, box.width / 6),
        ...style,
      });
}

function drawCellPath(
  textBoxes: readonly Box[],
  {pathTone = 'primary'}: GridOptions,
): Drawing | undefined {
  if (textBoxes.length < 2) {
    return undefined;
  }
  const points = textBoxes.map(getCenter);
  const last = points.length - 1;
  // The head stops short of the last cell's text.
  points[last] = moveToward(
    points[last],
    points[last - 1],
    getDistance(points[last], textBoxes[last]),
  );
  return drawPolylineArrow(points, {tone: pathTone, strokeWidth: 2, radius: 4});
}

/** Draws equal cells. Arrows and the path pass behind the cells' text. */
export function drawGrid(
  values: readonly (string | readonly CellValue[])[],
  options: GridOptions = {},
): GridDrawing {
  const {variant = 'tiles', path = []} = options;
  const texts = values.map(row => [...row].map(formatCellValue));
  const layout = layOutGrid(texts, options);
  const fontOptions = {size: layout.textSize, font: options.font};

  const getTextBox = ([row, column]: CellAddress): Box => {
    const center = getBoundingBox([getCenter(layout.getCellBox(row, column))]);
    const width = measureText(texts[row][column] ?? '', {
      size: layout.textSize,
      font: options.font ?? 'semibold',
    });
    return width === 0
      ? center
      : inflateBox(center, width / 2 + 0.5, 0.57 * layout.textSize);
  };
  const connectors = overlay(
    drawCellPath(path.map(getTextBox), options),
    removeAbsent(options.arrows).map(({from, to, tone = 'primary', ...arrow}) =>
      connectBoxes(getTextBox(from), getTextBox(to), {
        tone,
        strokeWidth: 1.25,
        ...arrow,
      }),
    ),
  );
  const connectorOutlines = connectors.shapes.flatMap(shape =>
    shape.type === 'text' ? [] : getOutlines(shape),
  );

  const cells = texts.flatMap((rowTexts, row) =>
    rowTexts.map((text, column) => {
      const box = layout.getCellBox(row, column);
      const textBox = getTextBox([row, column]);
      const style = getCellStyle(
        getGridTone(options.tones, row, column),
        variant,
      );
      return {
        background: drawBackground(box, style, variant),
        label: text !== '' && [
          intersectsOutlines(textBox, connectorOutlines) &&
            drawRect(textBox, {
              fill: resolveAreaStyle(style).fill ?? 'surface',
              stroke: 'none',
              radius: 1,
            }),
          drawText(
            text,
            getCenter(box),
            getCellTextOptions(style, fontOptions),
          ),
        ],
      };
    }),
  );
  const drawing = overlay(
    drawGridHeaders(layout, options),
    cells.map(({background}) => background),
    drawGridBorders(layout, options),
    connectors,
    cells.map(({label}) => label),
  );
  return {...drawing, getCellBox: layout.getCellBox};
}
