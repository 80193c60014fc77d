// Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
// Wejście: n, liczba wyników do pominięcia i ziarno.
// Wyjście: n następnych wyników w jednym wierszu.
'use strict';

const fs = require('node:fs');

const STATE_SIZE = 624;
const MIDDLE_OFFSET = 397;

class MersenneTwister {
  #state = new Uint32Array(STATE_SIZE);
  // Pierwsze losowanie zacznie od odświeżenia stanu.
  #index = STATE_SIZE;

  constructor(seed) {
    this.#state[0] = seed;
    for (let i = 1; i < STATE_SIZE; i++) {
      const previous = this.#state[i - 1];
      // Zwykłe mnożenie przekroczyłoby 2^53 i zgubiło najmłodsze bity.
      this.#state[i] = Math.imul(1812433253, previous ^ (previous >>> 30)) + i;
    }
  }

  generateValue() {
    if (this.#index === STATE_SIZE) {
      this.#twistState();
      this.#index = 0;
    }
    let value = this.#state[this.#index++];
    value ^= value >>> 11;
    value ^= (value << 7) & 0x9d2c5680;
    value ^= (value << 15) & 0xefc60000;
    value ^= value >>> 18;
    // Przesunięcie o zero odczytuje te same bity jako liczbę bez znaku.
    return value >>> 0;
  }

  // Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
  #twistState() {
    const state = this.#state;
    for (let i = 0; i < STATE_SIZE; i++) {
      const upper = state[i] & 0x80000000;
      const lower = state[(i + 1) % STATE_SIZE] & 0x7fffffff;
      const combined = upper | lower;
      state[i] = state[(i + MIDDLE_OFFSET) % STATE_SIZE] ^ (combined >>> 1);
      if (combined & 1) {
        state[i] ^= 0x9908b0df;
      }
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, skipCount, seed] = tokens.map(Number);
  const generator = new MersenneTwister(seed);
  for (let i = 0; i < skipCount; i++) {
    generator.generateValue();
  }
  const values = Array.from({length: count}, () => generator.generateValue());
  console.log(values.join(' '));
}

main();
