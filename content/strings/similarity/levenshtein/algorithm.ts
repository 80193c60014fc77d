export type Cell = [row: number, column: number];

export type Operation = 'keep' | 'replace' | 'delete' | 'insert';

/** One column of the alignment. A gap is null. */
export interface Edit {
  operation: Operation;
  source: string | null;
  target: string | null;
}

export interface State {
  action: 'start' | 'fill' | 'trace' | 'finish';
  /** `table[i][j]` covers prefixes of lengths i and j. Rows grow as filled. */
  table: number[][];
  cell: Cell;
  /** The cells that the traceback has visited, from the last cell backward. */
  path: Cell[];
  edits: Edit[];
}

export const SAMPLE = {a: 'krowa', b: 'rower'};

export const OPERATION_SYMBOLS: Record<Operation, string> = {
  keep: '=',
  replace: 'Z',
  delete: 'U',
  insert: 'W',
};

/** Ties prefer the diagonal, then the deletion, as the programs do. */
function findLastEdit(
  a: string,
  b: string,
  table: number[][],
  [i, j]: Cell,
): Edit {
  if (i > 0 && j > 0) {
    const pair = {source: a[i - 1], target: b[j - 1]};
    if (pair.source === pair.target) {
      return {operation: 'keep', ...pair};
    }
    if (table[i][j] === table[i - 1][j - 1] + 1) {
      return {operation: 'replace', ...pair};
    }
  }
  return i > 0 && table[i][j] === table[i - 1][j] + 1
    ? {operation: 'delete', source: a[i - 1], target: null}
    : {operation: 'insert', source: null, target: b[j - 1]};
}

export function* computeLevenshtein(a: string, b: string): Generator<State> {
  const table = [
    Array.from({length: b.length + 1}, (_, j) => j),
    ...Array.from(a, (_, index) => [index + 1]),
  ];
  const path: Cell[] = [];
  const edits: Edit[] = [];
  const createState = (action: State['action'], cell: Cell): State => ({
    action,
    table: table.map(row => [...row]),
    cell,
    path: [...path],
    edits: [...edits],
  });

  yield createState('start', [0, 0]);
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      table[i][j] = Math.min(
        table[i - 1][j - 1] + (a[i - 1] === b[j - 1] ? 0 : 1),
        table[i - 1][j] + 1,
        table[i][j - 1] + 1,
      );
      yield createState('fill', [i, j]);
    }
  }

  let row = a.length;
  let column = b.length;
  path.push([row, column]);
  while (row > 0 || column > 0) {
    const cell: Cell = [row, column];
    const edit = findLastEdit(a, b, table, cell);
    if (edit.operation !== 'insert') {
      row--;
    }
    if (edit.operation !== 'delete') {
      column--;
    }
    edits.unshift(edit);
    path.push([row, column]);
    yield createState('trace', cell);
  }
  yield createState('finish', [a.length, b.length]);
}
