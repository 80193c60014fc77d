export type Edge = [u: number, v: number];

export const TREE_A: Edge[] = [
  [0, 1],
  [1, 2],
  [2, 3],
  [3, 4],
  [1, 5],
  [2, 6],
];
export const TREE_B: Edge[] = [
  [0, 2],
  [0, 4],
  [0, 5],
  [1, 5],
  [3, 6],
  [5, 6],
];
export const TREE_C: Edge[] = [
  [0, 1],
  [1, 2],
  [2, 3],
  [3, 4],
  [1, 5],
  [3, 6],
];

export function createAdjacencyLists(edges: Edge[]): number[][] {
  const tree = Array.from({length: edges.length + 1}, (): number[] => []);
  for (const [u, v] of edges) {
    tree[u].push(v);
    tree[v].push(u);
  }
  return tree;
}
