export type Operation =
  {type: 'push'; key: number} | {type: 'pop'} | {type: 'remove'; key: number};

export type HeapEvent =
  | {action: 'load' | 'built' | 'empty'}
  | {action: 'missing'; key: number}
  | {action: 'append' | 'find' | 'overwrite'; index: number}
  | {action: 'take' | 'replace'; index: 0}
  | {action: 'finish'; operation: Operation}
  | {
      action: 'compare' | 'swap';
      direction: 'up' | 'down';
      /** The current index of the sifted key. */
      index: number;
      otherIndex: number;
    };

export interface State {
  keys: number[];
  event: HeapEvent;
}

export const SAMPLE_KEYS = [15, 9, 12, 11, 6, 8, 20];

export const SAMPLE_OPERATIONS: Operation[] = [
  {type: 'push', key: 7},
  {type: 'pop'},
  {type: 'pop'},
];

export function getParentIndex(index: number): number {
  return Math.floor((index - 1) / 2);
}

function* siftUp(keys: number[], index: number): Generator<HeapEvent> {
  const direction = 'up';
  while (index > 0) {
    const parent = getParentIndex(index);
    yield {action: 'compare', direction, index, otherIndex: parent};
    if (keys[parent] <= keys[index]) {
      return;
    }
    [keys[index], keys[parent]] = [keys[parent], keys[index]];
    yield {action: 'swap', direction, index: parent, otherIndex: index};
    index = parent;
  }
}

function* siftDown(keys: number[], index: number): Generator<HeapEvent> {
  const direction = 'down';
  while (2 * index + 1 < keys.length) {
    let child = 2 * index + 1;
    if (child + 1 < keys.length && keys[child + 1] < keys[child]) {
      child++;
    }
    yield {action: 'compare', direction, index, otherIndex: child};
    if (keys[index] <= keys[child]) {
      return;
    }
    [keys[index], keys[child]] = [keys[child], keys[index]];
    yield {action: 'swap', direction, index: child, otherIndex: index};
    index = child;
  }
}

function* buildHeap(keys: number[]): Generator<HeapEvent> {
  if (keys.length > 1) {
    yield {action: 'load'};
  }
  for (let index = getParentIndex(keys.length - 1); index >= 0; index--) {
    yield* siftDown(keys, index);
  }
  yield {action: 'built'};
}

function* removeAt(keys: number[], index: number): Generator<HeapEvent> {
  const lastKey = keys.pop()!;
  if (index < keys.length) {
    keys[index] = lastKey;
    yield {action: 'overwrite', index};
    yield* siftUp(keys, index);
    yield* siftDown(keys, index);
  }
}

function* applyOperation(
  keys: number[],
  operation: Operation,
): Generator<HeapEvent> {
  if (operation.type === 'push') {
    keys.push(operation.key);
    yield {action: 'append', index: keys.length - 1};
    yield* siftUp(keys, keys.length - 1);
  } else if (operation.type === 'remove') {
    const index = keys.indexOf(operation.key);
    if (index < 0) {
      yield {action: 'missing', key: operation.key};
      return;
    }
    yield {action: 'find', index};
    yield* removeAt(keys, index);
  } else if (keys.length === 0) {
    yield {action: 'empty'};
    return;
  } else {
    yield {action: 'take', index: 0};
    const lastKey = keys.pop()!;
    if (keys.length > 0) {
      keys[0] = lastKey;
      yield {action: 'replace', index: 0};
      yield* siftDown(keys, 0);
    }
  }
  yield {action: 'finish', operation};
}

export function* runOperations(
  initialKeys: number[],
  operations: Operation[],
): Generator<State> {
  const keys = [...initialKeys];
  for (const event of buildHeap(keys)) {
    yield {keys: [...keys], event};
  }
  for (const operation of operations) {
    for (const event of applyOperation(keys, operation)) {
      yield {keys: [...keys], event};
    }
  }
}
