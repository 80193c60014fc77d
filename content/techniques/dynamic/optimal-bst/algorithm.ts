/** Both tables are indexed by the ends of a half-open range of keys. */
export interface TreeTables {
  costs: number[][];
  roots: number[][];
}

export function findOptimalBst(frequencies: readonly number[]): TreeTables {
  const n = frequencies.length;
  const createTable = () =>
    Array.from({length: n + 1}, () => new Array<number>(n + 1).fill(0));
  const costs = createTable();
  const roots = createTable();
  for (let length = 1; length <= n; length++) {
    for (let i = 0; i + length <= n; i++) {
      const j = i + length;
      const weight = frequencies.slice(i, j).reduce((sum, f) => sum + f);
      costs[i][j] = Infinity;
      for (let k = i; k < j; k++) {
        const cost = weight + costs[i][k] + costs[k + 1][j];
        if (cost < costs[i][j]) {
          costs[i][j] = cost;
          roots[i][j] = k;
        }
      }
    }
  }
  return {costs, roots};
}
