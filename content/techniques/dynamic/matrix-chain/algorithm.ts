/** Both tables are indexed by the first and last matrix of a range. */
export interface ChainTables {
  costs: number[][];
  splits: number[][];
}

export function findMatrixChainOrder(
  dimensions: readonly number[],
): ChainTables {
  const n = dimensions.length - 1;
  const costs = Array.from({length: n}, () => new Array<number>(n).fill(0));
  const splits = Array.from({length: n}, () => new Array<number>(n).fill(0));
  for (let length = 2; length <= n; length++) {
    for (let i = 0; i + length <= n; i++) {
      const j = i + length - 1;
      costs[i][j] = Infinity;
      for (let k = i; k < j; k++) {
        const lastCost = dimensions[i] * dimensions[k + 1] * dimensions[j + 1];
        const cost = costs[i][k] + costs[k + 1][j] + lastCost;
        if (cost < costs[i][j]) {
          costs[i][j] = cost;
          splits[i][j] = k;
        }
      }
    }
  }
  return {costs, splits};
}
