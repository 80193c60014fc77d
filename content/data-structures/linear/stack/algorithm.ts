export type Operation =
  {type: 'push'; value: number} | {type: 'pop'} | {type: 'top'};

export interface State {
  action:
    | 'start'
    | 'grow'
    | 'write'
    | 'push'
    | 'pop'
    | 'top'
    | 'rejectPop'
    | 'rejectTop';
  /** The whole array. Popped values stay in it until they are overwritten. */
  cells: (number | null)[];
  size: number;
}

const INITIAL_CAPACITY = 4;

export const SAMPLE_OPERATIONS: Operation[] = [
  {type: 'push', value: 1},
  {type: 'push', value: 2},
  {type: 'push', value: 3},
  {type: 'pop'},
  {type: 'pop'},
  {type: 'push', value: 4},
  {type: 'pop'},
  {type: 'pop'},
];

export function* runOperations(operations: Operation[]): Generator<State> {
  const cells = new Array<number | null>(INITIAL_CAPACITY).fill(null);
  let size = 0;
  function createState(action: State['action']): State {
    return {action, cells: [...cells], size};
  }

  yield createState('start');
  for (const operation of operations) {
    if (operation.type === 'push') {
      if (size === cells.length) {
        cells.push(...new Array<null>(size).fill(null));
        yield createState('grow');
      }
      cells[size] = operation.value;
      yield createState('write');
      size++;
      yield createState('push');
    } else if (operation.type === 'top') {
      yield createState(size === 0 ? 'rejectTop' : 'top');
    } else if (size === 0) {
      yield createState('rejectPop');
    } else {
      size--;
      yield createState('pop');
    }
  }
}
