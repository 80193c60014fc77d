export interface State {
  action:
    | 'initializeFromElement'
    | 'initializeFromPair'
    | 'orderPair'
    | 'updateMin'
    | 'keepMin'
    | 'updateMax'
    | 'keepMax'
    | 'finish';
  values: readonly number[];
  /** Indexes of the current pair's smaller and larger element. */
  pair: [number, number];
  minIndex: number;
  maxIndex: number;
  comparisonCount: number;
}

export function* findMinMax(values: readonly number[]): Generator<State> {
  let comparisonCount = 0;
  function isLess(firstIndex: number, secondIndex: number): boolean {
    comparisonCount++;
    return values[firstIndex] < values[secondIndex];
  }
  function orderPair(index: number): State['pair'] {
    return isLess(index, index + 1) ? [index, index + 1] : [index + 1, index];
  }

  const isLengthEven = values.length % 2 === 0;
  let pair: State['pair'] = isLengthEven ? orderPair(0) : [0, 0];
  let [minIndex, maxIndex] = pair;
  function createState(action: State['action']): State {
    return {action, values, pair, minIndex, maxIndex, comparisonCount};
  }

  yield createState(
    isLengthEven ? 'initializeFromPair' : 'initializeFromElement',
  );
  for (let i = isLengthEven ? 2 : 1; i < values.length; i += 2) {
    pair = orderPair(i);
    yield createState('orderPair');
    const [smallerIndex, largerIndex] = pair;
    if (isLess(smallerIndex, minIndex)) {
      minIndex = smallerIndex;
      yield createState('updateMin');
    } else {
      yield createState('keepMin');
    }
    if (isLess(maxIndex, largerIndex)) {
      maxIndex = largerIndex;
      yield createState('updateMax');
    } else {
      yield createState('keepMax');
    }
  }
  yield createState('finish');
}
