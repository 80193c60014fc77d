import type {Box, Point} from '../../core';
import type {EdgeStyle} from '../common/edges';
import type {NodeText, PerNode} from '../common/nodes';

export type VertexId = string | number;

export interface GraphEdge<V extends VertexId = VertexId> extends EdgeStyle {
  from: V;
  to: V;
  /** Is shown when there is no `label`. */
  weight?: number;
  /** Overrides the graph's `directed`. */
  directed?: boolean;
  /** The arc's height, positive to the left of the direction of travel. */
  bend?: number;
}

export interface GraphData<V extends VertexId = number> {
  /** The ids, or their count for 0, 1, …. Default: the ends of the edges. */
  vertices?: readonly V[] | number;
  /** An array is `[from, to]` or `[from, to, weight or label]`. */
  edges: readonly (GraphEdge<V> | readonly [V, V, NodeText?] | readonly V[])[];
  directed?: boolean;
  /** The text in each vertex. Default: its id. */
  labels?: PerNode<V, NodeText>;
}

export interface GraphLayoutOptions<V extends VertexId = number> {
  /** In any units, with y pointing down. An array is `[x, y]`. */
  positions?: PerNode<V, Point | readonly number[]>;
  /** The vertices of each column, or of each row when `direction` is down. */
  layers?: readonly (readonly V[])[];
  /** Applies without `positions` and `layers`. Default: stress. */
  method?: 'stress' | 'circle' | 'layered' | 'bipartite' | 'line';
  direction?: 'right' | 'down';
  /** The most that the drawing may take. */
  maxWidth?: number;
  /** The drawing's height. With it, the axes are scaled independently. */
  height?: number;
  radius?: number;
  /** Room for notes around the outermost vertices. */
  margin?: number;
}

export interface GraphLayout {
  /** Vertex centers, by id. */
  readonly centers: Readonly<Record<VertexId, Point>>;
  readonly radius: number;
  readonly frame: Box;
}

/** An edge as the indexes of its ends. */
export type IndexPair = readonly [number, number];
