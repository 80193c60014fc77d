import {
  drawPolyline,
  drawRect,
  drawText,
  getCenter,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';
import type {Visit} from './algorithm';

export const CELL_WIDTH = 19;
const CELL_HEIGHT = 20;
const ROW_HEIGHT = 28;
const HEADER_OFFSET = -10;
const HEADER_STYLE = {size: 11, color: 'text-secondary'} as const;

export function getFenceCellBox(row: number, index: number): Box {
  return {
    x: index * CELL_WIDTH,
    y: row * ROW_HEIGHT,
    width: CELL_WIDTH,
    height: CELL_HEIGHT,
  };
}

export interface FenceCell extends Visit {
  character: string | null;
  tone: Tone;
}

export function drawFence(cells: readonly FenceCell[]): Drawing {
  const zigzag = [...cells]
    .sort((first, second) => first.index - second.index)
    .map(({row, index}) => getCenter(getFenceCellBox(row, index)));
  return overlay(
    zigzag.length > 1 && drawPolyline(zigzag, {stroke: 'grid', strokeWidth: 3}),
    cells.map(({row, index, character, tone}) => {
      const box = getFenceCellBox(row, index);
      const {x, y} = getCenter(box);
      return overlay(
        drawText(String(index), {x, y: HEADER_OFFSET}, HEADER_STYLE),
        index === row &&
          drawText(String(row), {x: HEADER_OFFSET, y}, HEADER_STYLE),
        drawRect(box, {tone, radius: 4, dashed: character === null}),
        character !== null && drawText(character, {x, y}, {font: 'mono'}),
      );
    }),
  );
}
