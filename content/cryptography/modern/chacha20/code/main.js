// ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
// Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
// Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
'use strict';

const fs = require('node:fs');

const BLOCK_SIZE = 64;
const DOUBLE_ROUND_COUNT = 10;

function rotateLeft(word, shift) {
  return (word << shift) | (word >>> (32 - shift));
}

// Tablica typu `Uint32Array` sama obcina sumy do 32 bitów.
function applyQuarterRound(x, a, b, c, d) {
  x[a] += x[b];
  x[d] = rotateLeft(x[d] ^ x[a], 16);
  x[c] += x[d];
  x[b] = rotateLeft(x[b] ^ x[c], 12);
  x[a] += x[b];
  x[d] = rotateLeft(x[d] ^ x[a], 8);
  x[c] += x[d];
  x[b] = rotateLeft(x[b] ^ x[c], 7);
}

function decodeWords(bytes) {
  const length = bytes.length / 4;
  return Array.from({length}, (_, i) => bytes.readUInt32LE(4 * i));
}

function generateBlock(key, nonce, counter) {
  const state = [
    ...decodeWords(Buffer.from('expand 32-byte k')),
    ...decodeWords(key),
    counter,
    ...decodeWords(nonce),
  ];
  const x = Uint32Array.from(state);
  for (let i = 0; i < DOUBLE_ROUND_COUNT; i++) {
    // Najpierw cztery kolumny, potem cztery przekątne.
    applyQuarterRound(x, 0, 4, 8, 12);
    applyQuarterRound(x, 1, 5, 9, 13);
    applyQuarterRound(x, 2, 6, 10, 14);
    applyQuarterRound(x, 3, 7, 11, 15);
    applyQuarterRound(x, 0, 5, 10, 15);
    applyQuarterRound(x, 1, 6, 11, 12);
    applyQuarterRound(x, 2, 7, 8, 13);
    applyQuarterRound(x, 3, 4, 9, 14);
  }
  const block = Buffer.alloc(BLOCK_SIZE);
  for (let i = 0; i < state.length; i++) {
    // Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
    x[i] += state[i];
    block.writeUInt32LE(x[i], 4 * i);
  }
  return block;
}

// Para (key, nonce) może posłużyć tylko do jednej wiadomości.
function applyChaCha20(key, nonce, counter, message) {
  const result = Buffer.from(message);
  for (let offset = 0; offset < result.length; offset += BLOCK_SIZE) {
    const keystream = generateBlock(key, nonce, counter + offset / BLOCK_SIZE);
    const chunkSize = Math.min(BLOCK_SIZE, result.length - offset);
    for (let i = 0; i < chunkSize; i++) {
      result[offset + i] ^= keystream[i];
    }
  }
  return result;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const key = Buffer.from(tokens[0], 'hex');
  const nonce = Buffer.from(tokens[1], 'hex');
  const counter = Number(tokens[2]);
  const message = Buffer.from(tokens[3] ?? '', 'hex');
  console.log(applyChaCha20(key, nonce, counter, message).toString('hex'));
}

main();
