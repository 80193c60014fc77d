export interface Operation {
  type: 'insert' | 'remove' | 'find';
  key: number;
}

export interface SplayNode {
  key: number;
  left: SplayNode | null;
  right: SplayNode | null;
}

export interface Forest {
  root: SplayNode | null;
  /** The right subtree of a removed root, until it is joined again. */
  detached: SplayNode | null;
}

/** `key` identifies the node that the event concerns. */
export type TreeEvent = {key: number} & (
  | {action: 'compare' | 'reach' | 'lastVisited' | 'attach'}
  | {action: 'found' | 'missing' | 'inserted' | 'detach' | 'maximum' | 'join'}
  | {action: 'zig'; parent: number}
  | {action: 'zigZig' | 'zigZag'; parent: number; grandparent: number}
);

export interface State extends Forest {
  operation: Operation;
  event: TreeEvent;
}

export const SAMPLE_OPERATIONS: Operation[] = [
  {type: 'insert', key: 10},
  {type: 'insert', key: 20},
  {type: 'insert', key: 30},
  {type: 'insert', key: 40},
  {type: 'insert', key: 50},
  {type: 'insert', key: 60},
  {type: 'find', key: 10},
  {type: 'find', key: 40},
  {type: 'remove', key: 40},
];

export function listPreorder(node: SplayNode | null): number[] {
  return node
    ? [node.key, ...listPreorder(node.left), ...listPreorder(node.right)]
    : [];
}

function cloneTree(node: SplayNode | null): SplayNode | null {
  return (
    node && {...node, left: cloneTree(node.left), right: cloneTree(node.right)}
  );
}

function attachNode(
  forest: Forest,
  node: SplayNode,
  parent: SplayNode | undefined,
): void {
  if (parent) {
    parent[node.key < parent.key ? 'left' : 'right'] = node;
  } else {
    forest.root = node;
  }
}

/** Rotates `path[depth]` above its parent, and drops that parent from `path`. */
function rotateUp(forest: Forest, path: SplayNode[], depth: number): void {
  const node = path[depth];
  const parent = path[depth - 1];
  if (node === parent.left) {
    parent.left = node.right;
    node.right = parent;
  } else {
    parent.right = node.left;
    node.left = parent;
  }
  attachNode(forest, node, path[depth - 2]);
  path.splice(depth - 1, 1);
}

/** Moves the last node of `path`, which starts at the root, to the root. */
function* splayPath(forest: Forest, path: SplayNode[]): Generator<TreeEvent> {
  while (path.length > 2) {
    const [grandparent, parent, node] = path.slice(-3);
    const isZigZig = (node === parent.left) === (parent === grandparent.left);
    rotateUp(forest, path, path.indexOf(isZigZig ? parent : node));
    rotateUp(forest, path, path.length - 1);
    yield {
      action: isZigZig ? 'zigZig' : 'zigZag',
      key: node.key,
      parent: parent.key,
      grandparent: grandparent.key,
    };
  }
  if (path.length === 2) {
    const [parent, node] = path;
    rotateUp(forest, path, 1);
    yield {action: 'zig', key: node.key, parent: parent.key};
  }
}

function* removeRoot(forest: Forest, root: SplayNode): Generator<TreeEvent> {
  forest.root = root.left;
  forest.detached = root.right;
  yield {action: 'detach', key: root.key};
  const path: SplayNode[] = [];
  for (let node = root.left; node; node = node.right) {
    path.push(node);
  }
  if (path.length === 0) {
    forest.root = root.right;
    forest.detached = null;
    return;
  }
  const maximum = path[path.length - 1];
  yield {action: 'maximum', key: maximum.key};
  yield* splayPath(forest, path);
  maximum.right = root.right;
  forest.detached = null;
  yield {action: 'join', key: maximum.key};
}

function* applyOperation(
  forest: Forest,
  {type, key}: Operation,
): Generator<TreeEvent> {
  const path: SplayNode[] = [];
  let node = forest.root;
  while (node && node.key !== key) {
    yield {action: 'compare', key: node.key};
    path.push(node);
    node = key < node.key ? node.left : node.right;
  }
  const parent: SplayNode | undefined = path[path.length - 1];
  if (node) {
    yield {action: 'reach', key};
    yield* splayPath(forest, [...path, node]);
    if (type === 'remove') {
      yield* removeRoot(forest, node);
    } else {
      yield {action: 'found', key};
    }
  } else if (type === 'insert') {
    const leaf = {key, left: null, right: null};
    attachNode(forest, leaf, parent);
    yield {action: 'attach', key};
    yield* splayPath(forest, [...path, leaf]);
    yield {action: 'inserted', key};
  } else {
    if (parent) {
      yield {action: 'lastVisited', key: parent.key};
      yield* splayPath(forest, path);
    }
    yield {action: 'missing', key};
  }
}

export function* runOperations(operations: Operation[]): Generator<State> {
  const forest: Forest = {root: null, detached: null};
  for (const operation of operations) {
    for (const event of applyOperation(forest, operation)) {
      yield {
        root: cloneTree(forest.root),
        detached: cloneTree(forest.detached),
        operation,
        event,
      };
    }
  }
}
