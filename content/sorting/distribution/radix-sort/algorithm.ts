export const BASE = 10;

export interface State {
  action: 'initialize' | 'shift' | 'distribute' | 'collect' | 'finish';
  /** Increased by `offset` from the 'shift' state until the 'finish' state. */
  values: number[];
  /** The smallest addend that makes every input value non-negative. */
  offset: number;
  buckets: number[][];
  /** The weight of the current digit. */
  weight: number;
  /** The index of the value just distributed, or -1. */
  index: number;
}

export function getDigit(value: number, weight: number): number {
  return Math.floor(value / weight) % BASE;
}

function createBuckets(): number[][] {
  return Array.from({length: BASE}, () => []);
}

export function* radixSort(input: readonly number[]): Generator<State> {
  const offset = Math.abs(Math.min(0, ...input));
  let values = [...input];
  let buckets = createBuckets();
  let weight = 1;

  function createState(action: State['action'], index = -1): State {
    return {
      action,
      values,
      offset,
      buckets: buckets.map(bucket => [...bucket]),
      weight,
      index,
    };
  }

  yield createState('initialize');
  if (offset > 0) {
    values = values.map(value => value + offset);
    yield createState('shift');
  }
  const maximum = Math.max(0, ...values);
  while (weight <= maximum) {
    for (const [index, value] of values.entries()) {
      buckets[getDigit(value, weight)].push(value);
      yield createState('distribute', index);
    }
    values = buckets.flat();
    buckets = createBuckets();
    yield createState('collect');
    weight *= BASE;
  }
  values = values.map(value => value - offset);
  yield createState('finish');
}
