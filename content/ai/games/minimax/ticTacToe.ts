/** A board lists its nine cells row by row. X moves first. */
export const SAMPLE_BOARD = 'OOXXO..X.';

const LINES = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [0, 3, 6],
  [1, 4, 7],
  [2, 5, 8],
  [0, 4, 8],
  [2, 4, 6],
];

export function findWinningLine(board: string): number[] | undefined {
  return LINES.find(
    ([a, b, c]) =>
      board[a] !== '.' && board[a] === board[b] && board[a] === board[c],
  );
}

function getPlayer(board: string): string {
  const markCount = [...board].filter(mark => mark !== '.').length;
  return markCount % 2 === 0 ? 'X' : 'O';
}

export function listMoves(board: string): number[] {
  return findWinningLine(board)
    ? []
    : [...board].flatMap((mark, cell) => (mark === '.' ? [cell] : []));
}

export function playMove(board: string, cell: number): string {
  return board.slice(0, cell) + getPlayer(board) + board.slice(cell + 1);
}

/** Searches the whole game tree, without pruning. */
export function computeValue(board: string): number {
  const line = findWinningLine(board);
  if (line) {
    return board[line[0]] === 'X' ? 1 : -1;
  }
  const values = listMoves(board).map(cell =>
    computeValue(playMove(board, cell)),
  );
  if (values.length === 0) {
    return 0;
  }
  return getPlayer(board) === 'X' ? Math.max(...values) : Math.min(...values);
}
