import {
  MAX_WIDTH,
  drawArrow,
  drawLabel,
  getAnchorPoint,
  measureWidestText,
  offsetPoint,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '../../core';
import {formatCellValue, resolveCellStyle} from '../../sequences/cells';
import {TIP_GAP} from '../common/edges';
import {
  NODE_FONT,
  drawNode,
  type NodeText,
  type NodeTone,
} from '../common/nodes';
import {clampNumber, type Outline} from '../common/outline';
import {drawNullSlash} from './fields';

const HEAD = -1;
const CELL_HEIGHT = 24;
const LEVEL_PITCH = 37;
const MAX_PITCH = 54;
const MIN_LINK_LENGTH = 9;
const LEVEL_LABEL_WIDTH = 14;
const NULL_END_WIDTH = 8;

export interface SkipListOptions {
  /** A search, as `[index, level]` cells. The head has the index -1. */
  path?: readonly (readonly number[])[];
  tones?: (index: number, level: number) => NodeTone | false | undefined;
  /** The link that leaves the cell. */
  linkTones?: (index: number, level: number) => Tone | false | undefined;
  headLabel?: string;
  maxWidth?: number;
}

export interface SkipListDrawing extends Drawing {
  getNodeBox(index: number, level: number): Box;
}

/** `heights[index]` is the number of levels that hold `values[index]`. */
export function drawSkipList(
  values: readonly NodeText[],
  heights: readonly number[],
  options: SkipListOptions = {},
): SkipListDrawing {
  const {path = [], headLabel = '−∞', maxWidth = MAX_WIDTH} = options;
  const indexes = [HEAD, ...values.keys()];
  const getText = (index: number): string =>
    index === HEAD ? headLabel : formatCellValue(values[index]);
  const minCellWidth =
    measureWidestText(indexes.map(getText), {size: 11, font: NODE_FONT}) + 3;
  const pitch = clampNumber(
    (maxWidth - LEVEL_LABEL_WIDTH - NULL_END_WIDTH) / indexes.length,
    minCellWidth + MIN_LINK_LENGTH,
    MAX_PITCH,
  );
  const getNodeBox = (index: number, level: number): Outline => ({
    x: (index - HEAD) * pitch,
    y: -level * LEVEL_PITCH,
    width: Math.max(minCellWidth, 0.64 * pitch),
    height: CELL_HEIGHT,
    radius: 5,
  });
  const isOnPath = (index: number, level: number): boolean =>
    path.some(cell => cell[0] === index && cell[1] === level);

  function drawCell(index: number, nextIndex: number, level: number): Drawing {
    const box = getNodeBox(index, level);
    const pathTone = isOnPath(index, level) ? 'primary' : undefined;
    const linkTone =
      options.linkTones?.(index, level) ||
      (isOnPath(nextIndex, level) ? pathTone : undefined);
    const descends = isOnPath(index, level) && isOnPath(index, level - 1);
    return overlay(
      drawArrow(
        getAnchorPoint(box, 'right'),
        offsetPoint(
          getAnchorPoint(getNodeBox(nextIndex, level), 'left'),
          -TIP_GAP,
          0,
        ),
        {tone: linkTone, strokeWidth: linkTone ? 2 : 1.25},
      ),
      level > 0 &&
        drawArrow(
          getAnchorPoint(box, 'bottom'),
          getAnchorPoint(getNodeBox(index, level - 1), 'top'),
          descends
            ? {tone: pathTone, strokeWidth: 2}
            : {heads: 'none', strokeWidth: 1},
        ),
      drawNode(
        getText(index),
        box,
        13,
        resolveCellStyle(options.tones?.(index, level) || pathTone),
      ),
    );
  }

  const levels = Array.from({length: Math.max(1, ...heights)}, (_, level) => {
    const members = indexes.filter(
      index => index === HEAD || heights[index] > level,
    );
    return [
      drawLabel(level, getNodeBox(HEAD, level), 'left', {
        size: 11,
        tone: 'muted',
        gap: 6,
      }),
      members.map((index, rank) =>
        drawCell(index, members[rank + 1] ?? values.length, level),
      ),
      drawNullSlash(
        offsetPoint(
          getAnchorPoint(getNodeBox(values.length, level), 'left'),
          NULL_END_WIDTH / 2,
          0,
        ),
      ),
    ];
  });
  return {...overlay(levels), getNodeBox};
}
