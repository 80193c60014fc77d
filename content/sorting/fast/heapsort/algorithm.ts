export interface State {
  action:
    | 'startSift'
    | 'chooseChild'
    | 'compare'
    | 'swap'
    | 'endBuild'
    | 'extract'
    | 'finish';
  values: number[];
  /** The heap's size. The elements from this index on are final. */
  size: number;
  /** The index of the element being sifted down, or -1. */
  index: number;
  /** The index that it is compared or swapped with, or -1. */
  otherIndex: number;
}

function createState(
  action: State['action'],
  values: number[],
  size: number,
  index = -1,
  otherIndex = -1,
): State {
  return {action, values: [...values], size, index, otherIndex};
}

function* siftDown(
  values: number[],
  root: number,
  size: number,
): Generator<State> {
  let parent = root;
  while (2 * parent + 1 < size) {
    let child = 2 * parent + 1;
    if (child + 1 < size) {
      if (values[child + 1] > values[child]) {
        child++;
      }
      yield createState('chooseChild', values, size, parent, child);
    }
    yield createState('compare', values, size, parent, child);
    if (values[parent] >= values[child]) {
      return;
    }
    [values[parent], values[child]] = [values[child], values[parent]];
    yield createState('swap', values, size, child, parent);
    parent = child;
  }
}

export function* heapsort(input: readonly number[]): Generator<State> {
  const values = [...input];
  for (let root = Math.floor(values.length / 2) - 1; root >= 0; root--) {
    yield createState('startSift', values, values.length, root);
    yield* siftDown(values, root, values.length);
  }
  yield createState('endBuild', values, values.length);
  for (let size = values.length - 1; size > 0; size--) {
    [values[0], values[size]] = [values[size], values[0]];
    yield createState('extract', values, size, 0, size);
    yield* siftDown(values, 0, size);
  }
  yield createState('finish', values, 0);
}
