// Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
// Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
// Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
'use strict';

const fs = require('node:fs');

function getBit(x, k) {
  return (x >>> k) & 1;
}

function setBit(x, k) {
  return x | (1 << k);
}

function clearBit(x, k) {
  return x & ~(1 << k);
}

function toggleBit(x, k) {
  return x ^ (1 << k);
}

// Operator & obcina argumenty do 32 bitów, więc pętla usuwa też bit znaku.
function countOnes(x) {
  let count = 0;
  while (x !== 0) {
    // Usuwamy najmłodszą jedynkę.
    x &= x - 1;
    count++;
  }
  return count;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [queryCount, ...numbers] = tokens.map(Number);
  for (let i = 0; i < queryCount; i++) {
    const [x, k] = numbers.slice(2 * i, 2 * i + 2);
    const changed = [setBit(x, k), clearBit(x, k), toggleBit(x, k)];
    console.log([getBit(x, k), ...changed, countOnes(x)].join(' '));
  }
}

main();
