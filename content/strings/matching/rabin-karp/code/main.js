// Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
'use strict';

const fs = require('node:fs');

// Iloczyn tych stałych musi być mniejszy niż 2^53, aby wyniki były dokładne.
const BASE = 257;
const MODULUS = 1_000_000_007;

function appendSymbol(hash, symbol) {
  return (hash * BASE + symbol.charCodeAt(0)) % MODULUS;
}

function removeSymbol(hash, symbol, weight) {
  const contribution = (symbol.charCodeAt(0) * weight) % MODULUS;
  // Dodany moduł nie pozwala różnicy spaść poniżej zera.
  return (hash + MODULUS - contribution) % MODULUS;
}

function computeHash(text) {
  return text.split('').reduce(appendSymbol, 0);
}

function searchRabinKarp(text, pattern) {
  const m = pattern.length;
  // Waga pierwszego znaku okna.
  let weight = 1;
  for (let j = 1; j < m; j++) {
    weight = (weight * BASE) % MODULUS;
  }
  const patternHash = computeHash(pattern);
  let windowHash = computeHash(text.slice(0, m));
  const positions = [];
  for (let start = 0; start + m <= text.length; start++) {
    // Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
    if (windowHash === patternHash && text.startsWith(pattern, start)) {
      positions.push(start);
    }
    if (start + m < text.length) {
      windowHash = removeSymbol(windowHash, text[start], weight);
      windowHash = appendSymbol(windowHash, text[start + m]);
    }
  }
  return positions;
}

function main() {
  const [text, pattern] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const positions = searchRabinKarp(text, pattern);
  console.log(`${positions.length}\n${positions.join(' ')}`);
}

main();
