import {
  drawRect,
  drawText,
  getCenter,
  getToneColors,
  isHighlightTone,
  overlay,
  type Box,
  type Drawing,
  type FontOptions,
  type Paint,
  type RectOptions,
  type TextOptions,
  type Tone,
} from '../core';
import {MIN_CONTRAST, getContrast} from '../core/contrast';

/** `null` and `undefined` are empty cells. */
export type CellValue = string | number | bigint | null | undefined;

export interface CellStyle extends RectOptions {
  /** The text's color. */
  color?: Paint;
}

export type CellTone = Tone | CellStyle | false | null | undefined;

/** An array or a record by index, or a function of the index. */
export type IndexTones =
  Readonly<Record<number, CellTone>> | ((index: number) => CellTone);

function roundFraction(value: number): number {
  return Number(Math.abs(value) < 1 ? value.toPrecision(3) : value.toFixed(3));
}

/** Writes numbers in the Polish way: a decimal comma, a minus sign and ∞. */
export function formatCellValue(value: CellValue): string {
  if (typeof value !== 'number' && typeof value !== 'bigint') {
    return value ?? '';
  }
  return String(typeof value === 'number' ? roundFraction(value) : value)
    .replace('Infinity', '∞')
    .replace('.', ',')
    .replace(/-/g, '−');
}

export function resolveCellStyle(tone: CellTone): CellStyle {
  return typeof tone === 'string' ? {tone} : tone || {};
}

export function getStyleAt(
  index: number,
  {tones, tone}: {tones?: IndexTones; tone?: CellTone},
): CellStyle {
  return resolveCellStyle(
    (typeof tones === 'function' ? tones(index) : tones?.[index]) || tone,
  );
}

function getTextColor({fill, tone, solid}: CellStyle): Paint {
  if (fill !== 'none' && fill?.startsWith('#')) {
    // A literal fill does not follow the theme, so its text must not either.
    return getContrast('#000000', [{fill}], 'light') >= MIN_CONTRAST
      ? '#000000'
      : '#FFFFFF';
  }
  return getToneColors(tone, solid).text;
}

export function getCellTextOptions(
  style: CellStyle,
  {size, font}: FontOptions,
): TextOptions {
  return {
    size,
    font: font ?? (isHighlightTone(style.tone) ? 'semibold' : 'regular'),
    color: style.color ?? getTextColor(style),
  };
}

export function drawCell(
  value: CellValue,
  box: Box,
  style: CellStyle,
  fontOptions: FontOptions,
): Drawing {
  return overlay(
    drawRect(box, {radius: Math.min(7, box.width / 5), ...style}),
    drawText(
      formatCellValue(value),
      getCenter(box),
      getCellTextOptions(style, fontOptions),
    ),
  );
}

export function assertIndex(
  name: string,
  index: number,
  first: number,
  last: number,
): void {
  if (!Number.isInteger(index) || index < first || index > last) {
    throw new RangeError(
      `${name} is ${index}; expected an integer from ${first} to ${last}.`,
    );
  }
}

export function getBoxAt(boxes: readonly Box[], index: number): Box {
  assertIndex('index', index, 0, boxes.length - 1);
  return boxes[index];
}

export interface SequenceDrawing extends Drawing {
  /** In this drawing's own coordinates: overlay notes before any layout. */
  getCellBox(index: number): Box;
}

export interface GridDrawing extends Drawing {
  /** In this drawing's own coordinates: overlay notes before any layout. */
  getCellBox(row: number, column: number): Box;
}
