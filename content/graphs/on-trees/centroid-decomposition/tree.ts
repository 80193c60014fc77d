export type Edge = [u: number, v: number];

export const SAMPLE_EDGES: Edge[] = [
  [0, 1],
  [1, 2],
  [1, 3],
  [3, 4],
  [4, 5],
  [5, 6],
  [4, 7],
  [7, 8],
  [8, 9],
  [8, 10],
  [10, 11],
];

export function createAdjacencyLists(edges: Edge[]): number[][] {
  const tree = Array.from({length: edges.length + 1}, (): number[] => []);
  for (const [u, v] of edges) {
    tree[u].push(v);
    tree[v].push(u);
  }
  return tree;
}

/** Returns each vertex's distance to the nearest of `sources`. */
export function findDistances(tree: number[][], sources: number[]): number[] {
  const distances = new Array<number>(tree.length).fill(Infinity);
  for (const source of sources) {
    distances[source] = 0;
  }
  const queue = [...sources];
  for (const u of queue) {
    for (const v of tree[u]) {
      if (distances[v] === Infinity) {
        distances[v] = distances[u] + 1;
        queue.push(v);
      }
    }
  }
  return distances;
}

/** Returns the connected components of `component` without `separator`. */
export function splitComponent(
  tree: number[][],
  component: number[],
  separator: number,
): number[][] {
  const unvisited = new Set(component);
  unvisited.delete(separator);
  return tree[separator]
    .filter(neighbor => unvisited.has(neighbor))
    .map(neighbor => {
      const part = [neighbor];
      for (const u of part) {
        unvisited.delete(u);
        part.push(...tree[u].filter(v => unvisited.has(v)));
      }
      return part;
    });
}

export function isCentroid(
  tree: number[][],
  component: number[],
  vertex: number,
): boolean {
  return splitComponent(tree, component, vertex).every(
    part => part.length <= component.length / 2,
  );
}
