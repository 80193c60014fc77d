interface Call {
  left: number;
  right: number;
  depth: number;
}

export interface State extends Call {
  action:
    | 'choosePivot'
    | 'skipLeft'
    | 'stopLeft'
    | 'skipRight'
    | 'stopRight'
    | 'swap'
    | 'split'
    | 'baseCase';
  values: number[];
  pivot: number;
  i: number;
  j: number;
}

function* partition(values: number[], call: Call): Generator<State, number> {
  const pivot = values[Math.floor((call.left + call.right) / 2)];
  let i = call.left;
  let j = call.right;
  function createState(action: State['action']): State {
    return {...call, action, values: [...values], pivot, i, j};
  }

  yield createState('choosePivot');
  for (;;) {
    while (values[i] < pivot) {
      yield createState('skipLeft');
      i++;
    }
    yield createState('stopLeft');
    while (values[j] > pivot) {
      yield createState('skipRight');
      j--;
    }
    yield createState('stopRight');
    if (i >= j) {
      yield createState('split');
      return j;
    }
    [values[i], values[j]] = [values[j], values[i]];
    yield createState('swap');
    i++;
    j--;
  }
}

function* sortRange(values: number[], call: Call): Generator<State> {
  const {left, right, depth} = call;
  if (left >= right) {
    yield {
      ...call,
      action: 'baseCase',
      values: [...values],
      pivot: values[left],
      i: left,
      j: right,
    };
    return;
  }
  const split = yield* partition(values, call);
  yield* sortRange(values, {left, right: split, depth: depth + 1});
  yield* sortRange(values, {left: split + 1, right, depth: depth + 1});
}

export function quicksort(input: readonly number[]): Generator<State> {
  return sortRange([...input], {left: 0, right: input.length - 1, depth: 0});
}
