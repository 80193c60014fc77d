export const SAMPLE_VALUES = [8, 5, 3, 4, 2, 9, 6, 6, 1];
export const SAMPLE_WINDOW_SIZE = 3;

export interface State {
  action:
    | 'start'
    | 'popFront'
    | 'keepFront'
    | 'popBack'
    | 'pushBack'
    | 'output'
    | 'done';
  /** The index of the value being added, or -1 before the first one. */
  index: number;
  /** The indexes in the deque, from the front. */
  candidates: number[];
  /** The index that has just left the window or the deque. */
  removedIndex?: number;
  maxima: number[];
}

export function* traceWindowMaxima(
  values: number[],
  windowSize: number,
): Generator<State> {
  const candidates: number[] = [];
  const maxima: number[] = [];
  function createState(
    action: State['action'],
    index: number,
    removedIndex?: number,
  ): State {
    return {
      action,
      index,
      removedIndex,
      candidates: [...candidates],
      maxima: [...maxima],
    };
  }

  yield createState('start', -1);
  for (const [index, value] of values.entries()) {
    const expiredIndex = index - windowSize;
    if (candidates[0] === expiredIndex) {
      candidates.shift();
      yield createState('popFront', index, expiredIndex);
    } else if (expiredIndex >= 0) {
      yield createState('keepFront', index, expiredIndex);
    }
    while (
      candidates.length > 0 &&
      values[candidates[candidates.length - 1]] <= value
    ) {
      const removedIndex = candidates.pop();
      yield createState('popBack', index, removedIndex);
    }
    candidates.push(index);
    yield createState('pushBack', index);
    if (index >= windowSize - 1) {
      maxima.push(values[candidates[0]]);
      yield createState('output', index);
    }
  }
  yield createState('done', values.length - 1);
}
