export interface Edge {
  from: number;
  to: number;
  capacity: number;
  cost: number;
}

interface ResidualEdge extends Edge {
  edgeIndex: number;
  isBackward: boolean;
}

export interface Augmentation {
  /** The residual network before the augmentation. */
  residualEdges: ResidualEdge[];
  path: ResidualEdge[];
  unitCost: number;
  amount: number;
  /** These three describe the flow after the augmentation. */
  flows: number[];
  value: number;
  totalCost: number;
}

function listResidualEdges(edges: Edge[], flows: number[]): ResidualEdge[] {
  return edges
    .flatMap((edge, edgeIndex) => [
      {
        ...edge,
        capacity: edge.capacity - flows[edgeIndex],
        edgeIndex,
        isBackward: false,
      },
      {
        from: edge.to,
        to: edge.from,
        capacity: flows[edgeIndex],
        cost: -edge.cost,
        edgeIndex,
        isBackward: true,
      },
    ])
    .filter(({capacity}) => capacity > 0);
}

function getPathCost(path: Edge[] | undefined): number {
  return path?.reduce((sum, {cost}) => sum + cost, 0) ?? Infinity;
}

function findCheapestPath(
  edges: ResidualEdge[],
  source: number,
  sink: number,
): ResidualEdge[] | undefined {
  const paths = new Map<number, ResidualEdge[]>([[source, []]]);
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const edge of edges) {
      const prefix = paths.get(edge.from);
      const bestCost = getPathCost(paths.get(edge.to));
      if (prefix && getPathCost(prefix) + edge.cost < bestCost) {
        paths.set(edge.to, [...prefix, edge]);
        hasChanged = true;
      }
    }
  }
  return paths.get(sink);
}

export function* findMinCostFlow(
  edges: Edge[],
  source: number,
  sink: number,
  limit: number,
): Generator<Augmentation> {
  const flows = edges.map(() => 0);
  let value = 0;
  let totalCost = 0;
  while (value < limit) {
    const residualEdges = listResidualEdges(edges, flows);
    const path = findCheapestPath(residualEdges, source, sink);
    if (!path) {
      return;
    }
    const unitCost = getPathCost(path);
    const amount = Math.min(limit - value, ...path.map(edge => edge.capacity));
    for (const {edgeIndex, isBackward} of path) {
      flows[edgeIndex] += isBackward ? -amount : amount;
    }
    value += amount;
    totalCost += amount * unitCost;
    yield {
      residualEdges,
      path,
      unitCost,
      amount,
      flows: [...flows],
      value,
      totalCost,
    };
  }
}
