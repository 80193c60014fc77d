import {
  drawLine,
  drawPolygon,
  drawRect,
  drawText,
  getAnchorPoint,
  getCenter,
  getToneColors,
  isHighlightTone,
  offsetPoint,
  overlay,
  type Drawing,
  type Size,
} from '../../core';
import {
  NODE_FONT,
  drawNode,
  drawOutline,
  measureNodeText,
  measureRoundNode,
} from '../common/nodes';
import {inflateOutline, type Outline} from '../common/outline';
import type {ResolvedNode} from './types';

export const HIGHLIGHT_RING_GAP = 3;

// Literal colors: in the dark theme the roles would turn black nodes white.
const RED_BLACK_STYLES = {
  red: {fill: '#DC2626', stroke: '#DC2626', color: '#FFFFFF'},
  black: {fill: '#0B0F19', stroke: 'line', color: '#FFFFFF'},
} as const;

export interface Density {
  nodeSize: number;
  textSize: number;
  /** Between neighbors on a level. */
  gap: number;
  /** Around the text of a box, both sides together. */
  padding: number;
}

export function measureTreeNode(
  {shape, texts}: ResolvedNode,
  {nodeSize, textSize, padding}: Density,
): Size {
  const block = measureNodeText(texts[0], textSize);
  const boxHeight = Math.max(nodeSize - 4, block.height + 8);
  switch (shape) {
    case 'circle':
      return measureRoundNode(texts[0], nodeSize, textSize);
    case 'box':
    case 'keys':
      return {
        width:
          texts.length *
          Math.max(
            nodeSize - 4,
            ...texts.map(
              text => measureNodeText(text, textSize).width + padding,
            ),
          ),
        height: boxHeight,
      };
    case 'text':
      return {width: block.width + padding, height: block.height + 4};
    case 'subtree':
    case 'tall-subtree':
      return {
        width: Math.max(1.15 * nodeSize, 1.9 * block.width + 10),
        height: Math.max(26, nodeSize) * (shape === 'subtree' ? 1.25 : 2),
      };
    case 'null':
      return {width: nodeSize / 3, height: nodeSize / 3};
  }
}

export function getCornerRadius(
  {shape}: ResolvedNode,
  {width, height}: Size,
): number {
  return shape === 'circle'
    ? Math.min(width, height) / 2
    : Math.min(6, width / 5);
}

function drawKeys(
  {texts, style, keyTones}: ResolvedNode,
  outline: Outline,
  size: number,
): Drawing {
  const width = outline.width / texts.length;
  const cells = texts.map((_, index) => ({
    ...outline,
    x: outline.x + index * width,
    width,
  }));
  const colors = getToneColors(style.tone, style.solid);
  return overlay(
    drawOutline(outline, style),
    cells.slice(1).map(cell =>
      drawLine(
        getAnchorPoint(cell, 'top-left'),
        getAnchorPoint(cell, 'bottom-left'),
        {
          stroke: colors.stroke,
          strokeWidth: 1,
        },
      ),
    ),
    cells.map(
      (cell, index) =>
        keyTones[index] && drawRect(cell, {tone: keyTones[index], radius: 4}),
    ),
    cells.map((cell, index) =>
      drawText(texts[index], getCenter(cell), {
        size,
        font: NODE_FONT,
        color: keyTones[index]
          ? getToneColors(keyTones[index]).text
          : colors.text,
      }),
    ),
  );
}

function drawSubtree(
  {texts, style}: ResolvedNode,
  outline: Outline,
  size: number,
): Drawing {
  const corners = (['top', 'bottom-right', 'bottom-left'] as const).map(
    anchor => getAnchorPoint(outline, anchor),
  );
  return overlay(
    drawPolygon(corners, style),
    drawText(texts[0], offsetPoint(getAnchorPoint(outline, 'bottom'), 0, -2), {
      size,
      font: NODE_FONT,
      anchor: 'bottom',
      color: getToneColors(style.tone, style.solid).text,
    }),
  );
}

export function drawTreeNode(
  node: ResolvedNode,
  outline: Outline,
  size: number,
): Drawing {
  const {shape, texts, style, color} = node;
  switch (shape) {
    case 'keys':
      return drawKeys(node, outline, size);
    case 'subtree':
    case 'tall-subtree':
      return drawSubtree(node, outline, size);
    case 'text':
      return drawNode(texts[0], outline, size, {
        tone: style.tone,
        fill: 'none',
        stroke: 'none',
      });
    case 'null':
      return drawOutline(outline, RED_BLACK_STYLES.black);
    default:
      return overlay(
        color &&
          isHighlightTone(style.tone) &&
          drawOutline(inflateOutline(outline, HIGHLIGHT_RING_GAP), {
            tone: style.tone,
            strokeWidth: 2,
          }),
        drawNode(
          texts[0],
          outline,
          size,
          color ? RED_BLACK_STYLES[color] : style,
        ),
      );
  }
}
