import {
  MAX_WIDTH,
  ORIGIN,
  drawText,
  getCenter,
  inflateBox,
  measureWidestText,
  overlay,
  reserveSpace,
  uniteBoxes,
  type Box,
  type Drawing,
} from '../../core';
import {formatCellValue} from '../../sequences/cells';
import {removeAbsent} from '../../sequences/marks';
import {drawRoute, sortByEmphasis} from '../common/edges';
import {
  drawPlacedLabels,
  getArrowheadArea,
  placeLabels,
  requestEdgeLabel,
  requestNote,
} from '../common/labels';
import {type NodeText} from '../common/nodes';
import {layoutTree, type PlacedNode, type TreeLayout} from './layoutTree';
import {EDGE_LABEL_SIZE, NOTE_SIZE} from './measureSubtree';
import {resolveTree} from './resolveTree';
import {
  createLeafLinks,
  createLink,
  createParentEdges,
  type TreeEdge,
} from './treeEdges';
import {HIGHLIGHT_RING_GAP, drawTreeNode} from './treeNodes';
import type {ResolvedNode, TreeData, TreeDrawing, TreeOptions} from './types';

const LEVEL_NOTE_GAP = 12;
const LEVEL_NOTE_SIZE = 12;

/** How far labels may extend the drawing up and down. */
const LABEL_OVERHANG = 40;

type AccessorOptions<Node> = TreeOptions<Node> &
  Required<Pick<TreeOptions<Node>, 'children'>>;

function findNode(
  nodes: readonly PlacedNode[],
  reference: unknown,
): PlacedNode {
  const placed =
    nodes.find(({node}) => node.source === reference) ??
    nodes.find(({node}) => String(node.id) === String(reference));
  if (!placed) {
    throw new RangeError(
      `The tree has no node ${String(reference)}; its ids are ${nodes.map(({node}) => node.id).join(', ')}.`,
    );
  }
  return placed;
}

function isInSubtree(
  placed: PlacedNode | undefined,
  root: PlacedNode,
): boolean {
  return (
    placed !== undefined &&
    (placed === root || isInSubtree(placed.parent, root))
  );
}

function hasColors(node: ResolvedNode | null): boolean {
  return (
    node !== null && (node.color !== undefined || node.children.some(hasColors))
  );
}

function drawLevelNotes(
  texts: readonly string[],
  {nodes, size}: TreeLayout,
  isRightward: boolean,
): Drawing {
  return overlay(
    texts.map((text, depth) => {
      const center = getCenter(
        uniteBoxes(
          nodes
            .filter(node => node.depth === depth)
            .map(({outline}) => outline),
        ),
      );
      const position = isRightward
        ? {x: center.x, y: size.height + LEVEL_NOTE_GAP}
        : {x: size.width + LEVEL_NOTE_GAP, y: center.y};
      return (
        nodes.some(node => node.depth === depth) &&
        drawText(text, position, {
          size: LEVEL_NOTE_SIZE,
          tone: 'muted',
          anchor: isRightward ? 'top' : 'left',
        })
      );
    }),
  );
}

function drawLabels(
  nodes: readonly PlacedNode[],
  edges: readonly TreeEdge[],
  frame: Box,
): Drawing {
  const lines = edges.map(({line}) => line);
  const arrowheads = edges.flatMap(({route, heads}) => {
    const [tip, neighbor] = heads === 'start' ? route : [...route].reverse();
    return heads === 'none' ? [] : [getArrowheadArea(neighbor, tip)];
  });
  const labels = placeLabels(
    [
      ...edges.flatMap(edge =>
        requestEdgeLabel(edge, EDGE_LABEL_SIZE, edge.labelPosition),
      ),
      ...nodes.flatMap(({node, outline, noteAngle}) =>
        requestNote(node.note, outline, NOTE_SIZE, noteAngle),
      ),
    ],
    {
      areas: [...nodes.map(({outline}) => outline), ...arrowheads],
      lines,
      frame,
    },
  );
  return drawPlacedLabels(labels, lines);
}

function drawRoots<Node>(
  roots: readonly Node[],
  options: TreeOptions<Node>,
): TreeDrawing<Node> {
  const {maxWidth = MAX_WIDTH, emptyLabel = 'puste drzewo'} = options;
  const isRightward = options.direction === 'right';
  const resolvedRoots = roots.map(root => resolveTree(root, options));
  const levelNotes = (options.levelNotes ?? []).map(formatCellValue);
  const levelNoteWidth =
    levelNotes.length === 0 || isRightward
      ? 0
      : LEVEL_NOTE_GAP + measureWidestText(levelNotes, {size: LEVEL_NOTE_SIZE});
  const ringGap = resolvedRoots.some(hasColors) ? HIGHLIGHT_RING_GAP : 0;
  const treeWidth = maxWidth - levelNoteWidth - 2 * ringGap;
  const layout = layoutTree(resolvedRoots, {...options, maxWidth: treeWidth});
  const {nodes, size, textSize} = layout;
  const spareWidth =
    levelNoteWidth > 0 ? 0 : Math.max(0, treeWidth - size.width);
  const frame = inflateBox(
    {...ORIGIN, ...size},
    spareWidth / 2,
    LABEL_OVERHANG,
  );

  const outlines = nodes.map(({outline}) => outline);
  const edges = [
    ...createParentEdges(nodes, options),
    ...(options.leafLinks ? createLeafLinks(nodes) : []),
  ];
  for (const link of removeAbsent(options.links)) {
    const ends = {
      from: findNode(nodes, link.from).outline,
      to: findNode(nodes, link.to).outline,
    };
    edges.push(createLink({...link, ...ends}, outlines, edges, frame));
  }

  const drawing =
    nodes.length === 0
      ? drawText(emptyLabel, ORIGIN, {tone: 'muted', anchor: 'top-left'})
      : overlay(
          reserveSpace(inflateBox({...ORIGIN, ...size}, ringGap)),
          sortByEmphasis(edges).map(({route, style, heads}) =>
            drawRoute(route, style, heads),
          ),
          nodes.map(({node, outline}) => drawTreeNode(node, outline, textSize)),
          drawLabels(nodes, edges, frame),
          drawLevelNotes(levelNotes, layout, isRightward),
        );
  return {
    ...drawing,
    getNodeBox: node => findNode(nodes, node).outline,
    getNodeCenter: node => getCenter(findNode(nodes, node).outline),
    getSubtreeBox(node) {
      const root = findNode(nodes, node);
      return uniteBoxes(
        nodes
          .filter(placed => isInSubtree(placed, root))
          .map(({outline}) => outline),
      );
    },
  };
}

export function drawForest<Node>(
  roots: readonly Node[],
  options: AccessorOptions<Node>,
): TreeDrawing<Node>;
export function drawForest<Node extends TreeData>(
  roots: readonly Node[],
  options?: TreeOptions<Node>,
): TreeDrawing<Node>;
export function drawForest<Node>(
  roots: readonly Node[],
  options: TreeOptions<Node> = {},
): TreeDrawing<Node> {
  return drawRoots(roots, options);
}

export function drawTree<Node>(
  root: Node | null | undefined,
  options: AccessorOptions<Node>,
): TreeDrawing<Node>;
export function drawTree<Node extends TreeData>(
  root: Node | null | undefined,
  options?: TreeOptions<Node>,
): TreeDrawing<Node>;
export function drawTree<Node>(
  root: Node | null | undefined,
  options: TreeOptions<Node> = {},
): TreeDrawing<Node> {
  return drawRoots<Node>(
    root === null || root === undefined ? [] : [root],
    options,
  );
}

/** Draws `values` as a complete binary tree. Each node is an index of `values`. */
export function drawHeap(
  values: readonly NodeText[],
  options: TreeOptions<number> = {},
): TreeDrawing<number> {
  return drawRoots(values.length === 0 ? [] : [0], {
    labels: index => values[index],
    children: index =>
      [2 * index + 1, 2 * index + 2].map(child =>
        child < values.length ? child : null,
      ),
    emptyLabel: 'pusty kopiec',
    ...options,
  });
}

/** Each node is an index of `parents`. A root's parent is itself, null or negative. */
export function drawParentForest(
  parents: readonly (number | null)[],
  options: TreeOptions<number> = {},
): TreeDrawing<number> {
  const indexes = [...parents.keys()];
  const isRoot = (index: number): boolean =>
    parents[index] === index || (parents[index] ?? -1) < 0;
  return drawRoots(indexes.filter(isRoot), {
    children: parent =>
      indexes.filter(index => index !== parent && parents[index] === parent),
    arrows: 'to-parent',
    ...options,
  });
}
