export type Operation =
  {type: 'put'; key: number; value: number} | {type: 'get'; key: number};

export interface Entry {
  key: number;
  value: number;
}

export interface State {
  action: 'start' | 'miss' | 'hit' | 'read' | 'update' | 'evict' | 'insert';
  /** Most recently used first. In `evict`, it still holds the evicted entry. */
  entries: Entry[];
  /** The key of the current operation. */
  key?: number;
}

export const SAMPLE_CAPACITY = 3;

/** The operations of each step of the worked example. */
export const SAMPLE_STEPS: Operation[][] = [
  [
    {type: 'put', key: 1, value: 40},
    {type: 'put', key: 2, value: 75},
    {type: 'put', key: 3, value: 18},
  ],
  [{type: 'get', key: 1}],
  [{type: 'put', key: 4, value: 60}],
  [{type: 'put', key: 3, value: 15}],
  [
    {type: 'get', key: 2},
    {type: 'put', key: 2, value: 75},
  ],
  [{type: 'get', key: 3}],
];

export function* runOperations(
  capacity: number,
  operations: Operation[],
): Generator<State> {
  let entries: Entry[] = [];

  function moveToFront(entry: Entry): void {
    entries = [entry, ...entries.filter(({key}) => key !== entry.key)];
  }

  function* getValue(key: number): Generator<State> {
    const found = entries.find(entry => entry.key === key);
    if (!found) {
      yield {action: 'miss', entries, key};
      return;
    }
    yield {action: 'hit', entries, key};
    moveToFront(found);
    yield {action: 'read', entries, key};
  }

  function* putValue(key: number, value: number): Generator<State> {
    const isPresent = entries.some(entry => entry.key === key);
    if (!isPresent && entries.length === capacity) {
      yield {action: 'evict', entries, key};
      entries = entries.slice(0, -1);
    }
    moveToFront({key, value});
    yield {action: isPresent ? 'update' : 'insert', entries, key};
  }

  yield {action: 'start', entries};
  for (const operation of operations) {
    yield* operation.type === 'put'
      ? putValue(operation.key, operation.value)
      : getValue(operation.key);
  }
}
