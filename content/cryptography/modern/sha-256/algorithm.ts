const BLOCK_SIZE = 64;
const ROUND_COUNT = 64;
const PRIMES = findPrimes(ROUND_COUNT);
const CONSTANTS = PRIMES.map(prime => extractFraction(Math.cbrt(prime)));

export const INITIAL_STATE = PRIMES.slice(0, 8).map(prime =>
  extractFraction(Math.sqrt(prime)),
);

export interface RoundTrace {
  t1: number;
  t2: number;
  /** The variables a to h after the round. */
  variables: number[];
}

function findPrimes(count: number): number[] {
  const primes: number[] = [];
  for (let candidate = 2; primes.length < count; candidate++) {
    if (primes.every(prime => candidate % prime !== 0)) {
      primes.push(candidate);
    }
  }
  return primes;
}

function extractFraction(root: number): number {
  return Math.floor((root % 1) * 2 ** 32);
}

function xorRotations(word: number, shifts: number[]): number {
  return shifts.reduce(
    (result, shift) => result ^ ((word >>> shift) | (word << (32 - shift))),
    0,
  );
}

function expandBlock(block: Buffer): Uint32Array {
  const w = new Uint32Array(ROUND_COUNT);
  for (let i = 0; i < 16; i++) {
    w[i] = block.readUInt32BE(4 * i);
  }
  for (let i = 16; i < ROUND_COUNT; i++) {
    const sigma0 = xorRotations(w[i - 15], [7, 18]) ^ (w[i - 15] >>> 3);
    const sigma1 = xorRotations(w[i - 2], [17, 19]) ^ (w[i - 2] >>> 10);
    w[i] = w[i - 16] + w[i - 7] + sigma0 + sigma1;
  }
  return w;
}

/** `text` must fit in one padded block: at most 55 bytes. */
export function traceRounds(text: string): RoundTrace[] {
  const block = Buffer.alloc(BLOCK_SIZE);
  const byteCount = block.write(text);
  block[byteCount] = 0x80;
  block.writeUInt32BE(8 * byteCount, BLOCK_SIZE - 4);

  const rounds: RoundTrace[] = [];
  let variables = INITIAL_STATE;
  for (const [i, word] of expandBlock(block).entries()) {
    const [a, b, c, d, e, f, g, h] = variables;
    const choice = (e & f) ^ (~e & g);
    const majority = (a & b) ^ (a & c) ^ (b & c);
    const t1 =
      (h + xorRotations(e, [6, 11, 25]) + choice + CONSTANTS[i] + word) >>> 0;
    const t2 = (xorRotations(a, [2, 13, 22]) + majority) >>> 0;
    variables = [(t1 + t2) >>> 0, a, b, c, (d + t1) >>> 0, e, f, g];
    rounds.push({t1, t2, variables});
  }
  return rounds;
}
