import type {Box, Drawing, Tone} from '../../core';
import type {OptionalList} from '../../sequences/marks';
import type {EdgeStyle} from '../common/edges';
import type {NodeNote, NodeTone, PerNode} from '../common/nodes';

export type ListField = 'next' | 'prev';

export interface ListLink extends EdgeStyle {
  from: number;
  /** An index, or null for the list's null end. */
  to: number | null;
  /** Default: prev for a backward link of a doubly linked list, otherwise next. */
  field?: ListField;
  state?: 'new' | 'removed';
}

/** A link with its defaults applied. The null end has the index `values.length`. */
export interface ResolvedLink {
  from: number;
  to: number;
  field: ListField;
  style: EdgeStyle;
}

export interface ListPointer {
  label: string;
  /** Null is the list's null end. */
  index: number | null;
  tone?: Tone;
}

export interface LinkedListOptions {
  doubly?: boolean;
  circular?: boolean;
  tones?: PerNode<number, NodeTone>;
  notes?: PerNode<number, NodeNote>;
  pointers?: OptionalList<ListPointer>;
  /** Replaces the successors of these nodes. */
  next?: Readonly<Record<number, number | null | undefined>>;
  /** Nodes that stand below the list, outside its default links. */
  detached?: readonly number[];
  /** Restyles the link between the same nodes, or adds one. */
  links?: OptionalList<ListLink>;
  nullLabel?: string;
  maxWidth?: number;
}

export interface LinkedListDrawing extends Drawing {
  getNodeBox(index: number): Box;
}
