import type {Point} from '@kit';

export interface QuadNode {
  /** The bottom left corner of the square. */
  x: number;
  y: number;
  size: number;
  points: Point[];
  /** Empty, or bottom left, bottom right, top left and top right. */
  children: QuadNode[];
}

/** Both corners are inclusive. */
export interface Rectangle {
  min: Point;
  max: Point;
}

export interface InsertionEvent {
  action: 'descend' | 'add' | 'split';
  node: QuadNode;
}

export interface SearchEvent {
  action: 'prune' | 'enter' | 'scan';
  node: QuadNode;
}

export const BOARD_SIZE = 16;
export const SAMPLE_CAPACITY = 2;
export const SAMPLE_POINTS: Point[] = [
  {x: 2, y: 12},
  {x: 12, y: 3},
  {x: 10, y: 10},
  {x: 4, y: 4},
  {x: 14, y: 14},
  {x: 9, y: 13},
  {x: 8, y: 9},
  {x: 11, y: 8},
  {x: 6, y: 1},
  {x: 5, y: 9},
];
export const SAMPLE_QUERY: Rectangle = {min: {x: 4, y: 9}, max: {x: 10, y: 14}};

export function createNode(x: number, y: number, size: number): QuadNode {
  return {x, y, size, points: [], children: []};
}

export function createChildren({x, y, size}: QuadNode): QuadNode[] {
  const half = size / 2;
  return [y, y + half].flatMap(bottom =>
    [x, x + half].map(left => createNode(left, bottom, half)),
  );
}

export function isLeaf(node: QuadNode): boolean {
  return node.children.length === 0;
}

export function listLeaves(node: QuadNode): QuadNode[] {
  return isLeaf(node) ? [node] : node.children.flatMap(listLeaves);
}

export function getBounds({x, y, size}: QuadNode): Rectangle {
  return {min: {x, y}, max: {x: x + size - 1, y: y + size - 1}};
}

export function containsPoint({min, max}: Rectangle, {x, y}: Point): boolean {
  return min.x <= x && x <= max.x && min.y <= y && y <= max.y;
}

function areDisjoint(a: Rectangle, b: Rectangle): boolean {
  return (
    a.max.x < b.min.x ||
    b.max.x < a.min.x ||
    a.max.y < b.min.y ||
    b.max.y < a.min.y
  );
}

function getChild(node: QuadNode, point: Point): QuadNode {
  return node.children.find(child => containsPoint(getBounds(child), point))!;
}

/** Splits one level an event, so every point is in a leaf at each event. */
function* splitOverfullLeaf(
  node: QuadNode,
  capacity: number,
): Generator<InsertionEvent> {
  if (node.points.length <= capacity || node.size === 1) {
    return;
  }
  node.children = createChildren(node);
  for (const point of node.points) {
    getChild(node, point).points.push(point);
  }
  node.points = [];
  yield {action: 'split', node};
  for (const child of node.children) {
    yield* splitOverfullLeaf(child, capacity);
  }
}

/** Mutates `root` as the events are consumed. */
export function* insertPoint(
  root: QuadNode,
  point: Point,
  capacity: number,
): Generator<InsertionEvent> {
  let node = root;
  while (!isLeaf(node)) {
    node = getChild(node, point);
    yield {action: 'descend', node};
  }
  node.points.push(point);
  yield {action: 'add', node};
  yield* splitOverfullLeaf(node, capacity);
}

export function* searchTree(
  node: QuadNode,
  query: Rectangle,
): Generator<SearchEvent> {
  if (areDisjoint(getBounds(node), query)) {
    yield {action: 'prune', node};
    return;
  }
  yield {action: isLeaf(node) ? 'scan' : 'enter', node};
  for (const child of node.children) {
    yield* searchTree(child, query);
  }
}
