export interface State {
  rowPotentials: number[];
  columnPotentials: number[];
  reducedCosts: number[][];
  /** The column of each row, before the current row's augmentation. */
  assignment: number[];
  visitedRows: number[];
  visitedColumns: number[];
  /** The cell whose reduced cost has just become zero. */
  cell: {row: number; column: number};
  delta: number;
}

/** The article's pseudocode, with a state after each change of potentials. */
export function traceHungarian(costs: number[][]): {
  states: State[];
  assignment: number[];
} {
  const columns = [...costs.keys()];
  const rowPotentials = costs.map(() => 0);
  const columnPotentials = costs.map(() => 0);
  const assignment: number[] = [];
  const previousRows: number[] = [];
  const states: State[] = [];

  function getReducedCost(row: number, column: number): number {
    return costs[row][column] - rowPotentials[row] - columnPotentials[column];
  }

  function findFreeColumn(
    visitedRows: number[],
    visitedColumns: number[],
  ): number {
    const [cell] = columns
      .filter(column => !visitedColumns.includes(column))
      .flatMap(column => visitedRows.map(row => ({row, column})))
      .sort(
        (a, b) =>
          getReducedCost(a.row, a.column) - getReducedCost(b.row, b.column),
      );
    const delta = getReducedCost(cell.row, cell.column);
    for (const row of visitedRows) {
      rowPotentials[row] += delta;
    }
    for (const column of visitedColumns) {
      columnPotentials[column] -= delta;
    }
    previousRows[cell.column] = cell.row;
    states.push({
      rowPotentials: [...rowPotentials],
      columnPotentials: [...columnPotentials],
      reducedCosts: costs.map((_, row) =>
        columns.map(column => getReducedCost(row, column)),
      ),
      assignment: [...assignment],
      visitedRows,
      visitedColumns,
      cell,
      delta,
    });
    const matchedRow = assignment.indexOf(cell.column);
    return matchedRow < 0
      ? cell.column
      : findFreeColumn(
          [...visitedRows, matchedRow],
          [...visitedColumns, cell.column],
        );
  }

  for (const startRow of costs.keys()) {
    let column: number | undefined = findFreeColumn([startRow], []);
    while (column !== undefined) {
      const row: number = previousRows[column];
      const releasedColumn = assignment.at(row);
      assignment[row] = column;
      column = releasedColumn;
    }
  }
  return {states, assignment};
}
