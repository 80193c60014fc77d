export interface Transform {
  /** The cyclic shifts of the text, by their start index. */
  rotations: string[];
  sortedRotations: string[];
  lastColumn: string;
  /** The first row of `sortedRotations` that equals the text. */
  primaryIndex: number;
}

/** Builds the whole matrix, because the drawings show it. */
export function encodeBwt(text: string): Transform {
  const rotations = Array.from(
    text,
    (_, start) => text.slice(start) + text.slice(0, start),
  );
  const sortedRotations = [...rotations].sort();
  return {
    rotations,
    sortedRotations,
    lastColumn: sortedRotations.map(rotation => rotation.slice(-1)).join(''),
    primaryIndex: sortedRotations.indexOf(text),
  };
}

/** Maps each row to the row that equals it shifted left by one character. */
export function computeNextRows(lastColumn: string): number[] {
  return Array.from(lastColumn, (_, row) => row).sort(
    (a, b) => lastColumn.charCodeAt(a) - lastColumn.charCodeAt(b),
  );
}

/** Yields the rows whose last characters spell the text. */
export function* visitRows(
  nextRows: number[],
  primaryIndex: number,
): Generator<number> {
  let row = primaryIndex;
  for (let remaining = nextRows.length; remaining > 0; remaining--) {
    row = nextRows[row];
    yield row;
  }
}
