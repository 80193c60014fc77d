// Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
// Wejście: dodatnie liczby n i k.
// Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
'use strict';

const fs = require('node:fs');

function findJosephusSurvivor(n, k) {
  let index = 0;
  // Mniejszy krąg zaczyna się k miejsc za początkiem większego.
  for (let size = 2; size <= n; size++) {
    index = (index + k) % size;
  }
  return index + 1;
}

function findJosephusOrder(n, k) {
  const circle = Array.from({length: n}, (_, i) => i + 1);
  const order = [];
  let index = 0;
  while (circle.length > 0) {
    // Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
    index = (index + k - 1) % circle.length;
    order.push(circle[index]);
    circle.splice(index, 1);
  }
  return order;
}

function main() {
  const [n, k] = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  console.log(String(findJosephusSurvivor(n, k)));
  console.log(findJosephusOrder(n, k).join(' '));
}

main();
