/** The merge of the sorted ranges [start, middle) and [middle, end). */
export interface Merge {
  start: number;
  middle: number;
  end: number;
  depth: number;
  /** Both ranges, before the merge. */
  values: number[];
  /** For each element of the right range, the inversions that it adds. */
  addedCounts: number[];
}

function* sortRange(
  array: number[],
  start: number,
  end: number,
  depth: number,
): Generator<Merge> {
  if (end - start < 2) {
    return;
  }
  const middle = Math.floor((start + end) / 2);
  yield* sortRange(array, start, middle, depth + 1);
  yield* sortRange(array, middle, end, depth + 1);

  const buffer = [...array];
  const addedCounts: number[] = [];
  let i = start;
  let j = middle;
  for (let k = start; k < end; k++) {
    if (j === end || (i < middle && buffer[i] <= buffer[j])) {
      array[k] = buffer[i++];
    } else {
      array[k] = buffer[j++];
      addedCounts.push(middle - i);
    }
  }
  const values = buffer.slice(start, end);
  yield {start, middle, end, depth, values, addedCounts};
}

export function traceMerges(input: readonly number[]): Merge[] {
  return [...sortRange([...input], 0, input.length, 0)];
}
