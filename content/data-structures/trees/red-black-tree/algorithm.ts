export interface Operation {
  type: 'insert' | 'remove' | 'find';
  key: number;
}

/** A copy of a subtree, without parent links. */
export interface Snapshot {
  key: number;
  color: 'red' | 'black';
  left: Snapshot | null;
  right: Snapshot | null;
}

interface TreeNode extends Snapshot {
  left: TreeNode | null;
  right: TreeNode | null;
  parent: TreeNode | null;
}

interface RedBlackTree {
  root: TreeNode | null;
}

/**
 * W1–W3 and U1–U4 are the article's repair cases. Each is reported after it is
 * applied, with the keys of the nodes that had each role before it.
 */
export type TreeEvent = {key: number} & (
  | {action: 'compare' | 'found' | 'missing' | 'finish'}
  | {action: 'blackenRoot' | 'deficit' | 'absorb' | 'detach'}
  | {action: 'attach'; hasConflict: boolean}
  | {action: 'replace'; successor: number}
  | {action: 'promote'; child: number}
  | {action: 'W1' | 'W2' | 'W3'; parent: number; grandparent: number}
  | {action: 'U1' | 'U2' | 'U3' | 'U4'; parent: number; sibling: number}
);

export interface State {
  root: Snapshot | null;
  operation: Operation;
  event: TreeEvent;
}

export const SAMPLE_OPERATIONS: Operation[] = [
  {type: 'insert', key: 10},
  {type: 'insert', key: 30},
  {type: 'insert', key: 20},
  {type: 'insert', key: 40},
  {type: 'insert', key: 50},
  {type: 'insert', key: 25},
  {type: 'remove', key: 10},
  {type: 'remove', key: 20},
  {type: 'find', key: 20},
  {type: 'find', key: 30},
];

export function listPreorder(node: Snapshot | null): Snapshot[] {
  return node
    ? [node, ...listPreorder(node.left), ...listPreorder(node.right)]
    : [];
}

/** The key of the node whose subtree lacks a black node after `event`. */
export function getDeficitKey(event: TreeEvent): number | undefined {
  if (event.action === 'U2') {
    return event.parent;
  }
  return ['deficit', 'U1', 'U3'].includes(event.action) ? event.key : undefined;
}

function createSnapshot(node: TreeNode | null): Snapshot | null {
  return (
    node && {
      key: node.key,
      color: node.color,
      left: createSnapshot(node.left),
      right: createSnapshot(node.right),
    }
  );
}

function getSide(node: TreeNode): 'left' | 'right' {
  return node === node.parent?.left ? 'left' : 'right';
}

function getOppositeSide(node: TreeNode): 'left' | 'right' {
  return getSide(node) === 'left' ? 'right' : 'left';
}

function replaceNode(
  tree: RedBlackTree,
  node: TreeNode,
  replacement: TreeNode | null,
): void {
  if (node.parent) {
    node.parent[getSide(node)] = replacement;
  } else {
    tree.root = replacement;
  }
  if (replacement) {
    replacement.parent = node.parent;
  }
}

function rotateUp(tree: RedBlackTree, node: TreeNode): void {
  const parent = node.parent!;
  const side = getSide(node);
  const oppositeSide = getOppositeSide(node);
  const inner = node[oppositeSide];
  replaceNode(tree, parent, node);
  parent[side] = inner;
  if (inner) {
    inner.parent = parent;
  }
  node[oppositeSide] = parent;
  parent.parent = node;
}

function* fixInsertion(
  tree: RedBlackTree,
  inserted: TreeNode,
): Generator<TreeEvent> {
  let node = inserted;
  while (node.parent?.color === 'red') {
    const parent = node.parent;
    const grandparent = parent.parent!;
    const uncle = grandparent[getOppositeSide(parent)];
    const roles = {
      key: node.key,
      parent: parent.key,
      grandparent: grandparent.key,
    };
    if (uncle?.color === 'red') {
      parent.color = 'black';
      uncle.color = 'black';
      grandparent.color = 'red';
      node = grandparent;
      yield {action: 'W1', ...roles};
    } else if (getSide(node) !== getSide(parent)) {
      rotateUp(tree, node);
      node = parent;
      yield {action: 'W2', ...roles};
    } else {
      parent.color = 'black';
      grandparent.color = 'red';
      rotateUp(tree, parent);
      yield {action: 'W3', ...roles};
    }
  }
  if (tree.root?.color === 'red') {
    tree.root.color = 'black';
    yield {action: 'blackenRoot', key: tree.root.key};
  }
}

function* fixRemoval(tree: RedBlackTree, leaf: TreeNode): Generator<TreeEvent> {
  let node = leaf;
  while (node.parent && node.color === 'black') {
    const parent = node.parent;
    const sibling = parent[getOppositeSide(node)]!;
    const near = sibling[getSide(node)];
    const far = sibling[getOppositeSide(node)];
    const roles = {key: node.key, parent: parent.key, sibling: sibling.key};
    if (sibling.color === 'red') {
      sibling.color = 'black';
      parent.color = 'red';
      rotateUp(tree, sibling);
      yield {action: 'U1', ...roles};
    } else if (far?.color === 'red') {
      sibling.color = parent.color;
      parent.color = 'black';
      far.color = 'black';
      rotateUp(tree, sibling);
      yield {action: 'U4', ...roles};
      return;
    } else if (near?.color === 'red') {
      near.color = 'black';
      sibling.color = 'red';
      rotateUp(tree, near);
      yield {action: 'U3', ...roles};
    } else {
      sibling.color = 'red';
      node = parent;
      yield {action: 'U2', ...roles};
    }
  }
  if (node.color === 'red') {
    node.color = 'black';
    yield {action: 'absorb', key: node.key};
  }
}

function* removeNode(
  tree: RedBlackTree,
  target: TreeNode,
): Generator<TreeEvent> {
  const {key} = target;
  let node = target;
  if (target.left && target.right) {
    node = target.right;
    while (node.left) {
      node = node.left;
    }
    // Swapping, unlike copying, keeps the keys in every snapshot distinct.
    target.key = node.key;
    node.key = key;
    yield {action: 'replace', key, successor: target.key};
  }
  const child = node.left ?? node.right;
  if (child) {
    yield {action: 'promote', key, child: child.key};
    child.color = 'black';
  } else {
    if (node.parent && node.color === 'black') {
      yield {action: 'deficit', key};
      yield* fixRemoval(tree, node);
    }
    yield {action: 'detach', key};
  }
  replaceNode(tree, node, child);
}

function* applyOperation(
  tree: RedBlackTree,
  {type, key}: Operation,
): Generator<TreeEvent> {
  let parent: TreeNode | null = null;
  let node = tree.root;
  while (node && node.key !== key) {
    yield {action: 'compare', key: node.key};
    parent = node;
    node = key < node.key ? node.left : node.right;
  }
  if (type === 'insert' && !node) {
    const leaf: TreeNode = {key, color: 'red', left: null, right: null, parent};
    if (parent) {
      parent[key < parent.key ? 'left' : 'right'] = leaf;
    } else {
      tree.root = leaf;
    }
    yield {action: 'attach', key, hasConflict: parent?.color === 'red'};
    yield* fixInsertion(tree, leaf);
    yield {action: 'finish', key};
  } else if (type === 'remove' && node) {
    yield* removeNode(tree, node);
    yield {action: 'finish', key};
  } else {
    yield {action: node ? 'found' : 'missing', key};
  }
}

export function* runOperations(operations: Operation[]): Generator<State> {
  const tree: RedBlackTree = {root: null};
  for (const operation of operations) {
    for (const event of applyOperation(tree, operation)) {
      yield {root: createSnapshot(tree.root), operation, event};
    }
  }
}
