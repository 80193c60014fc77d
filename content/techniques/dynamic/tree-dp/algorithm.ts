export interface TreeSolution {
  /** The best sum in each vertex's subtree when the vertex is selected. */
  withVertex: number[];
  withoutVertex: number[];
  isSelected: boolean[];
}

/** `children` lists each vertex's children in a tree rooted at vertex 0. */
export function findIndependentSet(
  children: readonly number[][],
  weights: readonly number[],
): TreeSolution {
  const withVertex = [...weights];
  const withoutVertex = weights.map(() => 0);
  const isSelected = weights.map(() => false);

  function computeSums(v: number): void {
    for (const u of children[v]) {
      computeSums(u);
      withVertex[v] += withoutVertex[u];
      withoutVertex[v] += Math.max(withVertex[u], withoutVertex[u]);
    }
  }

  function selectVertices(v: number, isParentSelected: boolean): void {
    isSelected[v] = !isParentSelected && withVertex[v] > withoutVertex[v];
    for (const u of children[v]) {
      selectVertices(u, isSelected[v]);
    }
  }

  computeSums(0);
  selectVertices(0, false);
  return {withVertex, withoutVertex, isSelected};
}
