export interface State {
  action: 'start' | 'search' | 'append' | 'replace' | 'restore' | 'finish';
  /** The index of the element that is processed or restored. */
  index: number;
  /** The result of the last binary search in `tailIndexes`. */
  position: number;
  /** `tailIndexes[k]` is the index of the smallest tail for length k + 1. */
  tailIndexes: number[];
  /** The predecessor's index for each processed element. */
  previous: (number | null)[];
  /** The indexes of the restored suffix of the result, ascending. */
  resultIndexes: number[];
  comparisonCount: number;
}

export const SAMPLE_VALUES = [12, 14, 6, 11, 17, 13, 16, 8];

export function* findLongestIncreasing(
  values: readonly number[],
): Generator<State> {
  const tailIndexes: number[] = [];
  const previous: State['previous'] = [];
  const resultIndexes: number[] = [];
  let position = 0;
  let comparisonCount = 0;

  function createState(action: State['action'], index: number): State {
    return {
      action,
      index,
      position,
      tailIndexes: [...tailIndexes],
      previous: [...previous],
      resultIndexes: [...resultIndexes],
      comparisonCount,
    };
  }

  function findLowerBound(value: number): number {
    let left = 0;
    let right = tailIndexes.length;
    while (left < right) {
      const middle = Math.floor((left + right) / 2);
      comparisonCount++;
      if (values[tailIndexes[middle]] < value) {
        left = middle + 1;
      } else {
        right = middle;
      }
    }
    return left;
  }

  yield createState('start', 0);
  for (const [i, value] of values.entries()) {
    position = findLowerBound(value);
    yield createState('search', i);
    const isAppended = position === tailIndexes.length;
    previous.push(position > 0 ? tailIndexes[position - 1] : null);
    tailIndexes[position] = i;
    yield createState(isAppended ? 'append' : 'replace', i);
  }

  let resultIndex: number | null = tailIndexes[tailIndexes.length - 1] ?? null;
  while (resultIndex !== null) {
    resultIndexes.unshift(resultIndex);
    yield createState('restore', resultIndex);
    resultIndex = previous[resultIndex];
  }
  yield createState('finish', 0);
}
