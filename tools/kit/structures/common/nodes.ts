import {
  LINE_HEIGHT,
  MIN_TEXT_SIZE,
  drawCircle,
  drawRect,
  drawText,
  fitTextSize,
  getAnchorPoint,
  getCenter,
  getToneColors,
  measureText,
  measureWidestText,
  overlay,
  type Drawing,
  type Paint,
  type Size,
  type StyleOptions,
  type Tone,
} from '../../core';

import {createCenteredBox, type Outline} from './outline';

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

/** The first line of a node's text is its value; the others are small details. */
export function measureNodeText(text: string, size: number): Size {
  const [value, ...details] = text.split('\n');
  return {
    width: Math.max(
      measureText(value, {size, font: NODE_FONT}),
      measureWidestText(details, {size: MIN_TEXT_SIZE}),
    ),
    height: (size + details.length * MIN_TEXT_SIZE) * LINE_HEIGHT,
  };
}

function fitNodeTextSize(text: string, width: number, size: number): number {
  return fitTextSize(text.split('\n', 1), width - 2 * MIN_LABEL_PADDING, {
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
  // A number shrinks to keep its circle; a word keeps the size of the other words.
  const isWord = /\p{L}{3}/u.test(text);
  const fitted = measureNodeText(
    text,
    isWord ? size : fitNodeTextSize(text, diameter, size),
  );
  if (Math.max(fitted.width, fitted.height) + MIN_LABEL_PADDING <= diameter) {
    return {width: diameter, height: diameter};
  }
  const block = measureNodeText(text, size);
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
  const [value, ...details] = text.split('\n');
  const valueSize = fitNodeTextSize(text, outline.width, size);
  const block = createCenteredBox(
    getCenter(outline),
    measureNodeText(text, valueSize),
  );
  const color = style.color ?? getToneColors(style.tone, style.solid).text;
  return overlay(
    drawOutline(outline, style),
    drawText(value, getAnchorPoint(block, 'top'), {
      size: valueSize,
      font: NODE_FONT,
      color,
      anchor: 'top',
    }),
    drawText(details.join('\n'), getAnchorPoint(block, 'bottom'), {
      size: MIN_TEXT_SIZE,
      color,
      anchor: 'bottom',
    }),
  );
}
