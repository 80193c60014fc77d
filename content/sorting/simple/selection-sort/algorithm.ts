export interface State {
  action:
    'startPass' | 'compare' | 'updateMinimum' | 'swap' | 'skipSwap' | 'finish';
  values: number[];
  /** The index that the current pass fills; earlier elements are final. */
  targetIndex: number;
  /** The index of the minimum found so far, before the pass's swap. */
  minIndex: number;
  /** The index that the inner loop visited last. */
  scanIndex: number;
}

export function* selectionSort(input: readonly number[]): Generator<State> {
  const values = [...input];
  let targetIndex = 0;
  let minIndex = 0;

  function createState(action: State['action'], scanIndex: number): State {
    return {action, values: [...values], targetIndex, minIndex, scanIndex};
  }

  const lastIndex = values.length - 1;
  for (; targetIndex < lastIndex; targetIndex++) {
    minIndex = targetIndex;
    yield createState('startPass', targetIndex);
    for (let j = targetIndex + 1; j <= lastIndex; j++) {
      yield createState('compare', j);
      if (values[j] < values[minIndex]) {
        minIndex = j;
        yield createState('updateMinimum', j);
      }
    }
    if (minIndex === targetIndex) {
      yield createState('skipSwap', lastIndex);
    } else {
      const minimum = values[minIndex];
      values[minIndex] = values[targetIndex];
      values[targetIndex] = minimum;
      yield createState('swap', lastIndex);
    }
  }
  yield createState('finish', lastIndex);
}

export function isPassEnd({action}: State): boolean {
  return action === 'swap' || action === 'skipSwap';
}
