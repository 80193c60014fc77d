export interface State {
  action: 'startPass' | 'compare' | 'swap' | 'endPass' | 'finish';
  values: number[];
  gap: number;
  /** The indexes of the current pair, or empty. */
  pair: number[];
}

export function* combSort(input: readonly number[]): Generator<State> {
  const values = [...input];
  let gap = values.length;
  let isSorted = false;

  function createState(action: State['action'], pair: number[] = []): State {
    return {action, values: [...values], gap, pair};
  }

  while (!isSorted) {
    gap = Math.max(1, Math.floor((gap * 10) / 13));
    let swapped = false;
    yield createState('startPass');
    for (let i = 0; i + gap < values.length; i++) {
      yield createState('compare', [i, i + gap]);
      if (values[i] > values[i + gap]) {
        [values[i], values[i + gap]] = [values[i + gap], values[i]];
        swapped = true;
        yield createState('swap', [i, i + gap]);
      }
    }
    isSorted = gap === 1 && !swapped;
    yield createState(isSorted ? 'finish' : 'endPass');
  }
}
