// Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
'use strict';

const fs = require('node:fs');

// Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
function buildReadingOrder(length, rowCount) {
  const period = Math.max(1, 2 * (rowCount - 1));
  const order = [];
  for (let row = 0; row < Math.min(rowCount, length); row++) {
    let index = row;
    let step = period - 2 * row;
    while (index < length) {
      // W skrajnych wierszach co drugi skok ma długość zero.
      if (step > 0) {
        order.push(index);
      }
      index += step;
      step = period - step;
    }
  }
  return order;
}

function encryptRailFence(plaintext, rowCount) {
  const order = buildReadingOrder(plaintext.length, rowCount);
  return order.map(index => plaintext[index]).join('');
}

function decryptRailFence(ciphertext, rowCount) {
  const order = buildReadingOrder(ciphertext.length, rowCount);
  const plaintext = new Array(ciphertext.length);
  for (const [position, index] of order.entries()) {
    plaintext[index] = ciphertext[position];
  }
  return plaintext.join('');
}

function main() {
  const lines = fs.readFileSync(0, 'utf8').split('\n');
  const queryCount = Number(lines[0]);
  for (let i = 1; i <= queryCount; i++) {
    const [command, rowCount, text] = lines[i].trim().split(/\s+/);
    const transformText = command === 'E' ? encryptRailFence : decryptRailFence;
    console.log(transformText(text, Number(rowCount)));
  }
}

main();
