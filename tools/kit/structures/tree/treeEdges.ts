import {
  getAnchorPoint,
  getBezierPoint,
  getCenter,
  getDistance,
  inflateBox,
  moveToward,
  type ArrowOptions,
  type Box,
  type Point,
} from '../../core';
import {intersectsOutlines} from '../../core/outlines';
import {
  TIP_GAP,
  createLoop,
  createRoute,
  findCheapest,
  flattenRoute,
  getRouteCost,
  type EdgeStyle,
  type Route,
} from '../common/edges';
import type {LabeledEdge} from '../common/labels';
import {getOutlinePoint, sumBy, type Outline} from '../common/outline';
import type {PlacedNode} from './layoutTree';
import type {TreeLayoutOptions} from './measureSubtree';

const LINK_BENDS = [0, 8, 14, 20, 26, 34, 42, 52, 64, 80, 100];
const ARROW_HEADS = {
  'to-children': 'end',
  'to-parent': 'start',
  none: 'none',
} as const;
const NEARBY_LINE_COST = 20;

export interface TreeEdge extends LabeledEdge {
  heads: ArrowOptions['heads'];
  labelPosition: 'on' | 'beside';
}

type EdgeOptions = Pick<TreeLayoutOptions, 'direction' | 'arrows'>;

function createEdge(
  route: Route,
  style: EdgeStyle,
  heads: TreeEdge['heads'],
  labelPosition: TreeEdge['labelPosition'] = 'on',
): TreeEdge {
  return {route, line: flattenRoute(route), style, heads, labelPosition};
}

/** A multi-key node's edges leave from between its keys. */
function getExitPoint(
  {node, outline}: PlacedNode,
  slot: number,
  isRightward: boolean,
): Point {
  if (node.shape === 'circle') {
    return getCenter(outline);
  }
  if (
    !isRightward &&
    node.shape === 'keys' &&
    node.children.length === node.texts.length + 1
  ) {
    const x = outline.x + (outline.width * slot) / node.texts.length;
    return getOutlinePoint(outline, {x, y: outline.y + outline.height});
  }
  return getAnchorPoint(outline, isRightward ? 'right' : 'bottom');
}

function routeParentEdge(
  parent: PlacedNode,
  child: PlacedNode,
  {direction, arrows}: EdgeOptions,
): Route {
  const isRightward = direction === 'right';
  const exit = getExitPoint(parent, child.slot, isRightward);
  // In a wide fan, a line to the child's center would graze its siblings.
  const aimsAtCenter =
    child.node.shape === 'circle' && parent.node.children.length <= 4;
  const end = aimsAtCenter
    ? getOutlinePoint(child.outline, exit)
    : getAnchorPoint(child.outline, isRightward ? 'left' : 'top');
  const start =
    parent.node.shape === 'circle'
      ? getOutlinePoint(parent.outline, end)
      : exit;
  return [
    moveToward(start, end, arrows === 'to-parent' ? TIP_GAP : 0),
    moveToward(end, start, arrows === 'to-children' ? TIP_GAP : 0),
  ];
}

export function createParentEdges(
  nodes: readonly PlacedNode[],
  options: EdgeOptions,
): TreeEdge[] {
  const heads = ARROW_HEADS[options.arrows ?? 'none'];
  // Between three or more edges, a label beside one could be taken for its neighbor's.
  const labelPosition = nodes.some(({node}) => node.children.length > 2)
    ? 'on'
    : 'beside';
  return nodes.flatMap(child =>
    child.parent
      ? [
          createEdge(
            routeParentEdge(child.parent, child, options),
            child.node.edge,
            heads,
            labelPosition,
          ),
        ]
      : [],
  );
}

export function createLeafLinks(nodes: readonly PlacedNode[]): TreeEdge[] {
  const leaves = nodes.filter(({node}) => node.children.length === 0);
  return leaves
    .slice(1)
    .map((leaf, index) =>
      createEdge(
        createRoute(leaves[index].outline, leaf.outline, 0, TIP_GAP),
        {tone: 'primary', thick: false},
        'end',
      ),
    );
}

/** Curves a link around `nodes` and away from the `edges` that are already there. */
export function createLink(
  link: EdgeStyle & {from: Outline; to: Outline; bend?: number},
  nodes: readonly Outline[],
  edges: readonly TreeEdge[],
  frame: Box,
): TreeEdge {
  const {from, to, tone = 'accent', dashed = true, thick = false, label} = link;
  const style = {tone, dashed, thick, label};
  if (from === to) {
    return createEdge(
      createLoop(from, -Math.PI / 2, TIP_GAP),
      style,
      'end',
      'beside',
    );
  }
  const foreignNodes = nodes.filter(node => node !== from && node !== to);
  const preferredBend = 0.15 * getDistance(getCenter(from), getCenter(to));
  const getCost = (bend: number): number => {
    const route = createRoute(from, to, bend, TIP_GAP);
    const nearbyLineCount = sumBy([0.05, 0.5, 0.95], ratio => {
      const probe = inflateBox(
        {...getBezierPoint(route, ratio), width: 0, height: 0},
        4,
      );
      return sumBy(edges, ({line}) =>
        Number(intersectsOutlines(probe, [line])),
      );
    });
    return (
      getRouteCost(route, foreignNodes, frame) +
      NEARBY_LINE_COST * nearbyLineCount +
      Math.abs(Math.abs(bend) - preferredBend)
    );
  };
  const bend =
    link.bend ??
    findCheapest(
      LINK_BENDS.flatMap(height => [height, -height]),
      getCost,
    );
  return createEdge(createRoute(from, to, bend, TIP_GAP), style, 'end');
}
