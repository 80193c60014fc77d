export interface State {
  action: 'start' | 'place' | 'solution' | 'remove' | 'finish';
  /** The queens' columns by row. On `remove`, the last queen is the removed one. */
  queens: number[];
}

export function isAttacked(
  queens: readonly number[],
  row: number,
  column: number,
): boolean {
  return queens.some(
    (queenColumn, queenRow) =>
      queenColumn === column ||
      queenRow + queenColumn === row + column ||
      queenRow - queenColumn === row - column,
  );
}

/** Lists the unattacked columns of the first row without a queen. */
export function listSafeColumns(
  size: number,
  queens: readonly number[],
): number[] {
  return Array.from({length: size}, (_, column) => column).filter(
    column => !isAttacked(queens, queens.length, column),
  );
}

export function* placeQueens(
  size: number,
  queens: number[] = [],
): Generator<State> {
  if (queens.length === size) {
    yield {action: 'solution', queens};
    return;
  }
  for (const column of listSafeColumns(size, queens)) {
    const extended = [...queens, column];
    yield {action: 'place', queens: extended};
    yield* placeQueens(size, extended);
    yield {action: 'remove', queens: extended};
  }
}
