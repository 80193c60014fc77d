export interface Operation {
  type: 'insert' | 'remove' | 'find' | 'successor';
  key: number;
}

export interface TreeNode {
  key: number;
  left: TreeNode | null;
  right: TreeNode | null;
}

interface Tree {
  root: TreeNode | null;
}

/** `key` identifies the node that the event concerns. */
export type TreeEvent = {key: number} & (
  | {action: 'compare' | 'found' | 'missing' | 'attach' | 'removed'}
  | {action: 'detach'; child: number | null}
  | {action: 'descend' | 'replace'; successor: number}
  | {action: 'consider' | 'answer'; candidate: number | null}
);

export interface State {
  root: TreeNode | null;
  operation: Operation;
  event: TreeEvent;
}

export function createInsertions(keys: number[]): Operation[] {
  return keys.map(key => ({type: 'insert', key}));
}

export const SAMPLE_INSERTIONS = createInsertions([
  41, 23, 68, 12, 35, 52, 90, 59,
]);

export const SAMPLE_OPERATIONS: Operation[] = [
  ...SAMPLE_INSERTIONS,
  {type: 'find', key: 59},
  {type: 'find', key: 36},
  {type: 'successor', key: 36},
  {type: 'remove', key: 12},
  {type: 'remove', key: 23},
  {type: 'remove', key: 41},
];

export function getHeight(node: TreeNode | null): number {
  return node ? 1 + Math.max(getHeight(node.left), getHeight(node.right)) : -1;
}

export function listPreorder(node: TreeNode | null): number[] {
  return node
    ? [node.key, ...listPreorder(node.left), ...listPreorder(node.right)]
    : [];
}

function cloneTree(node: TreeNode | null): TreeNode | null {
  return (
    node && {...node, left: cloneTree(node.left), right: cloneTree(node.right)}
  );
}

/** Sets the link of `parent` that a search for `key` follows. */
function setLink(
  tree: Tree,
  parent: TreeNode | null,
  key: number,
  child: TreeNode | null,
): void {
  if (parent) {
    parent[key < parent.key ? 'left' : 'right'] = child;
  } else {
    tree.root = child;
  }
}

function* removeNode(
  tree: Tree,
  parent: TreeNode | null,
  node: TreeNode,
): Generator<TreeEvent> {
  const {key} = node;
  if (node.left && node.right) {
    let successorParent = node;
    let successor = node.right;
    while (successor.left) {
      yield {action: 'descend', key, successor: successor.key};
      successorParent = successor;
      successor = successor.left;
    }
    yield {action: 'replace', key, successor: successor.key};
    setLink(tree, successorParent, successor.key, successor.right);
    node.key = successor.key;
  } else {
    const child = node.left ?? node.right;
    yield {action: 'detach', key, child: child?.key ?? null};
    setLink(tree, parent, key, child);
  }
  yield {action: 'removed', key};
}

function* findSuccessor(tree: Tree, key: number): Generator<TreeEvent> {
  let candidate: number | null = null;
  let node = tree.root;
  while (node) {
    if (node.key > key) {
      candidate = node.key;
    }
    yield {action: 'consider', key: node.key, candidate};
    node = node.key > key ? node.left : node.right;
  }
  yield {action: 'answer', key, candidate};
}

function* applyOperation(
  tree: Tree,
  {type, key}: Operation,
): Generator<TreeEvent> {
  if (type === 'successor') {
    yield* findSuccessor(tree, key);
    return;
  }
  let parent: TreeNode | null = null;
  let node = tree.root;
  while (node && node.key !== key) {
    yield {action: 'compare', key: node.key};
    parent = node;
    node = key < node.key ? node.left : node.right;
  }
  if (type === 'insert' && !node) {
    setLink(tree, parent, key, {key, left: null, right: null});
    yield {action: 'attach', key};
    return;
  }
  yield {action: node ? 'found' : 'missing', key};
  if (type === 'remove' && node) {
    yield* removeNode(tree, parent, node);
  }
}

export function* runOperations(operations: Operation[]): Generator<State> {
  const tree: Tree = {root: null};
  for (const operation of operations) {
    for (const event of applyOperation(tree, operation)) {
      yield {root: cloneTree(tree.root), operation, event};
    }
  }
}
