export interface Operation {
  type: 'insert' | 'remove' | 'find';
  key: number;
}

export type Side = 'left' | 'right';

export interface AvlNode {
  key: number;
  left: AvlNode | null;
  right: AvlNode | null;
}

interface AvlTree {
  root: AvlNode | null;
}

/** `key` identifies the node that the event concerns. */
export type TreeEvent = {key: number} & (
  | {action: 'compare' | 'found' | 'missing' | 'attach' | 'finish'}
  | {action: 'detach'}
  | {action: 'replace'; successor: number}
  | {action: 'check'; balance: number}
  | {action: 'rotate'; direction: Side; newRoot: number; isFirstOfTwo: boolean}
);

export interface State {
  root: AvlNode | null;
  operation: Operation;
  event: TreeEvent;
}

export const SAMPLE_OPERATIONS: Operation[] = [
  {type: 'insert', key: 10},
  {type: 'insert', key: 20},
  {type: 'insert', key: 30},
  {type: 'insert', key: 50},
  {type: 'insert', key: 40},
  {type: 'insert', key: 25},
  {type: 'insert', key: 5},
  {type: 'remove', key: 30},
  {type: 'find', key: 30},
  {type: 'find', key: 25},
];

const OPPOSITE_SIDE = {left: 'right', right: 'left'} as const;

/** Recomputed, so that it is also right in the middle of an operation. */
export function getHeight(node: AvlNode | null): number {
  return node ? 1 + Math.max(getHeight(node.left), getHeight(node.right)) : -1;
}

export function getBalance(node: AvlNode | null): number {
  return node ? getHeight(node.left) - getHeight(node.right) : 0;
}

export function formatBalance(balance: number): string {
  return balance > 0 ? `+${balance}` : String(balance).replace('-', '−');
}

export function listPreorder(node: AvlNode | null): number[] {
  return node
    ? [node.key, ...listPreorder(node.left), ...listPreorder(node.right)]
    : [];
}

function cloneTree(node: AvlNode | null): AvlNode | null {
  return (
    node && {...node, left: cloneTree(node.left), right: cloneTree(node.right)}
  );
}

function chooseSide(node: AvlNode, key: number): Side {
  return key < node.key ? 'left' : 'right';
}

/** Sets the link of `parent` that a search for `key` follows. */
function setLink(
  tree: AvlTree,
  parent: AvlNode | undefined,
  key: number,
  child: AvlNode | null,
): void {
  if (parent) {
    parent[chooseSide(parent, key)] = child;
  } else {
    tree.root = child;
  }
}

function rotateSubtree(node: AvlNode, direction: Side): AvlNode {
  const child = node[OPPOSITE_SIDE[direction]]!;
  node[OPPOSITE_SIDE[direction]] = child[direction];
  child[direction] = node;
  return child;
}

function* rebalanceNode(
  tree: AvlTree,
  node: AvlNode,
  parent: AvlNode | undefined,
): Generator<TreeEvent> {
  const balance = getBalance(node);
  yield {action: 'check', key: node.key, balance};
  if (Math.abs(balance) <= 1) {
    return;
  }
  const tallSide = balance > 0 ? 'left' : 'right';
  const child = node[tallSide]!;
  if (balance * getBalance(child) < 0) {
    const grandchild = rotateSubtree(child, tallSide);
    node[tallSide] = grandchild;
    yield {
      action: 'rotate',
      key: child.key,
      direction: tallSide,
      newRoot: grandchild.key,
      isFirstOfTwo: true,
    };
  }
  const direction = OPPOSITE_SIDE[tallSide];
  const newRoot = rotateSubtree(node, direction);
  setLink(tree, parent, node.key, newRoot);
  yield {
    action: 'rotate',
    key: node.key,
    direction,
    newRoot: newRoot.key,
    isFirstOfTwo: false,
  };
}

/** Extends `path` to the parent of the node that leaves the tree. */
function* removeNode(
  tree: AvlTree,
  node: AvlNode,
  path: AvlNode[],
): Generator<TreeEvent> {
  if (!node.left || !node.right) {
    yield {action: 'detach', key: node.key};
    setLink(tree, path[path.length - 1], node.key, node.left ?? node.right);
    return;
  }
  path.push(node);
  let successor = node.right;
  while (successor.left) {
    path.push(successor);
    successor = successor.left;
  }
  yield {action: 'replace', key: node.key, successor: successor.key};
  setLink(tree, path[path.length - 1], successor.key, successor.right);
  node.key = successor.key;
}

function* applyOperation(
  tree: AvlTree,
  {type, key}: Operation,
): Generator<TreeEvent> {
  const path: AvlNode[] = [];
  let node = tree.root;
  while (node && node.key !== key) {
    yield {action: 'compare', key: node.key};
    path.push(node);
    node = node[chooseSide(node, key)];
  }
  if (type === 'insert' && !node) {
    setLink(tree, path[path.length - 1], key, {key, left: null, right: null});
    yield {action: 'attach', key};
  } else if (type === 'remove' && node) {
    yield* removeNode(tree, node, path);
  } else {
    yield {action: node ? 'found' : 'missing', key};
    return;
  }
  for (let depth = path.length - 1; depth >= 0; depth--) {
    yield* rebalanceNode(tree, path[depth], path[depth - 1]);
  }
  yield {action: 'finish', key};
}

export function* runOperations(operations: Operation[]): Generator<State> {
  const tree: AvlTree = {root: null};
  for (const operation of operations) {
    for (const event of applyOperation(tree, operation)) {
      yield {root: cloneTree(tree.root), operation, event};
    }
  }
}
