export interface State {
  action: 'start' | 'extend' | 'shrink' | 'improve' | 'keep' | 'finish';
  /** The window is `left..right`; it is empty when `left` is `right + 1`. */
  left: number;
  right: number;
  sum: number;
  bestStart: number;
  bestLength: number;
}

export function* findLongestWindow(
  values: readonly number[],
  limit: number,
): Generator<State> {
  const state = {left: 0, right: -1, sum: 0, bestStart: 0, bestLength: 0};
  yield {...state, action: 'start'};
  for (let right = 0; right < values.length; right++) {
    state.right = right;
    state.sum += values[right];
    yield {...state, action: 'extend'};
    while (state.sum > limit) {
      state.sum -= values[state.left];
      state.left++;
      yield {...state, action: 'shrink'};
    }
    const length = right - state.left + 1;
    if (length > state.bestLength) {
      state.bestStart = state.left;
      state.bestLength = length;
      yield {...state, action: 'improve'};
    } else {
      yield {...state, action: 'keep'};
    }
  }
  yield {...state, action: 'finish'};
}
