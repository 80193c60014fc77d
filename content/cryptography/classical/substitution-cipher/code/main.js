// Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
// Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
// Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
'use strict';

const fs = require('node:fs');

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getLetterIndex(letter) {
  return letter.toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0);
}

function substituteLetters(text, alphabet) {
  return text.replace(/[A-Za-z]/g, letter => {
    const replacement = alphabet[getLetterIndex(letter)];
    return letter <= 'Z' ? replacement : replacement.toLowerCase();
  });
}

// Zwraca alfabet, który cofa podstawienie.
function invertAlphabet(alphabet) {
  const inverse = new Array(LETTERS.length);
  for (let x = 0; x < LETTERS.length; x++) {
    inverse[getLetterIndex(alphabet[x])] = LETTERS[x];
  }
  return inverse.join('');
}

// Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
function expandPairs(key) {
  const alphabet = [...LETTERS];
  for (const [first, second] of key.split('-')) {
    alphabet[getLetterIndex(first)] = second;
    alphabet[getLetterIndex(second)] = first;
  }
  return alphabet.join('');
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const key = lines[0].trim();
  const alphabet = key.includes('-') ? expandPairs(key) : key;
  const inverse = invertAlphabet(alphabet);
  const queryCount = Number(lines[1]);
  for (const line of lines.slice(2, 2 + queryCount)) {
    const table = line.startsWith('E') ? alphabet : inverse;
    console.log(substituteLetters(line.slice(2), table));
  }
}

main();
