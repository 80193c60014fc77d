export interface HeapNode {
  key: number;
  isMarked: boolean;
  parent: HeapNode | null;
  children: HeapNode[];
}

/** The circular list of roots, listed from the minimum. */
export type Heap = HeapNode[];

function addRoot(heap: Heap, node: HeapNode): void {
  node.parent = null;
  node.isMarked = false;
  if (heap.length > 0 && node.key < heap[0].key) {
    heap.unshift(node);
  } else {
    heap.push(node);
  }
}

function linkTrees(a: HeapNode, b: HeapNode): HeapNode {
  const [root, child] = b.key < a.key ? [b, a] : [a, b];
  child.parent = root;
  child.isMarked = false;
  root.children.push(child);
  return root;
}

function cutNode(heap: Heap, node: HeapNode): void {
  const parent = node.parent!;
  parent.children = parent.children.filter(child => child !== node);
  addRoot(heap, node);
  if (parent.isMarked) {
    cutNode(heap, parent);
  } else {
    parent.isMarked = parent.parent !== null;
  }
}

export function insertKey(heap: Heap, key: number): HeapNode {
  const node = {key, isMarked: false, parent: null, children: []};
  addRoot(heap, node);
  return node;
}

export function removeMinimum(heap: Heap): void {
  const [minimum, ...roots] = heap.splice(0);
  const treesByDegree = new Map<number, HeapNode>();
  for (let tree of [...roots, ...minimum.children]) {
    let degree = tree.children.length;
    while (treesByDegree.has(degree)) {
      tree = linkTrees(tree, treesByDegree.get(degree)!);
      treesByDegree.delete(degree);
      degree++;
    }
    treesByDegree.set(degree, tree);
  }
  treesByDegree.forEach(tree => addRoot(heap, tree));
}

export function decreaseKey(heap: Heap, node: HeapNode, key: number): void {
  node.key = key;
  if (node.parent && key < node.parent.key) {
    cutNode(heap, node);
  }
  if (key < heap[0].key) {
    heap.push(...heap.splice(0, heap.indexOf(node)));
  }
}
