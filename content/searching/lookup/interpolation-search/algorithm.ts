export interface State {
  action:
    'start' | 'interpolate' | 'bisect' | 'narrow' | 'matchLeft' | 'finish';
  /** The remaining range is [left, right], with both ends included. */
  left: number;
  right: number;
  /** The index of the latest probe, or -1 before the first one. */
  probe: number;
  /** The lowest index at which the key has been found, or -1. */
  found: number;
}

export function isProbe({action}: State): boolean {
  return action === 'interpolate' || action === 'bisect';
}

export function* interpolationSearch(
  values: readonly number[],
  key: number,
): Generator<State> {
  let left = 0;
  let right = values.length - 1;
  let probe = -1;
  let found = -1;
  yield {action: 'start', left, right, probe, found};
  while (left <= right && values[left] <= key && key <= values[right]) {
    if (values[left] === key) {
      yield {action: 'matchLeft', left, right, probe, found: left};
      return;
    }
    if (values[right - 1] === key && values[right] === key) {
      probe = Math.floor((left + right) / 2);
      yield {action: 'bisect', left, right, probe, found};
    } else {
      const numerator = (key - values[left]) * (right - left);
      probe = left + Math.floor(numerator / (values[right] - values[left]));
      yield {action: 'interpolate', left, right, probe, found};
    }
    if (values[probe] === key) {
      found = probe;
    }
    if (values[probe] < key) {
      left = probe + 1;
    } else {
      right = probe - 1;
    }
    yield {action: 'narrow', left, right, probe, found};
  }
  yield {action: 'finish', left, right, probe, found};
}
