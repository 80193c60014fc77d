// Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
// Wejście: klucz k, a w drugim wierszu tekst.
// Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
'use strict';

const fs = require('node:fs');

const ALPHABET_SIZE = 26;

function shiftLetter(letter, shift) {
  const first = (letter <= 'Z' ? 'A' : 'a').charCodeAt(0);
  const x = letter.charCodeAt(0) - first;
  return String.fromCharCode(first + ((x + shift) % ALPHABET_SIZE));
}

function encryptCaesar(text, key) {
  // Dla ujemnego klucza sam operator % może dać ujemną resztę.
  const shift = ((key % ALPHABET_SIZE) + ALPHABET_SIZE) % ALPHABET_SIZE;
  return text.replace(/[A-Za-z]/g, letter => shiftLetter(letter, shift));
}

function decryptCaesar(text, key) {
  return encryptCaesar(text, -key);
}

function main() {
  const [header, text = ''] = fs.readFileSync(0, 'utf8').split(/\r?\n/);
  const key = Number(header);
  const ciphertext = encryptCaesar(text, key);
  console.log(ciphertext);
  console.log(decryptCaesar(ciphertext, key));
}

main();
