// Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
// Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
// Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
'use strict';

const fs = require('node:fs');

class InvertedIndex {
  // Dla każdego słowa rosnące numery dokumentów.
  #postings = new Map();
  #documentCount = 0;

  addDocument(words) {
    const id = this.#documentCount++;
    for (const word of words) {
      if (!this.#postings.has(word)) {
        this.#postings.set(word, []);
      }
      const ids = this.#postings.get(word);
      // Bieżący numer może stać tylko na końcu listy.
      if (ids.at(-1) !== id) {
        ids.push(id);
      }
    }
  }

  findDocuments(words) {
    // Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
    const [shortest, ...others] = words
      .map(word => this.#postings.get(word) ?? [])
      .sort((a, b) => a.length - b.length);
    return others.reduce(intersectLists, [...shortest]);
  }
}

function intersectLists(a, b) {
  const common = [];
  let i = 0;
  let j = 0;
  while (i < a.length && j < b.length) {
    if (a[i] === b[j]) {
      common.push(a[i]);
      i++;
      j++;
    } else if (a[i] < b[j]) {
      i++;
    } else {
      j++;
    }
  }
  return common;
}

function splitWords(line) {
  return line.match(/\S+/g) ?? [];
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const index = new InvertedIndex();
  const n = Number(lines[0]);
  for (const line of lines.slice(1, n + 1)) {
    index.addDocument(splitWords(line));
  }
  const q = Number(lines[n + 1]);
  for (const line of lines.slice(n + 2, n + 2 + q)) {
    const ids = index.findDocuments(splitWords(line));
    console.log([ids.length, ...ids].join(' '));
  }
}

main();
