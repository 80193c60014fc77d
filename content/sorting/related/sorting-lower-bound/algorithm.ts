/** The outcome of `values[left] < values[right]`, by indexes in the input. */
export interface Comparison {
  left: number;
  right: number;
  isLess: boolean;
}

export interface Trace {
  comparisons: Comparison[];
  /** The input indexes, from the smallest value to the largest. */
  order: number[];
}

/** Records the comparisons of an insertion sort of distinct `values`. */
export function traceInsertionSort(values: readonly number[]): Trace {
  const comparisons: Comparison[] = [];
  const order: number[] = [];
  for (let right = 0; right < values.length; right++) {
    let position = order.length;
    while (position > 0) {
      const left = order[position - 1];
      const isLess = values[left] < values[right];
      comparisons.push({left, right, isLess});
      if (isLess) {
        break;
      }
      position--;
    }
    order.splice(position, 0, right);
  }
  return {comparisons, order};
}

export function listPermutations(values: readonly number[]): number[][] {
  if (values.length === 0) {
    return [[]];
  }
  return values.flatMap((first, index) =>
    listPermutations(values.toSpliced(index, 1)).map(rest => [first, ...rest]),
  );
}

/** Returns the ceiling of log2(size!). */
export function getLowerBound(size: number): number {
  let factorial = 1n;
  for (let factor = 2; factor <= size; factor++) {
    factorial *= BigInt(factor);
  }
  let height = 0;
  for (let leafCount = 1n; leafCount < factorial; leafCount *= 2n) {
    height++;
  }
  return height;
}

/** Returns the worst-case comparison count of a top-down merge sort. */
export function getMergeSortWorstCase(size: number): number {
  if (size < 2) {
    return 0;
  }
  const half = Math.floor(size / 2);
  return (
    getMergeSortWorstCase(half) + getMergeSortWorstCase(size - half) + size - 1
  );
}
