export interface TreapNode {
  readonly key: number;
  readonly priority: number;
  readonly left: Treap;
  readonly right: Treap;
}

/** Operations return new trees, so that figures can show earlier states. */
export type Treap = TreapNode | null;

export const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const SEED = 123456789;

/** The programs' generator and seed. */
export function createPriorityGenerator(): () => number {
  let state = SEED;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state;
  };
}

/** Returns the keys less than `key`, and the remaining ones. */
export function splitTree(node: Treap, key: number): [Treap, Treap] {
  if (!node) {
    return [null, null];
  }
  if (node.key < key) {
    const [left, right] = splitTree(node.right, key);
    return [{...node, right: left}, right];
  }
  const [left, right] = splitTree(node.left, key);
  return [left, {...node, left: right}];
}

export function mergeTrees(left: Treap, right: Treap): Treap {
  if (!left || !right) {
    return left ?? right;
  }
  return left.priority > right.priority
    ? {...left, right: mergeTrees(left.right, right)}
    : {...right, left: mergeTrees(left, right.left)};
}

/** `key` must not be in the tree. */
export function insertKey(root: Treap, key: number, priority: number): Treap {
  const [left, right] = splitTree(root, key);
  const node = {key, priority, left: null, right: null};
  return mergeTrees(mergeTrees(left, node), right);
}

export function removeKey(node: Treap, key: number): Treap {
  if (!node) {
    return null;
  }
  if (key === node.key) {
    return mergeTrees(node.left, node.right);
  }
  return key < node.key
    ? {...node, left: removeKey(node.left, key)}
    : {...node, right: removeKey(node.right, key)};
}
