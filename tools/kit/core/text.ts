import {createDrawing, overlay, placeAt} from './drawing';
import {ORIGIN, getCenter, inflateBox, rotatePoint} from './geometry';
import {drawRect, type RectOptions} from './shapes';
import {
  DEFAULT_TEXT_SIZE,
  LINE_HEIGHT,
  wrapText,
  type FontOptions,
} from './textMetrics';
import {getToneColors, type Tone} from './tones';
import type {Anchor, Box, Drawing, Paint, Point, TextShape} from './types';

const PLATE_PADDING = 3;
const BOX_PADDING = 4;

export interface TextOptions extends FontOptions {
  tone?: Tone;
  /** Overrides the tone's color. */
  color?: Paint;
  /** The point of the text block that lies on `position`. Default: center. */
  anchor?: Anchor;
  /** Alignment of the lines. Default: toward the anchor's side. */
  align?: TextShape['align'];
  maxWidth?: number;
  /** A backing that hides lines behind the text: the surface, or the tone's tint. */
  plate?: boolean | 'tint';
  /** Degrees clockwise. */
  rotation?: number;
}

function getDefaultAlign(anchor: Anchor): TextShape['align'] {
  if (anchor.includes('left')) {
    return 'start';
  }
  return anchor.includes('right') ? 'end' : 'middle';
}

export function drawText(
  text: string | number,
  position: Point,
  options: TextOptions = {},
): Drawing {
  const {
    size = DEFAULT_TEXT_SIZE,
    font = 'regular',
    anchor = 'center',
    maxWidth,
    plate,
    rotation,
  } = options;
  const colors = getToneColors(options.tone);
  const lines =
    maxWidth === undefined
      ? String(text).split('\n')
      : wrapText(String(text), maxWidth, options);
  const shapes = lines
    .map((line, index): TextShape => ({
      type: 'text',
      ...rotatePoint(
        {x: 0, y: index * size * LINE_HEIGHT},
        ORIGIN,
        rotation ?? 0,
      ),
      text: line,
      size,
      font,
      align: options.align ?? getDefaultAlign(anchor),
      fill: options.color ?? colors.label,
      rotation,
    }))
    .filter(shape => shape.text.trim() !== '');
  const block = placeAt(createDrawing(shapes), position, anchor);
  if (!plate || shapes.length === 0) {
    return block;
  }
  const backing = drawRect(inflateBox(block.bounds, PLATE_PADDING, 0), {
    fill: plate === 'tint' ? colors.fill : 'surface',
    stroke: 'none',
    radius: 4,
  });
  return overlay(backing, block);
}

/** Draws a rounded rectangle with `text` centered and wrapped in it. */
export function drawTextBox(
  text: string | number,
  box: Box,
  options: RectOptions & FontOptions = {},
): Drawing {
  return overlay(
    drawRect(box, options),
    drawText(text, getCenter(box), {
      size: options.size,
      font: options.font,
      color: getToneColors(options.tone, options.solid).text,
      maxWidth: box.width - 2 * BOX_PADDING,
    }),
  );
}
