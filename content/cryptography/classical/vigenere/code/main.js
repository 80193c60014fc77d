// Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
// Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
// Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
'use strict';

const fs = require('node:fs');

const ALPHABET_SIZE = 26;
const UPPERCASE_A = 'A'.charCodeAt(0);
const LOWERCASE_A = 'a'.charCodeAt(0);
const ENCRYPT = 1;
const DECRYPT = -1;

function shiftLetter(letter, shift) {
  const first = letter <= 'Z' ? UPPERCASE_A : LOWERCASE_A;
  const x = letter.charCodeAt(0) - first;
  // Dodanie 26 chroni przed ujemną resztą przy odszyfrowaniu.
  const y = (x + shift + ALPHABET_SIZE) % ALPHABET_SIZE;
  return String.fromCharCode(first + y);
}

// Dodaje klucz do tekstu (ENCRYPT) albo go odejmuje (DECRYPT).
function applyVigenere(text, key, direction) {
  // Tylko litery zużywają klucz, więc liczymy je osobno.
  let letterCount = 0;
  return text.replace(/[A-Za-z]/g, letter => {
    const keyLetter = key[letterCount % key.length].toUpperCase();
    const shift = keyLetter.charCodeAt(0) - UPPERCASE_A;
    letterCount++;
    return shiftLetter(letter, direction * shift);
  });
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const key = lines[0].trim();
  const queryCount = Number(lines[1]);
  for (const line of lines.slice(2, 2 + queryCount)) {
    const direction = line.startsWith('E') ? ENCRYPT : DECRYPT;
    console.log(applyVigenere(line.slice(2), key, direction));
  }
}

main();
