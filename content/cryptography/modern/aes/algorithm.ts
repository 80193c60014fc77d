const BLOCK_SIZE = 16;
const ROUND_COUNT = 10;
const MIX_COEFFICIENTS = [2, 3, 1, 1];

/** The column-major state after each step of one AES-128 round. */
export interface RoundTrace {
  input: number[];
  substituted: number[];
  shifted: number[];
  mixed: number[];
  output: number[];
}

export function xorBytes(first: number[], second: number[]): number[] {
  return first.map((value, index) => value ^ second[index]);
}

function multiplyBytes(a: number, b: number): number {
  let product = 0;
  for (; b > 0; b >>= 1) {
    if (b & 1) {
      product ^= a;
    }
    a = a & 0x80 ? (a << 1) ^ 0x11b : a << 1;
  }
  return product;
}

function substituteByte(value: number): number {
  let inverse = 0;
  while (value !== 0 && multiplyBytes(value, inverse) !== 1) {
    inverse++;
  }
  let result = 0x63;
  for (let shift = 0; shift <= 4; shift++) {
    result ^= (inverse << shift) | (inverse >> (8 - shift));
  }
  return result & 0xff;
}

function shiftRows(state: number[]): number[] {
  return state.map((_, i) => state[(i + 4 * (i % 4)) % BLOCK_SIZE]);
}

function mixColumns(state: number[]): number[] {
  return state.map((_, i) => {
    const columnStart = i - (i % 4);
    return MIX_COEFFICIENTS.reduce(
      (sum, coefficient, k) =>
        sum ^ multiplyBytes(state[columnStart + ((i + k) % 4)], coefficient),
      0,
    );
  });
}

function deriveNextKey(roundKey: number[], roundConstant: number): number[] {
  let word = [...roundKey.slice(13), roundKey[12]].map(substituteByte);
  word[0] ^= roundConstant;
  const nextKey: number[] = [];
  for (let offset = 0; offset < BLOCK_SIZE; offset += 4) {
    word = xorBytes(word, roundKey.slice(offset, offset + 4));
    nextKey.push(...word);
  }
  return nextKey;
}

export function traceRounds(block: number[], key: number[]): RoundTrace[] {
  const rounds: RoundTrace[] = [];
  let roundKey = key;
  let roundConstant = 1;
  let input = xorBytes(block, key);
  for (let round = 1; round <= ROUND_COUNT; round++) {
    roundKey = deriveNextKey(roundKey, roundConstant);
    roundConstant = multiplyBytes(roundConstant, 2);
    const substituted = input.map(substituteByte);
    const shifted = shiftRows(substituted);
    const mixed = round < ROUND_COUNT ? mixColumns(shifted) : shifted;
    const output = xorBytes(mixed, roundKey);
    rounds.push({input, substituted, shifted, mixed, output});
    input = output;
  }
  return rounds;
}
