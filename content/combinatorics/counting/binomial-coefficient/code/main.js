// Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
// Wejście: liczba n od 0 do 66 i liczba k.
// Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
'use strict';

const fs = require('node:fs');

// Typ BigInt nie przepełnia się, więc można mnożyć przed dzieleniem.
function binomialCoefficient(n, k) {
  if (k < 0 || k > n) {
    return 0n;
  }
  const stepCount = Math.min(k, n - k);
  let value = 1n;
  for (let i = 1; i <= stepCount; i++) {
    // Iloraz to „n po i”, więc dzielenie nie zostawia reszty.
    value = (value * BigInt(n - i + 1)) / BigInt(i);
  }
  return value;
}

function buildPascalRow(n) {
  const row = new Array(n + 1).fill(1n);
  for (let i = 2; i <= n; i++) {
    // Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
    for (let j = i - 1; j > 0; j--) {
      row[j] += row[j - 1];
    }
  }
  return row;
}

function main() {
  const [n, k] = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  console.log(String(binomialCoefficient(n, k)));
  console.log(buildPascalRow(n).join(' '));
}

main();
