export type Edge = [from: number, to: number];

export interface Exit {
  vertex: number;
  /** The component stack before any vertex is popped. */
  stack: number[];
}

export interface Trace {
  entryTimes: number[];
  low: number[];
  treeEdgeIndexes: Set<number>;
  /** The vertices of each component, in closing order. */
  components: number[][];
  exits: Exit[];
}

export function traceTarjan(vertexCount: number, edges: Edge[]): Trace {
  const entryTimes = new Array<number>(vertexCount).fill(0);
  const low = new Array<number>(vertexCount).fill(0);
  const treeEdgeIndexes = new Set<number>();
  const components: number[][] = [];
  const exits: Exit[] = [];
  const stack: number[] = [];
  let time = 0;

  function visitVertex(u: number): void {
    entryTimes[u] = ++time;
    low[u] = time;
    stack.push(u);
    for (const [index, [from, v]] of edges.entries()) {
      if (from !== u) {
        continue;
      }
      if (entryTimes[v] === 0) {
        treeEdgeIndexes.add(index);
        visitVertex(v);
        low[u] = Math.min(low[u], low[v]);
      } else if (stack.includes(v)) {
        low[u] = Math.min(low[u], entryTimes[v]);
      }
    }
    exits.push({vertex: u, stack: [...stack]});
    if (low[u] === entryTimes[u]) {
      components.push(stack.splice(stack.indexOf(u)));
    }
  }

  for (let u = 0; u < vertexCount; u++) {
    if (entryTimes[u] === 0) {
      visitVertex(u);
    }
  }
  return {entryTimes, low, treeEdgeIndexes, components, exits};
}
