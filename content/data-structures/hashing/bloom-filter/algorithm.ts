export interface Operation {
  type: 'add' | 'query';
  word: string;
}

export interface State {
  action: 'start' | 'set' | 'already-set' | 'read' | 'absent' | 'present';
  bits: number[];
  /** Kept only to detect false positives; the filter does not read it. */
  addedWords: string[];
  word: string;
  /** The bit indexes of `word` computed so far. */
  indexes: number[];
}

export const SAMPLE_BIT_COUNT = 16;
export const SAMPLE_HASH_COUNT = 3;
export const SAMPLE_OPERATIONS: Operation[] = [
  {type: 'add', word: 'kotek'},
  {type: 'add', word: 'misiek'},
  {type: 'add', word: 'haslo'},
  {type: 'query', word: 'motyl'},
  {type: 'query', word: 'rower'},
];

const FNV_OFFSET = 2166136261;
const FNV_PRIME = 16777619;
const MIX_MULTIPLIER = 0x45d9f3b;

/** FNV-1a of `seed` and the UTF-8 bytes of `word`, followed by a finalizer. */
export function hashWord(word: string, seed: number): number {
  let hash = FNV_OFFSET;
  for (const byte of [seed, ...new TextEncoder().encode(word)]) {
    hash = Math.imul(hash ^ byte, FNV_PRIME);
  }
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  return (hash ^ (hash >>> 16)) >>> 0;
}

export function* runOperations(
  bitCount: number,
  hashCount: number,
  operations: Operation[],
): Generator<State> {
  const bits = new Array<number>(bitCount).fill(0);
  const addedWords = new Set<string>();

  function createState(
    action: State['action'],
    word: string,
    indexes: number[],
  ): State {
    return {
      action,
      bits: [...bits],
      addedWords: [...addedWords],
      word,
      indexes: [...indexes],
    };
  }

  function* addWord(word: string): Generator<State> {
    const indexes: number[] = [];
    addedWords.add(word);
    for (let seed = 0; seed < hashCount; seed++) {
      const index = hashWord(word, seed) % bitCount;
      const action = bits[index] === 0 ? 'set' : 'already-set';
      bits[index] = 1;
      indexes.push(index);
      yield createState(action, word, indexes);
    }
  }

  function* queryWord(word: string): Generator<State> {
    const indexes: number[] = [];
    for (let seed = 0; seed < hashCount; seed++) {
      const index = hashWord(word, seed) % bitCount;
      indexes.push(index);
      if (bits[index] === 0) {
        yield createState('absent', word, indexes);
        return;
      }
      yield createState('read', word, indexes);
    }
    yield createState('present', word, indexes);
  }

  yield createState('start', '', []);
  for (const {type, word} of operations) {
    yield* type === 'add' ? addWord(word) : queryWord(word);
  }
}

export function isAnswer({action}: State): boolean {
  return action === 'absent' || action === 'present';
}
