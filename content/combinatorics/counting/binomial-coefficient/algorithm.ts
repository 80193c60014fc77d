/** A Pascal's triangle in which null marks a cell that is not computed yet. */
export type Triangle = (number | null)[][];

export type TriangleStep =
  | {type: 'edges'; rows: Triangle; row: number}
  | {type: 'sum'; rows: Triangle; row: number; column: number};

export function* fillPascalTriangle(n: number): Generator<TriangleStep> {
  const rows: Triangle = [];
  let previous: number[] = [];
  for (let row = 0; row <= n; row++) {
    const current = new Array<number>(row + 1).fill(1);
    rows.push(
      current.map((_, column) => (column === 0 || column === row ? 1 : null)),
    );
    yield {type: 'edges', rows, row};
    for (let column = 1; column < row; column++) {
      current[column] = previous[column - 1] + previous[column];
      rows[row][column] = current[column];
      yield {type: 'sum', rows, row, column};
    }
    previous = current;
  }
}
