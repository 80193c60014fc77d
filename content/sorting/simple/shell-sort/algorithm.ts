export interface State {
  action: 'startPass' | 'takeKey' | 'compare' | 'shift' | 'insert' | 'endPass';
  values: number[];
  gap: number;
  /** The original index of the element being inserted. */
  keyIndex: number;
  /** The index that the next write fills; its current value is stale. */
  holeIndex: number;
  /** The element being inserted. Unused in `startPass` and `endPass`. */
  key: number;
}

/** Returns Knuth's gaps (..., 13, 4, 1) for an array of `length` elements. */
export function listKnuthGaps(length: number): number[] {
  const gaps = [1];
  while (gaps[0] < Math.floor(length / 3)) {
    gaps.unshift(3 * gaps[0] + 1);
  }
  return gaps;
}

/** Returns Shell's original gaps: `length / 2`, `length / 4`, ..., 1. */
export function listShellGaps(length: number): number[] {
  const gaps = [];
  for (let gap = Math.floor(length / 2); gap > 1; gap = Math.floor(gap / 2)) {
    gaps.push(gap);
  }
  return [...gaps, 1];
}

export function* shellSort(
  input: readonly number[],
  gaps: readonly number[],
): Generator<State> {
  const values = [...input];
  let keyIndex = 0;
  let holeIndex = 0;
  let key = 0;

  function createState(action: State['action'], gap: number): State {
    return {action, values: [...values], gap, keyIndex, holeIndex, key};
  }

  for (const gap of gaps) {
    yield createState('startPass', gap);
    for (keyIndex = gap; keyIndex < values.length; keyIndex++) {
      key = values[keyIndex];
      holeIndex = keyIndex;
      yield createState('takeKey', gap);
      while (holeIndex >= gap) {
        yield createState('compare', gap);
        if (values[holeIndex - gap] <= key) {
          break;
        }
        values[holeIndex] = values[holeIndex - gap];
        holeIndex -= gap;
        yield createState('shift', gap);
      }
      values[holeIndex] = key;
      yield createState('insert', gap);
    }
    yield createState('endPass', gap);
  }
}
