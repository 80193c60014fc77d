import type {CellAddress} from '@kit';

/** Row and column offsets, clockwise. */
const OFFSETS = [
  [-2, 1],
  [-1, 2],
  [1, 2],
  [2, 1],
  [2, -1],
  [1, -2],
  [-1, -2],
  [-2, -1],
];

export interface Move {
  cell: CellAddress;
  exitCount: number;
}

export interface State {
  action: 'jump' | 'backtrack' | 'prune' | 'finish';
  /** The visited cells. The knight stands on the last one. */
  path: CellAddress[];
  /** On `jump`, the untried moves, the chosen one first. On `prune`, the isolated cell. */
  moves: Move[];
}

export function isExcludedByParity(
  size: number,
  [row, column]: CellAddress,
): boolean {
  return size % 2 === 1 && (row + column) % 2 === 1;
}

/** Returns each cell's position in `path`, from 1. Unvisited cells hold 0. */
export function numberCells(size: number, path: CellAddress[]): number[][] {
  const board = Array.from({length: size}, () => Array<number>(size).fill(0));
  path.forEach(([row, column], index) => {
    board[row][column] = index + 1;
  });
  return board;
}

export function* findKnightsTour(
  size: number,
  start: CellAddress,
  usesWarnsdorff = true,
): Generator<State> {
  const board = numberCells(size, []);
  const center = (size - 1) / 2;

  function listExits([row, column]: CellAddress): CellAddress[] {
    return OFFSETS.map(([rowOffset, columnOffset]): CellAddress => [
      row + rowOffset,
      column + columnOffset,
    ]).filter(([exitRow, exitColumn]) => board[exitRow]?.[exitColumn] === 0);
  }

  function getSquaredDistance({cell: [row, column]}: Move): number {
    return (row - center) ** 2 + (column - center) ** 2;
  }

  function compareMoves(first: Move, second: Move): number {
    return (
      first.exitCount - second.exitCount ||
      getSquaredDistance(second) - getSquaredDistance(first)
    );
  }

  function* extendTour(path: CellAddress[]): Generator<State, boolean> {
    const [row, column] = path[path.length - 1];
    board[row][column] = path.length;
    if (path.length === size * size) {
      yield {action: 'finish', path, moves: []};
      return true;
    }
    const moves = listExits([row, column]).map(cell => ({
      cell,
      exitCount: listExits(cell).length,
    }));
    if (usesWarnsdorff) {
      moves.sort(compareMoves);
    }
    for (const [index, move] of moves.entries()) {
      yield {action: 'jump', path, moves: moves.slice(index)};
      if (yield* extendTour([...path, move.cell])) {
        return true;
      }
      if (move.exitCount === 0) {
        yield {action: 'prune', path, moves: [move]};
        break;
      }
    }
    yield {action: 'backtrack', path, moves: []};
    board[row][column] = 0;
    return false;
  }

  yield* extendTour([start]);
}
