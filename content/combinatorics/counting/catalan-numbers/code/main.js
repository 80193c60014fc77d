// Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
// Wejście: liczba n od 0 do 35.
// Wyjście: liczby od C(0) do C(n) w jednym wierszu.
'use strict';

const fs = require('node:fs');

// Wyrazy są typu BigInt, bo C(31) przekracza już 2^53.
function catalanNumbers(n) {
  const catalan = [1n];
  for (let pairs = 1; pairs <= n; pairs++) {
    let sum = 0n;
    // W napisie (A)B część A ma inner par, a część B pozostałe.
    for (let inner = 0; inner < pairs; inner++) {
      sum += catalan[inner] * catalan[pairs - 1 - inner];
    }
    catalan.push(sum);
  }
  return catalan;
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  console.log(catalanNumbers(n).join(' '));
}

main();
