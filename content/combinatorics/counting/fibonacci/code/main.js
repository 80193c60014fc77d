// Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
// Wejście: liczba n od 0 do 92.
// Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
'use strict';

const fs = require('node:fs');

// Wyrazy są typu BigInt, bo Number nie zapisze dokładnie już F(79).
function fibonacci(n) {
  if (n === 0) {
    return 0n;
  }
  let previous = 0n;
  let current = 1n;
  // Po każdym obrocie zmienne przechowują F(i - 1) oraz F(i).
  for (let i = 2; i <= n; i++) {
    [previous, current] = [current, previous + current];
  }
  return current;
}

function fibonacciMemoized(n, memo = []) {
  if (n < 2) {
    return BigInt(n);
  }
  // Prawa strona jest obliczana tylko wtedy, gdy w tablicy brak wyniku.
  memo[n] ??= fibonacciMemoized(n - 1, memo) + fibonacciMemoized(n - 2, memo);
  return memo[n];
}

function main() {
  const n = Number(fs.readFileSync(0, 'utf8'));
  console.log(String(fibonacci(n)));
  console.log(String(fibonacciMemoized(n)));
}

main();
