export interface State {
  action: 'start' | 'takeKey' | 'compare' | 'shift' | 'insert' | 'finish';
  values: number[];
  /** The original index of the element being inserted. */
  keyIndex: number;
  /** The index that the next write fills; its current value is stale. */
  holeIndex: number;
  /** The element being inserted. Unused in `start` and `finish`. */
  key: number;
}

export function* insertionSort(input: readonly number[]): Generator<State> {
  const values = [...input];
  let keyIndex = 0;
  let holeIndex = 0;
  let key = 0;

  function createState(action: State['action']): State {
    return {action, values: [...values], keyIndex, holeIndex, key};
  }

  yield createState('start');
  for (keyIndex = 1; keyIndex < values.length; keyIndex++) {
    key = values[keyIndex];
    holeIndex = keyIndex;
    yield createState('takeKey');
    while (holeIndex > 0) {
      yield createState('compare');
      if (values[holeIndex - 1] <= key) {
        break;
      }
      values[holeIndex] = values[holeIndex - 1];
      holeIndex--;
      yield createState('shift');
    }
    values[holeIndex] = key;
    yield createState('insert');
  }
  yield createState('finish');
}

/** Returns `values` with null in place of the stale value at `holeIndex`. */
export function maskHole({values, holeIndex}: State): (number | null)[] {
  return values.map((value, index) => (index === holeIndex ? null : value));
}
