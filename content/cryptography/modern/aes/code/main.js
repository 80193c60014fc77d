// AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
// Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
// Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
'use strict';

const fs = require('node:fs');

const BLOCK_SIZE = 16;
const MIX = [2, 3, 1, 1];
const INVERSE_MIX = [14, 11, 13, 9];
const SBOX = Array.from({length: 256}, (_, value) => computeSubstitute(value));
const INVERSE_SBOX = SBOX.map((_, value) => SBOX.indexOf(value));

// Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
function multiplyBytes(a, b) {
  let product = 0;
  for (; b > 0; b >>= 1) {
    if (b & 1) {
      product ^= a;
    }
    a <<= 1;
    if (a > 0xff) {
      a ^= 0x11b;
    }
  }
  return product;
}

function computeSubstitute(value) {
  // Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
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

function substituteBytes(bytes, table) {
  return bytes.map(value => table[value]);
}

// Stan leży kolumnami, więc bajt i należy do wiersza i % 4.
function shiftRows(state, shift) {
  return state.map((_, i) => state[(i + 4 * shift * (i % 4)) % BLOCK_SIZE]);
}

function mixColumns(state, coefficients) {
  return state.map((_, i) => {
    const columnStart = i - (i % 4);
    let sum = 0;
    for (let k = 0; k < 4; k++) {
      sum ^= multiplyBytes(state[columnStart + ((i + k) % 4)], coefficients[k]);
    }
    return sum;
  });
}

function expandKey(key, roundCount) {
  const schedule = [...key];
  let roundConstant = 1;
  for (let i = key.length; i < BLOCK_SIZE * (roundCount + 1); i += 4) {
    let word = schedule.slice(-4);
    if (i % key.length === 0) {
      word = substituteBytes([...word.slice(1), word[0]], SBOX);
      word[0] ^= roundConstant;
      roundConstant = multiplyBytes(roundConstant, 2);
    } else if (key.length === 32 && i % 32 === 16) {
      // Tylko AES-256 podstawia także w połowie długości klucza.
      word = substituteBytes(word, SBOX);
    }
    for (let k = 0; k < 4; k++) {
      schedule.push(schedule[i + k - key.length] ^ word[k]);
    }
  }
  return schedule;
}

class Aes {
  #roundCount;
  #schedule;

  constructor(key) {
    this.#roundCount = key.length / 4 + 6;
    this.#schedule = expandKey(key, this.#roundCount);
  }

  encryptBlock(block) {
    let state = this.#addRoundKey(block, 0);
    for (let round = 1; round <= this.#roundCount; round++) {
      state = shiftRows(substituteBytes(state, SBOX), 1);
      if (round < this.#roundCount) {
        state = mixColumns(state, MIX);
      }
      state = this.#addRoundKey(state, round);
    }
    return state;
  }

  decryptBlock(block) {
    let state = block;
    for (let round = this.#roundCount; round >= 1; round--) {
      state = this.#addRoundKey(state, round);
      if (round < this.#roundCount) {
        state = mixColumns(state, INVERSE_MIX);
      }
      // Trzy przesunięcia w lewo to jedno w prawo.
      state = substituteBytes(shiftRows(state, 3), INVERSE_SBOX);
    }
    return this.#addRoundKey(state, 0);
  }

  #addRoundKey(state, round) {
    const start = BLOCK_SIZE * round;
    return state.map((value, i) => value ^ this.#schedule[start + i]);
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const aes = new Aes(Buffer.from(tokens[0], 'hex'));
  const commandCount = Number(tokens[1]);
  for (let i = 1; i <= commandCount; i++) {
    const command = tokens[2 * i];
    const block = Buffer.from(tokens[2 * i + 1], 'hex');
    const result =
      command === 'E' ? aes.encryptBlock(block) : aes.decryptBlock(block);
    console.log(Buffer.from(result).toString('hex'));
  }
}

main();
