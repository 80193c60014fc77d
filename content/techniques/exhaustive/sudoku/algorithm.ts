export const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export const WORKED_EXAMPLE = [
  '530900007',
  '004006950',
  '800000000',
  '271050400',
  '000000000',
  '006080279',
  '000000006',
  '025300700',
  '600005048',
];

export interface Cell {
  row: number;
  column: number;
}

export interface Choice extends Cell {
  candidates: number[];
}

/** `board` is the solver's own array: copy it before resuming the generator. */
export type State =
  | {action: 'start' | 'solved' | 'unsolvable'; board: number[][]}
  | {
      action: 'place' | 'conflict' | 'remove';
      board: number[][];
      choice: Choice;
    };

export function parseBoard(rows: readonly string[]): number[][] {
  return rows.map(row => Array.from(row, Number));
}

function getBlock({row, column}: Cell): number {
  return 3 * Math.floor(row / 3) + Math.floor(column / 3);
}

/** A unit is a row, a column or a block. */
export function hasCommonUnit(first: Cell, second: Cell): boolean {
  return (
    first.row === second.row ||
    first.column === second.column ||
    getBlock(first) === getBlock(second)
  );
}

export const CELLS: Cell[] = Array.from({length: 81}, (_, index) => ({
  row: Math.floor(index / 9),
  column: index % 9,
}));

const PEERS = CELLS.map(cell =>
  CELLS.filter(other => other !== cell && hasCommonUnit(cell, other)),
);

/** Ignores the digit in the cell itself. */
export function listCandidates(board: number[][], cell: Cell): number[] {
  let usedMask = 0;
  for (const {row, column} of PEERS[9 * cell.row + cell.column]) {
    usedMask |= 1 << board[row][column];
  }
  return DIGITS.filter(digit => (usedMask & (1 << digit)) === 0);
}

export function findDuplicate(board: number[][]): Cell | undefined {
  return CELLS.find(cell => {
    const digit = board[cell.row][cell.column];
    return digit !== 0 && !listCandidates(board, cell).includes(digit);
  });
}

function chooseCell(board: number[][]): Choice | undefined {
  let best: Choice | undefined;
  for (const cell of CELLS) {
    if (board[cell.row][cell.column] === 0) {
      const candidates = listCandidates(board, cell);
      if (!best || candidates.length < best.candidates.length) {
        best = {...cell, candidates};
      }
    }
  }
  return best;
}

function* fillBoard(board: number[][]): Generator<State, boolean> {
  const choice = chooseCell(board);
  if (!choice) {
    return true;
  }
  if (choice.candidates.length === 0) {
    yield {action: 'conflict', board, choice};
  }
  for (const digit of choice.candidates) {
    board[choice.row][choice.column] = digit;
    yield {action: 'place', board, choice};
    if (yield* fillBoard(board)) {
      return true;
    }
    yield {action: 'remove', board, choice};
    board[choice.row][choice.column] = 0;
  }
  return false;
}

/** Fills `board` in place. Its givens must have no duplicates. */
export function* solveSudoku(board: number[][]): Generator<State> {
  yield {action: 'start', board};
  const isSolved = yield* fillBoard(board);
  yield {action: isSolved ? 'solved' : 'unsolvable', board};
}
