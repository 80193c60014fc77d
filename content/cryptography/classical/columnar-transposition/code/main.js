// Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
'use strict';

const fs = require('node:fs');

function sortColumns(key) {
  const columns = Array.from(key, (_, column) => column);
  // Sortowanie jest stabilne, więc przy równych literach wygrywa lewa.
  return columns.sort((a, b) => key.charCodeAt(a) - key.charCodeAt(b));
}

function encryptColumnar(plaintext, key) {
  let ciphertext = '';
  for (const column of sortColumns(key)) {
    for (let i = column; i < plaintext.length; i += key.length) {
      ciphertext += plaintext[i];
    }
  }
  return ciphertext;
}

function decryptColumnar(ciphertext, key) {
  const plaintext = new Array(ciphertext.length);
  let position = 0;
  // Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
  for (const column of sortColumns(key)) {
    for (let i = column; i < plaintext.length; i += key.length) {
      plaintext[i] = ciphertext[position++];
    }
  }
  return plaintext.join('');
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const queryCount = Number(lines[0]);
  for (let i = 1; i <= queryCount; i++) {
    const [command, key, text] = lines[i].trim().split(/\s+/);
    const transformText = command === 'E' ? encryptColumnar : decryptColumnar;
    console.log(transformText(text, key));
  }
}

main();
