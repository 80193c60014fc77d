export const LENGTH_SIZE = 8;

const BLOCK_SIZE = 64;
const STEP_COUNT = 64;
const INITIAL_STATE = [0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476];
const SHIFTS = [
  [7, 12, 17, 22],
  [5, 9, 14, 20],
  [4, 11, 16, 23],
  [6, 10, 15, 21],
];

export interface Md5Trace {
  /** The initial [a, b, c, d], then their values after each step. */
  variables: number[][];
  finalState: number[];
}

/** Marc Stevens's text collision: `letter` A and E give the same digest. */
export function createCollisionText(letter: string): string {
  return `TEXTCOLLBYfGiJUETHQ4h${letter}cKSMd5zYpgqf1YRDhkmxHkhPWptrkoyz28wnI9V0aHeAuaKnak`;
}

export function padMessage(message: Buffer): Buffer {
  const blockCount = Math.ceil((message.length + 1 + LENGTH_SIZE) / BLOCK_SIZE);
  const padded = Buffer.alloc(blockCount * BLOCK_SIZE);
  message.copy(padded);
  padded[message.length] = 0x80;
  padded.writeBigUInt64LE(
    BigInt(8 * message.length),
    padded.length - LENGTH_SIZE,
  );
  return padded;
}

function applyStep([a, b, c, d]: number[], block: Buffer, i: number): number[] {
  const round = Math.floor(i / 16);
  const [f, g] = [
    [(b & c) | (~b & d), i],
    [(d & b) | (~d & c), 5 * i + 1],
    [b ^ c ^ d, 3 * i + 5],
    [c ^ (b | ~d), 7 * i],
  ][round];
  const constant = Math.floor(2 ** 32 * Math.abs(Math.sin(i + 1)));
  const sum = a + f + constant + block.readUInt32LE(4 * (g % 16));
  const shift = SHIFTS[round][i % 4];
  const rotated = (sum << shift) | (sum >>> (32 - shift));
  return [d, (b + rotated) >>> 0, b, c];
}

export function traceMd5(text: string): Md5Trace {
  const padded = padMessage(Buffer.from(text));
  const variables = [INITIAL_STATE];
  let state = INITIAL_STATE;
  for (let offset = 0; offset < padded.length; offset += BLOCK_SIZE) {
    let words = state;
    for (let i = 0; i < STEP_COUNT; i++) {
      words = applyStep(words, padded.subarray(offset), i);
      variables.push(words);
    }
    state = state.map((word, index) => (word + words[index]) >>> 0);
  }
  return {variables, finalState: state};
}
