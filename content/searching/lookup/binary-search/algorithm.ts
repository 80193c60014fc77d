/** The unexamined elements are in the half-open range [left, right). */
interface Range {
  left: number;
  right: number;
}

export type State = Range &
  (
    | {action: 'start'}
    | {action: 'compare' | 'moveLeftBound' | 'moveRightBound'; middle: number}
    | {action: 'finish'; result: number}
  );

export function* binarySearch(
  values: readonly number[],
  key: number,
): Generator<State> {
  let left = 0;
  let right = values.length;
  yield {action: 'start', left, right};
  while (left < right) {
    const middle = Math.floor((left + right) / 2);
    yield {action: 'compare', left, right, middle};
    if (values[middle] < key) {
      left = middle + 1;
      yield {action: 'moveLeftBound', left, right, middle};
    } else {
      right = middle;
      yield {action: 'moveRightBound', left, right, middle};
    }
  }
  const result = left < values.length && values[left] === key ? left : -1;
  yield {action: 'finish', left, right, result};
}
