// Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
// Wejście: q, a potem q wierszy tekstu w UTF-8.
// Wyjście: TAK albo NIE dla każdego wiersza.
'use strict';

const fs = require('node:fs');

function isPalindrome(text) {
  let left = 0;
  let right = text.length - 1;
  // Znaki poza przedziałem od left do right tworzą zgodne pary.
  while (left < right) {
    if (text[left] !== text[right]) {
      return false;
    }
    left++;
    right--;
  }
  return true;
}

// Zostawia cyfry oraz litery zamienione na małe.
function normalizeText(text) {
  return text.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const queryCount = Number(lines[0]);
  for (let i = 1; i <= queryCount; i++) {
    const text = normalizeText(lines[i] ?? '');
    console.log(isPalindrome(text) ? 'TAK' : 'NIE');
  }
}

main();
