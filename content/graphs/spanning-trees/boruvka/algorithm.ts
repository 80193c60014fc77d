export type Edge = [from: number, to: number, weight: number];

export interface Phase {
  /** The components and the tree's edges at the start of the phase. */
  components: number[][];
  tree: Edge[];
  /** The lightest outgoing edge of each component. */
  selectedEdges: Edge[];
}

export const SAMPLE_VERTEX_COUNT = 9;

export const SAMPLE_EDGES: Edge[] = [
  [0, 1, 8],
  [0, 3, 3],
  [1, 2, 7],
  [1, 4, 11],
  [2, 5, 10],
  [3, 4, 9],
  [3, 6, 12],
  [4, 5, 4],
  [4, 7, 5],
  [5, 8, 1],
  [6, 7, 2],
  [7, 8, 6],
];

function findLightestEdge(component: number[], edges: Edge[]): Edge {
  return edges
    .filter(([u, v]) => component.includes(u) !== component.includes(v))
    .reduce((lightest, edge) => (edge[2] < lightest[2] ? edge : lightest));
}

function mergeComponents(components: number[][], [u, v]: Edge): number[][] {
  const incident = components.filter(
    component => component.includes(u) || component.includes(v),
  );
  return [
    ...components.filter(component => !incident.includes(component)),
    incident.flat(),
  ];
}

/** The graph must be connected. */
export function* boruvka(vertexCount: number, edges: Edge[]): Generator<Phase> {
  let components = Array.from({length: vertexCount}, (_, vertex) => [vertex]);
  const tree = new Set<Edge>();
  while (components.length > 1) {
    const selectedEdges = components.map(component =>
      findLightestEdge(component, edges),
    );
    yield {components, tree: [...tree], selectedEdges};
    for (const edge of selectedEdges) {
      components = mergeComponents(components, edge);
      tree.add(edge);
    }
  }
}
