// Silnia: oblicza iloczyn liczb od 1 do n.
// Wejście: liczba n od 0 do 20.
// Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
'use strict';

const fs = require('node:fs');

// Wynik jest typu BigInt, bo już 19! przekracza 2^53.
function factorial(n) {
  let product = 1n;
  // Po każdym obrocie iloczyn jest równy i!.
  for (let i = 2; i <= n; i++) {
    product *= BigInt(i);
  }
  return product;
}

function factorialRecursive(n) {
  return n === 0 ? 1n : BigInt(n) * factorialRecursive(n - 1);
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  console.log(String(factorial(n)));
  console.log(String(factorialRecursive(n)));
}

main();
