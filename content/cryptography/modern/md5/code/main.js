// MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
'use strict';

const fs = require('node:fs');

const BLOCK_SIZE = 64;
const STEP_COUNT = 64;
const SHIFTS = [
  [7, 12, 17, 22],
  [5, 9, 14, 20],
  [4, 11, 16, 23],
  [6, 10, 15, 21],
];
const CONSTANTS = Array.from({length: STEP_COUNT}, (_, i) =>
  Math.floor(2 ** 32 * Math.abs(Math.sin(i + 1))),
);

function rotateLeft(word, shift) {
  return (word << shift) | (word >>> (32 - shift));
}

function padMessage(message) {
  // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
  const blockCount = Math.ceil((message.length + 9) / BLOCK_SIZE);
  const padded = Buffer.alloc(blockCount * BLOCK_SIZE);
  padded.set(message);
  padded[message.length] = 0x80;
  padded.writeBigUInt64LE(BigInt(8 * message.length), padded.length - 8);
  return padded;
}

function compressBlock(state, block) {
  let [a, b, c, d] = state;
  for (let i = 0; i < STEP_COUNT; i++) {
    let f;
    let g;
    if (i < 16) {
      f = (b & c) | (~b & d);
      g = i;
    } else if (i < 32) {
      f = (d & b) | (~d & c);
      g = 5 * i + 1;
    } else if (i < 48) {
      f = b ^ c ^ d;
      g = 3 * i + 5;
    } else {
      f = c ^ (b | ~d);
      g = 7 * i;
    }
    // Suma jest dokładna, a operatory bitowe obetną ją do 32 bitów.
    const total = a + f + CONSTANTS[i] + block.readUInt32LE(4 * (g % 16));
    const rotated = rotateLeft(total, SHIFTS[Math.floor(i / 16)][i % 4]);
    [a, b, c, d] = [d, (b + rotated) >>> 0, b, c];
  }
  return [a, b, c, d].map((word, i) => (state[i] + word) >>> 0);
}

function computeMd5(message) {
  let state = [0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476];
  const padded = padMessage(message);
  for (let offset = 0; offset < padded.length; offset += BLOCK_SIZE) {
    state = compressBlock(state, padded.subarray(offset, offset + BLOCK_SIZE));
  }
  const digest = Buffer.alloc(4 * state.length);
  state.forEach((word, i) => digest.writeUInt32LE(word, 4 * i));
  return digest;
}

function main() {
  const [line] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  console.log(computeMd5(Buffer.from(line)).toString('hex'));
}

main();
