import {
  drawRect,
  drawTextBox,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';
import type {Triangle} from './algorithm';

export interface TriangleLayout {
  cellWidth: number;
  cellHeight: number;
  gap: number;
}

/** Tones by `'row,column'`. */
export type TriangleTones = Partial<Record<string, Tone>>;

export function getCellBox(
  row: number,
  column: number,
  {cellWidth, cellHeight, gap}: TriangleLayout,
): Box {
  return {
    x: (column - row / 2) * (cellWidth + gap),
    y: row * (cellHeight + gap),
    width: cellWidth,
    height: cellHeight,
  };
}

export function drawTriangle(
  rows: Triangle,
  tones: TriangleTones,
  layout: TriangleLayout,
): Drawing {
  return overlay(
    rows.flatMap((values, row) =>
      values.map((value, column) => {
        const box = getCellBox(row, column, layout);
        if (value === null) {
          return drawRect(box, {tone: 'muted', dashed: true});
        }
        const tone = tones[`${row},${column}`] ?? 'neutral';
        return drawTextBox(value, box, {tone});
      }),
    ),
  );
}
