// Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
// Wejście: liczba n od 0 do 20.
// Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
'use strict';

const fs = require('node:fs');

function stirlingSecondKind(n) {
  const row = [1n];
  for (let i = 1; i <= n; i++) {
    row.push(0n);
    // Element i tworzy nowy blok albo dołącza do jednego z k bloków.
    for (let k = i; k > 0; k--) {
      row[k] = row[k - 1] + BigInt(k) * row[k];
    }
    row[0] = 0n;
  }
  return row;
}

function stirlingFirstKind(n) {
  const row = [1n];
  for (let i = 1; i <= n; i++) {
    row.push(0n);
    // Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
    for (let k = i; k > 0; k--) {
      row[k] = row[k - 1] + BigInt(i - 1) * row[k];
    }
    row[0] = 0n;
  }
  return row;
}

function bellNumber(n) {
  return stirlingSecondKind(n).reduce((sum, value) => sum + value);
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  console.log(stirlingSecondKind(n).join(' '));
  console.log(String(bellNumber(n)));
  console.log(stirlingFirstKind(n).join(' '));
}

main();
