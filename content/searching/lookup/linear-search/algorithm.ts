export interface State {
  action: 'start' | 'checkIndex' | 'compare' | 'finish';
  index: number;
}

export function* linearSearch(
  values: readonly number[],
  key: number,
): Generator<State> {
  let index = 0;
  yield {action: 'start', index};
  yield {action: 'checkIndex', index};
  while (index < values.length) {
    yield {action: 'compare', index};
    if (values[index] === key) {
      break;
    }
    index++;
    yield {action: 'checkIndex', index};
  }
  yield {action: 'finish', index};
}

export function* sentinelSearch(
  values: readonly number[],
  key: number,
): Generator<State> {
  const cells = [...values, key];
  let index = 0;
  yield {action: 'start', index};
  yield {action: 'compare', index};
  while (cells[index] !== key) {
    index++;
    yield {action: 'compare', index};
  }
  yield {action: 'checkIndex', index};
  yield {action: 'finish', index};
}
