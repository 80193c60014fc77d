export interface Item {
  weight: number;
  value: number;
}

export type Cell = [row: number, column: number];

export interface State {
  action: 'start' | 'copy' | 'compare' | 'take' | 'skip' | 'finish';
  /** `table[i][c]` covers the first i items. Rows grow as they are computed. */
  table: number[][];
  cell: Cell;
  /** The cells that the traceback has visited, from the last row upward. */
  path: Cell[];
  chosenIndexes: number[];
}

export const SAMPLE_CAPACITY = 8;
export const SAMPLE_ITEMS: Item[] = [
  {weight: 2, value: 6},
  {weight: 3, value: 8},
  {weight: 7, value: 15},
  {weight: 5, value: 11},
];

export function* solveKnapsack(
  items: readonly Item[],
  capacity: number,
): Generator<State> {
  const table = [new Array<number>(capacity + 1).fill(0)];
  const path: Cell[] = [];
  const chosenIndexes: number[] = [];
  const createState = (action: State['action'], cell: Cell): State => ({
    action,
    table: table.map(row => [...row]),
    cell,
    path: [...path],
    chosenIndexes: [...chosenIndexes],
  });

  yield createState('start', [0, 0]);
  for (const [i, {weight, value}] of items.entries()) {
    table.push([]);
    for (let c = 0; c <= capacity; c++) {
      if (weight <= c) {
        table[i + 1][c] = Math.max(table[i][c], table[i][c - weight] + value);
        yield createState('compare', [i + 1, c]);
      } else {
        table[i + 1][c] = table[i][c];
        yield createState('copy', [i + 1, c]);
      }
    }
  }

  let remaining = capacity;
  path.push([items.length, remaining]);
  for (let i = items.length - 1; i >= 0; i--) {
    const cell: Cell = [i + 1, remaining];
    const isTaken = table[i + 1][remaining] !== table[i][remaining];
    if (isTaken) {
      chosenIndexes.unshift(i);
      remaining -= items[i].weight;
    }
    path.push([i, remaining]);
    yield createState(isTaken ? 'take' : 'skip', cell);
  }
  yield createState('finish', [items.length, capacity]);
}
