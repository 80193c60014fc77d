// SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
'use strict';

const fs = require('node:fs');

const BLOCK_SIZE = 64;
const ROUND_COUNT = 64;
const PRIMES = findPrimes(ROUND_COUNT);
const INITIAL_STATE = PRIMES.slice(0, 8).map(Math.sqrt).map(extractFraction);
const CONSTANTS = PRIMES.map(Math.cbrt).map(extractFraction);

function findPrimes(count) {
  const primes = [];
  for (let candidate = 2; primes.length < count; candidate++) {
    if (primes.every(prime => candidate % prime !== 0)) {
      primes.push(candidate);
    }
  }
  return primes;
}

// Zwraca pierwsze 32 bity po przecinku.
function extractFraction(root) {
  return Math.floor((root % 1) * 2 ** 32);
}

function rotateRight(word, shift) {
  return (word >>> shift) | (word << (32 - shift));
}

function padMessage(message) {
  // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
  const blockCount = Math.ceil((message.length + 9) / BLOCK_SIZE);
  const padded = Buffer.alloc(blockCount * BLOCK_SIZE);
  padded.set(message);
  padded[message.length] = 0x80;
  padded.writeBigUInt64BE(BigInt(8 * message.length), padded.length - 8);
  return padded;
}

function expandBlock(block) {
  const w = new Uint32Array(ROUND_COUNT);
  for (let i = 0; i < 16; i++) {
    w[i] = block.readUInt32BE(4 * i);
  }
  for (let i = 16; i < ROUND_COUNT; i++) {
    const x = w[i - 15];
    const y = w[i - 2];
    const s0 = rotateRight(x, 7) ^ rotateRight(x, 18) ^ (x >>> 3);
    const s1 = rotateRight(y, 17) ^ rotateRight(y, 19) ^ (y >>> 10);
    w[i] = w[i - 16] + w[i - 7] + s0 + s1;
  }
  return w;
}

function compressBlock(state, block) {
  const w = expandBlock(block);
  let [a, b, c, d, e, f, g, h] = state;
  for (let i = 0; i < ROUND_COUNT; i++) {
    const s0 = rotateRight(a, 2) ^ rotateRight(a, 13) ^ rotateRight(a, 22);
    const s1 = rotateRight(e, 6) ^ rotateRight(e, 11) ^ rotateRight(e, 25);
    const choice = (e & f) ^ (~e & g);
    const majority = (a & b) ^ (a & c) ^ (b & c);
    const t1 = h + s1 + choice + CONSTANTS[i] + w[i];
    const t2 = s0 + majority;
    // Przesunięcie o zero sprowadza sumę do reszty modulo 2^32.
    [e, f, g, h] = [(d + t1) >>> 0, e, f, g];
    [a, b, c, d] = [(t1 + t2) >>> 0, a, b, c];
  }
  // Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
  return [a, b, c, d, e, f, g, h].map((word, i) => (state[i] + word) >>> 0);
}

function computeSha256(message) {
  let state = INITIAL_STATE;
  const padded = padMessage(message);
  for (let offset = 0; offset < padded.length; offset += BLOCK_SIZE) {
    state = compressBlock(state, padded.subarray(offset, offset + BLOCK_SIZE));
  }
  const digest = Buffer.alloc(4 * state.length);
  state.forEach((word, i) => digest.writeUInt32BE(word, 4 * i));
  return digest;
}

function main() {
  const [line] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  console.log(computeSha256(Buffer.from(line)).toString('hex'));
}

main();
