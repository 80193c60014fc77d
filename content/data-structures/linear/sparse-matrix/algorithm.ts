export type Entry = [row: number, column: number, value: number];

export interface SparseMatrix {
  rowStarts: number[];
  columns: number[];
  values: number[];
}

export const SAMPLE_ROW_COUNT = 4;
export const SAMPLE_VECTOR = [10, 7, 3, 2, 4, 9];
export const SAMPLE_ENTRIES: Entry[] = [
  [0, 4, 1],
  [3, 2, 4],
  [1, 0, 3],
  [0, 1, 2],
  [2, 3, 1],
  [1, 5, 1],
  [3, 5, 2],
  [1, 3, 6],
  [0, 4, 4],
  [2, 3, -1],
];

export function createDenseMatrix(
  rowCount: number,
  columnCount: number,
  entries: Entry[],
): number[][] {
  const rows = Array.from({length: rowCount}, () =>
    new Array<number>(columnCount).fill(0),
  );
  for (const [row, column, value] of entries) {
    rows[row][column] += value;
  }
  return rows;
}

/** Builds CSR from its definition, by scanning every cell. */
export function compressRows(rows: number[][]): SparseMatrix {
  const matrix: SparseMatrix = {rowStarts: [0], columns: [], values: []};
  for (const row of rows) {
    for (const [column, value] of row.entries()) {
      if (value !== 0) {
        matrix.columns.push(column);
        matrix.values.push(value);
      }
    }
    matrix.rowStarts.push(matrix.values.length);
  }
  return matrix;
}
