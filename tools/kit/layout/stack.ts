import {
  MAX_WIDTH,
  flattenLayers,
  overlay,
  translate,
  type Drawing,
  type Layer,
} from '../core';

const DEFAULT_GAP = 12;
const ALIGN_RATIOS = {start: 0, center: 0.5, end: 1};

/** `origin` keeps each drawing's own coordinate, so that arrays stay aligned. */
export type Alignment = keyof typeof ALIGN_RATIOS | 'origin';

export interface StackLayoutOptions {
  gap?: number;
  align?: Alignment;
}

export interface WrapLayoutOptions extends StackLayoutOptions {
  rowGap?: number;
  maxWidth?: number;
}

function getAlignmentShift(
  start: number,
  length: number,
  align: Alignment,
): number {
  return align === 'origin' ? 0 : -start - length * ALIGN_RATIOS[align];
}

export function stackVertically(
  layers: readonly Layer[],
  {gap = DEFAULT_GAP, align = 'center'}: StackLayoutOptions = {},
): Drawing {
  const placed: Drawing[] = [];
  let top = 0;
  for (const drawing of flattenLayers(layers)) {
    const {x, y, width, height} = drawing.bounds;
    placed.push(
      translate(drawing, getAlignmentShift(x, width, align), top - y),
    );
    top += height + gap;
  }
  return overlay(placed);
}

export function stackHorizontally(
  layers: readonly Layer[],
  {gap = DEFAULT_GAP, align = 'center'}: StackLayoutOptions = {},
): Drawing {
  const placed: Drawing[] = [];
  let left = 0;
  for (const drawing of flattenLayers(layers)) {
    const {x, y, width, height} = drawing.bounds;
    placed.push(
      translate(drawing, left - x, getAlignmentShift(y, height, align)),
    );
    left += width + gap;
  }
  return overlay(placed);
}

/** Flows drawings into centered rows no wider than `maxWidth`. */
export function wrapDrawings(
  layers: readonly Layer[],
  options: WrapLayoutOptions = {},
): Drawing {
  const {
    gap = DEFAULT_GAP,
    rowGap = gap,
    maxWidth = MAX_WIDTH,
    align,
  } = options;
  const rows: Drawing[][] = [];
  let rowWidth = Infinity;
  for (const drawing of flattenLayers(layers)) {
    if (rows.length === 0 || rowWidth + drawing.bounds.width > maxWidth) {
      rows.push([]);
      rowWidth = 0;
    }
    rows[rows.length - 1].push(drawing);
    rowWidth += drawing.bounds.width + gap;
  }
  return stackVertically(
    rows.map(row => stackHorizontally(row, {gap, align})),
    {gap: rowGap},
  );
}

/** Centers drawings in equal columns: by default, as many as fit `maxWidth`. */
export function arrangeInGrid(
  layers: readonly Layer[],
  options: WrapLayoutOptions & {columns?: number} = {},
): Drawing {
  const {
    gap = DEFAULT_GAP,
    rowGap = gap,
    maxWidth = MAX_WIDTH,
    align = 'start',
  } = options;
  const drawings = flattenLayers(layers);
  const pitch = Math.max(...drawings.map(({bounds}) => bounds.width)) + gap;
  const columnCount = Math.max(
    1,
    options.columns ?? Math.floor((maxWidth + gap) / pitch),
  );
  const rows: Drawing[] = [];
  for (let start = 0; start < drawings.length; start += columnCount) {
    const cells = drawings
      .slice(start, start + columnCount)
      .map((drawing, column) => {
        const {x, y, width, height} = drawing.bounds;
        return translate(
          drawing,
          column * pitch + getAlignmentShift(x, width, 'center'),
          getAlignmentShift(y, height, align),
        );
      });
    rows.push(overlay(cells));
  }
  return stackVertically(rows, {gap: rowGap, align: 'origin'});
}
