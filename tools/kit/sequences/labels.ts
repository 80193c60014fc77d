import {
  drawLabel,
  measureWidestText,
  type Box,
  type Drawing,
  type Side,
} from '../core';
import {formatCellValue, type CellValue} from './cells';

export const INDEX_TEXT = {size: 11, tone: 'muted'} as const;
const ROW_LABEL_TEXT = {
  size: 12,
  font: 'semibold',
  tone: 'muted',
  gap: 8,
} as const;

/** `true` counts from 0, a number counts from that number, a list gives each label. */
export type IndexLabels = boolean | number | readonly CellValue[];

export function getIndexLabels(indexes: IndexLabels, count: number): string[] {
  if (typeof indexes === 'object') {
    return Array.from({length: count}, (_, index) =>
      formatCellValue(indexes[index]),
    );
  }
  const firstIndex = typeof indexes === 'number' ? indexes : 0;
  return Array.from({length: count}, (_, index) =>
    indexes === false ? '' : formatCellValue(firstIndex + index),
  );
}

export function drawIndexLabel(label: string, box: Box, side: Side): Drawing {
  return drawLabel(label, box, side, {
    ...INDEX_TEXT,
    gap: side === 'top' || side === 'bottom' ? 2 : 8,
  });
}

export function drawRowLabel(label: string | undefined, box: Box): Drawing {
  return drawLabel(label ?? '', box, 'left', ROW_LABEL_TEXT);
}

/** Returns the width that `drawRowLabel` needs for the widest of `labels`. */
export function measureRowLabels(
  labels: readonly (string | undefined)[],
): number {
  const width = measureWidestText(
    labels.map(label => label ?? ''),
    ROW_LABEL_TEXT,
  );
  return width === 0 ? 0 : width + ROW_LABEL_TEXT.gap;
}
