import {measureText, measureWidestText} from '../../core';
import {NODE_FONT} from '../common/nodes';

export const LIST_NODE_HEIGHT = 32;
export const NULL_FONT = {size: 11, font: 'mono'} as const;

/** Room left of wrapped rows for the links that run between them. */
export const GUTTER_WIDTH = 32;

/** From roomy to tight. A list that fits none of them wraps. */
const DENSITIES = [
  {textSize: 14, minValueWidth: 32, padding: 12, fieldWidth: 13, gap: 24},
  {textSize: 13, minValueWidth: 28, padding: 10, fieldWidth: 11, gap: 18},
  {textSize: 12, minValueWidth: 24, padding: 8, fieldWidth: 10, gap: 15},
  {textSize: 11, minValueWidth: 20, padding: 5, fieldWidth: 9, gap: 13},
];
const WRAPPED_DENSITY_INDEX = 1;

export interface GridCell {
  x: number;
  width: number;
  row: number;
  /** Absent for a detached node. */
  column?: number;
}

export interface ListGrid {
  /** By node index. The null end comes last. */
  cells: GridCell[];
  textSize: number;
  fieldWidth: number;
  /** The least x that the drawing may use. */
  left: number;
}

interface GridInput {
  texts: readonly string[];
  chain: readonly number[];
  /** Absent when the list has no null end. */
  nullLabel?: string;
  fieldCount: number;
  width: number;
}

/** Decides the rows and x coordinates. Heights depend on the links and pointers. */
export function computeListGrid({
  texts,
  chain,
  nullLabel,
  fieldCount,
  width,
}: GridInput): ListGrid {
  const nullWidth = measureText(nullLabel ?? '', NULL_FONT) + 2;
  const candidates = DENSITIES.map(density => {
    const textWidth = measureWidestText(texts, {
      size: density.textSize,
      font: NODE_FONT,
    });
    const nodeWidth =
      Math.max(density.minValueWidth, textWidth + density.padding) +
      fieldCount * density.fieldWidth;
    const pitch = nodeWidth + density.gap;
    // A detached first node stands half a column before the list.
    const indent = texts.length > 0 && chain[0] !== 0 ? pitch / 2 : 0;
    const endWidth = nullLabel === undefined ? -density.gap : nullWidth;
    return {...density, nodeWidth, pitch, indent, endWidth};
  });
  const fitting = candidates.find(
    ({indent, pitch, endWidth}) =>
      indent + chain.length * pitch + endWidth <= width,
  );
  const {textSize, fieldWidth, nodeWidth, pitch, indent, gap} =
    fitting ?? candidates[WRAPPED_DENSITY_INDEX];
  const columnCount = fitting
    ? Infinity
    : Math.max(1, Math.floor((width - GUTTER_WIDTH - indent + gap) / pitch));

  function getCell(index: number): GridCell {
    const rank = chain.filter(other => other < index).length;
    const isDetached = index < texts.length && !chain.includes(index);
    const slot = isDetached ? rank - 1 : rank;
    const column = slot < 0 ? slot : slot % columnCount;
    const row = Math.max(0, Math.floor(slot / columnCount));
    if (isDetached) {
      const maxX = width - nodeWidth - (fitting ? 0 : GUTTER_WIDTH);
      return {
        x: Math.min(maxX, indent + (column + 0.5) * pitch),
        width: nodeWidth,
        row,
      };
    }
    return {
      x: indent + column * pitch,
      width: index < texts.length ? nodeWidth : nullWidth,
      row,
      column,
    };
  }

  const cellCount = texts.length + (nullLabel === undefined ? 0 : 1);
  return {
    cells: Array.from({length: cellCount}, (_, index) => getCell(index)),
    textSize,
    fieldWidth,
    left: fitting ? 0 : -GUTTER_WIDTH,
  };
}
