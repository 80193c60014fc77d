export interface Random {
  /** A real number in [minimum, maximum), by default [0, 1). */
  real(minimum?: number, maximum?: number): number;
  /** An integer in [minimum, maximum]. Both bounds are safe integers. */
  integer(minimum: number, maximum: number): number;
  /** `length` integers in [minimum, maximum]. */
  integers(length: number, minimum: number, maximum: number): number[];
  /** A bigint in [minimum, maximum]. */
  bigInteger(minimum: bigint, maximum: bigint): bigint;
  /** True with the given probability, by default 0.5. */
  boolean(probability?: number): boolean;
  array<T>(length: number, createItem: (index: number) => T): T[];
  /** `length` characters of `alphabet`, by default a–z. */
  string(length: number, alphabet?: string): string;
  pick<T>(items: readonly T[]): T;
  /** A shuffled copy of `items`. */
  shuffle<T>(items: readonly T[]): T[];
}

const LOWER_CASE_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Mulberry32: a seed gives the same sequence in Node and in a web view. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function generateUint32(): number {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  const random: Random = {
    real(minimum = 0, maximum = 1) {
      return minimum + (generateUint32() / 2 ** 32) * (maximum - minimum);
    },
    integer(minimum, maximum) {
      const valueCount = maximum - minimum + 1;
      if (valueCount < 1 || valueCount > 2 ** 32) {
        return Number(random.bigInteger(BigInt(minimum), BigInt(maximum)));
      }
      return minimum + Math.floor(random.real() * valueCount);
    },
    integers(length, minimum, maximum) {
      return random.array(length, () => random.integer(minimum, maximum));
    },
    bigInteger(minimum, maximum) {
      if (minimum > maximum) {
        throw new RangeError(`minimum ${minimum} exceeds maximum ${maximum}.`);
      }
      const valueCount = maximum - minimum + 1n;
      // One word more than the range needs makes the modulo bias negligible.
      let bits = BigInt(generateUint32());
      for (let remaining = valueCount; remaining > 0n; remaining >>= 32n) {
        bits = (bits << 32n) | BigInt(generateUint32());
      }
      return minimum + (bits % valueCount);
    },
    boolean(probability = 0.5) {
      return random.real() < probability;
    },
    array(length, createItem) {
      return Array.from({length}, (_, index) => createItem(index));
    },
    string(length, alphabet = LOWER_CASE_LETTERS) {
      const characters = [...alphabet];
      return random.array(length, () => random.pick(characters)).join('');
    },
    pick(items) {
      if (items.length === 0) {
        throw new RangeError('Cannot pick from an empty array.');
      }
      return items[random.integer(0, items.length - 1)];
    },
    shuffle(items) {
      const copy = [...items];
      for (let index = copy.length - 1; index > 0; index--) {
        const otherIndex = random.integer(0, index);
        [copy[index], copy[otherIndex]] = [copy[otherIndex], copy[index]];
      }
      return copy;
    },
  };
  return random;
}
