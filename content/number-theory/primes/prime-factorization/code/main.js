// Rozkład na czynniki pierwsze metodą dzielenia próbnego.
// Wejście: liczba całkowita n, co najmniej 2.
// Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
'use strict';

const fs = require('node:fs');

// Typ Number daje dokładne wyniki dla n mniejszych od 2^53.
function findPrimeFactors(n) {
  const factors = [];
  let divisor = 2;
  // Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
  // dzielnik jest zawsze pierwszy.
  while (divisor * divisor <= n) {
    if (n % divisor === 0) {
      factors.push(divisor);
      n /= divisor;
    } else {
      divisor++;
    }
  }
  // Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
  if (n > 1) {
    factors.push(n);
  }
  return factors;
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  console.log(findPrimeFactors(n).join(' '));
}

main();
