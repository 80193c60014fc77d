// Algorytm Euklidesa: oblicza największy wspólny dzielnik.
// Wejście: dwie liczby całkowite a i b.
// Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
'use strict';

const fs = require('node:fs');

// Argumenty są typu BigInt, bo Number traci dokładność powyżej 2^53.
function euclidGcd(a, b) {
  // Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
  while (b !== 0n) {
    [a, b] = [b, a % b];
  }
  // Dla ujemnych danych w a może zostać NWD ze znakiem minus.
  return a < 0n ? -a : a;
}

function euclidGcdRecursive(a, b) {
  if (b === 0n) {
    return a < 0n ? -a : a;
  }
  return euclidGcdRecursive(b, a % b);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [a, b] = tokens.map(BigInt);
  console.log(String(euclidGcd(a, b)));
  console.log(String(euclidGcdRecursive(a, b)));
}

main();
