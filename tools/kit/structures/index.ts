export type {EdgeStyle} from './common/edges';
export type {NodeNote, NodeStyle, NodeTone, PerNode} from './common/nodes';
export * from './graph/drawGraph';
export {layoutGraph} from './graph/layoutGraph';
export type {
  GraphData,
  GraphEdge,
  GraphLayout,
  GraphLayoutOptions,
  VertexId,
} from './graph/types';
export * from './list/drawBuckets';
export * from './list/drawLinkedList';
export * from './list/drawSkipList';
export type {
  LinkedListDrawing,
  LinkedListOptions,
  ListLink,
  ListPointer,
} from './list/types';
export * from './tree/drawTree';
export type {
  RedBlackColor,
  TreeData,
  TreeDrawing,
  TreeLink,
  TreeNodeShape,
  TreeOptions,
} from './tree/types';
