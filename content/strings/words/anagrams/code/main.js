// Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
// Wejście: q, a potem q par słów z małych liter od a do z.
// Wyjście: TAK albo NIE dla każdej pary.
'use strict';

const fs = require('node:fs');

const ALPHABET_SIZE = 26;
const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

function areAnagrams(first, second) {
  if (first.length !== second.length) {
    return false;
  }
  const counts = new Array(ALPHABET_SIZE).fill(0);
  for (const letter of first) {
    counts[letter.charCodeAt(0) - FIRST_LETTER_CODE]++;
  }
  for (const letter of second) {
    const index = letter.charCodeAt(0) - FIRST_LETTER_CODE;
    if (counts[index] === 0) {
      return false;
    }
    counts[index]--;
  }
  // Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
  return true;
}

function main() {
  const [pairCount, ...words] = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (let i = 0; i < Number(pairCount); i++) {
    console.log(areAnagrams(words[2 * i], words[2 * i + 1]) ? 'TAK' : 'NIE');
  }
}

main();
