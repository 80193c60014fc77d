export interface State {
  action: 'startPass' | 'compare' | 'swap' | 'endPass' | 'exitEarly' | 'finish';
  values: number[];
  /** The elements after this index are in their final positions. */
  last: number;
  /** The indexes of the current pair, or empty. */
  pair: number[];
}

export function* bubbleSort(input: readonly number[]): Generator<State> {
  const values = [...input];
  for (let last = values.length - 1; last > 0; last--) {
    let swapped = false;
    yield {action: 'startPass', values: [...values], last, pair: []};
    for (let i = 0; i < last; i++) {
      const pair = [i, i + 1];
      yield {action: 'compare', values: [...values], last, pair};
      if (values[i] > values[i + 1]) {
        [values[i], values[i + 1]] = [values[i + 1], values[i]];
        swapped = true;
        yield {action: 'swap', values: [...values], last, pair};
      }
    }
    if (!swapped) {
      yield {action: 'exitEarly', values, last: -1, pair: []};
      return;
    }
    yield {action: 'endPass', values: [...values], last: last - 1, pair: []};
  }
  yield {action: 'finish', values, last: -1, pair: []};
}
