const HASH_BITS = 32;
const FNV_OFFSET = 2166136261;
const FNV_PRIME = 16777619;
const MIX_MULTIPLIER = 0x45d9f3b;

export const SAMPLE_PRECISION = 4;
export const SAMPLE_VISITS = 'ala jan ola ala ewa adam jan iza'.split(' ');

/** Returns `u1`, `u2`, and so on. */
export function createIdentifiers(count: number): string[] {
  return Array.from({length: count}, (_, index) => `u${index + 1}`);
}

/** FNV-1a of the UTF-8 bytes of `word`, followed by a finalizer. */
function hashWord(word: string): number {
  let hash = FNV_OFFSET;
  for (const byte of Buffer.from(word)) {
    hash = Math.imul(hash ^ byte, FNV_PRIME);
  }
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Follows the definition on a binary string, unlike the programs' bit shifts. */
export function splitHash(
  word: string,
  precision: number,
): {bits: string; index: number; rank: number} {
  const bits = hashWord(word).toString(2).padStart(HASH_BITS, '0');
  const index = parseInt(bits.slice(0, precision), 2);
  const [leadingZeros] = bits.slice(precision).split('1', 1);
  return {bits, index, rank: leadingZeros.length + 1};
}

export class HyperLogLog {
  readonly registers: number[];
  private readonly precision: number;

  constructor(precision: number, words: string[] = []) {
    this.precision = precision;
    this.registers = new Array<number>(2 ** precision).fill(0);
    this.addWords(words);
  }

  addWords(words: string[]): void {
    for (const word of words) {
      const {index, rank} = splitHash(word, this.precision);
      this.registers[index] = Math.max(this.registers[index], rank);
    }
  }

  estimateCount(): number {
    const m = this.registers.length;
    const alpha = 0.7213 / (1 + 1.079 / m);
    const inverseSum = this.registers.reduce(
      (sum, rank) => sum + 2 ** -rank,
      0,
    );
    const estimate = (alpha * m * m) / inverseSum;
    const emptyCount = this.registers.filter(rank => rank === 0).length;
    return estimate <= 2.5 * m && emptyCount > 0
      ? m * Math.log(m / emptyCount)
      : estimate;
  }
}
