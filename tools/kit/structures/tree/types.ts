import type {Box, Drawing, Point, Tone} from '../../core';
import type {OptionalList} from '../../sequences/marks';
import type {EdgeStyle, EdgeStyleInput} from '../common/edges';
import type {
  NodeNote,
  NodeStyle,
  NodeText,
  NodeTone,
  PerNode,
} from '../common/nodes';

export type TreeNodeShape =
  'circle' | 'box' | 'text' | 'subtree' | 'tall-subtree';

export type RedBlackColor = 'red' | 'black';

/** A list of keys makes a multi-key node. */
export type TreeLabel = NodeText | readonly NodeText[];

type TreeChild = TreeData | NodeText | null | undefined;

/** The fields that are read from a node when there is no `children` option. */
export interface TreeData {
  /** The node shows the first of `label`, `keys`, `key` and `value` that it has. */
  label?: TreeLabel;
  keys?: readonly NodeText[];
  key?: NodeText;
  value?: unknown;
  id?: NodeText;
  children?: readonly TreeChild[];
  left?: TreeChild;
  right?: TreeChild;
  tone?: NodeTone;
  note?: NodeNote;
  shape?: TreeNodeShape;
  color?: RedBlackColor;
  /** The edge from the parent. */
  edge?: EdgeStyleInput;
}

export interface TreeLink<Node> extends EdgeStyle {
  /** A node or its id. */
  from: Node | NodeText;
  to: Node | NodeText;
  bend?: number;
}

export interface TreeOptions<Node> {
  /** An absent child keeps its slot, so that left and right stay apart. */
  children?: (node: Node) => Iterable<Node | null | undefined>;
  labels?: (node: Node) => TreeLabel;
  tones?: PerNode<Node, NodeTone>;
  notes?: PerNode<Node, NodeNote>;
  shapes?: TreeNodeShape | PerNode<Node, TreeNodeShape>;
  colors?: PerNode<Node, RedBlackColor>;
  /** The edge from the parent. */
  edges?: PerNode<Node, EdgeStyle | Tone>;
  keyTones?: (
    key: NodeText,
    node: Node,
    index: number,
  ) => Tone | false | undefined;
  links?: OptionalList<TreeLink<Node>>;
  arrows?: 'to-children' | 'to-parent' | 'none';
  /** Draws an arrow from each leaf to the next. */
  leafLinks?: boolean;
  /** Draws each absent child as a small square. */
  nullLeaves?: boolean;
  /** One for each depth, after the level's last node. */
  levelNotes?: readonly NodeText[];
  /** Reserves this much beside every node, so that notes move nothing. */
  noteWidth?: number;
  direction?: 'down' | 'right';
  /** The most that the drawing may take. */
  maxWidth?: number;
  /** The largest diameter of a node. */
  nodeSize?: number;
  levelGap?: number;
  emptyLabel?: string;
}

export interface TreeDrawing<Node> extends Drawing {
  /** `node` is a node or its id. */
  getNodeBox(node: Node | NodeText): Box;
  getNodeCenter(node: Node | NodeText): Point;
  getSubtreeBox(node: Node | NodeText): Box;
}

/** An author's node with all of its options resolved. */
export interface ResolvedNode {
  source: unknown;
  id: NodeText;
  /** One text, or one for each key. */
  texts: string[];
  shape: TreeNodeShape | 'keys' | 'null';
  style: NodeStyle;
  keyTones: (Tone | undefined)[];
  color?: RedBlackColor;
  note?: NodeNote;
  edge: EdgeStyle;
  children: (ResolvedNode | null)[];
}
