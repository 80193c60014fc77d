import {
  drawArray,
  drawRect,
  drawText,
  formatCellValue,
  getCenter,
  offsetPoint,
  overlay,
  uniteBoxes,
  type Drawing,
  type IndexTones,
  type Tone,
} from '@kit';
import {getLowestBit} from './algorithm';

const BLOCK_HEIGHT = 36;
const LEVEL_HEIGHT = 39;
const ARRAY_GAP = 6;

/** Draws each cell of `tree` as a block above the elements that it sums. */
export function drawBlocks(
  values: number[],
  tree: number[],
  getBlockTone: (cell: number) => Tone,
  valueTones: IndexTones,
): Drawing {
  const array = drawArray(values, {
    label: 'a',
    tones: valueTones,
    indexSide: 'bottom',
    columns: values.length,
    cellHeight: 30,
  });

  function drawBlock(cell: number): Drawing {
    const length = getLowestBit(cell);
    const span = uniteBoxes([
      array.getCellBox(cell - length),
      array.getCellBox(cell - 1),
    ]);
    const box = {
      ...span,
      y: span.y - ARRAY_GAP - LEVEL_HEIGHT * (Math.log2(length) + 1),
      height: BLOCK_HEIGHT,
    };
    const center = getCenter(box);
    return overlay(
      drawRect(box, {tone: getBlockTone(cell)}),
      drawText(`t[${cell}]`, offsetPoint(center, 0, -8), {size: 11}),
      drawText(formatCellValue(tree[cell]), offsetPoint(center, 0, 8), {
        size: 12,
        font: 'semibold',
      }),
    );
  }

  return overlay(
    array,
    values.map((_, index) => drawBlock(index + 1)),
  );
}
