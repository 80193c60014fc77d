// Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
// Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
// Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
'use strict';

const fs = require('node:fs');

const LETTER_COUNT = 26;
const CODE_OF_A = 'A'.charCodeAt(0);
// Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
const POLISH_FREQUENCIES = [
  104, 18, 44, 33, 92, 2, 15, 10, 88, 22, 35, 49, 32, 53, 78, 31, 0, 39, 51, 35,
  24, 0, 40, 0, 38, 69,
];

function countLetters(text) {
  const counts = new Array(LETTER_COUNT).fill(0);
  for (const character of text) {
    if (character >= 'A' && character <= 'Z') {
      counts[character.charCodeAt(0) - CODE_OF_A]++;
    }
  }
  return counts;
}

function scoreKey(counts, key) {
  let score = 0;
  // Litera x tekstu jawnego występuje w szyfrogramie jako x + key.
  for (let x = 0; x < LETTER_COUNT; x++) {
    score += POLISH_FREQUENCIES[x] * counts[(x + key) % LETTER_COUNT];
  }
  return score;
}

function findKeyByFrequency(ciphertext) {
  const counts = countLetters(ciphertext);
  const keys = [...Array(LETTER_COUNT).keys()];
  const scores = keys.map(key => scoreKey(counts, key));
  // Przy remisie indexOf zwraca pierwszy, czyli najmniejszy klucz.
  return scores.indexOf(Math.max(...scores));
}

function decryptCaesar(ciphertext, key) {
  return ciphertext.replace(/[A-Z]/g, letter => {
    const index = letter.charCodeAt(0) - CODE_OF_A - key + LETTER_COUNT;
    return String.fromCharCode(CODE_OF_A + (index % LETTER_COUNT));
  });
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const queryCount = Number(lines[0]);
  for (let i = 1; i <= queryCount; i++) {
    const ciphertext = (lines[i] ?? '').toUpperCase();
    const key = findKeyByFrequency(ciphertext);
    console.log(`${key}\n${decryptCaesar(ciphertext, key)}`);
  }
}

main();
