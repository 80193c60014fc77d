export const STATE_SIZE = 624;
export const MIDDLE_OFFSET = 397;

export function createState(seed: number): Uint32Array {
  const state = new Uint32Array(STATE_SIZE);
  state[0] = seed;
  for (let i = 1; i < STATE_SIZE; i++) {
    const previous = state[i - 1];
    state[i] = Math.imul(1812433253, previous ^ (previous >>> 30)) + i;
  }
  return state;
}

/** The highest bit of `upper`, followed by the low 31 bits of `lower`. */
export function combineWords(upper: number, lower: number): number {
  return ((upper & 0x80000000) | (lower & 0x7fffffff)) >>> 0;
}

export function twistState(state: Uint32Array): void {
  for (let i = 0; i < STATE_SIZE; i++) {
    const combined = combineWords(state[i], state[(i + 1) % STATE_SIZE]);
    state[i] = state[(i + MIDDLE_OFFSET) % STATE_SIZE] ^ (combined >>> 1);
    if (combined % 2 === 1) {
      state[i] ^= 0x9908b0df;
    }
  }
}

/** `word`, then its value after each of the four tempering steps. */
export function traceTempering(word: number): number[] {
  const first = word ^ (word >>> 11);
  const second = first ^ ((first << 7) & 0x9d2c5680);
  const third = second ^ ((second << 15) & 0xefc60000);
  const fourth = third ^ (third >>> 18);
  return [word, first, second, third, fourth].map(value => value >>> 0);
}

export function temperWord(word: number): number {
  const stages = traceTempering(word);
  return stages[stages.length - 1];
}
