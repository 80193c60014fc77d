// Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
'use strict';

const fs = require('node:fs');

// Typ BigInt nie gubi cyfr powyżej 2^53, ale nie działa z `Math.abs`.
function getMagnitude(n) {
  return n < 0n ? -n : n;
}

function countDigits(n) {
  // Zaczynamy od 1, bo zero też ma jedną cyfrę.
  let count = 1;
  for (let rest = getMagnitude(n); rest >= 10n; rest /= 10n) {
    count++;
  }
  return count;
}

function sumDigits(n) {
  let total = 0n;
  for (let rest = getMagnitude(n); rest > 0n; rest /= 10n) {
    total += rest % 10n;
  }
  return total;
}

function findDigitalRoot(n) {
  let root = getMagnitude(n);
  while (root >= 10n) {
    root = sumDigits(root);
  }
  return root;
}

function reverseDigits(n) {
  let result = 0n;
  for (let rest = getMagnitude(n); rest > 0n; rest /= 10n) {
    // Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
    result = 10n * result + (rest % 10n);
  }
  return n < 0n ? -result : result;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  for (const n of tokens.slice(1).map(BigInt)) {
    const results = [
      countDigits(n),
      sumDigits(n),
      findDigitalRoot(n),
      reverseDigits(n),
    ];
    console.log(results.join(' '));
  }
}

main();
