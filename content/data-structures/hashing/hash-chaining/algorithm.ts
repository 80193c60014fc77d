export interface Operation {
  type: 'insert' | 'find' | 'remove';
  key: number;
}

export interface State {
  action:
    | 'start'
    | 'hash'
    | 'mismatch'
    | 'found'
    | 'missing'
    | 'duplicate'
    | 'insert'
    | 'remove'
    | 'overloaded'
    | 'move';
  /** The keys of each bucket, head first. */
  chains: number[][];
  size: number;
  key?: number;
  bucket?: number;
  /** The index of the current node within its chain. */
  index?: number;
}

const INITIAL_BUCKET_COUNT = 5;

export function createOperations(
  type: Operation['type'],
  keys: number[],
): Operation[] {
  return keys.map(key => ({type, key}));
}

export const SAMPLE_OPERATIONS = [
  ...createOperations('insert', [12, 25, 37, 9, 42]),
  ...createOperations('find', [12, 18]),
  ...createOperations('remove', [37]),
  ...createOperations('insert', [-4, 28]),
];

function isPrime(number: number): boolean {
  for (let divisor = 2; divisor * divisor <= number; divisor++) {
    if (number % divisor === 0) {
      return false;
    }
  }
  return number >= 2;
}

export function getNextBucketCount(bucketCount: number): number {
  let candidate = 2 * bucketCount + 1;
  while (!isPrime(candidate)) {
    candidate++;
  }
  return candidate;
}

function createChains(bucketCount: number): number[][] {
  return Array.from({length: bucketCount}, () => []);
}

export function* runOperations(operations: Operation[]): Generator<State> {
  let chains = createChains(INITIAL_BUCKET_COUNT);
  let size = 0;

  function getBucket(key: number): number {
    return ((key % chains.length) + chains.length) % chains.length;
  }

  function createState(
    action: State['action'],
    key?: number,
    index?: number,
  ): State {
    return {
      action,
      chains: chains.map(chain => [...chain]),
      size,
      key,
      bucket: key === undefined ? undefined : getBucket(key),
      index,
    };
  }

  /** Returns the index of `key` within its chain, or -1. */
  function* findKey(key: number): Generator<State, number> {
    yield createState('hash', key);
    for (const [index, storedKey] of chains[getBucket(key)].entries()) {
      if (storedKey === key) {
        yield createState('found', key, index);
        return index;
      }
      yield createState('mismatch', key, index);
    }
    yield createState('missing', key);
    return -1;
  }

  function* growTable(): Generator<State> {
    yield createState('overloaded');
    const keys = chains.flat();
    chains = createChains(getNextBucketCount(chains.length));
    for (const key of keys) {
      chains[getBucket(key)].unshift(key);
      yield createState('move', key, 0);
    }
  }

  yield createState('start');
  for (const {type, key} of operations) {
    const index = yield* findKey(key);
    if (type === 'remove' && index >= 0) {
      chains[getBucket(key)].splice(index, 1);
      size--;
      yield createState('remove', key);
    } else if (type === 'insert' && index >= 0) {
      yield createState('duplicate', key, index);
    } else if (type === 'insert') {
      chains[getBucket(key)].unshift(key);
      size++;
      yield createState('insert', key, 0);
      if (size > chains.length) {
        yield* growTable();
      }
    }
  }
}
