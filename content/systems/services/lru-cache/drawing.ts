import {
  connectBoxes,
  drawArrow,
  drawLabel,
  drawRect,
  drawText,
  drawTextBox,
  getAnchorPoint,
  overlay,
  reserveSpace,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';
import type {Entry} from './algorithm';

const COLUMN_WIDTH = 84;
const NODE_WIDTH = 56;
const KEY_WIDTH = 40;
const BOX_HEIGHT = 34;
const LIST_Y = 100;
const FRAME = {x: -158, y: -24, width: 316, height: 182};

export function formatEntry({key, value}: Entry): string {
  return `${key}: ${value}`;
}

/** Draws the hash table's keys in ascending order above the recency list. */
export function drawCache(
  entries: Entry[],
  capacity: number,
  getTone: (key: number) => Tone = () => 'neutral',
): Drawing {
  const firstColumn = -(capacity - 1) / 2;
  function getKeyBox(index: number): Box {
    const x = (firstColumn + index) * (KEY_WIDTH + 4) - KEY_WIDTH / 2;
    return {x, y: 0, width: KEY_WIDTH, height: BOX_HEIGHT};
  }
  function getNodeBox(index: number): Box {
    const x = (firstColumn + index) * COLUMN_WIDTH - NODE_WIDTH / 2;
    return {x, y: LIST_Y, width: NODE_WIDTH, height: BOX_HEIGHT};
  }

  const keys = entries.map(({key}) => key).sort((a, b) => a - b);
  function drawEntry(entry: Entry, index: number): Drawing {
    const keyBox = getKeyBox(keys.indexOf(entry.key));
    const nodeBox = getNodeBox(index);
    const tone = getTone(entry.key);
    return overlay(
      drawTextBox(String(entry.key), keyBox, {tone}),
      drawTextBox(formatEntry(entry), nodeBox, {tone}),
      drawArrow(
        getAnchorPoint(keyBox, 'bottom'),
        getAnchorPoint(nodeBox, 'top'),
        {tone, dashed: true},
      ),
      index > 0 &&
        connectBoxes(getNodeBox(index - 1), nodeBox, {heads: 'both'}),
    );
  }

  const emptyBoxes = Array.from({length: capacity}, (_, index) => index)
    .slice(entries.length)
    .flatMap(index => [getKeyBox(index), getNodeBox(index)]);
  const labelStyle = {size: 11, tone: 'muted'} as const;
  return overlay(
    reserveSpace(FRAME),
    drawText('tablica haszująca T', {x: 0, y: -14}, labelStyle),
    emptyBoxes.map(box => drawRect(box, {tone: 'muted', dashed: true})),
    entries.map(drawEntry),
    entries.length > 0 &&
      drawLabel('najnowszy', getNodeBox(0), 'bottom', labelStyle),
    entries.length > 1 &&
      drawLabel(
        'najstarszy',
        getNodeBox(entries.length - 1),
        'bottom',
        labelStyle,
      ),
  );
}
