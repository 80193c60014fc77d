// Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
'use strict';

const fs = require('node:fs');

const MIN_CAPACITY = 11;
const EMPTY = Symbol('empty');
const TOMBSTONE = Symbol('tombstone');

class OpenAddressingSet {
  #cells = new Array(MIN_CAPACITY).fill(EMPTY);
  #usedCount = 0; // klucze razem z nagrobkami

  contains(key) {
    return this.#findIndex(key) !== -1;
  }

  insert(key) {
    if (this.contains(key)) {
      return;
    }
    this.#placeKey(key);
    if (2 * this.#usedCount > this.#cells.length) {
      this.#rebuildTable();
    }
  }

  remove(key) {
    const index = this.#findIndex(key);
    if (index !== -1) {
      this.#cells[index] = TOMBSTONE;
    }
  }

  // Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
  #getNextIndex(index, key) {
    const step = 1 + getRemainder(key, this.#cells.length - 1);
    return (index + step) % this.#cells.length;
  }

  #findIndex(key) {
    // Pętla się skończy, bo ponad połowa komórek jest pusta.
    let index = getRemainder(key, this.#cells.length);
    while (this.#cells[index] !== EMPTY) {
      if (this.#cells[index] === key) {
        return index;
      }
      index = this.#getNextIndex(index, key);
    }
    return -1;
  }

  #placeKey(key) {
    let index = getRemainder(key, this.#cells.length);
    while (typeof this.#cells[index] === 'number') {
      index = this.#getNextIndex(index, key);
    }
    if (this.#cells[index] === EMPTY) {
      this.#usedCount++;
    }
    this.#cells[index] = key;
  }

  #rebuildTable() {
    const keys = this.#cells.filter(cell => typeof cell === 'number');
    let capacity = Math.max(MIN_CAPACITY, 4 * keys.length);
    while (!isPrime(capacity)) {
      capacity++;
    }
    this.#cells = new Array(capacity).fill(EMPTY);
    this.#usedCount = 0;
    for (const key of keys) {
      this.#placeKey(key);
    }
  }
}

// Wynik jest nieujemny także dla ujemnego klucza.
function getRemainder(key, modulus) {
  return ((key % modulus) + modulus) % modulus;
}

function isPrime(number) {
  for (let divisor = 2; divisor * divisor <= number; divisor++) {
    if (number % divisor === 0) {
      return false;
    }
  }
  return number >= 2;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const q = Number(tokens[0]);
  const keys = new OpenAddressingSet();
  const answers = [];
  for (let i = 0; i < q; i++) {
    const command = tokens[2 * i + 1];
    const key = Number(tokens[2 * i + 2]);
    if (command === '+') {
      keys.insert(key);
    } else if (command === '-') {
      keys.remove(key);
    } else {
      answers.push(keys.contains(key) ? 'TAK' : 'NIE');
    }
  }
  console.log(answers.join('\n'));
}

main();
