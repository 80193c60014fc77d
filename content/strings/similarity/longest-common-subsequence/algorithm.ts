export type Cell = [row: number, column: number];

export interface State {
  action: 'start' | 'match' | 'mismatch' | 'take' | 'up' | 'left' | 'finish';
  /** `table[i][j]` covers prefixes of lengths i and j. Rows grow as filled. */
  table: number[][];
  cell: Cell;
  /** The cells that the traceback has visited, from the last cell backward. */
  path: Cell[];
  /** The cells of `path` that contribute a character, in text order. */
  takenCells: Cell[];
}

export const SAMPLE = {a: 'skorupa', b: 'koparka'};

export function getSubsequence({takenCells}: State, a: string): string {
  return takenCells.map(([i]) => a[i - 1]).join('');
}

export function* findLcs(
  a: string,
  b: string,
  tieDirection: 'up' | 'left' = 'up',
): Generator<State> {
  const table = [
    new Array<number>(b.length + 1).fill(0),
    ...Array.from(a, () => [0]),
  ];
  const path: Cell[] = [];
  const takenCells: Cell[] = [];
  const createState = (action: State['action'], cell: Cell): State => ({
    action,
    table: table.map(row => [...row]),
    cell,
    path: [...path],
    takenCells: [...takenCells],
  });
  const chooseMove = ([i, j]: Cell): 'take' | 'up' | 'left' => {
    if (a[i - 1] === b[j - 1]) {
      return 'take';
    }
    if (table[i - 1][j] === table[i][j - 1]) {
      return tieDirection;
    }
    return table[i - 1][j] > table[i][j - 1] ? 'up' : 'left';
  };

  yield createState('start', [0, 0]);
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      if (a[i - 1] === b[j - 1]) {
        table[i][j] = table[i - 1][j - 1] + 1;
        yield createState('match', [i, j]);
      } else {
        table[i][j] = Math.max(table[i - 1][j], table[i][j - 1]);
        yield createState('mismatch', [i, j]);
      }
    }
  }

  let rowIndex = a.length;
  let columnIndex = b.length;
  path.push([rowIndex, columnIndex]);
  while (rowIndex > 0 && columnIndex > 0) {
    const cell: Cell = [rowIndex, columnIndex];
    const move = chooseMove(cell);
    if (move === 'take') {
      takenCells.unshift(cell);
    }
    if (move !== 'left') {
      rowIndex--;
    }
    if (move !== 'up') {
      columnIndex--;
    }
    path.push([rowIndex, columnIndex]);
    yield createState(move, cell);
  }
  yield createState('finish', [a.length, b.length]);
}
