// Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
'use strict';

const fs = require('node:fs');

// Żadne dzielenie nie zostawia reszty, więc nie trzeba zaokrąglać.
function computeTotient(n) {
  let totient = n;
  for (let p = 2; p * p <= n; p++) {
    if (n % p === 0) {
      // Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
      totient -= totient / p;
      while (n % p === 0) {
        n /= p;
      }
    }
  }
  // W n mógł zostać jeszcze jeden czynnik pierwszy.
  if (n > 1) {
    totient -= totient / n;
  }
  return totient;
}

function sieveTotients(limit) {
  const totients = new Int32Array(limit + 1).map((_, index) => index);
  for (let p = 2; p <= limit; p++) {
    // Nietknięta komórka oznacza, że p jest liczbą pierwszą.
    if (totients[p] === p) {
      for (let multiple = p; multiple <= limit; multiple += p) {
        totients[multiple] -= totients[multiple] / p;
      }
    }
  }
  return totients;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [, limit, ...numbers] = tokens.map(Number);
  console.log(numbers.map(computeTotient).join(' '));
  console.log(sieveTotients(limit).subarray(1).join(' '));
}

main();
