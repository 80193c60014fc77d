import {
  drawLine,
  drawRect,
  overlay,
  uniteBoxes,
  type Drawing,
  type LineOptions,
} from '../core';
import type {GridLayout} from './gridLayout';
import type {GridOptions} from './gridOptions';
import {removeAbsent} from './marks';

function drawRules(
  layout: GridLayout,
  [rowStep, columnStep]: readonly [number, number],
  options: LineOptions,
): Drawing {
  const {box, cellSize} = layout;
  const listBoundaries = (count: number, step: number): number[] =>
    Array.from(
      {length: Math.ceil(count / step) - 1},
      (_, index) => (index + 1) * step,
    );
  return overlay(
    listBoundaries(layout.rowCount, rowStep)
      .map(row => box.y + row * cellSize.height)
      .map(y => drawLine({x: box.x, y}, {x: box.x + box.width, y}, options)),
    listBoundaries(layout.columnCount, columnStep)
      .map(column => box.x + column * cellSize.width)
      .map(x => drawLine({x, y: box.y}, {x, y: box.y + box.height}, options)),
  );
}

export function drawGridBorders(
  layout: GridLayout,
  {variant, blockSize, regions}: GridOptions,
): Drawing {
  const blockStyle = {stroke: 'neutral', strokeWidth: 1.5} as const;
  return overlay(
    variant === 'lines' && [
      drawRules(layout, [1, 1], {tone: 'muted', strokeWidth: 1}),
      drawRect(layout.box, {fill: 'none', radius: 1}),
    ],
    blockSize && [
      drawRules(layout, blockSize, blockStyle),
      drawRect(layout.box, {...blockStyle, fill: 'none', radius: 1}),
    ],
    removeAbsent(regions).map(({from, to, tone = 'primary', dashed}) =>
      drawRect(
        uniteBoxes([layout.getCellBox(...from), layout.getCellBox(...to)]),
        {tone, dashed, fill: 'none', strokeWidth: 2},
      ),
    ),
  );
}
