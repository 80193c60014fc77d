export type Cell = [row: number, column: number];

export interface State {
  action: 'start' | 'fill' | 'restore' | 'finish';
  /** The cost of the cheapest route to each cell, or null before it is known. */
  totals: (number | null)[][];
  cell: Cell;
  /** The restored suffix of the cheapest route, in travel order. */
  route: Cell[];
}

export const SAMPLE_COSTS = [
  [1, 2, 3, 8],
  [4, 7, 6, 9],
  [2, 1, 8, 7],
  [9, 3, 2, 1],
];

/** Returns Infinity for a cell outside the grid. */
export function getTotal(totals: State['totals'], [row, column]: Cell): number {
  return totals[row]?.[column] ?? Infinity;
}

/** A tie goes to the cell above. */
export function findPredecessor(
  totals: State['totals'],
  [row, column]: Cell,
): Cell {
  const above: Cell = [row - 1, column];
  const left: Cell = [row, column - 1];
  return getTotal(totals, above) <= getTotal(totals, left) ? above : left;
}

export function includesCell(cells: Cell[], [row, column]: Cell): boolean {
  return cells.some(([i, j]) => i === row && j === column);
}

export function* findCheapestRoute(costs: number[][]): Generator<State> {
  const totals: State['totals'] = costs.map(row => row.map(() => null));
  const route: Cell[] = [];
  const createState = (action: State['action'], cell: Cell): State => ({
    action,
    totals: totals.map(row => [...row]),
    cell,
    route: [...route],
  });

  totals[0][0] = costs[0][0];
  yield createState('start', [0, 0]);
  for (let i = 0; i < costs.length; i++) {
    for (let j = 0; j < costs[i].length; j++) {
      if (i > 0 || j > 0) {
        const predecessor = findPredecessor(totals, [i, j]);
        totals[i][j] = costs[i][j] + getTotal(totals, predecessor);
        yield createState('fill', [i, j]);
      }
    }
  }

  let cell: Cell = [costs.length - 1, costs[0].length - 1];
  route.unshift(cell);
  while (cell[0] > 0 || cell[1] > 0) {
    const predecessor = findPredecessor(totals, cell);
    route.unshift(predecessor);
    yield createState('restore', cell);
    cell = predecessor;
  }
  yield createState('finish', route[route.length - 1]);
}
