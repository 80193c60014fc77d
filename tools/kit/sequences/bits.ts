import {
  MAX_WIDTH,
  ORIGIN,
  drawLine,
  drawRect,
  drawText,
  getCenter,
  inflateBox,
  overlay,
  translate,
  uniteBoxes,
  type Box,
  type Drawing,
  type Point,
  type Tone,
} from '../core';
import {
  getBoxAt,
  getCellTextOptions,
  getStyleAt,
  type IndexTones,
  type SequenceDrawing,
} from './cells';
import {drawIndexLabel, drawRowLabel, measureRowLabels} from './labels';
import type {IndexRange} from './marks';
import {drawRanges} from './ranges';
import {getPrefixSums, spreadLabels, widenSpan, type Span} from './spans';

const MAX_COLUMN_COUNT = 32;
const PREFERRED_PITCH = 28;
const MIN_PITCH = 9;
/** From this pitch, every bit has a separator and an index. */
const WIDE_PITCH = 17;
const CELL_HEIGHT = 28;
const LINE_GAP = 8;

export interface BitGroup {
  length: number;
  label?: string;
  tone?: Tone;
}

export interface BitsOptions {
  /** Consecutive fields, from the left. */
  groups?: readonly BitGroup[];
  /** Single bits, by position from the left. */
  tones?: IndexTones;
  /** Default: `descending`, in which the rightmost bit is bit 0. */
  indexes?: 'descending' | 'ascending' | false;
  label?: string;
  columns?: number;
  origin?: Point;
  maxWidth?: number;
}

interface BitLine {
  /** The position of the line's first bit. */
  first: number;
  boxes: Box[];
  /** The groups' parts in this line, indexed from `first`. */
  fields: IndexRange[];
  limits: Span;
}

/** Returns the `width` lowest bits of `value`, in two's complement. */
export function formatBits(value: number | bigint, width: number): string {
  return BigInt.asUintN(width, BigInt(value)).toString(2).padStart(width, '0');
}

function getFields(
  groups: readonly BitGroup[],
  bitCount: number,
): IndexRange[] {
  const starts = getPrefixSums(groups.map(({length}) => length));
  const groupedCount = starts[groups.length];
  if (groupedCount > bitCount) {
    throw new RangeError(
      `\`groups\` cover ${groupedCount} bits, but \`bits\` has ${bitCount}.`,
    );
  }
  return [
    ...groups.map(({label, tone}, index) => ({
      from: starts[index],
      to: starts[index + 1] - 1,
      label,
      tone,
    })),
    {from: groupedCount, to: bitCount - 1},
  ];
}

function drawField(
  {from, to, tone}: IndexRange,
  boxes: readonly Box[],
): Drawing {
  const isWide = boxes[0].width >= WIDE_PITCH;
  return overlay(
    drawRect(
      inflateBox(uniteBoxes([boxes[from], boxes[to]]), isWide ? -1 : -0.5, 0),
      {tone, strokeWidth: 1, radius: isWide ? 6 : 3},
    ),
    isWide &&
      boxes
        .slice(from + 1, to + 1)
        .map(({x}) =>
          drawLine(
            {x, y: 8},
            {x, y: CELL_HEIGHT - 8},
            {tone, strokeWidth: 0.5},
          ),
        ),
  );
}

function drawBitIndexes(
  {first, boxes, fields, limits}: BitLine,
  getBitIndex: (position: number) => number,
): Drawing[] {
  const drawIndex = (column: number): Drawing =>
    drawIndexLabel(String(getBitIndex(first + column)), boxes[column], 'top');
  if (boxes[0].width >= WIDE_PITCH) {
    return boxes.map((_, column) => drawIndex(column));
  }
  // Narrow bits leave room only for the indexes at the ends of the fields.
  const columns = fields.flatMap(({from, to}) =>
    to - from >= 5 ? [from, to] : [from],
  );
  return spreadLabels(columns.map(drawIndex), limits);
}

function drawBitLine(
  bits: string,
  line: BitLine,
  {tones, label, indexes = 'descending'}: BitsOptions,
): Drawing {
  const {first, boxes, fields, limits} = line;
  const isWide = boxes[0].width >= WIDE_PITCH;
  const digits = boxes.map((box, column) => {
    const highlight = getStyleAt(first + column, {tones});
    const style = highlight.tone
      ? highlight
      : {tone: fields.find(({to}) => column <= to)?.tone};
    return [
      highlight.tone &&
        drawRect(inflateBox(box, isWide ? -2.5 : 0, -2.5), {
          radius: 4,
          strokeWidth: 1,
          ...highlight,
        }),
      drawText(
        bits[first + column],
        getCenter(box),
        getCellTextOptions(style, {font: 'mono', size: isWide ? 14 : 12}),
      ),
    ];
  });
  return overlay(
    drawRowLabel(label, boxes[0]),
    fields.map(field => drawField(field, boxes)),
    digits,
    indexes &&
      drawBitIndexes(line, position =>
        indexes === 'ascending' ? position : bits.length - 1 - position,
      ),
    drawRanges(
      fields.filter(field => field.label),
      {slots: boxes, side: 'bottom', limits},
      CELL_HEIGHT,
    ),
  );
}

/** Draws one character of `bits` a cell. Positions count from the left. */
export function drawBits(
  bits: string,
  options: BitsOptions = {},
): SequenceDrawing {
  const {groups = [], origin = ORIGIN, maxWidth = MAX_WIDTH} = options;
  const labelWidth = measureRowLabels([options.label]);
  const availableWidth = maxWidth - labelWidth;
  const fittingCount =
    availableWidth >= MAX_COLUMN_COUNT * MIN_PITCH
      ? MAX_COLUMN_COUNT
      : MAX_COLUMN_COUNT / 2;
  const columnCount = Math.max(
    1,
    Math.min(bits.length, options.columns ?? fittingCount),
  );
  const pitch = Math.min(PREFERRED_PITCH, availableWidth / columnCount);
  const limits = widenSpan(
    {start: -labelWidth, end: pitch * columnCount},
    maxWidth,
  );
  const allFields = getFields(groups, bits.length);

  const lines: Drawing[] = [];
  const cellBoxes: Box[] = [];
  for (let first = 0; first < bits.length; first += columnCount) {
    const length = Math.min(columnCount, bits.length - first);
    const boxes = Array.from({length}, (_, column) => ({
      x: column * pitch,
      y: 0,
      width: pitch,
      height: CELL_HEIGHT,
    }));
    const fields = allFields
      .map(field => ({
        ...field,
        from: Math.max(0, field.from - first),
        to: Math.min(length - 1, field.to - first),
      }))
      .filter(({from, to}) => from <= to);
    const line = drawBitLine(bits, {first, boxes, fields, limits}, options);
    const previous = lines.at(-1)?.bounds;
    const y = previous
      ? previous.y + previous.height + LINE_GAP - line.bounds.y
      : origin.y;
    lines.push(translate(line, origin.x, y));
    cellBoxes.push(...boxes.map(box => ({...box, x: origin.x + box.x, y})));
  }
  return {
    ...overlay(lines),
    getCellBox: position => getBoxAt(cellBoxes, position),
  };
}
