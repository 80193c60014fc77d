import type {Size} from '../../core';
import {formatCellValue} from '../../sequences/cells';
import {NOTE_GAP, getNoteText, measureLabel} from '../common/labels';
import {
  mergeContours,
  packContours,
  shiftInterval,
  uniteIntervals,
  type Contour,
  type Interval,
} from './contours';
import {measureTreeNode, type Density} from './treeNodes';
import type {ResolvedNode, TreeOptions} from './types';

export const NOTE_SIZE = 11;
export const EDGE_LABEL_SIZE = 12;

const LEAF_LINK_LENGTH = 13;

export type TreeLayoutOptions = Pick<
  TreeOptions<unknown>,
  'direction' | 'nodeSize' | 'noteWidth' | 'levelGap' | 'leafLinks' | 'arrows'
> & {maxWidth: number};

export interface Settings extends TreeLayoutOptions {
  density: Density;
  /** Keeps each side of a binary node wholly on that side of it. */
  isOrdered: boolean;
  /** Leaves the notes of inner nodes to whatever room there is. */
  ignoresSideNotes?: boolean;
}

/** Sizes are as if the tree grew downward: `width` runs along a level. */
export interface Subtree {
  node: ResolvedNode;
  size: Size;
  noteSize: Size;
  /** -1 before the node on its level, 1 after it, 0 under a leaf. */
  noteSide: number;
  contour: Contour;
  /** The range of the centers of all its nodes. */
  span: Interval;
  children: {subtree: Subtree; offset: number; slot: number}[];
}

export function orientSize(size: Size, {direction}: TreeLayoutOptions): Size {
  return direction === 'right'
    ? {width: size.height, height: size.width}
    : size;
}

export function measureEdgeLabel(node: ResolvedNode, settings: Settings): Size {
  return orientSize(
    measureLabel(formatCellValue(node.edge.label ?? ''), EDGE_LABEL_SIZE),
    settings,
  );
}

function measureNote(node: ResolvedNode, settings: Settings): Size {
  const {noteWidth = 0} = settings;
  const isReserved = noteWidth > 0 && node.shape !== 'null';
  const {width, height} = measureLabel(
    getNoteText(node.note) || (isReserved ? ' ' : ''),
    NOTE_SIZE,
  );
  return orientSize(
    {width: isReserved ? Math.max(width, noteWidth) : width, height},
    settings,
  );
}

function getChildOffsets(
  node: ResolvedNode,
  subtrees: readonly Subtree[],
  settings: Settings,
): number[] {
  const {density, isOrdered, leafLinks} = settings;
  const gap = leafLinks ? Math.max(density.gap, LEAF_LINK_LENGTH) : density.gap;
  const offsets = packContours(
    subtrees.map(({contour}) => contour),
    gap,
  );
  if (node.children.length !== 2) {
    return offsets;
  }
  const minOffset = (density.nodeSize + density.gap) / 2;
  return subtrees.map(({node: child, span}, index) => {
    const isLeft = child === node.children[0];
    const orderedOffset = isOrdered
      ? (isLeft ? span.end : -span.start) + minOffset / 2
      : 0;
    return (
      (isLeft ? -1 : 1) *
      Math.max(Math.abs(offsets[index]), minOffset, orderedOffset)
    );
  });
}

export function measureSubtree(
  node: ResolvedNode,
  outerSide: number,
  settings: Settings,
): Subtree {
  const slots = node.children.flatMap((child, slot) =>
    child ? [{child, slot}] : [],
  );
  const subtrees = slots.map(({child, slot}) =>
    measureSubtree(
      child,
      slot < (node.children.length - 1) / 2 ? -1 : 1,
      settings,
    ),
  );
  const offsets = getChildOffsets(node, subtrees, settings);
  const size = orientSize(measureTreeNode(node, settings.density), settings);
  const noteSize = measureNote(node, settings);
  const noteSide = subtrees.length === 0 ? 0 : outerSide;
  const halfWidth =
    Math.max(
      size.width,
      1.25 * measureEdgeLabel(node, settings).width,
      noteSide === 0 ? noteSize.width : 0,
    ) / 2;
  const getExtent = (side: number): number =>
    side === noteSide && noteSize.width > 0 && !settings.ignoresSideNotes
      ? Math.max(halfWidth, size.width / 2 + NOTE_GAP + noteSize.width)
      : halfWidth;
  const interval = {start: -getExtent(-1), end: getExtent(1)};
  // A triangle reaches into the next level.
  const below = node.shape.endsWith('subtree')
    ? [interval]
    : mergeContours(
        subtrees.map(({contour}) => contour),
        offsets,
      );
  return {
    node,
    size,
    noteSize,
    noteSide,
    contour: [interval, ...below],
    span: uniteIntervals([
      {start: 0, end: 0},
      ...subtrees.map(({span}, index) => shiftInterval(span, offsets[index])),
    ]),
    children: subtrees.map((subtree, index) => ({
      subtree,
      offset: offsets[index],
      slot: slots[index].slot,
    })),
  };
}
