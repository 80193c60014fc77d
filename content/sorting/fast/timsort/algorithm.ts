const MIN_GALLOP = 7;

export interface Run {
  start: number;
  length: number;
}

export interface State {
  action: 'push' | 'merge';
  values: number[];
  /** The run stack, from the bottom. */
  runs: Run[];
  /** The stack index of the run that was pushed or merged. */
  runIndex: number;
}

interface Options {
  minRun?: number;
  isLess?: (a: number, b: number) => boolean;
  onState?: (state: State) => void;
}

type IndexPredicate = (index: number) => boolean;

function computeMinRun(length: number): number {
  return length < 64 ? length : computeMinRun(Math.ceil(length / 2));
}

/** Returns the first index in [low, high) that fails `precedes`, or `high`. */
function findBoundary(
  low: number,
  high: number,
  precedes: IndexPredicate,
): number {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (precedes(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The same result as `findBoundary`, by exponential search from `low`. */
export function gallopToBoundary(
  low: number,
  high: number,
  precedes: IndexPredicate,
): number {
  let step = 1;
  while (low + step <= high && precedes(low + step - 1)) {
    low += step;
    step *= 2;
  }
  return findBoundary(low, Math.min(low + step - 1, high), precedes);
}

/** Returns the index of the run to merge with the next one, or -1. */
function chooseMerge(runs: Run[]): number {
  const top = runs.length - 1;
  const isTooShort = (i: number) =>
    i >= 0 && runs[i].length <= runs[i + 1].length + runs[i + 2].length;
  if (isTooShort(top - 2) || isTooShort(top - 3)) {
    return runs[top - 2].length < runs[top].length ? top - 2 : top - 1;
  }
  return top > 0 && runs[top - 1].length <= runs[top].length ? top - 1 : -1;
}

export function timsort(
  input: readonly number[],
  {
    minRun = computeMinRun(input.length),
    isLess = (a, b) => a < b,
    onState,
  }: Options = {},
): number[] {
  const values = [...input];
  const runs: Run[] = [];

  function reportState(action: State['action'], runIndex: number): void {
    onState?.({action, values: [...values], runs: [...runs], runIndex});
  }

  /** Returns the end of the natural run, which it reverses if descending. */
  function detectRun(start: number): number {
    if (start + 1 === values.length) {
      return values.length;
    }
    const isDescent = (i: number) => isLess(values[i], values[i - 1]);
    const isDescending = isDescent(start + 1);
    let end = start + 2;
    while (end < values.length && isDescent(end) === isDescending) {
      end++;
    }
    if (isDescending) {
      values.splice(start, end - start, ...values.slice(start, end).reverse());
    }
    return end;
  }

  function buildRun(start: number): Run {
    let end = detectRun(start);
    for (; end < Math.min(start + minRun, values.length); end++) {
      const key = values[end];
      const index = findBoundary(start, end, i => !isLess(key, values[i]));
      values.copyWithin(index + 1, index, end);
      values[index] = key;
    }
    return {start, length: end - start};
  }

  function mergeRanges(start: number, middle: number, end: number): void {
    const buffer = values.slice(start, middle);
    let i = 0;
    let j = middle;
    let k = start;
    let leftWins = 0;
    let rightWins = 0;
    const precedesRight = (index: number) => !isLess(values[j], buffer[index]);
    const precedesLeft = (index: number) => isLess(values[index], buffer[i]);
    while (i < buffer.length && j < end) {
      if (precedesRight(i)) {
        leftWins++;
        rightWins = 0;
        const stop =
          leftWins < MIN_GALLOP
            ? i + 1
            : gallopToBoundary(i + 1, buffer.length, precedesRight);
        while (i < stop) {
          values[k++] = buffer[i++];
        }
      } else {
        rightWins++;
        leftWins = 0;
        const stop =
          rightWins < MIN_GALLOP
            ? j + 1
            : gallopToBoundary(j + 1, end, precedesLeft);
        while (j < stop) {
          values[k++] = values[j++];
        }
      }
    }
    while (i < buffer.length) {
      values[k++] = buffer[i++];
    }
  }

  function mergeRuns(index: number): void {
    const {start} = runs[index];
    const length = runs[index].length + runs[index + 1].length;
    mergeRanges(start, runs[index + 1].start, start + length);
    runs.splice(index, 2, {start, length});
    reportState('merge', index);
  }

  let nextStart = 0;
  while (nextStart < values.length) {
    const run = buildRun(nextStart);
    runs.push(run);
    reportState('push', runs.length - 1);
    nextStart += run.length;
    for (let i = chooseMerge(runs); i >= 0; i = chooseMerge(runs)) {
      mergeRuns(i);
    }
  }
  while (runs.length > 1) {
    mergeRuns(runs.length - 2);
  }
  return values;
}
