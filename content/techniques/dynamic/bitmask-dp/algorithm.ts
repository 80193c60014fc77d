export interface Assignment {
  /** The minimum cost of each mask of tasks. */
  bestCosts: number[];
  /** Each person's task in the optimal assignment. */
  tasks: number[];
}

export function listSetBits(mask: number): number[] {
  const indexes: number[] = [];
  for (let j = 0; mask >> j > 0; j++) {
    if (mask & (1 << j)) {
      indexes.push(j);
    }
  }
  return indexes;
}

export function assignTasks(costs: readonly number[][]): Assignment {
  const fullMask = (1 << costs.length) - 1;
  const bestCosts = [0];
  const lastTasks = [-1];
  for (let mask = 1; mask <= fullMask; mask++) {
    const members = listSetBits(mask);
    const candidates = members.map(
      j => bestCosts[mask ^ (1 << j)] + costs[members.length - 1][j],
    );
    bestCosts[mask] = Math.min(...candidates);
    lastTasks[mask] = members[candidates.indexOf(bestCosts[mask])];
  }
  const tasks: number[] = [];
  for (let mask = fullMask; mask > 0; mask ^= 1 << lastTasks[mask]) {
    tasks.unshift(lastTasks[mask]);
  }
  return {bestCosts, tasks};
}
