export interface Operation {
  type: 'insert' | 'remove' | 'find';
  key: number;
}

export interface BTreeNode {
  keys: number[];
  /** Empty in a leaf. */
  children: BTreeNode[];
}

interface BTree {
  root: BTreeNode;
  minDegree: number;
}

/** `node` is the node that the event concerns, and `key` the key. */
export type TreeEvent = {node: BTreeNode; key: number} & (
  | {action: 'visit' | 'found' | 'missing' | 'full' | 'split' | 'insert'}
  | {action: 'minimal' | 'merge' | 'remove'}
  | {action: 'borrow'; side: 'left' | 'right'; separator: number}
  | {action: 'replace'; side: 'left' | 'right'; replacedKey: number}
);

export interface State {
  root: BTreeNode;
  operation: Operation;
  event: TreeEvent;
}

export const SAMPLE_OPERATIONS: Operation[] = [
  ...[10, 20, 30, 40, 50, 60, 35].map((key): Operation => ({
    type: 'insert',
    key,
  })),
  {type: 'remove', key: 40},
  {type: 'remove', key: 30},
  {type: 'remove', key: 10},
  {type: 'find', key: 40},
  {type: 'find', key: 35},
];

export function formatNode({keys}: BTreeNode): string {
  return `[${keys.join(' ')}]`;
}

export function listLevels(root: BTreeNode): BTreeNode[][] {
  const levels: BTreeNode[][] = [];
  let level = [root];
  while (level.length > 0) {
    levels.push(level);
    level = level.flatMap(node => node.children);
  }
  return levels;
}

function cloneTree({keys, children}: BTreeNode): BTreeNode {
  return {keys: [...keys], children: children.map(cloneTree)};
}

function isLeaf(node: BTreeNode): boolean {
  return node.children.length === 0;
}

function findIndex(node: BTreeNode, key: number): number {
  return node.keys.filter(other => other < key).length;
}

function findMinimum(node: BTreeNode): number {
  return isLeaf(node) ? node.keys[0] : findMinimum(node.children[0]);
}

function findMaximum(node: BTreeNode): number {
  return isLeaf(node)
    ? node.keys[node.keys.length - 1]
    : findMaximum(node.children[node.keys.length]);
}

function* findKey(node: BTreeNode, key: number): Generator<TreeEvent> {
  if (node.keys.includes(key)) {
    yield {action: 'found', node, key};
  } else if (isLeaf(node)) {
    yield {action: 'missing', node, key};
  } else {
    yield {action: 'visit', node, key};
    yield* findKey(node.children[findIndex(node, key)], key);
  }
}

function splitChild(tree: BTree, parent: BTreeNode, index: number): TreeEvent {
  const child = parent.children[index];
  const [median, ...keys] = child.keys.splice(tree.minDegree - 1);
  const children = child.children.splice(tree.minDegree);
  parent.keys.splice(index, 0, median);
  parent.children.splice(index + 1, 0, {keys, children});
  return {action: 'split', node: parent, key: median};
}

function* insertKey(tree: BTree, key: number): Generator<TreeEvent> {
  const maxKeyCount = 2 * tree.minDegree - 1;
  if (tree.root.keys.length === maxKeyCount) {
    yield {action: 'full', node: tree.root, key};
    tree.root = {keys: [], children: [tree.root]};
    yield splitChild(tree, tree.root, 0);
  }
  let node = tree.root;
  while (!isLeaf(node)) {
    yield {action: 'visit', node, key};
    const index = findIndex(node, key);
    if (node.children[index].keys.length === maxKeyCount) {
      yield {action: 'full', node: node.children[index], key};
      yield splitChild(tree, node, index);
    }
    node = node.children[findIndex(node, key)];
  }
  node.keys.splice(findIndex(node, key), 0, key);
  yield {action: 'insert', node, key};
}

function mergeChildren(
  tree: BTree,
  parent: BTreeNode,
  index: number,
): TreeEvent {
  const left = parent.children[index];
  const [right] = parent.children.splice(index + 1, 1);
  const [key] = parent.keys.splice(index, 1);
  left.keys.push(key, ...right.keys);
  left.children.push(...right.children);
  if (tree.root.keys.length === 0) {
    tree.root = left;
  }
  return {action: 'merge', node: left, key};
}

/** The event's node is the child in which the removal continues. */
function fillChild(tree: BTree, parent: BTreeNode, index: number): TreeEvent {
  const node = parent.children[index];
  const left: BTreeNode | undefined = parent.children[index - 1];
  const right: BTreeNode | undefined = parent.children[index + 1];
  if (left && left.keys.length >= tree.minDegree) {
    const separator = left.keys.pop()!;
    const [key] = parent.keys.splice(index - 1, 1, separator);
    node.keys.unshift(key);
    node.children.unshift(...left.children.splice(-1));
    return {action: 'borrow', node, key, side: 'left', separator};
  }
  if (right && right.keys.length >= tree.minDegree) {
    const separator = right.keys.shift()!;
    const [key] = parent.keys.splice(index, 1, separator);
    node.keys.push(key);
    node.children.push(...right.children.splice(0, 1));
    return {action: 'borrow', node, key, side: 'right', separator};
  }
  return mergeChildren(tree, parent, right ? index : index - 1);
}

function* removeKey(
  tree: BTree,
  node: BTreeNode,
  key: number,
): Generator<TreeEvent> {
  const index = findIndex(node, key);
  const hasKey = node.keys[index] === key;
  if (isLeaf(node)) {
    node.keys = node.keys.filter(other => other !== key);
    yield {action: hasKey ? 'remove' : 'missing', node, key};
    return;
  }
  const [child, nextChild] = node.children.slice(index);
  if (!hasKey) {
    yield {action: 'visit', node, key};
    if (child.keys.length >= tree.minDegree) {
      yield* removeKey(tree, child, key);
      return;
    }
    yield {action: 'minimal', node: child, key};
    const fill = fillChild(tree, node, index);
    yield fill;
    yield* removeKey(tree, fill.node, key);
    return;
  }
  yield {action: 'found', node, key};
  const donor = [child, nextChild].find(
    ({keys}) => keys.length >= tree.minDegree,
  );
  if (donor) {
    const side = donor === child ? 'left' : 'right';
    const neighbor = side === 'left' ? findMaximum(donor) : findMinimum(donor);
    node.keys[index] = neighbor;
    yield {action: 'replace', node, key: neighbor, side, replacedKey: key};
    yield* removeKey(tree, donor, neighbor);
  } else {
    yield mergeChildren(tree, node, index);
    yield* removeKey(tree, child, key);
  }
}

function applyOperation(
  tree: BTree,
  {type, key}: Operation,
): Iterable<TreeEvent> {
  if (type === 'remove') {
    return removeKey(tree, tree.root, key);
  }
  const search = [...findKey(tree.root, key)];
  const isMissing = search.some(({action}) => action === 'missing');
  return type === 'insert' && isMissing ? insertKey(tree, key) : search;
}

export function* runOperations(
  operations: Operation[],
  minDegree: number,
): Generator<State> {
  const tree: BTree = {root: {keys: [], children: []}, minDegree};
  for (const operation of operations) {
    for (const event of applyOperation(tree, operation)) {
      // The yielded event points into the copy, not into the mutable tree.
      const root = cloneTree(tree.root);
      const nodeIndex = listLevels(tree.root).flat().indexOf(event.node);
      const node = listLevels(root).flat()[nodeIndex];
      yield {root, operation, event: {...event, node}};
    }
  }
}
