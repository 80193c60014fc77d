export interface State {
  action:
    | 'choosePivot'
    | 'moveSmaller'
    | 'moveLarger'
    | 'skipEqual'
    | 'keepLeftPart'
    | 'keepRightPart'
    | 'finish';
  values: number[];
  k: number;
  /** The partitioned range is [left, right). */
  left: number;
  right: number;
  pivot: number;
  /** [equalStart, i) equals the pivot; [i, largerStart) is not examined yet. */
  equalStart: number;
  i: number;
  largerStart: number;
}

export type PivotStrategy = (left: number, right: number) => number;

export function getMiddleIndex(left: number, right: number): number {
  return Math.floor((left + right) / 2);
}

function swapValues(values: number[], first: number, second: number): void {
  [values[first], values[second]] = [values[second], values[first]];
}

export function* quickselect(
  input: readonly number[],
  k: number,
  getPivotIndex: PivotStrategy,
): Generator<State> {
  const values = [...input];
  let left = 0;
  let right = values.length;
  for (;;) {
    const pivot = values[getPivotIndex(left, right)];
    let equalStart = left;
    let i = left;
    let largerStart = right;
    const createState = (action: State['action']): State => ({
      action,
      values: [...values],
      k,
      left,
      right,
      pivot,
      equalStart,
      i,
      largerStart,
    });

    yield createState('choosePivot');
    while (i < largerStart) {
      if (values[i] < pivot) {
        swapValues(values, i, equalStart);
        equalStart++;
        i++;
        yield createState('moveSmaller');
      } else if (values[i] > pivot) {
        largerStart--;
        swapValues(values, i, largerStart);
        yield createState('moveLarger');
      } else {
        i++;
        yield createState('skipEqual');
      }
    }

    if (k < equalStart) {
      yield createState('keepLeftPart');
      right = equalStart;
    } else if (k >= largerStart) {
      yield createState('keepRightPart');
      left = largerStart;
    } else {
      yield createState('finish');
      return;
    }
  }
}

export function isPartitionComplete({action}: State): boolean {
  return ['keepLeftPart', 'keepRightPart', 'finish'].includes(action);
}
