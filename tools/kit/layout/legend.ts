import {
  ORIGIN,
  drawArrow,
  drawCircle,
  drawLabel,
  drawLine,
  drawRect,
  getAnchorPoint,
  offsetPoint,
  overlay,
  placeAt,
  type Drawing,
  type StyleOptions,
} from '../core';
import {wrapDrawings} from './stack';

export interface LegendItem extends StyleOptions {
  label: string;
  symbol?: 'box' | 'circle' | 'line' | 'arrow';
}

function drawSymbol(
  symbol: LegendItem['symbol'],
  style: StyleOptions,
): Drawing {
  switch (symbol) {
    case 'circle':
      return drawCircle(ORIGIN, 6, style);
    case 'line':
      return drawLine(ORIGIN, {x: 18, y: 0}, {strokeWidth: 2, ...style});
    case 'arrow':
      return drawArrow(ORIGIN, {x: 20, y: 0}, style);
    default:
      return drawRect(
        {...ORIGIN, width: 12, height: 12},
        {radius: 3, ...style},
      );
  }
}

export function drawLegend(
  items: readonly LegendItem[],
  {maxWidth}: {maxWidth?: number} = {},
): Drawing {
  const entries = items.map(({label, symbol, ...style}) => {
    const sample = drawSymbol(symbol, style);
    return overlay(
      sample,
      drawLabel(label, sample.bounds, 'right', {tone: 'muted', gap: 6}),
    );
  });
  return wrapDrawings(entries, {gap: 14, rowGap: 4, maxWidth});
}

export function addLegend(
  drawing: Drawing,
  items: readonly LegendItem[],
): Drawing {
  const position = offsetPoint(getAnchorPoint(drawing.bounds, 'bottom'), 0, 14);
  return overlay(drawing, placeAt(drawLegend(items), position, 'top'));
}
