// Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
// Wyjście: liczba wystąpień, a pod nią ich indeksy.
'use strict';

const fs = require('node:fs');

function findNaiveMatches(text, pattern) {
  const positions = [];
  for (let i = 0; i <= text.length - pattern.length; i++) {
    // Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
    let j = 0;
    while (j < pattern.length && text[i + j] === pattern[j]) {
      j++;
    }
    if (j === pattern.length) {
      positions.push(i);
    }
  }
  return positions;
}

function main() {
  const [text, pattern] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const positions = findNaiveMatches(text, pattern);
  console.log(`${positions.length}\n${positions.join(' ')}`);
}

main();
