export interface State {
  action: 'start' | 'compare' | 'swap' | 'endPass' | 'finish';
  direction: 'forward' | 'backward';
  values: number[];
  /** The elements outside `left..right` are in their final positions. */
  left: number;
  right: number;
  /** The indexes of the current pair in ascending order, or empty. */
  pair: number[];
}

export function* cocktailSort(input: readonly number[]): Generator<State> {
  const values = [...input];
  let left = 0;
  let right = values.length - 1;
  let direction: State['direction'] = 'forward';

  function createState(action: State['action'], pair: number[] = []): State {
    return {action, direction, values: [...values], left, right, pair};
  }

  yield createState('start');
  while (left < right) {
    let lastSwap = left;
    direction = 'forward';
    for (let i = left; i < right; i++) {
      yield createState('compare', [i, i + 1]);
      if (values[i] > values[i + 1]) {
        [values[i], values[i + 1]] = [values[i + 1], values[i]];
        lastSwap = i;
        yield createState('swap', [i, i + 1]);
      }
    }
    right = lastSwap;
    yield createState('endPass');
    if (left === right) {
      break;
    }

    direction = 'backward';
    for (let i = right; i > left; i--) {
      yield createState('compare', [i - 1, i]);
      if (values[i - 1] > values[i]) {
        [values[i - 1], values[i]] = [values[i], values[i - 1]];
        lastSwap = i;
        yield createState('swap', [i - 1, i]);
      }
    }
    left = lastSwap;
    yield createState('endPass');
  }
  yield createState('finish');
}

export function isFinalIndex({left, right}: State, index: number): boolean {
  return left === right || index < left || index > right;
}
