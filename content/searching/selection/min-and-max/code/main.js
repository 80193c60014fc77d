// Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
// Wejście: n >= 1, a potem n liczb.
// Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
'use strict';

const fs = require('node:fs');

function findMinMax(values) {
  // Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
  let min = values[0];
  let max = values[0];
  let start = 1;
  if (values.length % 2 === 0) {
    [min, max] = orderPair(values[0], values[1]);
    start = 2;
  }
  for (let i = start; i < values.length; i += 2) {
    const [smaller, larger] = orderPair(values[i], values[i + 1]);
    // Jedna para może poprawić obie wartości naraz.
    if (smaller < min) {
      min = smaller;
    }
    if (larger > max) {
      max = larger;
    }
  }
  return [min, max];
}

// Przeszukuje fragment od left do right włącznie.
function findMinMaxRecursive(values, left, right) {
  if (left === right) {
    return [values[left], values[left]];
  }
  // Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
  if (left + 1 === right) {
    return orderPair(values[left], values[right]);
  }
  const middle = Math.floor((left + right) / 2);
  const [leftMin, leftMax] = findMinMaxRecursive(values, left, middle);
  const [rightMin, rightMax] = findMinMaxRecursive(values, middle + 1, right);
  return [Math.min(leftMin, rightMin), Math.max(leftMax, rightMax)];
}

function orderPair(first, second) {
  return first < second ? [first, second] : [second, first];
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const count = Number(tokens[0]);
  const values = tokens.slice(1, count + 1).map(Number);
  console.log(findMinMax(values).join(' '));
  console.log(findMinMaxRecursive(values, 0, count - 1).join(' '));
}

main();
