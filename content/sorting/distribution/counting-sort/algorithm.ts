export interface State {
  action: 'initialize' | 'count' | 'accumulate' | 'write' | 'finish';
  minimum: number;
  counts: number[];
  /** The next free output index for each key, or null until it is computed. */
  positions: Array<number | null>;
  output: Array<number | null>;
  inputIndex?: number;
  /** The current value minus `minimum`. */
  key?: number;
  outputIndex?: number;
}

export function* countingSort(values: readonly number[]): Generator<State> {
  if (values.length === 0) {
    yield {action: 'finish', minimum: 0, counts: [], positions: [], output: []};
    return;
  }
  const minimum = Math.min(...values);
  const keyCount = Math.max(...values) - minimum + 1;
  const counts = new Array<number>(keyCount).fill(0);
  const positions: number[] = [];
  const output = new Array<number | null>(values.length).fill(null);

  function createState(action: State['action']): State {
    return {
      action,
      minimum,
      counts: [...counts],
      positions: counts.map((_, key) => positions[key] ?? null),
      output: [...output],
    };
  }

  yield createState('initialize');
  for (const [inputIndex, value] of values.entries()) {
    const key = value - minimum;
    counts[key]++;
    yield {...createState('count'), inputIndex, key};
  }
  for (let key = 0; key < keyCount; key++) {
    positions.push(key === 0 ? 0 : positions[key - 1] + counts[key - 1]);
    yield {...createState('accumulate'), key};
  }
  for (const [inputIndex, value] of values.entries()) {
    const key = value - minimum;
    const outputIndex = positions[key]++;
    output[outputIndex] = value;
    yield {...createState('write'), inputIndex, key, outputIndex};
  }
  yield createState('finish');
}
