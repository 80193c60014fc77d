export type Edge = [u: number, v: number];

export interface LeafRemoval {
  leaf: number;
  neighbor: number;
  /** The degrees before the removal; 0 for vertices removed earlier. */
  degrees: number[];
}

export const SAMPLE_EDGES: Edge[] = [
  [0, 2],
  [0, 4],
  [1, 4],
  [3, 5],
  [4, 5],
  [5, 6],
];

/**
 * The definition, in quadratic time. The code consists of the `neighbor` of
 * every removal except the last.
 */
export function* removeLeaves(edges: Edge[]): Generator<LeafRemoval> {
  const tree = Array.from({length: edges.length + 1}, () => new Set<number>());
  for (const [u, v] of edges) {
    tree[u].add(v);
    tree[v].add(u);
  }
  for (let edgeCount = edges.length; edgeCount > 0; edgeCount--) {
    const degrees = tree.map(neighbors => neighbors.size);
    const leaf = degrees.indexOf(1);
    const [neighbor] = tree[leaf];
    yield {leaf, neighbor, degrees};
    tree[leaf].delete(neighbor);
    tree[neighbor].delete(leaf);
  }
}
