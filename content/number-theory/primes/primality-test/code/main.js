// Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
'use strict';

const fs = require('node:fs');

// Typ Number daje dokładne reszty dla n mniejszych od 2^53.
function isPrime(n) {
  if (n < 2) {
    return false;
  }
  if (n % 2 === 0) {
    return n === 2;
  }
  // Liczba nieparzysta ma tylko nieparzyste dzielniki.
  for (let divisor = 3; divisor * divisor <= n; divisor += 2) {
    if (n % divisor === 0) {
      return false;
    }
  }
  return true;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [queryCount, ...values] = tokens.map(Number);
  for (const n of values.slice(0, queryCount)) {
    console.log(isPrime(n) ? 'TAK' : 'NIE');
  }
}

main();
