// Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
// Wejście: liczba całkowita n od 1 do 10^12.
// Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
'use strict';

const fs = require('node:fs');

function findDivisors(n) {
  const divisors = [];
  const cofactors = [];
  for (let d = 1; d * d <= n; d++) {
    if (n % d === 0) {
      divisors.push(d);
      // Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
      if (d * d !== n) {
        cofactors.push(n / d);
      }
    }
  }
  // Duże dzielniki pojawiały się malejąco.
  return divisors.concat(cofactors.reverse());
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  const divisors = findDivisors(n);
  const sum = divisors.reduce((total, divisor) => total + divisor, 0);
  console.log(divisors.join(' '));
  console.log(`${divisors.length} ${sum}`);
}

main();
