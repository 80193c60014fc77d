export type Operation =
  | {type: 'append'; value: number}
  | {type: 'insert'; index: number; value: number}
  | {type: 'remove'; index: number}
  | {type: 'get'; index: number};

type Cells = (number | null)[];

export type ArrayEvent =
  | {action: 'start'}
  | {action: 'reject'; index: number}
  | {action: 'read' | 'write' | 'remove'; index: number}
  | {action: 'shiftLeft' | 'shiftRight'; from: number; to: number}
  | {action: 'decrement'}
  | {action: 'grow' | 'shrink'; oldCells: Cells};

export interface State {
  event: ArrayEvent;
  /** The whole block. A cell that holds no element is null. */
  cells: Cells;
  size: number;
}

export const SAMPLE_OPERATIONS: Operation[] = [
  ...[7, 3, 9, 4, 6].map(value => ({type: 'append', value}) as const),
  {type: 'insert', index: 1, value: 5},
  ...[5, 4, 3, 0].map(index => ({type: 'remove', index}) as const),
];

export function* runOperations(operations: Operation[]): Generator<State> {
  let cells: Cells = [null];
  let size = 0;

  function createState(event: ArrayEvent): State {
    return {event, cells: [...cells], size};
  }

  function resizeBlock(capacity: number): State {
    const oldCells = cells;
    cells = Array.from({length: capacity}, (_, i) => oldCells[i] ?? null);
    const action = capacity > oldCells.length ? 'grow' : 'shrink';
    return createState({action, oldCells});
  }

  function moveElement(from: number, to: number): State {
    cells[to] = cells[from];
    cells[from] = null;
    const action = to < from ? 'shiftLeft' : 'shiftRight';
    return createState({action, from, to});
  }

  function* insertElement(index: number, value: number): Generator<State> {
    if (size === cells.length) {
      yield resizeBlock(2 * cells.length);
    }
    for (let j = size; j > index; j--) {
      yield moveElement(j - 1, j);
    }
    cells[index] = value;
    size++;
    yield createState({action: 'write', index});
  }

  function* removeElement(index: number): Generator<State> {
    yield createState({action: 'remove', index});
    cells[index] = null;
    for (let j = index; j < size - 1; j++) {
      yield moveElement(j + 1, j);
    }
    size--;
    yield createState({action: 'decrement'});
    if (cells.length > 1 && 4 * size <= cells.length) {
      yield resizeBlock(cells.length / 2);
    }
  }

  yield createState({action: 'start'});
  for (const operation of operations) {
    if (operation.type === 'append') {
      yield* insertElement(size, operation.value);
    } else if (operation.type === 'insert' && operation.index <= size) {
      yield* insertElement(operation.index, operation.value);
    } else if (operation.index >= size) {
      yield createState({action: 'reject', index: operation.index});
    } else if (operation.type === 'remove') {
      yield* removeElement(operation.index);
    } else {
      yield createState({action: 'read', index: operation.index});
    }
  }
}
