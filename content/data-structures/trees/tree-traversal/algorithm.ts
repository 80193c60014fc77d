export interface TreeNode {
  /** The index in level order. Labels may repeat. */
  id: number;
  label: string;
  left: TreeNode | null;
  right: TreeNode | null;
}

export type DepthFirstOrder = 'preorder' | 'inorder' | 'postorder';

export interface Visit {
  node: TreeNode;
  /** The order that prints the node on this visit. */
  phase: DepthFirstOrder;
  /** The call stack, from the root to `node`. */
  path: TreeNode[];
}

export interface QueueStep {
  node: TreeNode;
  action: 'enqueue' | 'dequeue';
  queue: TreeNode[];
}

export const SAMPLE_TREE = 'ABCDE.F..G';

export const MISSING_CHILD = '.';

/**
 * `text` lists the root, then both children of each node in level order.
 * Returns null if there is no root, or if a label has no parent.
 */
export function parseTree(text: string): TreeNode | null {
  const nodes: TreeNode[] = [];
  for (const [index, label] of [...text].entries()) {
    if (label === MISSING_CHILD) {
      continue;
    }
    const node = {id: nodes.length, label, left: null, right: null};
    if (index > 0) {
      const parent = nodes[Math.floor((index - 1) / 2)];
      if (!parent) {
        return null;
      }
      parent[index % 2 === 1 ? 'left' : 'right'] = node;
    }
    nodes.push(node);
  }
  return nodes[0] ?? null;
}

export function getHeight(node: TreeNode | null): number {
  return node ? 1 + Math.max(getHeight(node.left), getHeight(node.right)) : -1;
}

export function listChildren({left, right}: TreeNode): TreeNode[] {
  return [left, right].flatMap(child => child ?? []);
}

export function* traverseDepthFirst(
  node: TreeNode | null,
  ancestors: TreeNode[] = [],
): Generator<Visit> {
  if (node) {
    const path = [...ancestors, node];
    yield {node, phase: 'preorder', path};
    yield* traverseDepthFirst(node.left, path);
    yield {node, phase: 'inorder', path};
    yield* traverseDepthFirst(node.right, path);
    yield {node, phase: 'postorder', path};
  }
}

export function* traverseLevelOrder(root: TreeNode): Generator<QueueStep> {
  const queue = [root];
  yield {node: root, action: 'enqueue', queue: [...queue]};
  while (queue.length > 0) {
    const node = queue.shift()!;
    yield {node, action: 'dequeue', queue: [...queue]};
    for (const child of listChildren(node)) {
      queue.push(child);
      yield {node: child, action: 'enqueue', queue: [...queue]};
    }
  }
}
