// Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
// Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
// Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
'use strict';

const fs = require('node:fs');

// Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne,
// dopóki iloczyny nie przekraczają 2^53.
function compareUnitPrices(a, b) {
  return b.value * a.weight - a.value * b.weight;
}

function fillFractionalKnapsack(items, capacity) {
  const order = [...items.keys()];
  order.sort((i, j) => compareUnitPrices(items[i], items[j]));

  const amounts = new Array(items.length).fill(0);
  let totalValue = 0;
  let remaining = capacity;
  for (const i of order) {
    const {weight, value} = items[i];
    // Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
    amounts[i] = Math.min(weight, remaining);
    totalValue += (value * amounts[i]) / weight;
    remaining -= amounts[i];
  }
  return {totalValue, amounts};
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, capacity, ...numbers] = tokens.map(Number);
  const items = Array.from({length: count}, (_, i) => ({
    weight: numbers[2 * i],
    value: numbers[2 * i + 1],
  }));
  const {totalValue, amounts} = fillFractionalKnapsack(items, capacity);
  console.log(totalValue.toFixed(4));
  console.log(amounts.join(' '));
}

main();
