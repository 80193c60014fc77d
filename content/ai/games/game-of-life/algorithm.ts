/** Rows of `#` (alive) and `.` (dead). */
export type Board = string[];

export const GLIDER = ['.#.', '..#', '###'];
export const LIGHTWEIGHT_SPACESHIP = ['#..#.', '....#', '#...#', '.####'];
export const TOAD = ['.###', '###.'];
export const R_PENTOMINO = ['.##', '##.', '.#.'];

export const NEIGHBOR_OFFSETS = [-1, 0, 1]
  .flatMap(rowOffset =>
    [-1, 0, 1].map(columnOffset => [rowOffset, columnOffset]),
  )
  .filter(([rowOffset, columnOffset]) => rowOffset !== 0 || columnOffset !== 0);

/** Centers `pattern` on an empty board, rounding toward the top left. */
export function createBoard(
  pattern: Board,
  rowCount: number,
  columnCount: number,
): Board {
  const top = Math.floor((rowCount - pattern.length) / 2);
  const left = Math.floor((columnCount - pattern[0].length) / 2);
  return Array.from({length: rowCount}, (_, row) =>
    ('.'.repeat(left) + (pattern[row - top] ?? '')).padEnd(columnCount, '.'),
  );
}

/** Cells outside the board are dead. */
export function isAlive(board: Board, row: number, column: number): boolean {
  return board[row]?.[column] === '#';
}

export function mapCells<Value>(
  board: Board,
  getValue: (row: number, column: number) => Value,
): Value[][] {
  return board.map((cells, row) =>
    [...cells].map((_, column) => getValue(row, column)),
  );
}

export function listLiveCells(board: Board): number[][] {
  return mapCells(board, (row, column) => [row, column])
    .flat()
    .filter(([row, column]) => isAlive(board, row, column));
}

export function countNeighbors(
  board: Board,
  row: number,
  column: number,
  isTorus = true,
): number {
  const resolveIndex = (index: number, length: number): number =>
    isTorus ? (index + length) % length : index;
  return NEIGHBOR_OFFSETS.filter(([rowOffset, columnOffset]) =>
    isAlive(
      board,
      resolveIndex(row + rowOffset, board.length),
      resolveIndex(column + columnOffset, board[0].length),
    ),
  ).length;
}

export function computeNextGeneration(board: Board, isTorus = true): Board {
  return mapCells(board, (row, column) => {
    const neighborCount = countNeighbors(board, row, column, isTorus);
    if (neighborCount === 2) {
      return board[row][column];
    }
    return neighborCount === 3 ? '#' : '.';
  }).map(cells => cells.join(''));
}
