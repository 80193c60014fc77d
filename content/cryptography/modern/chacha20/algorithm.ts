const DOUBLE_ROUND_COUNT = 10;

export const COLUMNS = [
  [0, 4, 8, 12],
  [1, 5, 9, 13],
  [2, 6, 10, 14],
  [3, 7, 11, 15],
];

export const DIAGONALS = [
  [0, 5, 10, 15],
  [1, 6, 11, 12],
  [2, 7, 8, 13],
  [3, 4, 9, 14],
];

function decodeWords(bytes: Buffer): number[] {
  return Array.from({length: bytes.length / 4}, (_, index) =>
    bytes.readUInt32LE(4 * index),
  );
}

function rotateLeft(word: number, shift: number): number {
  return (word << shift) | (word >>> (32 - shift));
}

function applyQuarterRound(x: Uint32Array, [a, b, c, d]: number[]): void {
  x[a] += x[b];
  x[d] = rotateLeft(x[d] ^ x[a], 16);
  x[c] += x[d];
  x[b] = rotateLeft(x[b] ^ x[c], 12);
  x[a] += x[b];
  x[d] = rotateLeft(x[d] ^ x[a], 8);
  x[c] += x[d];
  x[b] = rotateLeft(x[b] ^ x[c], 7);
}

export function createState(
  key: Buffer,
  nonce: Buffer,
  counter: number,
): number[] {
  return [
    ...decodeWords(Buffer.from('expand 32-byte k')),
    ...decodeWords(key),
    counter,
    ...decodeWords(nonce),
  ];
}

export function generateBlock(state: number[]): Buffer {
  const x = Uint32Array.from(state);
  for (let i = 0; i < DOUBLE_ROUND_COUNT; i++) {
    for (const indexes of [...COLUMNS, ...DIAGONALS]) {
      applyQuarterRound(x, indexes);
    }
  }
  const block = Buffer.alloc(x.byteLength);
  state.forEach((word, i) => block.writeUInt32LE((x[i] + word) >>> 0, 4 * i));
  return block;
}
