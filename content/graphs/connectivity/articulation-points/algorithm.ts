export type Edge = [u: number, v: number];

export interface SearchTree {
  entryTimes: number[];
  low: number[];
  children: number[][];
  /** Each from a descendant to its ancestor. */
  backEdges: Edge[];
  isArticulation: boolean[];
}

/** Searches the connected component of `root`. */
export function buildSearchTree(
  vertexCount: number,
  edges: Edge[],
  root: number,
): SearchTree {
  const neighbors = Array.from({length: vertexCount}, (): number[] => []);
  for (const [u, v] of edges) {
    neighbors[u].push(v);
    neighbors[v].push(u);
  }
  const entryTimes = new Array<number>(vertexCount).fill(0);
  const low = new Array<number>(vertexCount).fill(0);
  const children = neighbors.map((): number[] => []);
  const backEdges: Edge[] = [];
  const isArticulation = new Array<boolean>(vertexCount).fill(false);
  let time = 0;

  function visitVertex(u: number, parent: number | null): void {
    entryTimes[u] = ++time;
    low[u] = time;
    for (const v of neighbors[u]) {
      if (entryTimes[v] === 0) {
        children[u].push(v);
        visitVertex(v, u);
        low[u] = Math.min(low[u], low[v]);
        if (low[v] >= entryTimes[u]) {
          isArticulation[u] = true;
        }
      } else if (v !== parent && entryTimes[v] < entryTimes[u]) {
        backEdges.push([u, v]);
        low[u] = Math.min(low[u], entryTimes[v]);
      }
    }
  }

  visitVertex(root, null);
  isArticulation[root] = children[root].length >= 2;
  return {entryTimes, low, children, backEdges, isArticulation};
}
