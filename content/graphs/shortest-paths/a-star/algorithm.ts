import {findGridCell} from '@player';

export type Cell = [row: number, column: number];

interface Entry {
  f: number;
  h: number;
  cell: Cell;
}

export interface CellRecord {
  g: number;
  h: number;
  previous?: Cell;
  isClosed: boolean;
}

export interface State {
  action: 'start' | 'close' | 'skip' | 'relax' | 'found' | 'unreachable';
  /** By row and column; null until the search reaches the cell. */
  records: (CellRecord | null)[][];
  /** The entry that was removed last, or at the start the source's. */
  entry: Entry;
  /** The entries that a `relax` step added to the queue. */
  added: Entry[];
}

export const WALL_BOARD = [
  '.......',
  '...##..',
  '.S..#M.',
  '....#..',
  '.......',
];

export const SWAMP_BOARD = [
  '.........',
  '....#....',
  '...~#~...',
  '.S.~~~.M.',
  '...~~~...',
  '.........',
  '.........',
];

const SWAMP_COST = 3;

function listNeighbors(board: string[], [row, column]: Cell): Cell[] {
  const cells: Cell[] = [
    [row - 1, column],
    [row, column - 1],
    [row, column + 1],
    [row + 1, column],
  ];
  return cells.filter(([y, x]) => (board[y]?.[x] ?? '#') !== '#');
}

function compareEntries(a: Entry, b: Entry): number {
  return (
    a.f - b.f || a.h - b.h || a.cell[0] - b.cell[0] || a.cell[1] - b.cell[1]
  );
}

/** The best known path from the source to the cell of `entry`. */
export function restorePath({records, entry}: State): Cell[] {
  const path: Cell[] = [];
  let cell: Cell | undefined = entry.cell;
  while (cell) {
    path.unshift(cell);
    cell = records[cell[0]][cell[1]]?.previous;
  }
  return path;
}

export function countClosedCells({records}: State): number {
  return records.flat().filter(record => record?.isClosed).length;
}

/** The heuristic is the Manhattan distance times `heuristicScale`. */
export function* aStar(
  board: string[],
  heuristicScale: number,
): Generator<State> {
  const source = findGridCell(board, 'S');
  const target = findGridCell(board, 'M');
  const records = board.map(row =>
    new Array<CellRecord | null>(row.length).fill(null),
  );
  let queue: Entry[] = [];
  function openCell(cell: Cell, g: number, previous?: Cell): Entry {
    const [row, column] = cell;
    const h =
      heuristicScale *
      (Math.abs(row - target.row) + Math.abs(column - target.column));
    const newEntry = {f: g + h, h, cell};
    records[row][column] = {g, h, previous, isClosed: false};
    queue.push(newEntry);
    return newEntry;
  }

  let entry = openCell([source.row, source.column], 0);
  function createState(action: State['action'], added: Entry[] = []): State {
    return {action, records: records.map(row => [...row]), entry, added};
  }

  yield createState('start');
  while (queue.length > 0) {
    [entry, ...queue] = queue.sort(compareEntries);
    const [row, column] = entry.cell;
    const record = records[row][column];
    if (record?.g !== entry.f - entry.h) {
      yield createState('skip');
      continue;
    }
    records[row][column] = {...record, isClosed: true};
    if (board[row][column] === 'M') {
      yield createState('found');
      return;
    }
    yield createState('close');
    const added: Entry[] = [];
    for (const [y, x] of listNeighbors(board, entry.cell)) {
      const candidate = record.g + (board[y][x] === '~' ? SWAMP_COST : 1);
      if (candidate < (records[y][x]?.g ?? Infinity)) {
        added.push(openCell([y, x], candidate, entry.cell));
      }
    }
    yield createState('relax', added);
  }
  yield createState('unreachable');
}
