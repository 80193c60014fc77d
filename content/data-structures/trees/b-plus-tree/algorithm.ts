export interface BPlusNode {
  readonly keys: number[];
  /** Empty in a leaf. The figures derive the leaf links from the leaf order. */
  readonly children: BPlusNode[];
}

const ORDER = 2;

export const EMPTY_TREE: BPlusNode = {keys: [], children: []};

export function isLeaf(node: BPlusNode): boolean {
  return node.children.length === 0;
}

export function findChildIndex(node: BPlusNode, key: number): number {
  return node.keys.filter(separator => separator <= key).length;
}

/** Returns `parent` itself unless its child at `index` is over capacity. */
function splitOverfullChild(parent: BPlusNode, index: number): BPlusNode {
  const child = parent.children[index];
  if (child.keys.length <= 2 * ORDER) {
    return parent;
  }
  const middle = Math.floor(child.keys.length / 2);
  const left = {
    keys: child.keys.slice(0, middle),
    children: child.children.slice(0, middle + 1),
  };
  const right = {
    keys: child.keys.slice(isLeaf(child) ? middle : middle + 1),
    children: child.children.slice(middle + 1),
  };
  return {
    keys: parent.keys.toSpliced(index, 0, child.keys[middle]),
    children: parent.children.toSpliced(index, 1, left, right),
  };
}

function mergeChildren(parent: BPlusNode, index: number): BPlusNode {
  const [left, right] = parent.children.slice(index);
  const separators = isLeaf(left) ? [] : [parent.keys[index]];
  return {
    keys: parent.keys.toSpliced(index, 1),
    children: parent.children.toSpliced(index, 2, {
      keys: [...left.keys, ...separators, ...right.keys],
      children: [...left.children, ...right.children],
    }),
  };
}

function insertIntoSubtree(node: BPlusNode, key: number): BPlusNode {
  const index = findChildIndex(node, key);
  if (isLeaf(node)) {
    return {...node, keys: node.keys.toSpliced(index, 0, key)};
  }
  const child = insertIntoSubtree(node.children[index], key);
  const children = node.children.with(index, child);
  return splitOverfullChild({...node, children}, index);
}

function removeFromSubtree(node: BPlusNode, key: number): BPlusNode {
  if (isLeaf(node)) {
    return {...node, keys: node.keys.filter(other => other !== key)};
  }
  const index = findChildIndex(node, key);
  const child = removeFromSubtree(node.children[index], key);
  const updated = {...node, children: node.children.with(index, child)};
  if (child.keys.length >= ORDER) {
    return updated;
  }
  const leftIndex = Math.max(index - 1, 0);
  return splitOverfullChild(mergeChildren(updated, leftIndex), leftIndex);
}

/** Returns a new tree. `key` must not be in `root`. */
export function insertKey(root: BPlusNode, key: number): BPlusNode {
  const updated = insertIntoSubtree(root, key);
  return updated.keys.length > 2 * ORDER
    ? splitOverfullChild({keys: [], children: [updated]}, 0)
    : updated;
}

/** Returns a new tree. */
export function removeKey(root: BPlusNode, key: number): BPlusNode {
  const updated = removeFromSubtree(root, key);
  return updated.children.length === 1 ? updated.children[0] : updated;
}
