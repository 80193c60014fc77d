export interface State {
  action:
    | 'baseCase'
    | 'split'
    | 'copy'
    | 'takeLeft'
    | 'takeRight'
    | 'takeRemaining'
    | 'endMerge';
  values: number[];
  /** The current range, with both ends. Its left half ends at `middle`. */
  left: number;
  middle: number;
  right: number;
  depth: number;
  /** A copy of `values` from the start of the current merge, or empty. */
  buffer: number[];
  /** The merge's indexes, before this state's action increments them. */
  i: number;
  j: number;
  k: number;
}

function* sortRange(
  values: number[],
  left: number,
  right: number,
  depth: number,
): Generator<State> {
  const middle = Math.floor((left + right) / 2);
  const range = {left, middle, right, depth};
  let buffer: number[] = [];
  let i = left;
  let j = middle + 1;
  let k = left;

  function createState(action: State['action']): State {
    return {action, values: [...values], ...range, buffer, i, j, k};
  }

  if (left >= right) {
    yield createState('baseCase');
    return;
  }
  yield createState('split');
  yield* sortRange(values, left, middle, depth + 1);
  yield* sortRange(values, middle + 1, right, depth + 1);

  buffer = [...values];
  yield createState('copy');
  for (; i <= middle && j <= right; k++) {
    if (buffer[i] <= buffer[j]) {
      values[k] = buffer[i];
      yield createState('takeLeft');
      i++;
    } else {
      values[k] = buffer[j];
      yield createState('takeRight');
      j++;
    }
  }
  for (; i <= middle; i++, k++) {
    values[k] = buffer[i];
    yield createState('takeRemaining');
  }
  yield createState('endMerge');
}

export function mergeSort(input: readonly number[]): Generator<State> {
  return sortRange([...input], 0, input.length - 1, 0);
}
