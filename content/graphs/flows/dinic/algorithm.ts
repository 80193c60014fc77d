interface ResidualEdge {
  from: number;
  to: number;
  residual: number;
  reverseIndex: number;
}

export interface Phase {
  /** Each vertex's distance from the source, or Infinity. */
  levels: number[];
  /** The level graph, with the residual capacities from the phase's start. */
  edges: (ResidualEdge & {flow: number})[];
}

function findLevels(
  vertexCount: number,
  edges: ResidualEdge[],
  source: number,
): number[] {
  const levels = new Array<number>(vertexCount).fill(Infinity);
  levels[source] = 0;
  const queue = [source];
  for (const vertex of queue) {
    for (const {from, to, residual} of edges) {
      if (from === vertex && residual > 0 && levels[to] === Infinity) {
        levels[to] = levels[from] + 1;
        queue.push(to);
      }
    }
  }
  return levels;
}

/** Sets `flow` on the phase's edges. */
function findBlockingFlow(phase: Phase, source: number, sink: number): void {
  const remainingEdges = phase.levels.map((_, vertex) =>
    phase.edges.filter(({from}) => from === vertex),
  );
  function pushFlow(vertex: number, limit: number): number {
    if (vertex === sink || limit === 0) {
      return limit;
    }
    while (remainingEdges[vertex].length > 0) {
      const [edge] = remainingEdges[vertex];
      const available = edge.residual - edge.flow;
      const amount = pushFlow(edge.to, Math.min(limit, available));
      if (amount > 0) {
        edge.flow += amount;
        return amount;
      }
      remainingEdges[vertex].shift();
    }
    return 0;
  }

  while (remainingEdges[source].length > 0) {
    pushFlow(source, Infinity);
  }
}

/** An item of `network` is `[from, to, capacity]`. */
export function* dinic(
  vertexCount: number,
  network: number[][],
  source: number,
  sink: number,
): Generator<Phase> {
  const residualEdges = network.flatMap(([from, to, capacity], index) => [
    {from, to, residual: capacity, reverseIndex: 2 * index + 1},
    {from: to, to: from, residual: 0, reverseIndex: 2 * index},
  ]);
  while (true) {
    const levels = findLevels(vertexCount, residualEdges, source);
    if (levels[sink] === Infinity) {
      return;
    }
    const edges = residualEdges
      .filter(edge => edge.residual > 0)
      .filter(({from, to}) => levels[to] - levels[from] === 1)
      .map(edge => ({...edge, flow: 0}));
    const phase = {levels, edges};
    findBlockingFlow(phase, source, sink);
    for (const {reverseIndex, flow} of edges) {
      const reverseEdge = residualEdges[reverseIndex];
      reverseEdge.residual += flow;
      residualEdges[reverseEdge.reverseIndex].residual -= flow;
    }
    yield phase;
  }
}
