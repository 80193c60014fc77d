// Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
// Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
// Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
'use strict';

const fs = require('node:fs');

function sumProperDivisors(n) {
  if (n < 2) {
    return 0;
  }
  // Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
  let total = 1;
  for (let d = 2; d * d <= n; d++) {
    if (n % d === 0) {
      total += d;
      // Pierwiastek z n dodajemy tylko raz.
      if (d * d !== n) {
        total += n / d;
      }
    }
  }
  return total;
}

function isPerfect(n) {
  return sumProperDivisors(n) === n;
}

function isAmicable(n) {
  // Tylko m może być drugą liczbą w parze.
  const m = sumProperDivisors(n);
  return m !== n && sumProperDivisors(m) === n;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [queryCount, ...numbers] = tokens.map(Number);
  for (const n of numbers.slice(0, queryCount)) {
    const perfect = isPerfect(n) ? 'TAK' : 'NIE';
    const amicable = isAmicable(n) ? 'TAK' : 'NIE';
    console.log(`${sumProperDivisors(n)} ${perfect} ${amicable}`);
  }
}

main();
