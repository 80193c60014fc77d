import {
  LINE_HEIGHT,
  drawLine,
  drawPolygon,
  drawRect,
  drawText,
  measureText,
  overlay,
  setKind,
  type Drawing,
  type FontOptions,
  type Size,
  type Tone,
} from '../core';

export type FlowchartBlockType =
  'terminal' | 'io' | 'process' | 'call' | 'decision';

const TEXT_SIZE = 12;
const PARALLELOGRAM_SKEW = 8;
const CALL_BAR_INSET = 5;

const BLOCK_STYLES: Record<FlowchartBlockType, {tone: Tone; padding: number}> =
  {
    terminal: {tone: 'neutral', padding: 14},
    io: {tone: 'success', padding: 13},
    process: {tone: 'primary', padding: 8},
    call: {tone: 'accent', padding: 11},
    decision: {tone: 'warning', padding: 6},
  };

export function getBlockFont(type: FlowchartBlockType): FontOptions {
  return {size: TEXT_SIZE, font: type === 'terminal' ? 'semibold' : 'regular'};
}

function measureDiamond(lineWidths: readonly number[]): Size {
  const height = 18 + 22 * lineWidths.length;
  // The diamond narrows linearly, so each line must fit at its outer edge.
  const widths = lineWidths.map((width, index) => {
    const lineOffset = Math.abs(index - (lineWidths.length - 1) / 2);
    const outerEdge = TEXT_SIZE * (lineOffset * LINE_HEIGHT + 0.5);
    return width / (1 - outerEdge / (height / 2));
  });
  return {width: Math.max(76, ...widths), height};
}

export function measureBlock(
  type: FlowchartBlockType,
  lines: readonly string[],
): Size {
  const lineWidths = lines.map(
    line =>
      measureText(line, getBlockFont(type)) + 2 * BLOCK_STYLES[type].padding,
  );
  if (type === 'decision') {
    return measureDiamond(lineWidths);
  }
  return {
    width: Math.max(56, ...lineWidths),
    height: 11 + lines.length * TEXT_SIZE * LINE_HEIGHT,
  };
}

/** The distance from a block's axis to its outline, at half of its height. */
export function getSideOffset(type: FlowchartBlockType, {width}: Size): number {
  return (type === 'io' ? width - PARALLELOGRAM_SKEW : width) / 2;
}

function drawOutline(type: FlowchartBlockType, {width, height}: Size): Drawing {
  const style = {tone: BLOCK_STYLES[type].tone, strokeWidth: 1};
  const right = width / 2;
  const box = {x: -right, y: 0, width, height};
  switch (type) {
    case 'terminal':
      return drawRect(box, {...style, radius: height / 2});
    case 'process':
      return drawRect(box, {...style, radius: 2});
    case 'call':
      return overlay(
        drawRect(box, {...style, radius: 2}),
        [CALL_BAR_INSET - right, right - CALL_BAR_INSET].map(x =>
          drawLine({x, y: 0}, {x, y: height}, style),
        ),
      );
    case 'io':
      return drawPolygon(
        [
          {x: PARALLELOGRAM_SKEW - right, y: 0},
          {x: right, y: 0},
          {x: right - PARALLELOGRAM_SKEW, y: height},
          {x: -right, y: height},
        ],
        style,
      );
    case 'decision':
      return drawPolygon(
        [
          {x: 0, y: 0},
          {x: right, y: height / 2},
          {x: 0, y: height},
          {x: -right, y: height / 2},
        ],
        style,
      );
  }
}

/** Draws one block, with the middle of its top edge at the origin. */
export function drawFlowchartBlock(
  type: FlowchartBlockType,
  text: string,
): Drawing {
  const size = measureBlock(type, text.split('\n'));
  const label = drawText(text, {x: 0, y: size.height / 2}, getBlockFont(type));
  return setKind(overlay(drawOutline(type, size), label), 'flowchart');
}
