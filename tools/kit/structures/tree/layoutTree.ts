import {MIN_TEXT_SIZE, type Size} from '../../core';
import {NOTE_GAP} from '../common/labels';
import {sumBy, type Outline} from '../common/outline';
import {uniteIntervals} from './contours';
import {
  measureEdgeLabel,
  measureSubtree,
  orientSize,
  type Settings,
  type Subtree,
  type TreeLayoutOptions,
} from './measureSubtree';
import {getCornerRadius, type Density} from './treeNodes';
import type {ResolvedNode} from './types';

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

/** Below this gap, room matters more than columns in key order. */
const MIN_ORDERED_GAP = 5;
const EDGE_LABEL_ROOM = 20;
const MIN_EDGE_SLOPE = 0.15;
const MIN_FAN_SLOPE = 0.3;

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
        const isBinaryCircle = node.shape === 'circle' && children.length <= 2;
        const slope = isBinaryCircle ? MIN_EDGE_SLOPE : MIN_FAN_SLOPE;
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

function limitNodeSize(density: Density, nodeSize = Infinity): Density {
  const textSize = Math.max(MIN_TEXT_SIZE, Math.floor(nodeSize / 2));
  return {
    ...density,
    nodeSize: Math.min(density.nodeSize, nodeSize),
    textSize: Math.min(density.textSize, textSize),
  };
}

/** Returns the roomiest layout that fits `options.maxWidth`, or else the tightest one. */
export function layoutTree(
  roots: readonly ResolvedNode[],
  options: TreeLayoutOptions,
): TreeLayout {
  const canBeOrdered = roots.every(isBinary);
  const densities = DENSITIES.map(density =>
    limitNodeSize(density, options.nodeSize),
  );
  for (const density of densities) {
    const orderings = [
      ...(canBeOrdered ? [true] : []),
      ...(canBeOrdered && density.gap >= MIN_ORDERED_GAP ? [] : [false]),
    ];
    for (const isOrdered of orderings) {
      const layout = computeLayout(roots, {...options, density, isOrdered});
      if (layout.size.width <= options.maxWidth) {
        return layout;
      }
    }
  }
  return computeLayout(roots, {
    ...options,
    density: densities[densities.length - 1],
    isOrdered: false,
    ignoresSideNotes: true,
  });
}
