export interface Operation {
  type: 'insert' | 'find' | 'remove';
  key: number;
}

export type Strategy = 'linear' | 'quadratic' | 'double';

export type Cell = number | 'empty' | 'tombstone';

export interface State {
  action:
    | 'start'
    | 'probe'
    | 'found'
    | 'missing'
    | 'exhausted'
    | 'duplicate'
    | 'insert'
    | 'reject'
    | 'remove';
  cells: Cell[];
  /** The indexes that the current operation has probed, in order. */
  probedIndexes: number[];
  operation?: Operation;
  /** The cell being read or written. */
  index?: number;
}

export const CAPACITY = 11;

export function createOperations(
  type: Operation['type'],
  keys: number[],
): Operation[] {
  return keys.map(key => ({type, key}));
}

export const SAMPLE_INSERTIONS = createOperations(
  'insert',
  [21, 32, 44, 43, 16],
);

export const SAMPLE_OPERATIONS: Operation[] = [
  ...SAMPLE_INSERTIONS,
  {type: 'remove', key: 32},
  {type: 'find', key: 43},
  {type: 'insert', key: 54},
];

function getRemainder(dividend: number, modulus: number): number {
  return ((dividend % modulus) + modulus) % modulus;
}

export function getStep(key: number): number {
  return 1 + getRemainder(key, CAPACITY - 1);
}

/** The last index holds `key` or is empty, unless all `CAPACITY` probes fail. */
export function listProbedIndexes(
  cells: Cell[],
  key: number,
  strategy: Strategy,
): number[] {
  const indexes: number[] = [];
  for (let j = 0; j < CAPACITY; j++) {
    const offsets = {linear: j, quadratic: j * j, double: j * getStep(key)};
    const index = getRemainder(key + offsets[strategy], CAPACITY);
    indexes.push(index);
    if (cells[index] === key || cells[index] === 'empty') {
      break;
    }
  }
  return indexes;
}

/** Mutates `cells`. */
function* runOperation(
  cells: Cell[],
  operation: Operation,
  strategy: Strategy,
): Generator<State> {
  const {type, key} = operation;
  const probedIndexes: number[] = [];
  function createState(action: State['action'], index?: number): State {
    return {
      action,
      cells: [...cells],
      probedIndexes: [...probedIndexes],
      operation,
      index,
    };
  }

  function* findKey(): Generator<State, number> {
    for (const index of listProbedIndexes(cells, key, strategy)) {
      probedIndexes.push(index);
      if (cells[index] === key) {
        yield createState('found', index);
        return index;
      }
      if (cells[index] === 'empty') {
        yield createState('missing', index);
        return -1;
      }
      yield createState('probe', index);
    }
    yield createState('exhausted');
    return -1;
  }

  const keyIndex = yield* findKey();
  if (type === 'remove' && keyIndex >= 0) {
    cells[keyIndex] = 'tombstone';
    yield createState('remove', keyIndex);
  } else if (type === 'insert' && keyIndex >= 0) {
    yield createState('duplicate', keyIndex);
  } else if (type === 'insert') {
    const freeIndex = probedIndexes.find(
      index => typeof cells[index] !== 'number',
    );
    if (freeIndex === undefined) {
      yield createState('reject');
    } else {
      cells[freeIndex] = key;
      yield createState('insert', freeIndex);
    }
  }
}

/** The table is never rebuilt, so that high load factors can be shown. */
export function* runOperations(
  operations: Operation[],
  strategy: Strategy,
): Generator<State> {
  const cells = new Array<Cell>(CAPACITY).fill('empty');
  yield {action: 'start', cells: [...cells], probedIndexes: []};
  for (const operation of operations) {
    yield* runOperation(cells, operation, strategy);
  }
}
