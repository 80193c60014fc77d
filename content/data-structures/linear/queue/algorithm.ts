export type Operation = {type: 'enqueue'; value: number} | {type: 'dequeue'};

export interface State {
  action:
    'start' | 'locate' | 'enqueue' | 'full' | 'read' | 'dequeue' | 'empty';
  /** A cell outside the queue is null. */
  cells: (number | null)[];
  head: number;
  size: number;
  /** The cell being written or read. */
  index?: number;
  /** The value being added or removed. */
  value?: number | null;
}

export const SAMPLE_CAPACITY = 5;

function createEnqueues(...values: number[]): Operation[] {
  return values.map(value => ({type: 'enqueue', value}));
}

/** The operations of each step of the worked example. */
export const SAMPLE_STEPS: Operation[][] = [
  createEnqueues(4, 7, 2, 9),
  [{type: 'dequeue'}, {type: 'dequeue'}],
  createEnqueues(5, 8),
  createEnqueues(3, 6),
  [{type: 'dequeue'}],
];

export function* runOperations(
  capacity: number,
  operations: Operation[],
): Generator<State> {
  const cells = new Array<number | null>(capacity).fill(null);
  let head = 0;
  let size = 0;
  function createState(
    action: State['action'],
    value?: State['value'],
    index?: number,
  ): State {
    return {action, cells: [...cells], head, size, index, value};
  }

  function* enqueue(value: number): Generator<State> {
    if (size === capacity) {
      yield createState('full', value);
      return;
    }
    const index = (head + size) % capacity;
    yield createState('locate', value, index);
    cells[index] = value;
    size++;
    yield createState('enqueue', value, index);
  }

  function* dequeue(): Generator<State> {
    if (size === 0) {
      yield createState('empty');
      return;
    }
    const value = cells[head];
    yield createState('read', value, head);
    cells[head] = null;
    head = (head + 1) % capacity;
    size--;
    yield createState('dequeue', value);
  }

  yield createState('start');
  for (const operation of operations) {
    yield* operation.type === 'enqueue' ? enqueue(operation.value) : dequeue();
  }
}
