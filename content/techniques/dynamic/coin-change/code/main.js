// Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
// Wejście: n i kwota, a potem n dodatnich nominałów.
// Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
'use strict';

const fs = require('node:fs');

// Zwraca wydane monety albo null, gdy kwoty nie da się wydać.
function makeChange(coins, amount) {
  const fewest = new Array(amount + 1).fill(Infinity);
  const lastCoin = new Array(amount + 1).fill(0);
  fewest[0] = 0;
  for (let x = 1; x <= amount; x++) {
    for (const coin of coins) {
      if (coin <= x && fewest[x - coin] + 1 < fewest[x]) {
        fewest[x] = fewest[x - coin] + 1;
        lastCoin[x] = coin;
      }
    }
  }
  if (fewest[amount] === Infinity) {
    return null;
  }

  const change = [];
  // Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
  for (let x = amount; x > 0; x -= lastCoin[x]) {
    change.push(lastCoin[x]);
  }
  return change;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, amount, ...numbers] = tokens.map(Number);
  const change = makeChange(numbers.slice(0, count), amount);
  console.log(change === null ? '-1' : `${change.length}\n${change.join(' ')}`);
}

main();
