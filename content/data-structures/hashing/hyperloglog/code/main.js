// HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
// Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
// Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
'use strict';

const fs = require('node:fs');

const HASH_BITS = 32;
const FNV_OFFSET = 2166136261;
const FNV_PRIME = 16777619;
const MIX_MULTIPLIER = 0x45d9f3b;

class HyperLogLog {
  #precision;
  #registers;

  constructor(precision) {
    this.#precision = precision;
    this.#registers = new Uint8Array(2 ** precision);
  }

  add(word) {
    const hash = hashWord(word);
    const suffixBits = HASH_BITS - this.#precision;
    const index = hash >>> suffixBits;
    // Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
    const rank = Math.min(Math.clz32(hash << this.#precision), suffixBits) + 1;
    this.#registers[index] = Math.max(this.#registers[index], rank);
  }

  merge(other) {
    if (other.#precision !== this.#precision) {
      throw new RangeError('other has a different precision');
    }
    for (const [index, rank] of other.#registers.entries()) {
      this.#registers[index] = Math.max(this.#registers[index], rank);
    }
  }

  estimateCount() {
    const ranks = this.#registers;
    const m = ranks.length;
    const alpha = 0.7213 / (1 + 1.079 / m);
    const inverseSum = ranks.reduce((sum, rank) => sum + 2 ** -rank, 0);
    const estimate = (alpha * m * m) / inverseSum;
    const emptyCount = ranks.filter(rank => rank === 0).length;
    // Mały zbiór dokładniej opisuje liczba pustych rejestrów.
    if (estimate <= 2.5 * m && emptyCount > 0) {
      return m * Math.log(m / emptyCount);
    }
    return estimate;
  }
}

function hashWord(word) {
  let hash = FNV_OFFSET;
  for (const byte of Buffer.from(word)) {
    hash = Math.imul(hash ^ byte, FNV_PRIME);
  }
  // Bez mieszania podobne słowa miałyby podobne początki haszy.
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  return (hash ^ (hash >>> 16)) >>> 0;
}

function buildSketch(precision, words) {
  const sketch = new HyperLogLog(precision);
  for (const word of words) {
    sketch.add(word);
  }
  return sketch;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [precision, firstCount, secondCount] = tokens.splice(0, 3).map(Number);
  const first = buildSketch(precision, tokens.splice(0, firstCount));
  const second = buildSketch(precision, tokens.splice(0, secondCount));
  console.log(Math.round(first.estimateCount()));
  console.log(Math.round(second.estimateCount()));
  first.merge(second);
  console.log(Math.round(first.estimateCount()));
}

main();
