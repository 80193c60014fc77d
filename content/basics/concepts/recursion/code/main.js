// Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
'use strict';

const fs = require('node:fs');

// Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu.
function sumPrefix(values, count) {
  if (count === 0) {
    return 0;
  }
  return sumPrefix(values, count - 1) + values[count - 1];
}

// Sumuje fragment [left, right). Głębokość rekurencji jest logarytmiczna.
function sumRange(values, left, right) {
  if (left === right) {
    return 0;
  }
  // Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
  if (right - left === 1) {
    return values[left];
  }
  const middle = Math.floor((left + right) / 2);
  return sumRange(values, left, middle) + sumRange(values, middle, right);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, ...values] = tokens.map(Number);
  console.log(sumPrefix(values, count));
  console.log(sumRange(values, 0, count));
}

main();
