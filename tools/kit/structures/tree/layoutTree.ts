import type {Size} from '../../core';
import {NOTE_GAP, getNoteText, measureLabel} from '../common/labels';
import {formatNodeText} from '../common/nodes';
import {sumBy, type Outline} from '../common/outline';
import {
  mergeContours,
  packContours,
  shiftInterval,
  uniteIntervals,
  type Contour,
  type Interval,
} from './contours';
import {getCornerRadius, measureTreeNode, type Density} from './treeNodes';
import type {ResolvedNode, TreeOptions} from './types';

export const NOTE_SIZE = 11;
export const EDGE_LABEL_SIZE = 12;

/** From roomy to tight. The first one that fits the width is used. */
const DENSITIES: readonly Density[] = [
  {nodeSize: 32, textSize: 14, gap: 30, padding: 16},
  {nodeSize: 32, textSize: 14, gap: 18, padding: 14},
  {nodeSize: 30, textSize: 13, gap: 11, padding: 12},
  {nodeSize: 28, textSize: 13, gap: 7, padding: 10},
  {nodeSize: 26, textSize: 12, gap: 5, padding: 8},
  {nodeSize: 24, textSize: 12, gap: 4, padding: 7},
  {nodeSize: 22, textSize: 11, gap: 3, padding: 6},
  {nodeSize: 20, textSize: 11, gap: 2.5, padding: 4},
  {nodeSize: 18.5, textSize: 11, gap: 1.5, padding: 3},
];

/** Below this size, large nodes matter more than columns in key order. */
const MIN_ORDERED_NODE_SIZE = 26;
const LEAF_LINK_LENGTH = 13;
const EDGE_LABEL_ROOM = 14;

export type TreeLayoutOptions = Pick<
  TreeOptions<unknown>,
  'direction' | 'nodeSize' | 'noteWidth' | 'levelGap' | 'leafLinks' | 'arrows'
> & {width: number};

interface Settings extends TreeLayoutOptions {
  density: Density;
  /** Keeps each side of a binary node wholly on that side of it. */
  isOrdered: boolean;
}

/** Sizes are as if the tree grew downward: `width` runs along a level. */
interface Subtree {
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

export interface PlacedNode {
  node: ResolvedNode;
  outline: Outline;
  depth: number;
  parent?: PlacedNode;
  /** The index among the parent's children. */
  slot: number;
  noteAngle: number;
}

export interface TreeLayout {
  /** In preorder. */
  nodes: PlacedNode[];
  /** Includes the room reserved for notes. */
  size: Size;
  textSize: number;
}

function orientSize(size: Size, {direction}: TreeLayoutOptions): Size {
  return direction === 'right'
    ? {width: size.height, height: size.width}
    : size;
}

function measureEdgeLabel(node: ResolvedNode, settings: Settings): Size {
  return orientSize(
    measureLabel(formatNodeText(node.edge.label ?? ''), EDGE_LABEL_SIZE),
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

function measureSubtree(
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
    side === noteSide && noteSize.width > 0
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

function listLevels(subtrees: readonly Subtree[]): (readonly Subtree[])[] {
  const next = subtrees.flatMap(({children}) =>
    children.map(({subtree}) => subtree),
  );
  return subtrees.length === 0 ? [] : [subtrees, ...listLevels(next)];
}

/** Returns where each level starts. Wide fans and edge labels need taller gaps. */
function getLevelStarts(
  roots: readonly Subtree[],
  settings: Settings,
): number[] {
  const {density, arrows = 'none', levelGap} = settings;
  const levels = listLevels(roots);
  const baseGap =
    density.nodeSize * (levels.length > 6 ? 0.4 : 0.6) +
    (arrows === 'none' ? 0 : 6);
  const starts = [0];
  levels.forEach((level, depth) => {
    const gaps = level.flatMap(({node, children}) =>
      children.map(({subtree, offset}) => {
        const labelHeight = measureEdgeLabel(subtree.node, settings).height;
        const slope =
          node.shape === 'circle' && children.length <= 2 ? 0.15 : 0.27;
        const gap = Math.max(baseGap, slope * Math.abs(offset));
        return labelHeight > 0
          ? Math.max(gap + EDGE_LABEL_ROOM / 2, labelHeight + EDGE_LABEL_ROOM)
          : gap;
      }),
    );
    const height = Math.max(
      ...level.map(({node, size}) =>
        node.shape.endsWith('subtree') ? 0 : size.height,
      ),
    );
    starts.push(starts[depth] + height + (levelGap ?? Math.max(0, ...gaps)));
  });
  return starts;
}

function computeLayout(
  roots: readonly ResolvedNode[],
  settings: Settings,
): TreeLayout {
  const isRightward = settings.direction === 'right';
  const subtrees = roots.map(root => measureSubtree(root, 1, settings));
  const levelStarts = getLevelStarts(subtrees, settings);
  const nodes: PlacedNode[] = [];
  let height = 0;

  function placeSubtree(
    subtree: Subtree,
    center: number,
    slot: number,
    parent?: PlacedNode,
  ): void {
    const {node, noteSide, noteSize} = subtree;
    const depth = parent ? parent.depth + 1 : 0;
    const x = center - subtree.size.width / 2;
    const y = levelStarts[depth];
    const size = orientSize(subtree.size, settings);
    const placed = {
      node,
      depth,
      parent,
      slot,
      outline: {
        ...(isRightward ? {x: y, y: x} : {x, y}),
        ...size,
        radius: getCornerRadius(node, size),
      },
      noteAngle: ((isRightward ? noteSide : 1 - noteSide) * Math.PI) / 2,
    };
    nodes.push(placed);
    const noteHeight =
      noteSide === 0 && noteSize.height > 0 ? NOTE_GAP + noteSize.height : 0;
    height = Math.max(height, y + subtree.size.height + noteHeight);
    for (const child of subtree.children) {
      placeSubtree(child.subtree, center + child.offset, child.slot, placed);
    }
  }

  // The trees of a forest do not interlock, so that each reads as one shape.
  const extents = subtrees.map(({contour}) => uniteIntervals(contour));
  const treeGap = Math.min(24, 1.5 * settings.density.gap);
  const getTreeStart = (index: number): number =>
    sumBy(extents.slice(0, index), ({start, end}) => end - start + treeGap);
  subtrees.forEach((subtree, index) =>
    placeSubtree(subtree, getTreeStart(index) - extents[index].start, index),
  );
  return {
    nodes,
    size: orientSize(
      {width: getTreeStart(subtrees.length) - treeGap, height},
      settings,
    ),
    textSize: settings.density.textSize,
  };
}

function isBinary(node: ResolvedNode | null): boolean {
  return (
    !node ||
    (node.shape !== 'keys' &&
      [0, 2].includes(node.children.length) &&
      node.children.every(isBinary))
  );
}

/** Returns the roomiest layout that fits `options.width`, or else the tightest one. */
export function layoutTree(
  roots: readonly ResolvedNode[],
  options: TreeLayoutOptions,
): TreeLayout {
  const canBeOrdered = roots.every(isBinary);
  const densities = DENSITIES.filter(
    ({nodeSize}) => nodeSize <= (options.nodeSize ?? Infinity),
  );
  for (const density of densities) {
    const orderings = [
      ...(canBeOrdered ? [true] : []),
      ...(canBeOrdered && density.nodeSize >= MIN_ORDERED_NODE_SIZE
        ? []
        : [false]),
    ];
    for (const isOrdered of orderings) {
      const layout = computeLayout(roots, {...options, density, isOrdered});
      if (layout.size.width <= options.width) {
        return layout;
      }
    }
  }
  return computeLayout(roots, {
    ...options,
    density: DENSITIES[DENSITIES.length - 1],
    isOrdered: false,
  });
}
