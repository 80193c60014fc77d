export interface State {
  action: 'start' | 'inspect' | 'moveLeft' | 'moveRight' | 'keep' | 'finish';
  values: number[];
  pivot: number;
  /** The start of the elements equal to `pivot`; earlier ones are smaller. */
  left: number;
  /** The start of the elements that have not been inspected. */
  current: number;
  /** The start of the elements greater than `pivot`. */
  right: number;
}

export function* partitionDutchFlag(
  input: readonly number[],
  pivot: number,
): Generator<State> {
  const values = [...input];
  let left = 0;
  let current = 0;
  let right = values.length;

  function createState(action: State['action']): State {
    return {action, values: [...values], pivot, left, current, right};
  }

  yield createState('start');
  while (current < right) {
    yield createState('inspect');
    if (values[current] < pivot) {
      [values[current], values[left]] = [values[left], values[current]];
      left++;
      current++;
      yield createState('moveLeft');
    } else if (values[current] > pivot) {
      right--;
      [values[current], values[right]] = [values[right], values[current]];
      yield createState('moveRight');
    } else {
      current++;
      yield createState('keep');
    }
  }
  yield createState('finish');
}
