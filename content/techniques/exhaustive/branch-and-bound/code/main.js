// Metoda podziału i ograniczeń: dyskretny problem plecakowy.
// Wejście: n i udźwig, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
'use strict';

const fs = require('node:fs');

// Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
function computeBound(items, capacity, value) {
  for (const item of items) {
    if (item.weight > capacity) {
      return value + Math.floor((capacity * item.value) / item.weight);
    }
    capacity -= item.weight;
    value += item.value;
  }
  return value;
}

function compareByDensity(a, b) {
  return b.value * a.weight - a.value * b.weight;
}

function branchAndBound(items, maxWeight) {
  // Ograniczenie jest poprawne tylko dla tej kolejności.
  const sortedItems = items.toSorted(compareByDensity);
  const takenIds = [];
  let best = {value: 0, ids: []};

  function visitNode(i, capacity, value) {
    if (value > best.value) {
      best = {value, ids: [...takenIds]};
    }
    // Ten warunek kończy też rekurencję po ostatnim przedmiocie.
    if (computeBound(sortedItems.slice(i), capacity, value) <= best.value) {
      return;
    }
    const item = sortedItems[i];
    if (item.weight <= capacity) {
      takenIds.push(item.id);
      visitNode(i + 1, capacity - item.weight, value + item.value);
      takenIds.pop();
    }
    visitNode(i + 1, capacity, value);
  }

  visitNode(0, maxWeight, 0);
  return best;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [n, maxWeight, ...numbers] = tokens.map(Number);
  const items = Array.from({length: n}, (_, id) => ({
    id,
    weight: numbers[2 * id],
    value: numbers[2 * id + 1],
  }));

  const {value, ids} = branchAndBound(items, maxWeight);

  console.log(`${value}\n${ids.toSorted((a, b) => a - b).join(' ')}`);
}

main();
