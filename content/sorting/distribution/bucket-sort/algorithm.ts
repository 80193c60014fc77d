export interface State {
  action: 'initialize' | 'distribute' | 'insert' | 'collect';
  values: number[];
  minimum: number;
  /** The number of integers from the minimum to the maximum, inclusive. */
  rangeSize: number;
  buckets: number[][];
  comparisonCount: number;
  /** The number of input values that have been distributed. */
  distributedCount: number;
  /** The bucket of the value just distributed or inserted, or -1. */
  bucketIndex: number;
  /** That value's index within its bucket, or -1. */
  itemIndex: number;
}

export function* bucketSort(input: readonly number[]): Generator<State> {
  let values = [...input];
  const minimum = values.length > 0 ? Math.min(...values) : 0;
  const rangeSize = Math.max(minimum, ...values) - minimum + 1;
  const buckets = values.map((): number[] => []);
  let comparisonCount = 0;
  let distributedCount = 0;

  function createState(
    action: State['action'],
    bucketIndex = -1,
    itemIndex = -1,
  ): State {
    return {
      action,
      values,
      minimum,
      rangeSize,
      buckets: buckets.map(bucket => [...bucket]),
      comparisonCount,
      distributedCount,
      bucketIndex,
      itemIndex,
    };
  }

  function isGreater(left: number, right: number): boolean {
    comparisonCount++;
    return left > right;
  }

  yield createState('initialize');
  for (const value of values) {
    const index = Math.floor(((value - minimum) * values.length) / rangeSize);
    buckets[index].push(value);
    distributedCount++;
    yield createState('distribute', index, buckets[index].length - 1);
  }
  for (const [index, bucket] of buckets.entries()) {
    for (let i = 1; i < bucket.length; i++) {
      const value = bucket[i];
      let j = i;
      while (j > 0 && isGreater(bucket[j - 1], value)) {
        bucket[j] = bucket[j - 1];
        j--;
      }
      bucket[j] = value;
      yield createState('insert', index, j);
    }
  }
  values = buckets.flat();
  yield createState('collect');
}
