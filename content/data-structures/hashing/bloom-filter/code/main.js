// Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
// Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
// Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
'use strict';

const fs = require('node:fs');

const FNV_OFFSET = 2166136261;
const FNV_PRIME = 16777619;
const MIX_MULTIPLIER = 0x45d9f3b;

class BloomFilter {
  #bits;
  #bitCount;
  #hashCount;

  constructor(bitCount, hashCount) {
    // Każdy bajt przechowuje osiem bitów filtra.
    this.#bits = new Uint8Array(Math.ceil(bitCount / 8));
    this.#bitCount = bitCount;
    this.#hashCount = hashCount;
  }

  add(word) {
    for (const index of this.#generateIndexes(word)) {
      this.#bits[Math.floor(index / 8)] |= 1 << (index % 8);
    }
  }

  mightContain(word) {
    for (const index of this.#generateIndexes(word)) {
      if ((this.#bits[Math.floor(index / 8)] & (1 << (index % 8))) === 0) {
        return false;
      }
    }
    return true;
  }

  *#generateIndexes(word) {
    for (let seed = 0; seed < this.#hashCount; seed++) {
      yield hashWord(word, seed) % this.#bitCount;
    }
  }
}

function hashWord(word, seed) {
  // Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
  let hash = Math.imul(FNV_OFFSET ^ seed, FNV_PRIME);
  for (const byte of Buffer.from(word)) {
    hash = Math.imul(hash ^ byte, FNV_PRIME);
  }
  // Mieszanie uzależnia młodsze bity wyniku od starszych.
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  hash = Math.imul(hash ^ (hash >>> 16), MIX_MULTIPLIER);
  return (hash ^ (hash >>> 16)) >>> 0;
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const [header, ...commands] = lines.map(line => line.trim().split(/\s+/));
  const [bitCount, hashCount, commandCount] = header.map(Number);
  const filter = new BloomFilter(bitCount, hashCount);
  for (const [command, word] of commands.slice(0, commandCount)) {
    if (command === '+') {
      filter.add(word);
    } else {
      console.log(filter.mightContain(word) ? 'TAK' : 'NIE');
    }
  }
}

main();
