import {
  LINE_HEIGHT,
  drawCircle,
  drawRect,
  drawText,
  fitTextSize,
  getCenter,
  getToneColors,
  measureText,
  overlay,
  type Drawing,
  type FontOptions,
  type Paint,
  type Size,
  type StyleOptions,
  type Tone,
} from '../../core';
import type {Outline} from './outline';

export const NODE_FONT = 'semibold';

/** The least room between a label and the outline, both sides together. */
const MIN_LABEL_PADDING = 3.5;

export type NodeText = string | number;

export interface NodeStyle {
  tone?: Tone;
  solid?: boolean;
  dashed?: boolean;
}

/** A tone stands for `{tone}`. */
export type NodeTone = Tone | NodeStyle;

export type NodeNote = NodeText | {text: NodeText; tone?: Tone};

type Optional<T> = T | false | null | undefined;

/** A value for each node: by its id in a record, array or Map, or from a function. */
export type PerNode<Node, T> =
  | Readonly<Record<NodeText, Optional<T>>>
  | readonly Optional<T>[]
  | ReadonlyMap<NodeText, Optional<T>>
  | ((node: Node) => Optional<T>);

export function getNodeValue<Node, T>(
  source: PerNode<Node, T> | undefined,
  node: Node,
  id: NodeText,
): T | undefined {
  let value: Optional<T>;
  if (typeof source === 'function') {
    value = source(node);
  } else if (source instanceof Map) {
    value = source.get(id);
  } else {
    value = (source as Record<NodeText, Optional<T>> | undefined)?.[id];
  }
  return value === false || value === null ? undefined : value;
}

export function resolveNodeStyle(tone: Optional<NodeTone>): NodeStyle {
  return typeof tone === 'string' ? {tone} : tone || {};
}

export function formatNodeText(text: NodeText): string {
  return typeof text === 'string'
    ? text
    : String(text).replace('Infinity', '∞').replace('-', '−').replace('.', ',');
}

export function measureTextBlock(
  text: string,
  options: FontOptions & {size: number},
): Size {
  return {
    width: measureText(text, options),
    height: text.split('\n').length * options.size * LINE_HEIGHT,
  };
}

function fitNodeTextSize(text: string, width: number, size: number): number {
  return fitTextSize([text], width - 2 * MIN_LABEL_PADDING, {
    size,
    font: NODE_FONT,
  });
}

/** Returns the size of a circle, or of a pill when `text` does not fit the circle. */
export function measureRoundNode(
  text: string,
  diameter: number,
  size: number,
): Size {
  const fitted = measureTextBlock(text, {
    size: fitNodeTextSize(text, diameter, size),
    font: NODE_FONT,
  });
  if (
    Math.max(fitted.width + MIN_LABEL_PADDING, fitted.height + 4) <= diameter
  ) {
    return {width: diameter, height: diameter};
  }
  const block = measureTextBlock(text, {size, font: NODE_FONT});
  const height = Math.max(diameter, block.height + diameter / 4);
  return {width: Math.max(height, block.width + 0.4 * height), height};
}

export function drawOutline(outline: Outline, style: StyleOptions): Drawing {
  const {width, height, radius} = outline;
  return width === height && 2 * radius >= width
    ? drawCircle(getCenter(outline), width / 2, style)
    : drawRect(outline, {...style, radius});
}

export function drawNode(
  text: string,
  outline: Outline,
  size: number,
  style: StyleOptions & {color?: Paint},
): Drawing {
  return overlay(
    drawOutline(outline, style),
    drawText(text, getCenter(outline), {
      size: fitNodeTextSize(text, outline.width, size),
      font: NODE_FONT,
      color: style.color ?? getToneColors(style.tone, style.solid).text,
    }),
  );
}
