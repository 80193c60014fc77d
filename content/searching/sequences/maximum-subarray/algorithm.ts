/** Both ends are included. */
export interface Subarray {
  sum: number;
  left: number;
  right: number;
}

export interface State {
  action: 'start' | 'extend' | 'restart' | 'improve' | 'keep' | 'finish';
  /** The maximum subarray among those that end at `current.right`. */
  current: Subarray;
  best: Subarray;
  /** The sum of `current` in the previous iteration. */
  previousSum: number;
}

export function* findMaximumSubarray(
  values: readonly number[],
): Generator<State> {
  let current = {sum: values[0], left: 0, right: 0};
  let best = current;
  let previousSum = 0;
  yield {action: 'start', current, best, previousSum};
  for (let i = 1; i < values.length; i++) {
    previousSum = current.sum;
    if (previousSum > 0) {
      current = {sum: previousSum + values[i], left: current.left, right: i};
      yield {action: 'extend', current, best, previousSum};
    } else {
      current = {sum: values[i], left: i, right: i};
      yield {action: 'restart', current, best, previousSum};
    }
    if (current.sum > best.sum) {
      best = current;
      yield {action: 'improve', current, best, previousSum};
    } else {
      yield {action: 'keep', current, best, previousSum};
    }
  }
  yield {action: 'finish', current, best, previousSum};
}
